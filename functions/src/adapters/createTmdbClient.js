export function createTmdbClient() {
  return null;
}
