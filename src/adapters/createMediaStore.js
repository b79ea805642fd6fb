export function createMediaStore() {
  return { resolveUrl: (url) => url };
}
