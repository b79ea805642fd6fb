import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestServices, runCallable } from '../testing/createTestServices.js';
import { ensureUser } from './ensureUser.js';

const services = createTestServices();
const { auth, db } = services;
const readFields = async (path) => (await db.doc(path).get()).data();

test('creates the documents once, with no part of the address in the profile', async () => {
  const { uid } = await auth.createUser({ email: 'robin@setward.test' });
  await runCallable(ensureUser, services, { locale: 'ja' }, { uid });
  await runCallable(ensureUser, services, { locale: 'fr' }, { uid });

  const { locale, role, is_premium } = await readFields(`users/${uid}`);
  assert.deepEqual([locale, role, is_premium], ['ja', 'member', false]);
  assert.doesNotMatch(JSON.stringify(await readFields(`profiles/${uid}`)), /robin/i);
});

test('restores only the missing document, with the role of the curator claim', async () => {
  const { uid } = await auth.createUser({});
  await auth.setCustomUserClaims(uid, { curator: true });
  await db.doc(`profiles/${uid}`).set({ display_name: 'Camille' });

  await runCallable(ensureUser, services, { locale: 'en' }, { uid });

  assert.equal((await readFields(`users/${uid}`)).role, 'curator');
  assert.deepEqual(await readFields(`profiles/${uid}`), { display_name: 'Camille' });
});
