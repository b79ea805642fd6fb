import indexConfig from '../../firestore.indexes.json';
import { assertIndexExists } from './assertIndexExists';

/** Returns the app's `backend` with a check of each query, because the emulator needs no index. */
export function addBackendIndexGuard(backend, onMissingIndex) {
  const addGuard =
    (method) =>
    (spec, ...args) => {
      try {
        assertIndexExists(indexConfig, spec);
      } catch (error) {
        onMissingIndex(error);
      }
      return method(spec, ...args);
    };
  return {
    ...backend,
    getRecords: addGuard(backend.getRecords),
    listenToRecords: addGuard(backend.listenToRecords),
  };
}
