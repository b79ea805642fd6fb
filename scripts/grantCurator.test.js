import assert from 'node:assert/strict';
import { test } from 'node:test';
import { execaNode } from 'execa';
import { createMemberDocuments } from '../functions/src/testing/createMemberDocuments.js';
import { createTestServices } from '../functions/src/testing/createTestServices.js';

const SCRIPT_URL = new URL('grantCurator.js', import.meta.url);
const EMAIL = 'robin@setward.test';

function runGrant({ auth }, ...args) {
  const projectArgs = ['--project', auth.app.options.projectId];
  return execaNode(SCRIPT_URL, [...args, ...projectArgs], { reject: false });
}

test('grants and revokes the claim and the role, and keeps other claims', async () => {
  const services = createTestServices();
  const { auth, db } = services;
  const { uid } = await auth.createUser({ email: EMAIL });
  await auth.setCustomUserClaims(uid, { beta: true });
  await createMemberDocuments(services, uid);
  const readAccess = async () => [
    (await auth.getUser(uid)).customClaims,
    (await db.doc(`users/${uid}`).get()).get('role'),
  ];

  assert.equal((await runGrant(services, ' Robin@Setward.test ')).exitCode, 0);
  assert.deepEqual(await readAccess(), [{ beta: true, curator: true }, 'curator']);
  assert.equal((await runGrant(services, EMAIL, '--revoke')).exitCode, 0);
  assert.deepEqual(await readAccess(), [{ beta: true }, 'member']);
});

test('exits with status 1 and one line for an unknown or malformed address', async () => {
  const services = createTestServices();
  const [unknown, malformed] = await Promise.all([
    runGrant(services, EMAIL),
    runGrant(services, 'robin'),
  ]);
  assert.deepEqual([unknown.exitCode, malformed.exitCode], [1, 1]);
  assert.match(unknown.stderr, /^error: No account has the address robin@setward\.test\..*$/);
  assert.equal(malformed.stderr, 'error: "robin" is not an email address.');
});
