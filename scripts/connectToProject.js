import { once } from 'node:events';
import { connect } from 'node:net';
import { Option } from 'commander';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { UsageError } from './UsageError.js';

const EMULATOR_PROJECT_PREFIX = 'demo-';
const CONNECT_TIMEOUT_MS = 2000;

export function createProjectOption() {
  const description = `Firebase project; an id starting with ${EMULATOR_PROJECT_PREFIX} uses the emulators`;
  return new Option('--project <id>', description).default('demo-setward');
}

// firebase-admin retries a refused connection for a minute before it reports anything.
async function checkEmulator(address) {
  const { hostname, port } = new URL(`http://${address}`);
  const socket = connect(Number(port), hostname);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
  } catch {
    throw new UsageError(
      `The Firestore emulator is not running at ${address}. Start it with "npm run dev".`,
    );
  } finally {
    socket.destroy();
  }
}

/** Returns admin services. A real project uses Application Default Credentials. */
export async function connectToProject(projectId) {
  if (projectId.startsWith(EMULATOR_PROJECT_PREFIX)) {
    process.env.FIRESTORE_EMULATOR_HOST ||= '127.0.0.1:8080';
    process.env.FIREBASE_AUTH_EMULATOR_HOST ||= '127.0.0.1:9099';
    // Stops google-auth-library from probing the cloud metadata address.
    process.env.METADATA_SERVER_DETECTION = 'none';
    await checkEmulator(process.env.FIRESTORE_EMULATOR_HOST);
  } else if (process.env.FIRESTORE_EMULATOR_HOST) {
    throw new UsageError(
      `FIRESTORE_EMULATOR_HOST is set, so nothing would reach project ${projectId}. Unset it.`,
    );
  }
  const app = initializeApp({ projectId });
  return { db: getFirestore(app), auth: getAuth(app), getNowMs: Date.now };
}
