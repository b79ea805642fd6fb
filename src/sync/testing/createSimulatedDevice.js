import { combineSlices, configureStore } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import { createAppError } from '../../core/errors';
import { createFakeBackend } from '../../testing/createFakeBackend';
import { createMemoryDriver } from '../../testing/createMemoryDriver';
import { connectivityChanged, connectivitySlice } from '../connectivitySlice';
import { createStorage } from '../createStorage';
import { createSyncMiddleware } from '../createSyncMiddleware';
import { defineCommand } from '../defineCommand';
import { userDataReset, userDataSlice } from '../userDataSlice';

const SLOW_REPLY_DELAY_MS = 5000;

/** Sets the note `key` to `value`, or deletes it when `value` is null. */
export const editNote = defineCommand('notes/edit', {
  getChange: ({ key, value, editId }, { uid }) => ({
    operation: value === null ? 'delete' : 'set',
    collection: 'notes',
    id: `${uid}_${key}`,
    fields: { user_id: uid, value, editId },
  }),
});

/**
 * Runs the sync engine over a server that logs every write it applies and checks no ownership.
 * Each entry of `faults` affects one request: 'lostRequest', 'lostReply', 'slowReply' or 'denied'.
 */
export function createSimulatedDevice(initialUid) {
  const server = createFakeBackend();
  const driver = createMemoryDriver();
  const device = {
    server,
    driver,
    faults: [],
    appliedWrites: [],
    rejections: [],
    isOnline: true,
    uid: initialUid,
  };
  let stopProcess = () => {};

  async function writeChange(change) {
    const fault = device.isOnline ? device.faults.shift() : 'lostRequest';
    if (fault === 'lostRequest' || fault === 'denied') {
      throw createAppError(fault === 'denied' ? 'permission-denied' : 'unavailable', null, fault);
    }
    device.appliedWrites.push({ uid: device.uid, editId: change.fields.editId });
    server.applyServerChange(change);
    if (fault === 'slowReply') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_DELAY_MS));
    } else if (fault === 'lostReply') {
      throw createAppError('deadline-exceeded', null, fault);
    }
  }

  device.switchUser = (uid) => {
    device.uid = uid;
    server.setUser(uid && { uid });
    device.store.dispatch(userDataReset(uid));
  };

  device.setOnline = (isOnline) => {
    device.isOnline = isOnline;
    device.store.dispatch(connectivityChanged(isOnline));
  };

  // The previous process gets no shutdown: its storage and network calls just never complete.
  device.restartApp = () => {
    stopProcess();
    let isRunning = true;
    stopProcess = () => (isRunning = false);
    const bindToProcess =
      (method) =>
      (...args) =>
        isRunning ? method(...args) : new Promise(() => {});
    const syncMiddleware = createSyncMiddleware({
      services: { backend: { ...server, writeChange: bindToProcess(writeChange) } },
      storage: createStorage(mapValues(driver, bindToProcess)),
      commands: [editNote],
      getUserSpecs: (uid) => [{ collection: 'notes', where: [['user_id', '==', uid]] }],
      onCommandRejected: (error) => device.rejections.push(error.code),
      onStorageError: (error) => device.rejections.push(error.message),
    });
    device.store = configureStore({
      reducer: combineSlices(connectivitySlice, userDataSlice),
      middleware: () => [syncMiddleware],
    });
    device.setOnline(device.isOnline);
    device.switchUser(device.uid);
  };

  device.restartApp();
  return device;
}
