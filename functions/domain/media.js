export const MAX_PHOTO_MEGABYTES = 10;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
export const MAX_PHOTO_DIMENSION_PIXELS = 2048;
export const PHOTO_CONTENT_TYPE = 'image/jpeg';

const MEDIA_PATH_PATTERN =
  /^(?:users\/([A-Za-z0-9-]{1,128})\/(avatars|posts)|catalog)\/[A-Za-z0-9-]{1,64}\.jpg$/;

export function getUserMediaPrefix(uid) {
  return `users/${uid}/`;
}

/** `directory` is 'avatars', 'posts' or 'catalog'. A catalog photo belongs to no account. */
export function buildMediaPath(uid, directory, photoId) {
  return `${directory === 'catalog' ? '' : getUserMediaPrefix(uid)}${directory}/${photoId}.jpg`;
}

/** Returns `{ uid, directory }`, or null for a path that buildMediaPath cannot return. */
export function parseMediaPath(path) {
  const match = MEDIA_PATH_PATTERN.exec(path);
  return match && { uid: match[1] ?? null, directory: match[2] ?? 'catalog' };
}
