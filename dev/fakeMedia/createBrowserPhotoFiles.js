const CACHE_NAME = 'photos';

const getCopyUrl = (id) => `/${CACHE_NAME}/${id}`;
const openCache = () => caches.open(CACHE_NAME);
const readBody = async (response) => new Uint8Array(await response.arrayBuffer());
const readBytes = async (uri) => readBody(await fetch(uri));

/** Stands in for expo-file-system with Cache Storage, which survives a reload. */
export function createBrowserPhotoFiles() {
  return {
    getSize: async (uri) => (await readBytes(uri)).byteLength,
    readBytes,
    saveCopy: async (id, uri) => (await openCache()).put(getCopyUrl(id), await fetch(uri)),
    readCopy: async (id) => readBody(await (await openCache()).match(getCopyUrl(id))),
    removeCopy: async (id) => (await openCache()).delete(getCopyUrl(id)),
    removeAllCopies: () => caches.delete(CACHE_NAME),
  };
}
