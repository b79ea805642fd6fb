import { nanoid } from '@reduxjs/toolkit';
import differenceBy from 'lodash/differenceBy';
import { Platform } from 'react-native';
import { createAppError } from '../../src/core/errors';
import { createFakePermission } from '../fakeDevice/createFakePermission';
import { fakeDevice } from '../fakeDevice/fakeDevice';

const POLL_INTERVAL_MS = 700;

/** Polls the dev relay for this device's pushes. `tapPush` simulates a tap on a notification. */
export function createFakePushGateway({ addresses }) {
  const receiveListeners = new Set();
  let openListener;

  async function deliverPushes() {
    const { pushToken, isPushReachable } = await fakeDevice.loadState();
    if (!pushToken || !isPushReachable) {
      return;
    }
    const sends = await fetch(`${addresses.devServerUrl}/push/sends?token=${pushToken}`)
      .then((response) => response.json())
      .catch(() => []);
    const { receivedPushes } = fakeDevice.getState();
    const newPushes = differenceBy(sends, receivedPushes, 'id');
    if (newPushes.length > 0) {
      await fakeDevice.updateState({ receivedPushes: [...receivedPushes, ...newPushes] });
      newPushes.forEach((push) => receiveListeners.forEach((listener) => listener(push)));
    }
  }
  setInterval(deliverPushes, POLL_INTERVAL_MS);

  return {
    ...createFakePermission('notifications'),
    async register() {
      const { pushToken, isPushReachable } = await fakeDevice.loadState();
      if (!isPushReachable) {
        throw createAppError('unavailable', 'push_unavailable', 'isPushReachable is false');
      }
      await fakeDevice.updateState({ pushToken: pushToken ?? `dev-${nanoid()}` });
      return {
        push_token: fakeDevice.getState().pushToken,
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
      };
    },
    onReceive(listener) {
      receiveListeners.add(listener);
      return () => receiveListeners.delete(listener);
    },
    onOpen(listener) {
      openListener = listener;
    },
    tapPush: (push) => openListener(push),
  };
}
