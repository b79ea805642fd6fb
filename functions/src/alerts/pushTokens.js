// A token's document id is its hash, so a token belongs to one user at a time.
// users.alerts_enabled is true while the user has a token on any device.
import sortBy from 'lodash/sortBy.js';
import { createError } from '../core/createError.js';
import { hashText } from '../core/hashText.js';

export const MAX_TOKENS_PER_USER = 5;

function getTokenReference(db, token) {
  return db.doc(`push_tokens/${hashText(token)}`);
}

function queryUserTokens(db, uid) {
  return db.collection('push_tokens').where('user_id', '==', uid);
}

/** Reads and then writes, so it must follow the transaction's other reads. */
async function releaseToken(db, transaction, tokenSnapshot) {
  const uid = tokenSnapshot.get('user_id');
  const [user, tokens] = await Promise.all([
    transaction.get(db.doc(`users/${uid}`)),
    transaction.get(queryUserTokens(db, uid)),
  ]);
  if (user.exists && tokens.size === 1) {
    transaction.update(user.ref, { alerts_enabled: false });
  }
}

export async function readUserTokens(db, uid) {
  return (await queryUserTokens(db, uid).get()).docs.map((snapshot) => snapshot.data());
}

/** Stores a `push_tokens` document, and drops the user's oldest beyond MAX_TOKENS_PER_USER. */
export function saveToken(db, fields) {
  const reference = getTokenReference(db, fields.token);
  return db.runTransaction(async (transaction) => {
    const [user, storedToken, userTokens] = await Promise.all([
      transaction.get(db.doc(`users/${fields.user_id}`)),
      transaction.get(reference),
      transaction.get(queryUserTokens(db, fields.user_id)),
    ]);
    if (!user.exists) {
      throw createError('failed-precondition', 'sign_in_required', `${user.ref.path} is missing`);
    }
    if (storedToken.exists && storedToken.get('user_id') !== fields.user_id) {
      await releaseToken(db, transaction, storedToken);
    }
    sortBy(userTokens.docs, (snapshot) => -snapshot.get('updated_at').toMillis())
      .filter(({ id }) => id !== reference.id)
      .slice(MAX_TOKENS_PER_USER - 1)
      .forEach(({ ref }) => transaction.delete(ref));
    transaction.set(reference, fields);
    transaction.update(user.ref, { alerts_enabled: true });
  });
}

/** Deletes the document of `token` when its `field` equals `expectedValue`. */
export function deleteToken(db, token, field, expectedValue) {
  return db.runTransaction(async (transaction) => {
    const storedToken = await transaction.get(getTokenReference(db, token));
    if (storedToken.exists && storedToken.get(field) === expectedValue) {
      await releaseToken(db, transaction, storedToken);
      transaction.delete(storedToken.ref);
    }
  });
}
