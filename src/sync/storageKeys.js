// Every AsyncStorage key starts with the format version. A release that changes a stored shape
// raises the version and migrates the keys of the previous one.
const FORMAT_PREFIX = 'v1/';

export const DEVICE_STATE_PREFIX = `${FORMAT_PREFIX}device/`;
export const CACHE_PREFIX = `${FORMAT_PREFIX}cache/`;

export function getUserPrefix(uid) {
  return `${FORMAT_PREFIX}user/${uid}/`;
}

export function getRecordPrefix(uid) {
  return `${getUserPrefix(uid)}record/`;
}

export function getCommandPrefix(uid) {
  return `${getUserPrefix(uid)}command/`;
}
