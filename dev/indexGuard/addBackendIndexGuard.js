import indexConfig from '../../firestore.indexes.json';
import { assertIndexExists } from './assertIndexExists';

function addGuard(method) {
  return (spec, ...args) => {
    // Thrown from a timer, the error is uncaught and fails the test that caused the query.
    setTimeout(() => assertIndexExists(indexConfig, spec));
    return method(spec, ...args);
  };
}

/** Returns the app's `backend` with a check of each query, because the emulator needs no index. */
export function addBackendIndexGuard(backend) {
  return {
    ...backend,
    getRecords: addGuard(backend.getRecords),
    listenToRecords: addGuard(backend.listenToRecords),
  };
}
