export interface Random {
  /** Returns a number in [0, 1). */
  nextFraction(): number;
  /** Returns an integer in [min, max]. */
  nextInteger(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A linear congruential generator: the same `seed` always yields the same data. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;

  function nextFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  const nextInteger = (min: number, max: number) => min + Math.floor(nextFraction() * (max - min + 1));

  return {
    nextFraction,
    nextInteger,
    nextBoolean: (probability) => nextFraction() < probability,
    pickItem(items) {
      const item = items[nextInteger(0, items.length - 1)];
      if (item === undefined) throw new Error('pickItem requires a non-empty items array');
      return item;
    },
  };
}
