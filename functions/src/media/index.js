export { removeReplacedAvatar } from './removeReplacedAvatar.js';
export { createUploadUrl, removeUpload } from './uploads.js';
