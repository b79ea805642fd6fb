import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';

const REQUIRED_PROGRAMS = {
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools@14.27.0',
  java: 'Install Java 17 or later, which the Firestore emulator needs.',
};
const CHROMIUM_PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];

export async function isPortFree(host, port) {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
    await once(server.close(), 'close');
    return true;
  } catch (error) {
    if (error.code === 'EADDRINUSE') {
      return false;
    }
    throw error;
  }
}

export async function checkPrerequisites({ host, ports }) {
  for (const [program, advice] of Object.entries(REQUIRED_PROGRAMS)) {
    if (!which.sync(program, { nothrow: true })) {
      throw new Error(`"${program}" is not on PATH. ${advice}`);
    }
  }
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(host, port))) {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop its process, or set SETWARD_PORT_OFFSET=1000.`,
      );
    }
  }
}

export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_PROGRAMS.map((program) => which.sync(program, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
