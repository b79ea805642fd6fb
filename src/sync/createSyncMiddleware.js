import keyBy from 'lodash/keyBy';
import { connectivityChanged } from './connectivitySlice';
import { cancelCommand } from './defineCommand';
import { openUserSession } from './openUserSession';
import { recordsChanged, userDataReset } from './userDataSlice';

/**
 * Routes actions to the signed-in user's session, which `userDataReset(uid)` replaces. Dispatching
 * a command returns a promise that resolves once the command is stored.
 */
export function createSyncMiddleware({ commands, ...sessionOptions }) {
  const commandsByType = keyBy(commands, 'type');
  let session = null;

  return (store) => (next) => (action) => {
    if (action.type in commandsByType) {
      if (!session) {
        throw new Error(`Command ${action.type} needs a signed-in user; wrap it in requireAccount`);
      }
      const saved = session.queueCommand(action);
      next(action);
      return saved;
    }
    if (userDataReset.match(action)) {
      session?.closeSession();
      const uid = action.payload;
      session = uid ? openUserSession(uid, { ...sessionOptions, store, commandsByType }) : null;
    } else if (recordsChanged.match(action)) {
      if (!session) {
        return action;
      }
      session.saveRecords(action.payload);
    }
    const result = next(action);
    if (cancelCommand.match(action)) {
      session?.cancelCommand(action.payload);
    } else if (connectivityChanged.match(action)) {
      session?.sendNext();
    }
    return result;
  };
}
