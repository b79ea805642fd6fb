export { onProfileUpdated } from './onProfileUpdated.js';
export { createUploadUrl, removeUpload } from './uploads.js';
