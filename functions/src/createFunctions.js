import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import mapValues from 'lodash/mapValues.js';
import * as endpoints from './endpoints.js';

function createServices(adapters) {
  const app = initializeApp();
  return { db: getFirestore(app), auth: getAuth(app), getNowMs: Date.now, logger, ...adapters };
}

/**
 * Builds every Cloud Function. `loadAdapters` runs on the first request, because secrets are not
 * readable while the CLI analyzes the module.
 */
export function createFunctions(loadAdapters, sharedOptions = {}) {
  let services;
  // A failure is not cached, so each request logs the settings error.
  const getServices = () => (services ??= createServices(loadAdapters()));
  return mapValues({ ...endpoints }, (endpoint) => endpoint.build(getServices, sharedOptions));
}
