import { createMediaStore } from '../adapters/createMediaStore.js';
import { parseSettings } from '../settings.js';
import { startHttpServer } from './startHttpServer.js';

export const MEDIA_PUBLIC_URL = 'https://media.setward.test';

/** Returns a loopback `mediaServer`, and the production `mediaStore` for its `bucketPath`. */
export async function startMediaServer(testContext, getReply, bucketPath = '') {
  const mediaServer = await startHttpServer(testContext, getReply);
  const settings = parseSettings({
    MEDIA_ENDPOINT: mediaServer.url + bucketPath,
    MEDIA_PUBLIC_URL,
    MEDIA_ACCESS_KEY_ID: 'key-id',
    MEDIA_SECRET_ACCESS_KEY: 'secret',
  });
  return { mediaServer, mediaStore: createMediaStore(settings) };
}
