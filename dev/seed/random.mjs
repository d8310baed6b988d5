const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a Lehmer generator: the same seed (a positive integer) gives the same values. */
export function createRandom(seed) {
  let state = seed;

  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    getFraction,
    getInteger: (minimum, maximum) => minimum + Math.floor(getFraction() * (maximum - minimum + 1)),
  };
}
