import { randomUUID } from 'node:crypto';
import { mock } from 'node:test';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { parseSettings } from '../settings.js';

/** A caller for runCallable. */
export const CURATOR = { uid: 'curator-1', claims: { curator: true } };

/**
 * Returns services bound to a new, empty emulator project, in which no trigger fires.
 * Assign `services.clock.nowMs` to move time.
 */
export function createTestServices(adapters = {}) {
  if (!process.env.FIRESTORE_EMULATOR_HOST || process.env.METADATA_SERVER_DETECTION !== 'none') {
    throw new Error('The emulator environment is not set; run under `npm run test:stack --`');
  }
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  const clock = { nowMs: Date.now() };
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    clock,
    getNowMs: () => clock.nowMs,
    logger: { info: mock.fn(), warn: mock.fn(), error: mock.fn() },
    settings: parseSettings({ PUBLIC_BASE_URL: 'https://links.setward.test' }),
    ...adapters,
  };
}

/** Runs a callable with its authorization and validation. Omit `uid` to call as a guest. */
export function runCallable(callable, services, data, { uid, claims = {}, ip = '127.0.0.1' } = {}) {
  return callable.run(services, { auth: uid && { uid, token: claims }, data, rawRequest: { ip } });
}
