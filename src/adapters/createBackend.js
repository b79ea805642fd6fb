import { toRecord } from '@setward/domain/records';
import { onAuthStateChanged } from 'firebase/auth';
import {
  deleteDoc,
  disableNetwork,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import mapValues from 'lodash/mapValues';
import { createAppError, isTransientError } from '../core/errors';
import { applyTimeout } from '../core/applyTimeout';
import { toDocumentReference, toFirestoreValue, toQuery } from './firestoreQuery';
import { listenToFirestore } from './listenToFirestore';

const FIRESTORE_TIMEOUT_MS = 15_000;
const FUNCTION_TIMEOUT_MS = 30_000;
const PROBE_TIMEOUT_MS = 8000;
const PROBE_SPEC = { collection: 'map_tiles', id: 'probe' };
const WRITE_OPERATIONS = { set: setDoc, update: updateDoc, delete: deleteDoc };

/** Returns the app's only path to Firestore and Cloud Functions. Every request has a timeout. */
export function createBackend({ auth, db, functions }) {
  const failureListeners = new Set();
  const reportFailure = () => failureListeners.forEach((listener) => listener());

  async function sendRequest(promise, timeoutMs = FIRESTORE_TIMEOUT_MS) {
    try {
      return await applyTimeout(promise, timeoutMs);
    } catch (error) {
      if (isTransientError(error)) {
        reportFailure();
      }
      throw error;
    }
  }

  return {
    /** Resolves to null for a missing document, and for one that the rules hide. */
    async getRecord(spec) {
      try {
        return toRecord(await sendRequest(getDocFromServer(toDocumentReference(db, spec))));
      } catch (error) {
        if (error.code === 'permission-denied') {
          return null;
        }
        throw error;
      }
    },

    async getRecords(spec) {
      return (await sendRequest(getDocsFromServer(toQuery(db, spec)))).docs.map(toRecord);
    },

    listenToRecords: (spec, onRecords, onError) =>
      listenToFirestore(db, spec, { onRecords, onError, onCacheSnapshot: reportFailure }),

    /** `change` is `{ operation: 'set' | 'update' | 'delete', collection, id, fields }`. */
    async writeChange(change) {
      const fields = mapValues(change.fields, toFirestoreValue);
      await sendRequest(
        WRITE_OPERATIONS[change.operation](toDocumentReference(db, change), fields),
      );
    },

    async callFunction(name, data, { timeoutMs = FUNCTION_TIMEOUT_MS } = {}) {
      const callable = httpsCallable(functions, name, { timeout: timeoutMs });
      return (await sendRequest(callable(data), timeoutMs)).data;
    },

    /** Rejects with a transient error unless requests would be sent as `uid`. */
    async assertUser(uid) {
      await sendRequest(auth.authStateReady());
      if (auth.currentUser?.uid !== uid) {
        throw createAppError('unauthenticated', 'sign_in_required', `User ${uid} is signed out`);
      }
    },

    onUserChange: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user && { uid: user.uid, email: user.email })),

    onRequestFailure(listener) {
      failureListeners.add(listener);
    },

    checkReachability: () =>
      applyTimeout(getDocFromServer(toDocumentReference(db, PROBE_SPEC)), PROBE_TIMEOUT_MS).then(
        () => true,
        () => false,
      ),

    /** Drops stalled streams and the SDK's reconnection backoff, which grows to a minute. */
    async resetConnection() {
      await Promise.all([disableNetwork(db), enableNetwork(db)]);
    },
  };
}
