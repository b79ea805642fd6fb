export function createFakeMediaStore({ addresses }) {
  return { resolveUrl: (url) => url.replace(/^memory:\/\//, `${addresses.devServerUrl}/media/`) };
}
