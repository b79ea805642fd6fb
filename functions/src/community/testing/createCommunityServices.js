import { createMemberDocuments } from '../../testing/createMemberDocuments.js';
import { createTestServices } from '../../testing/createTestServices.js';
import { MEDIA_PUBLIC_URL, startMediaServer } from '../../testing/startMediaServer.js';

export function getPhotoUrl(photoId, directory = 'users/ana/posts') {
  return `${MEDIA_PUBLIC_URL}/${directory}/${photoId}.jpg`;
}

/** Returns test services with the members `ana` and `ben`, and a loopback `mediaServer`. */
export async function createCommunityServices(
  testContext,
  getMediaReply = () => ({ status: 204 }),
) {
  const services = createTestServices(await startMediaServer(testContext, getMediaReply));
  const user = { terms_accepted_at: new Date() };
  await Promise.all(['ana', 'ben'].map((uid) => createMemberDocuments(services, uid, { user })));
  return services;
}
