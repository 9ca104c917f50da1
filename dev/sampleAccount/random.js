const MULTIPLIER = 1_664_525;
const INCREMENT = 1_013_904_223;

/** Returns a 32-bit linear congruential generator that starts from the integer `seed`. */
export function createRandom(seed) {
  let state = seed;

  function getFraction() {
    state = (Math.imul(state, MULTIPLIER) + INCREMENT) >>> 0;
    return state / 2 ** 32;
  }

  /** Returns an integer from 0 to `limit` - 1. */
  const getInteger = (limit) => Math.floor(getFraction() * limit);

  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(items.length)],
  };
}
