export function createBrowserPhotoFiles() {
  return null;
}
