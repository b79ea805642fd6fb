const getCacheName = (uid) => `photos/${uid}`;
const getCopyUrl = (id) => `/photos/${id}`;
const openCache = (uid) => caches.open(getCacheName(uid));
const readBody = async (response) => new Uint8Array(await response.arrayBuffer());
const readBytes = async (uri) => readBody(await fetch(uri));

/** Stands in for expo-file-system with Cache Storage, which survives a reload. */
export function createBrowserPhotoFiles() {
  return {
    getSize: async (uri) => (await readBytes(uri)).byteLength,
    readBytes,
    saveCopy: async (uid, id, uri) => (await openCache(uid)).put(getCopyUrl(id), await fetch(uri)),
    readCopy: async (uid, id) => readBody(await (await openCache(uid)).match(getCopyUrl(id))),
    removeCopy: async (uid, id) => (await openCache(uid)).delete(getCopyUrl(id)),
    removeAllCopies: (uid) => caches.delete(getCacheName(uid)),
  };
}
