/** An in-memory photoFiles adapter. `files` maps a URI to bytes, and `copies` maps `uid/id`. */
export function createTestPhotoFiles() {
  const files = new Map();
  const copies = new Map();
  const readEntry = async (entries, key) =>
    entries.get(key) ?? Promise.reject(new Error(`File ${key} does not exist`));
  return {
    files,
    copies,
    getSize: async (uri) => files.get(uri).byteLength,
    readBytes: (uri) => readEntry(files, uri),
    saveCopy: async (uid, id, uri) => copies.set(`${uid}/${id}`, files.get(uri)),
    readCopy: (uid, id) => readEntry(copies, `${uid}/${id}`),
    removeCopy: async (uid, id) => copies.delete(`${uid}/${id}`),
    removeAllCopies: async (uid) =>
      copies.forEach((bytes, key) => key.startsWith(`${uid}/`) && copies.delete(key)),
  };
}
