export function createPhotoFiles() {
  return null;
}
