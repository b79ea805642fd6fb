import { isTransientError } from '../core/errors';
import { selectIsOnline } from './connectivitySlice';
import { selectCommands, selectIsUserDataLoaded } from './userDataSlice';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Sends the queued commands one at a time, in order. A transient failure is retried with backoff.
 *
 * @param sendCommand `(command) => Promise`
 * @param settleCommand `(command, error | null) => Promise`, which removes it from the queue
 */
export function createCommandSender({ getState, sendCommand, settleCommand }) {
  let isSending = false;
  let isStopped = false;
  let attemptedCommandId = null;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let timer;

  function getRemainingDelayMs({ queuedAt, delayMs }) {
    const elapsedMs = Date.now() - queuedAt;
    // A negative elapsedMs means that the device clock was set back.
    return elapsedMs < 0 ? 0 : delayMs - elapsedMs;
  }

  async function sendNext() {
    const state = getState();
    const [command] = selectCommands(state);
    if (
      isSending ||
      isStopped ||
      !command ||
      !selectIsOnline(state) ||
      !selectIsUserDataLoaded(state)
    ) {
      return;
    }
    clearTimeout(timer);
    if (getRemainingDelayMs(command) > 0) {
      timer = setTimeout(sendNext, getRemainingDelayMs(command));
      return;
    }
    isSending = true;
    attemptedCommandId = command.id;
    const error = await sendCommand(command).then(
      () => null,
      (sendError) => sendError,
    );
    if (isStopped) {
      return;
    }
    if (error && isTransientError(error)) {
      isSending = false;
      timer = setTimeout(sendNext, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      return;
    }
    await settleCommand(command, error);
    isSending = false;
    retryDelayMs = MIN_RETRY_DELAY_MS;
    sendNext();
  }

  return {
    sendNext,
    hasAttempted: (commandId) => commandId === attemptedCommandId,
    stopSending() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
