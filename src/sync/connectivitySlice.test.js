import NetInfo from '@react-native-community/netinfo';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { createNetworkMonitor } from '../adapters/createNetworkMonitor';
import { connectivitySlice, selectIsOnline, startConnectivity } from './connectivitySlice';

async function startWithConnection(netInfoState, checkReachability) {
  const store = configureStore({ reducer: combineSlices(connectivitySlice) });
  const backend = { checkReachability, resetConnection: jest.fn(), onRequestFailure: jest.fn() };
  startConnectivity({ store, services: { backend, networkMonitor: createNetworkMonitor() } });
  NetInfo.addEventListener.mock.lastCall[0](netInfoState);
  await jest.advanceTimersByTimeAsync(0);
  return {
    getIsOnline: () => selectIsOnline(store.getState()),
    reportFailure: backend.onRequestFailure.mock.lastCall[0],
  };
}

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])(
  'with NetInfo state %j and a reachable backend, isOnline is %s',
  async (netInfoState, expected) => {
    const { getIsOnline } = await startWithConnection(netInfoState, async () => true);
    expect(getIsOnline()).toBe(expected);
  },
);

test('goes offline when the backend stops answering on a live connection, and recovers', async () => {
  const checkReachability = jest.fn().mockResolvedValue(true);
  const { getIsOnline, reportFailure } = await startWithConnection(
    { isConnected: true },
    checkReachability,
  );

  checkReachability.mockResolvedValue(false);
  reportFailure();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getIsOnline()).toBe(false);

  checkReachability.mockResolvedValue(true);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(getIsOnline()).toBe(true);
});
