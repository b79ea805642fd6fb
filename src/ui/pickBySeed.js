/** Returns the same element of `options` for the same `seed` string. */
export function pickBySeed(options, seed) {
  let hash = 0;
  for (let index = 0; index < seed.length; index += 1) {
    hash = (hash * 31 + seed.charCodeAt(index)) % 65_521;
  }
  return options[hash % options.length];
}
