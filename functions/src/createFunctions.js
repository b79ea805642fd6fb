import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import mapValues from 'lodash/mapValues.js';
import once from 'lodash/once.js';
import * as endpoints from './endpoints.js';

/**
 * Builds every Cloud Function. `loadAdapters` runs on the first request, because secrets are not
 * readable while the CLI analyzes the module.
 */
export function createFunctions(loadAdapters, sharedOptions = {}) {
  const getServices = once(() => {
    const app = initializeApp();
    return {
      db: getFirestore(app),
      auth: getAuth(app),
      getNowMs: Date.now,
      logger,
      ...loadAdapters(),
    };
  });
  return mapValues({ ...endpoints }, (endpoint) => endpoint.build(getServices, sharedOptions));
}
