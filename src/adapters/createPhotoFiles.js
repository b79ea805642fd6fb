import { Directory, File, Paths } from 'expo-file-system';

function deleteIfPresent(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/**
 * Reads picked files, and keeps copies outside the cache directory, which the system may clear.
 * Copies are addressed by uid and id, because an app update changes the absolute path on iOS.
 */
export function createPhotoFiles() {
  const getDirectory = (uid) => new Directory(Paths.document, 'photos', uid);
  const getCopy = (uid, id) => new File(getDirectory(uid), `${id}.jpg`);
  return {
    getSize: async (uri) => new File(uri).size,
    readBytes: (uri) => new File(uri).bytes(),

    async saveCopy(uid, id, uri) {
      getDirectory(uid).create({ idempotent: true, intermediates: true });
      await new File(uri).copy(getCopy(uid, id));
    },
    readCopy: (uid, id) => getCopy(uid, id).bytes(),
    removeCopy: async (uid, id) => deleteIfPresent(getCopy(uid, id)),
    removeAllCopies: async (uid) => deleteIfPresent(getDirectory(uid)),
  };
}
