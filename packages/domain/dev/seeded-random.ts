export interface SeededRandom {
  /** A number in [0, 1). */
  nextFloat(): number;
  /** An integer from `minimum` to `maximum`, both included. */
  nextInteger(minimum: number, maximum: number): number;
  nextBoolean(probability?: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  shuffleItems<Item>(items: readonly Item[]): Item[];
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
/** The first outputs for a small seed are small too, so they are discarded. */
const WARM_UP_COUNT = 4;

/** A reproducible Lehmer generator for tests, generated inputs and benchmarks. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;

  function nextFloat(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  }

  function nextInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(nextFloat() * (maximum - minimum + 1));
  }

  for (let count = 0; count < WARM_UP_COUNT; count += 1) nextFloat();

  return {
    nextFloat,
    nextInteger,
    nextBoolean: (probability = 0.5) => nextFloat() < probability,
    pickItem(items) {
      const item = items[nextInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError('pickItem: items is empty');
      return item;
    },
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, sortKey: nextFloat() }))
        .sort((left, right) => left.sortKey - right.sortKey)
        .map(({ item }) => item),
  };
}
