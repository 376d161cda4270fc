export interface Dice {
  /** A whole number from 0 up to, but not including, `limit`. */
  below(limit: number): number;
  pick<T>(options: readonly T[]): T;
}

/** Random choices that a seed repeats: a linear congruential generator. */
export function createDice(seed: number): Dice {
  let state = seed;

  function below(limit: number): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  }

  return {
    below,
    pick(options) {
      const option = options[below(options.length)];
      if (option === undefined) throw new Error('There is nothing to pick from');
      return option;
    },
  };
}
