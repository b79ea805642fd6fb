import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { execa } from 'execa';
import waitOn from 'wait-on';
import { PROJECT_ID } from '../addresses.js';
import { getStackEnvironment, ROOT_DIRECTORY } from './environment.js';
import { checkPrerequisites } from './prerequisites.js';
import { startService } from './supervisor.js';

const START_TIMEOUT_MS = 240_000;
const EMULATOR_NAMES = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];

export function getStackDirectory({ portOffset }) {
  return `${ROOT_DIRECTORY}.cache/stack-${portOffset}`;
}

export function waitForPort(host, port) {
  return waitOn({ resources: [`tcp:${host}:${port}`], timeout: START_TIMEOUT_MS, window: 0 });
}

// The file is written to the root because the CLI refuses rules outside its directory.
function writeEmulatorConfig({ host, ports, portOffset }) {
  const config = JSON.parse(readFileSync(`${ROOT_DIRECTORY}firebase.dev.json`, 'utf8'));
  for (const name of EMULATOR_NAMES) {
    config.emulators[name] = { host, port: ports[name] };
  }
  config.emulators.firestore.websocketPort = ports.firestoreWebsocket;
  const configPath = `${ROOT_DIRECTORY}firebase.${portOffset}.generated.json`;
  writeFileSync(configPath, JSON.stringify(config));
  return configPath;
}

// A private configuration directory keeps the developer's Firebase login out of the emulators, and
// its cached message of the day keeps the CLI off the network. A private TMPDIR separates the hub
// locator files of stacks that share a project id.
function createCliEnvironment() {
  const directory = mkdtempSync(join(tmpdir(), 'setward-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  mkdirSync(join(directory, 'configstore'));
  writeFileSync(
    join(directory, 'configstore', 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return { TMPDIR: directory, XDG_CONFIG_HOME: directory, NO_UPDATE_NOTIFIER: '1' };
}

function startEmulators(addresses, env) {
  const directory = getStackDirectory(addresses);
  const logPath = `${directory}/emulators.log`;
  const subprocess = startService(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${writeEmulatorConfig(addresses)}`,
    ],
    {
      logPath,
      env: {
        ...env,
        ...createCliEnvironment(),
        FUNCTIONS_DISCOVERY_TIMEOUT: String(START_TIMEOUT_MS / 1000),
      },
    },
  );
  return new Promise((resolve, reject) => {
    createInterface({ input: subprocess.stdout }).on('line', (line) => {
      if (line.includes('Failed to load function definition')) {
        reject(new Error(`The functions failed to load; see ${logPath}`));
      } else if (line.includes('All emulators ready')) {
        resolve();
      }
    });
  });
}

/** Starts the emulators and the dev server, and resolves once they are seeded. */
export async function startStack(addresses) {
  await checkPrerequisites(addresses);
  const directory = getStackDirectory(addresses);
  mkdirSync(directory, { recursive: true });
  const env = getStackEnvironment(addresses);
  startService('node', ['dev/server/runServer.js'], { env, logPath: `${directory}/server.log` });
  await Promise.all([
    startEmulators(addresses, env),
    waitForPort(addresses.host, addresses.ports.devServer),
  ]);
  await execa('node', ['dev/seed/runSeed.js'], { cwd: ROOT_DIRECTORY, env });
}
