import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  createSelector,
} from '@reduxjs/toolkit';
import throttle from 'lodash/throttle';
import union from 'lodash/union';
import { startNavigation } from './core/navigation';
import { observeSelector } from './core/observeSelector';
import { positionSlice, startPositionTracking } from './core/positionSlice';
import { collectFeatureValues } from './featureRegistry';
import { LOCATION_PAGE, SHOW_PAGE } from './features/catalog/services/savedPageTypes';
import { startPageDownloads } from './features/catalog/services/startPageDownloads';
import { getErrorMessage } from './i18n/getErrorMessage';
import { i18n } from './i18n/i18n';
import { localeSlice, startLocaleTracking } from './i18n/localeSlice';
import { api, invalidateCollections } from './sync/api';
import { connectivitySlice, selectIsOnline, startConnectivity } from './sync/connectivitySlice';
import { createRecordCache } from './sync/createRecordCache';
import { createStorage } from './sync/createStorage';
import { createSyncMiddleware } from './sync/createSyncMiddleware';
import { addDeviceStateLoading, deviceStateSlice, startDeviceState } from './sync/deviceState';
import { userDataSlice } from './sync/userDataSlice';
import { showToast } from './ui/toast';

const STORAGE_NOTICE_INTERVAL_MS = 30_000;

const showStorageError = throttle(
  () => showToast(i18n.t('errors.storage_full'), { tone: 'error' }),
  STORAGE_NOTICE_INTERVAL_MS,
  { trailing: false },
);

function showCommandRejection(error) {
  showToast(i18n.t('common.changeRejected', { reason: getErrorMessage(error) }), { tone: 'error' });
}

/** Creates the store over the entry point's adapters, and starts everything that needs no view. */
export function createAppStore(adapters) {
  const cache = createRecordCache(AsyncStorage);
  const storage = createStorage(AsyncStorage, { freeSpace: cache.evictAll });
  const services = {
    ...adapters,
    cache,
    storage,
    signOutSteps: collectFeatureValues('prepareSignOut'),
  };
  const persistedSlices = [localeSlice, ...collectFeatureValues('persistedSlices')];
  const slices = [
    api,
    connectivitySlice,
    deviceStateSlice,
    positionSlice,
    userDataSlice,
    ...collectFeatureValues('slices'),
    ...persistedSlices,
  ];
  const listeners = createListenerMiddleware({
    extra: services,
    onError: (error) => adapters.crashReporter.reportError(error),
  });
  const syncMiddleware = createSyncMiddleware({
    services,
    storage,
    commands: collectFeatureValues('commands'),
    getUserSpecs: (uid) =>
      collectFeatureValues('getUserSpecs').flatMap((getSpecs) => getSpecs(uid)),
    onCommandRejected: showCommandRejection,
    onStorageError: showStorageError,
  });
  const store = configureStore({
    reducer: addDeviceStateLoading(combineSlices(...slices)),
    middleware: (getDefaultMiddleware) =>
      // Both checks walk the whole state on every action, which takes longer than a frame.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(syncMiddleware, api.middleware),
  });

  const context = { store, services, startListening: listeners.startListening };
  [
    startNavigation,
    startLocaleTracking,
    startConnectivity,
    startPositionTracking,
    ...collectFeatureValues('start'),
  ].forEach((start) => start(context));
  startPageDownloads(context, [
    {
      ...LOCATION_PAGE,
      selectIds: createSelector(collectFeatureValues('selectSavedLocationIds'), union),
    },
    { ...SHOW_PAGE, selectIds: createSelector(collectFeatureValues('selectSavedShowIds'), union) },
  ]);
  observeSelector(
    store,
    selectIsOnline,
    (isOnline) => isOnline && store.dispatch(invalidateCollections()),
  );
  startDeviceState(context, persistedSlices, showStorageError);
  return { store, services };
}
