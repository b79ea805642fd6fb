import { Directory, File, Paths } from 'expo-file-system';

function deleteIfPresent(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/**
 * Reads picked files, and keeps copies outside the cache directory, which the system may clear.
 * Copies are addressed by id, because an app update changes the absolute path on iOS.
 */
export function createPhotoFiles() {
  const directory = new Directory(Paths.document, 'photos');
  const getCopy = (id) => new File(directory, `${id}.jpg`);
  return {
    getSize: async (uri) => new File(uri).size,
    readBytes: (uri) => new File(uri).bytes(),

    async saveCopy(id, uri) {
      directory.create({ idempotent: true });
      await new File(uri).copy(getCopy(id));
    },
    readCopy: (id) => getCopy(id).bytes(),
    removeCopy: async (id) => deleteIfPresent(getCopy(id)),
    removeAllCopies: async () => deleteIfPresent(directory),
  };
}
