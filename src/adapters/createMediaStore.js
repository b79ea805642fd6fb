import { PHOTO_CONTENT_TYPE } from '@setward/domain/media';
import debounce from 'lodash/debounce';
import { createAppError } from '../core/errors';

// A slow connection may take any time in all, provided that bytes keep moving.
export const UPLOAD_IDLE_TIMEOUT_MS = 30_000;

// fetch reports no upload progress.
function putBytes(url, bytes, onProgress) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const restartIdleTimer = debounce(() => request.abort(), UPLOAD_IDLE_TIMEOUT_MS);
    request.upload.onprogress = ({ loaded }) => {
      restartIdleTimer();
      onProgress?.(loaded / bytes.byteLength);
    };
    request.onloadend = () => {
      restartIdleTimer.cancel();
      if (request.status >= 200 && request.status < 300) {
        resolve();
      } else {
        const message = `PUT of ${bytes.byteLength} bytes ended with status ${request.status}`;
        reject(createAppError('unavailable', 'upload_failed', message));
      }
    };
    request.open('PUT', url);
    request.setRequestHeader('Content-Type', PHOTO_CONTENT_TYPE);
    restartIdleTimer();
    request.send(bytes);
  });
}

export function createMediaStore({ backend }) {
  return {
    /** Resolves to the URL of `file`, a Uint8Array of JPEG. `onProgress` receives 0 to 1. */
    async upload(file, path, { onProgress } = {}) {
      const { upload_url: uploadUrl, url } = await backend.callFunction('createUploadUrl', {
        path,
        byte_count: file.byteLength,
      });
      await putBytes(uploadUrl, file, onProgress);
      return url;
    },

    async remove(url) {
      await backend.callFunction('removeUpload', { url });
    },

    resolveUrl: (url) => url,
  };
}
