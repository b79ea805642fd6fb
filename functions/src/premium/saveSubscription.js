import { toRecord } from '@setward/domain/records';
import compact from 'lodash/compact.js';
import maxBy from 'lodash/maxBy.js';
import unionBy from 'lodash/unionBy.js';
import uniq from 'lodash/uniq.js';
import { hashText } from '../core/hashText.js';

function getSubscriptionId(platform, storeId) {
  return `${platform}_${hashText(storeId)}`;
}

function getPremiumFields(subscriptions) {
  const subscription = maxBy(
    subscriptions.filter(({ state }) => state === 'active'),
    'expires_at_ms',
  );
  return {
    is_premium: Boolean(subscription),
    premium_until: subscription ? new Date(subscription.expires_at_ms) : null,
    premium_platform: subscription?.platform ?? null,
    premium_renews: subscription?.is_renewing ?? false,
  };
}

function buildRecord(subscription, checkedAtMs) {
  const isExpired = subscription.state === 'active' && subscription.expiresAtMs <= checkedAtMs;
  return {
    id: getSubscriptionId(subscription.platform, subscription.storeId),
    platform: subscription.platform,
    state: isExpired ? 'inactive' : subscription.state,
    expires_at_ms: subscription.expiresAtMs,
    is_renewing: subscription.isRenewing,
    is_test: subscription.isTest,
    checked_at_ms: checkedAtMs,
  };
}

function createReader(db, transaction) {
  const findRecords = async (collection, field, value) =>
    (await transaction.get(db.collection(collection).where(field, '==', value))).docs.map(toRecord);
  return {
    getSubscription: async (id) =>
      toRecord(await transaction.get(db.doc(`subscriptions/${id}`))) ?? { id },
    findSubscriptions: (uid) => findRecords('subscriptions', 'user_id', uid),
    findBuyerId: async (accountToken) =>
      (await findRecords('users', 'store_account_token', accountToken))[0]?.id,
    async filterExistingUserIds(uids) {
      const results = uniq(compact(uids)).map(async (uid) => {
        const references = [db.doc(`users/${uid}`), db.doc(`deletions/${uid}`)];
        const [user, deletion] = await transaction.getAll(...references);
        return user.exists && !deletion.exists && uid;
      });
      return compact(await Promise.all(results));
    },
  };
}

/**
 * Stores a subscription and recomputes the premium fields of each user that it affects. Resolves to
 * the stored record, or to null when no account owns the subscription.
 *
 * @param checkedAtMs when the store was asked; the result of a later check is never overwritten
 * @param claimantId the uid that becomes the owner when the subscription has none
 */
export function saveSubscription({ db }, subscription, { checkedAtMs, claimantId }) {
  const { platform, accountToken, replacedStoreId } = subscription;
  const record = buildRecord(subscription, checkedAtMs);

  return db.runTransaction(async (transaction) => {
    const reader = createReader(db, transaction);
    const [storedRecord, replacedRecord, buyerId] = await Promise.all([
      reader.getSubscription(record.id),
      replacedStoreId && reader.getSubscription(getSubscriptionId(platform, replacedStoreId)),
      accountToken && reader.findBuyerId(accountToken),
    ]);
    if (storedRecord.state === 'replaced' || storedRecord.checked_at_ms > checkedAtMs) {
      return storedRecord;
    }
    // The first is the owner. The buyer precedes the stored owner, because the App Store keeps
    // `storeId` when a lapsed subscription is bought again from another account.
    const linkedUserIds = await reader.filterExistingUserIds([
      buyerId,
      storedRecord.user_id,
      replacedRecord?.user_id,
    ]);
    const userIds =
      linkedUserIds.length > 0 ? linkedUserIds : await reader.filterExistingUserIds([claimantId]);
    if (userIds.length === 0) {
      return null;
    }
    const changedRecords = compact([
      { ...record, user_id: userIds[0] },
      replacedRecord && { ...replacedRecord, state: 'replaced' },
    ]);
    const userRecords = await Promise.all(userIds.map(reader.findSubscriptions));
    const records = unionBy(changedRecords, userRecords.flat(), 'id');

    for (const { id, ...fields } of changedRecords) {
      transaction.set(db.doc(`subscriptions/${id}`), fields);
    }
    for (const uid of userIds) {
      const fields = getPremiumFields(records.filter(({ user_id }) => user_id === uid));
      transaction.update(db.doc(`users/${uid}`), fields);
    }
    return changedRecords[0];
  });
}
