import { HOUR_MS } from '@setward/domain/time';
import { Timestamp } from 'firebase-admin/firestore';
import cloneDeepWith from 'lodash/cloneDeepWith.js';
import omit from 'lodash/omit.js';
import { z } from 'zod';
import { defineCallable } from '../core/defineCallable.js';
import { consumeRateLimit } from '../core/rateLimit.js';
import { queryUserData, USER_DATA_TABLE } from './userDataTable.js';

const EXPORT_LIMIT = { name: 'export', maxCount: 10, windowMs: HOUR_MS };

function toExportRecord(snapshot, privateFields = []) {
  return cloneDeepWith(omit({ id: snapshot.id, ...snapshot.data() }, privateFields), (value) =>
    value instanceof Timestamp ? value.toDate().toISOString() : undefined,
  );
}

async function readExportSection(db, entry, uid) {
  const { docs } = await queryUserData(db, entry, uid).get();
  const records = docs.map((snapshot) => toExportRecord(snapshot, entry.privateFields));
  return [entry.exportKey, entry.field ? records : (records[0] ?? null)];
}

/** Replies with everything stored about the caller. Times are ISO 8601 strings. */
export const exportAccountData = defineCallable({
  access: 'member',
  schema: z.object({}),
  async handle(context) {
    const { auth, db, getNowMs, uid } = context;
    await consumeRateLimit(context, EXPORT_LIMIT, uid);
    const entries = USER_DATA_TABLE.filter(({ exportKey }) => exportKey);
    const [user, ...sections] = await Promise.all([
      auth.getUser(uid),
      ...entries.map((entry) => readExportSection(db, entry, uid)),
    ]);
    return {
      exported_at: new Date(getNowMs()).toISOString(),
      account: {
        id: uid,
        email: user.email ?? null,
        linked_providers: user.providerData.map(({ providerId }) => providerId),
      },
      ...Object.fromEntries(sections),
    };
  },
});
