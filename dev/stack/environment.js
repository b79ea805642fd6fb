import { fileURLToPath } from 'node:url';
import { getAddresses, PROJECT_ID } from '../addresses.js';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const BROWSER_BUILD_DIRECTORY = `${ROOT_DIRECTORY}dev/dist`;
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

const TEST_PORT_OFFSET = 10;
const basePortOffset = Number(process.env.SETWARD_PORT_OFFSET ?? 0);

export const DEV_ADDRESSES = getAddresses(basePortOffset, process.env.SETWARD_HOST);
export const TEST_ADDRESSES = getAddresses(basePortOffset + TEST_PORT_OFFSET);

/** Returns the variables that bind a process, and firebase-admin in it, to a stack. */
export function getStackEnvironment({ host, ports, portOffset }) {
  return {
    SETWARD_STACK_HOST: host,
    SETWARD_STACK_PORT_OFFSET: String(portOffset),
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    // Stops google-auth-library from probing the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
  };
}

/** Returns the addresses of the stack that started this process. */
export function getStackAddresses() {
  const { SETWARD_STACK_HOST, SETWARD_STACK_PORT_OFFSET } = process.env;
  if (!SETWARD_STACK_HOST) {
    throw new Error('SETWARD_STACK_HOST is not set; run under `npm run test:stack --`');
  }
  return getAddresses(Number(SETWARD_STACK_PORT_OFFSET), SETWARD_STACK_HOST);
}
