import isEqual from 'lodash/isEqual';
import { serializeError } from '../core/errors';
import { createCommandSender } from './createCommandSender';
import { createUserStorage } from './createUserStorage';
import { mirrorCollection } from './mirrorCollection';
import {
  applyChange,
  commandQueued,
  commandRemoved,
  recordsChanged,
  selectConfirmedRecords,
  userDataLoaded,
} from './userDataSlice';

/**
 * Loads one user's stored data, mirrors their collections and drains their queue. A closed session
 * dispatches nothing, so a late reply cannot reach the next user.
 */
export function openUserSession(
  uid,
  { store, services, storage, commandsByType, getUserSpecs, onCommandRejected, onStorageError },
) {
  const { dispatch, getState } = store;
  const userStorage = createUserStorage(storage, uid, onStorageError);
  const sender = createCommandSender({ getState, sendCommand, settleCommand });
  let unsubscribers = [];
  let isClosed = false;

  async function sendCommand(command) {
    await services.backend.assertUser(uid);
    if (!isClosed) {
      await commandsByType[command.type].send(services, command);
    }
  }

  function confirmChange(change) {
    const { collection, id } = change;
    const storedRecord = selectConfirmedRecords(getState(), collection)[id];
    const record = applyChange(storedRecord, change);
    if (!isEqual(record, storedRecord)) {
      dispatch(
        recordsChanged(
          record ? { collection, records: [record] } : { collection, deletedIds: [id] },
        ),
      );
    }
  }

  function removeCommand(commandId) {
    dispatch(commandRemoved(commandId));
    return userStorage.removeCommand(commandId);
  }

  // The outcome is stored before the command is removed, so an interruption only repeats it.
  function settleCommand(command, error) {
    const { onRejected } = commandsByType[command.type];
    if (error && onRejected) {
      dispatch(onRejected(command, serializeError(error)));
    } else if (error) {
      onCommandRejected(error);
    } else if (command.change) {
      confirmChange(command.change);
    }
    return removeCommand(command.id);
  }

  userStorage.storedData
    .catch((error) => {
      onStorageError(error);
      return { records: {}, commands: [] };
    })
    .then((storedData) => {
      if (!isClosed) {
        dispatch(userDataLoaded(storedData));
        unsubscribers = getUserSpecs(uid).map((spec) =>
          mirrorCollection(store, services.backend, spec),
        );
        sender.sendNext();
      }
    });

  return {
    saveRecords: userStorage.saveRecords,
    sendNext: sender.sendNext,

    queueCommand({ type, payload, meta: { commandId, delayMs = 0 } }) {
      const queuedAt = Date.now();
      const change = commandsByType[type].getChange?.(payload, {
        uid,
        nowMs: queuedAt,
        state: getState(),
      });
      const command = { id: commandId, uid, type, payload, change, queuedAt, delayMs };
      const saved = userStorage.saveCommand(command);
      dispatch(commandQueued(command));
      return saved.then(() => {
        sender.sendNext();
      });
    },

    cancelCommand(commandId) {
      if (!sender.hasAttempted(commandId)) {
        removeCommand(commandId).then(sender.sendNext);
      }
    },

    closeSession() {
      isClosed = true;
      sender.stopSending();
      userStorage.cancelRetries();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
