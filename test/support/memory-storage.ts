/** The storage interface over a map, which tests may read and change. */
export function memoryStorage(initial: Record<string, string> = {}) {
  const values = new Map(Object.entries(initial));
  return {
    values,
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => values.delete(key)),
  };
}
