import {
  listSuspendedMembersSchema,
  setMemberSuspensionSchema,
} from '@setward/domain/schemas/admin';
import { FieldPath } from 'firebase-admin/firestore';
import compact from 'lodash/compact.js';
import { createError } from '../core/createError.js';
import { defineCallable } from '../core/defineCallable.js';
import { readMember } from './readMember.js';

export const MEMBER_PAGE_SIZE = 20;

export const listSuspendedMembers = defineCallable({
  access: 'curator',
  schema: listSuspendedMembersSchema,
  async handle({ db }, { cursor }) {
    const query = db
      .collection('users')
      .where('is_suspended', '==', true)
      .orderBy(FieldPath.documentId())
      .limit(MEMBER_PAGE_SIZE)
      .select();
    const { docs } = await (cursor ? query.startAfter(cursor) : query).get();
    return {
      records: compact(await Promise.all(docs.map(({ id }) => readMember(db, id)))),
      next_cursor: docs.length === MEMBER_PAGE_SIZE ? docs.at(-1).id : null,
    };
  },
});

export const setMemberSuspension = defineCallable({
  access: 'curator',
  schema: setMemberSuspensionSchema,
  async handle({ db, logger, uid }, { user_id, is_suspended }) {
    await db.runTransaction(async (transaction) => {
      const user = await transaction.get(db.doc(`users/${user_id}`));
      if (!user.exists) {
        throw createError('not-found', 'member_not_found', `User ${user_id} does not exist`);
      }
      if (is_suspended && user.get('role') === 'curator') {
        const message = `User ${user_id} has the role curator`;
        throw createError('failed-precondition', 'cannot_suspend_curator', message);
      }
      transaction.update(user.ref, { is_suspended });
    });
    logger.info('Suspension changed', { user_id, is_suspended, curator_id: uid });
  },
});
