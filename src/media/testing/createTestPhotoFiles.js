/** An in-memory photoFiles adapter. `files` maps a URI to its bytes, and `copies` maps an id. */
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
    saveCopy: async (id, uri) => copies.set(id, files.get(uri)),
    readCopy: (id) => readEntry(copies, id),
    removeCopy: async (id) => copies.delete(id),
    removeAllCopies: async () => copies.clear(),
  };
}
