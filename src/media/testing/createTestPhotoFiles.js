export function createTestPhotoFiles() {
  return {};
}
