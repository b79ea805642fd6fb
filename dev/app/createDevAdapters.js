import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  getReactNativePersistence,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createBackend } from '../../src/adapters/createBackend';
import { initializeFirebase } from '../../src/adapters/initializeFirebase';
import { parseSettings } from '../../src/adapters/settings';
import { PROJECT_ID } from '../addresses';
import { createFakeAppleSignIn } from '../fakeApple/createFakeAppleSignIn';
import { createFakeBillingGateway } from '../fakeBilling/createFakeBillingGateway';
import { createFakeBackgroundLocation } from '../fakeDevice/createFakeBackgroundLocation';
import { fakePositionProvider } from '../fakeDevice/fakePositionProvider';
import { createFakeMediaStore } from '../fakeMedia/createFakeMediaStore';
import { createFakePushGateway } from '../fakePush/createFakePushGateway';
import { addBackendIndexGuard } from '../indexGuard/addBackendIndexGuard';
import { addMissingDocumentPolling } from './addMissingDocumentPolling';
import { IS_BROWSER, stackAddresses as addresses } from './stackAddresses';

// Each platform's modules are loaded with require(), because they fail on the other platform.
function loadBrowserAdapters() {
  return {
    authPersistence: browserLocalPersistence,
    MapView: require('../browserMap/BrowserMapView').default,
    networkMonitor: require('./browserNetworkMonitor').browserNetworkMonitor,
    photoFiles: require('../fakeMedia/createBrowserPhotoFiles').createBrowserPhotoFiles(),
    shareSheet: require('./browserShareSheet').browserShareSheet,
  };
}

function loadPhoneAdapters() {
  return {
    authPersistence: getReactNativePersistence(AsyncStorage),
    MapView: require('../../src/adapters/NativeMapView').default,
    networkMonitor: require('../../src/adapters/createNetworkMonitor').createNetworkMonitor(),
    photoFiles: require('../../src/adapters/createPhotoFiles').createPhotoFiles(),
    shareSheet: require('../../src/adapters/shareSheet').shareSheet,
  };
}

function connectToEmulators({ auth, stagingAuth, db, functions }) {
  const { host, ports } = addresses;
  for (const instance of [auth, stagingAuth]) {
    connectAuthEmulator(instance, `http://${host}:${ports.auth}`, { disableWarnings: true });
  }
  connectFirestoreEmulator(db, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}

export function createDevAdapters() {
  const { authPersistence, ...platformAdapters } = IS_BROWSER
    ? loadBrowserAdapters()
    : loadPhoneAdapters();
  const settings = parseSettings({
    firebase: { apiKey: 'dev', projectId: PROJECT_ID, appId: 'dev' },
    publicBaseUrl: addresses.functionsUrl,
    contactEmail: 'hello@setward.test',
  });
  const firebase = initializeFirebase(settings.firebase, authPersistence, {
    // Required by addMissingDocumentPolling.
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
  });
  connectToEmulators(firebase);
  const backend = addBackendIndexGuard(addMissingDocumentPolling(createBackend(firebase)));
  return {
    ...platformAdapters,
    settings,
    auth: firebase.auth,
    stagingAuth: firebase.stagingAuth,
    backend,
    crashReporter: { reportError: (error) => console.error(error) },
    positionProvider: fakePositionProvider,
    appleSignIn: createFakeAppleSignIn(),
    backgroundLocation: createFakeBackgroundLocation(),
    billingGateway: createFakeBillingGateway(),
    mediaStore: createFakeMediaStore({ addresses, backend }),
    pushGateway: createFakePushGateway({ addresses }),
  };
}
