import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { createAppleSignIn } from './createAppleSignIn';
import { createBackend } from './createBackend';
import { createBackgroundLocation } from './createBackgroundLocation';
import { createBillingGateway } from './createBillingGateway';
import { createCrashReporter } from './createCrashReporter';
import { createMediaStore } from './createMediaStore';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createPhotoFiles } from './createPhotoFiles';
import { createPushGateway } from './createPushGateway';
import { initializeFirebase } from './initializeFirebase';
import NativeMapView from './NativeMapView';
import { positionProvider } from './positionProvider';
import { shareSheet } from './shareSheet';

export function createAdapters(settings) {
  const crashReporter = createCrashReporter(settings);
  const firebase = initializeFirebase(settings.firebase, getReactNativePersistence(AsyncStorage));
  const backend = createBackend(firebase);
  return {
    settings,
    auth: firebase.auth,
    stagingAuth: firebase.stagingAuth,
    backend,
    crashReporter,
    MapView: NativeMapView,
    networkMonitor: createNetworkMonitor(),
    positionProvider,
    shareSheet,
    appleSignIn: createAppleSignIn({ settings, backend }),
    backgroundLocation: createBackgroundLocation(),
    billingGateway: createBillingGateway({ settings }),
    mediaStore: createMediaStore({ backend }),
    photoFiles: createPhotoFiles(),
    pushGateway: createPushGateway(),
  };
}
