// Usage: runTestStack.js [COMMAND...]
// Runs COMMAND against the test stack, which is started first unless it is already running.
// Without COMMAND the stack stays up, so that repeated test runs skip its start-up.
import { once } from 'node:events';
import { execa } from 'execa';
import express from 'express';
import { BROWSER_BUILD_DIRECTORY, getStackEnvironment, TEST_ADDRESSES } from './environment.js';
import { isPortFree } from './prerequisites.js';
import { startStack } from './startStack.js';
import { runSupervised, stopAndExit } from './supervisor.js';

const { host, ports, appUrl } = TEST_ADDRESSES;
const [program, ...args] = process.argv.slice(2);

function serveBrowserBuild() {
  const server = express()
    .use(express.static(BROWSER_BUILD_DIRECTORY))
    .use((request, response) => response.sendFile('index.html', { root: BROWSER_BUILD_DIRECTORY }))
    .listen(ports.app, host);
  return once(server, 'listening');
}

await runSupervised(async () => {
  if (await isPortFree(host, ports.app)) {
    await startStack(TEST_ADDRESSES);
    await serveBrowserBuild();
  }
  if (!program) {
    console.log(`The test stack is ready at ${appUrl}`);
    return;
  }
  const { exitCode } = await execa(program, args, {
    env: getStackEnvironment(TEST_ADDRESSES),
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  await stopAndExit(exitCode ?? 1);
});
