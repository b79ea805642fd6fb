import { initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

export function initializeFirebase(options, persistence, firestoreSettings = {}) {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    // A sign-in cannot be cancelled, so it runs here and is copied to `auth` only if it is in time.
    stagingAuth: initializeAuth(initializeApp(options, 'staging'), {
      persistence: inMemoryPersistence,
    }),
    db: initializeFirestore(app, firestoreSettings),
    functions: getFunctions(app),
  };
}
