import { getUserMediaPrefix, parseMediaPath, PHOTO_CONTENT_TYPE } from '@setward/domain/media';
import { AwsClient } from 'aws4fetch';
import chunk from 'lodash/chunk.js';
import { createError } from '../core/createError.js';

const UPLOAD_URL_TTL_SECONDS = 300;
const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_COUNT = 2;
const DELETE_CONCURRENCY = 20;
// A media path contains no character that XML escapes.
const LISTED_PATH_PATTERN = /(?<=<Key>)[^<]+/g;

// Without settings nothing can have been uploaded, so there is nothing to remove.
const UNCONFIGURED_STORE = {
  parseUrl: () => null,
  isOwnUrl: () => false,
  async signUpload() {
    throw createError('failed-precondition', 'media_unavailable', 'A MEDIA_* setting is missing');
  },
  async removeUrl() {},
  async removeUserFiles() {},
};

/** Returns the media store over an S3-protocol server. MEDIA_ENDPOINT includes the bucket. */
export function createMediaStore({
  MEDIA_ENDPOINT: endpoint,
  MEDIA_PUBLIC_URL: publicUrl,
  MEDIA_REGION: region,
  MEDIA_ACCESS_KEY_ID: accessKeyId,
  MEDIA_SECRET_ACCESS_KEY: secretAccessKey,
}) {
  if (!endpoint || !publicUrl || !accessKeyId || !secretAccessKey) {
    return UNCONFIGURED_STORE;
  }
  const client = new AwsClient({
    accessKeyId,
    secretAccessKey,
    region,
    service: 's3',
    retries: RETRY_COUNT,
  });
  const getPath = (url) => (url.startsWith(`${publicUrl}/`) ? url.slice(publicUrl.length + 1) : '');
  const parseUrl = (url) => parseMediaPath(getPath(url));

  async function sendRequest(method, pathAndQuery) {
    const response = await client.fetch(`${endpoint}/${pathAndQuery}`, {
      method,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    // Some servers answer the deletion of a missing object with 404 rather than 204.
    if (!response.ok && !(method === 'DELETE' && response.status === 404)) {
      throw new Error(`${method} /${pathAndQuery} on MEDIA_ENDPOINT returned ${response.status}`);
    }
    return body;
  }

  return {
    /** Returns `{ uid, directory }`, or null for a URL that is not an upload. */
    parseUrl,

    /** Returns whether `url` is an upload of the user, in `directory` when one is given. */
    isOwnUrl(uid, url, directory) {
      const upload = parseUrl(url);
      return upload?.uid === uid && (!directory || upload.directory === directory);
    },

    /** Presigns a PUT of exactly `byteCount` bytes of JPEG. */
    async signUpload(path, byteCount) {
      const request = await client.sign(
        `${endpoint}/${path}?X-Amz-Expires=${UPLOAD_URL_TTL_SECONDS}`,
        {
          method: 'PUT',
          headers: { 'content-length': String(byteCount), 'content-type': PHOTO_CONTENT_TYPE },
          aws: { signQuery: true, allHeaders: true },
        },
      );
      return { uploadUrl: request.url, url: `${publicUrl}/${path}` };
    },

    /** Ignores a URL that is not an upload. The caller checks who owns it. */
    async removeUrl(url) {
      if (parseUrl(url)) {
        await sendRequest('DELETE', getPath(url));
      }
    },

    async removeUserFiles(uid) {
      const query = new URLSearchParams({ 'list-type': '2', prefix: getUserMediaPrefix(uid) });
      let listing;
      do {
        listing = await sendRequest('GET', `?${query}`);
        const paths = listing.match(LISTED_PATH_PATTERN) ?? [];
        for (const batch of chunk(paths, DELETE_CONCURRENCY)) {
          await Promise.all(batch.map((path) => sendRequest('DELETE', path)));
        }
        query.set('start-after', paths.at(-1));
      } while (listing.includes('<IsTruncated>true</IsTruncated>'));
    },
  };
}
