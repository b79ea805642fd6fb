/** Returns the dev server's address for a memory:// URL, and any other URL unchanged. */
export function resolveMemoryUrl({ devServerUrl }, url) {
  return url.replace(/^memory:\/\//, `${devServerUrl}/media/`);
}
