import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import once from 'lodash/once.js';
import { PROJECT_ID } from '../addresses.js';
import { getStackAddresses } from './environment.js';
import { installTransactionRetry } from './installTransactionRetry.js';

/** Returns admin services for the project that the app uses in the current stack. */
export const connectToStack = once(() => {
  installTransactionRetry();
  const addresses = getStackAddresses();
  const app = initializeApp({ projectId: PROJECT_ID });
  return {
    addresses,
    db: getFirestore(app),
    auth: getAuth(app),
    getNowMs: Date.now,
    logger: console,
  };
});
