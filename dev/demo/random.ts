export interface Random {
  /** From 0 up to, but not including, 1. */
  getFraction(): number;
  getIntegerAround(center: number, maxDeviation: number): number;
  pickItem<const T>(items: readonly [T, ...T[]]): T;
}

/** A linear congruential generator: the same `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;
  const getFraction = (): number => {
    state = (state * 1_664_525 + 1_013_904_223) % 2 ** 32;
    return state / 2 ** 32;
  };
  return {
    getFraction,
    getIntegerAround: (center, maxDeviation) =>
      Math.round(center + (2 * getFraction() - 1) * maxDeviation),
    pickItem: <T>(items: readonly T[]) => items[Math.floor(getFraction() * items.length)] as T,
  };
}
