export const POLL_INTERVAL_MS = 3000;

/**
 * Returns the app's `backend` with listeners that resubscribe while their document is missing.
 * During concurrent writes the emulator can send a snapshot time ahead of a commit that it has yet
 * to deliver. The SDK then discards the created document as older than its absence.
 */
export function addMissingDocumentPolling(backend) {
  const waitingListeners = new Set();
  let timer = null;

  // The SDK's eager garbage collector drops the cached absence once its last listener is closed.
  function resubscribeListeners() {
    const listeners = [...waitingListeners];
    waitingListeners.clear();
    timer = null;
    listeners.forEach((listener) => listener.unsubscribe());
    listeners.forEach(subscribeListener);
  }

  function subscribeListener(listener) {
    const { spec, onRecords, onError } = listener;
    function handleRecords(records) {
      const { isMissing: wasMissing } = listener;
      listener.isMissing = Boolean(spec.id) && records.length === 0;
      if (listener.isMissing) {
        waitingListeners.add(listener);
        timer ??= setTimeout(resubscribeListeners, POLL_INTERVAL_MS);
      } else {
        waitingListeners.delete(listener);
      }
      if (!(wasMissing && listener.isMissing)) {
        onRecords(records);
      }
    }
    listener.unsubscribe = backend.listenToRecords(spec, handleRecords, onError);
  }

  return {
    ...backend,
    listenToRecords(spec, onRecords, onError) {
      const listener = { spec, onRecords, onError };
      subscribeListener(listener);
      return () => {
        waitingListeners.delete(listener);
        listener.unsubscribe();
      };
    },
  };
}
