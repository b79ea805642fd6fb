import { createAction, nanoid } from '@reduxjs/toolkit';

/**
 * Defines an offline-capable write and returns its action creator. Dispatching the action queues
 * the command; list the creator under `commands` in the feature definition.
 *
 * @param type stored with queued commands, so it must stay stable across releases
 * @param getChange `(payload, { uid, nowMs, state }) => { operation, collection, id, fields }`, the
 *   effect that is shown at once
 * @param send `(services, command) => Promise`, which must be idempotent; writes the change by default
 * @param onRejected `(command, error) => action`, dispatched instead of the default error toast
 */
export function defineCommand(type, { getChange, send, onRejected }) {
  const actionCreator = createAction(type, (payload) => ({
    payload,
    meta: { commandId: nanoid() },
  }));
  return Object.assign(actionCreator, {
    getChange,
    send: send ?? (({ backend }, { change }) => backend.writeChange(change)),
    onRejected,
  });
}

/** Removes a queued command, by id, unless it has been sent. */
export const cancelCommand = createAction('userData/cancelCommand');
