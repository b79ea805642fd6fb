import { createMediaStore } from '../../adapters/createMediaStore.js';
import { createMemberDocuments } from '../../testing/createMemberDocuments.js';
import { createTestServices } from '../../testing/createTestServices.js';
import { startHttpServer } from '../../testing/startHttpServer.js';

const MEDIA_PUBLIC_URL = 'https://media.setward.test';

export function getPhotoUrl(photoId, directory = 'users/ana/posts') {
  return `${MEDIA_PUBLIC_URL}/${directory}/${photoId}.jpg`;
}

/** Returns test services with the members `ana` and `ben`, and a loopback `mediaServer`. */
export async function createCommunityServices(
  testContext,
  getMediaReply = () => ({ status: 204 }),
) {
  const mediaServer = await startHttpServer(testContext, getMediaReply);
  const mediaStore = createMediaStore({
    MEDIA_ENDPOINT: mediaServer.url,
    MEDIA_PUBLIC_URL,
    MEDIA_ACCESS_KEY_ID: 'key-id',
    MEDIA_SECRET_ACCESS_KEY: 'secret',
  });
  const services = createTestServices({ mediaStore, mediaServer });
  const user = { terms_accepted_at: new Date() };
  await Promise.all(['ana', 'ben'].map((uid) => createMemberDocuments(services, uid, { user })));
  return services;
}
