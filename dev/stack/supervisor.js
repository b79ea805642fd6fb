import { execa } from 'execa';
import { ROOT_DIRECTORY } from './environment.js';

const STOP_TIMEOUT_MS = 30_000;

const services = [];
let isStopping = false;

/** Stops every service, waits until they have released their ports, and exits. */
export async function stopAndExit(exitCode) {
  if (isStopping) {
    return;
  }
  isStopping = true;
  services.forEach((service) => service.kill());
  await Promise.all(services);
  process.exit(exitCode);
}

/** Starts a long-running process. If it exits by itself, the other services are stopped too. */
export function startService(program, args, { env, logPath }) {
  const service = execa(program, args, {
    cwd: ROOT_DIRECTORY,
    env,
    preferLocal: true,
    // In its own process group a service receives one signal on Ctrl-C; a second would make the
    // Firebase CLI exit without stopping Java.
    detached: true,
    forceKillAfterDelay: STOP_TIMEOUT_MS,
    reject: false,
    buffer: false,
    stdin: 'ignore',
    stdout: ['pipe', { file: logPath }],
    stderr: { file: logPath },
  });
  services.push(service);
  service.then(({ exitCode }) => {
    if (!isStopping) {
      console.error(`${program} exited with code ${exitCode}; see ${logPath}`);
      stopAndExit(1);
    }
  });
  return service;
}

/** Runs `main`, and stops the services on a signal or when `main` throws. */
export async function runSupervised(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopAndExit(130));
  }
  try {
    await main();
  } catch (error) {
    console.error(error.message);
    await stopAndExit(1);
  }
}
