const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator, so that screenshots and benchmarks get the same data on every run. */
export function createRandom(seed) {
  let state = seed;

  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));

  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
  };
}
