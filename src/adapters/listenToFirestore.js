import { toRecord } from '@setward/domain/records';
import { onSnapshot } from 'firebase/firestore';
import { toDocumentReference, toQuery } from './firestoreQuery';

const MIN_RESUBSCRIBE_DELAY_MS = 1000;
const MAX_RESUBSCRIBE_DELAY_MS = 60_000;

// Decodes only the documents that changed, so an unchanged record keeps its identity.
function createQueryDecoder() {
  const records = [];
  return (snapshot) => {
    for (const { doc, oldIndex, newIndex } of snapshot.docChanges()) {
      if (oldIndex !== -1) {
        records.splice(oldIndex, 1);
      }
      if (newIndex !== -1) {
        records.splice(newIndex, 0, toRecord(doc));
      }
    }
    return [...records];
  };
}

function decodeDocument(snapshot) {
  return snapshot.exists() ? [toRecord(snapshot)] : [];
}

/**
 * Listens to a query spec, or to one document when the spec has an `id`. `onRecords` receives only
 * state that the server confirmed: offline, the SDK reports an empty result from its own cache.
 */
export function listenToFirestore(db, spec, { onRecords, onError, onCacheSnapshot }) {
  let unsubscribe;
  let timer;
  let delayMs = MIN_RESUBSCRIBE_DELAY_MS;

  function subscribe() {
    const decode = spec.id ? decodeDocument : createQueryDecoder();
    let isSynced = false;
    unsubscribe = onSnapshot(
      spec.id ? toDocumentReference(db, spec) : toQuery(db, spec),
      { includeMetadataChanges: true },
      (snapshot) => {
        const records = decode(snapshot);
        const { fromCache, hasPendingWrites } = snapshot.metadata;
        if (fromCache && isSynced) {
          onCacheSnapshot();
        } else if (!fromCache && !hasPendingWrites) {
          delayMs = MIN_RESUBSCRIBE_DELAY_MS;
          onRecords(records);
        }
        isSynced = !fromCache;
      },
      (error) => {
        // The SDK ends a listener after its error callback.
        timer = setTimeout(subscribe, delayMs);
        delayMs = Math.min(delayMs * 2, MAX_RESUBSCRIBE_DELAY_MS);
        onError?.(error);
      },
    );
  }

  subscribe();
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
