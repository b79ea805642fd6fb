import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { z } from 'zod';
import * as endpoints from './endpoints.js';
import { createTestServices, CURATOR, runCallable } from './testing/createTestServices.js';

const EXPECTED_ACCESS = {
  public: [
    'getShowDetails',
    'redeemAppleHandle',
    'redeemSignInCode',
    'requestSignInLink',
    'unregisterPushToken',
  ],
  curator: [
    'listReports',
    'listSuspendedMembers',
    'resolveReport',
    'saveLocation',
    'searchTmdbShows',
    'setLocationState',
    'setMemberSuspension',
  ],
};
const MEMBER = { uid: 'member-1' };
const OVERSIZED_TEXT = 'x'.repeat(200_000);
const OVERSIZED_VALUES = [OVERSIZED_TEXT, [OVERSIZED_TEXT], Array(5000).fill('x')];

const services = createTestServices();

function getExpectedAccess(name) {
  return (
    Object.keys(EXPECTED_ACCESS).find((key) => EXPECTED_ACCESS[key].includes(name)) ?? 'member'
  );
}

for (const [name, callable] of Object.entries(endpoints).filter(([, { schema }]) => schema)) {
  describe(name, () => {
    const expectedAccess = getExpectedAccess(name);
    const { shape } = callable.schema instanceof z.ZodPipe ? callable.schema.in : callable.schema;
    const assertRejection = (data, caller, code) =>
      assert.rejects(runCallable(callable, services, data, caller), { code });

    if (expectedAccess !== 'public') {
      test('rejects a guest', () => assertRejection({}, {}, 'unauthenticated'));
    }
    if (expectedAccess === 'curator') {
      test('rejects a member', () => assertRejection({}, MEMBER, 'permission-denied'));
    }

    test('rejects data that is not an object', async () => {
      for (const data of ['text', 7, true, ['item']]) {
        await assertRejection(data, CURATOR, 'invalid-argument');
      }
    });

    for (const [field, fieldSchema] of Object.entries(shape)) {
      test(`rejects a malformed or oversized ${field}`, async () => {
        for (const value of [[[{}]], 1e308, ...OVERSIZED_VALUES]) {
          assert.equal(fieldSchema.safeParse(value).success, false);
          await assertRejection({ [field]: value }, CURATOR, 'invalid-argument');
        }
      });
    }
  });
}
