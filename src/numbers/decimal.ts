/** Removes binary float noise, so that it never decides a rounding, a tie or a threshold. */
export function denoise(value: number): number {
  return Math.round(value * 1e9) / 1e9;
}

function roundHalfUp(value: number, places: number): number {
  const scale = 10 ** places;
  return Math.round(denoise(value * scale)) / scale;
}

/** Rounds as a decimal would, to exactly `places` decimals: 16.25 is "16.3", 65 is "65.0". */
export function fixed(value: number, places = 1): string {
  return roundHalfUp(value, places).toFixed(places);
}

/** An amount as a person would write it, with no trailing zeros: "325", "28.35". */
export function plain(value: number): string {
  return String(roundHalfUp(value, value < 1 ? 6 : 2));
}

export function mg(value: number): string {
  return `${fixed(value)} mg`;
}

export function percent(fraction: number, places = 0): string {
  return `${fixed(fraction * 100, places)}%`;
}

/** What to say beside an amount that shows as 0.0, which is small but not nothing. */
export function traceCaption(amountMg: number): string | undefined {
  return amountMg > 0 && roundHalfUp(amountMg, 1) === 0 ? 'less than 0.05 mg' : undefined;
}

/** For a part of a figure, which has no room for a caption. */
export function mgOrTrace(amountMg: number): string {
  return traceCaption(amountMg) ? '<0.05 mg' : mg(amountMg);
}

export function sumBy<T>(list: readonly T[], amountOf: (entry: T) => number): number {
  return list.reduce((total, entry) => total + amountOf(entry), 0);
}
