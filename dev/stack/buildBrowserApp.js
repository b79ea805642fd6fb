// Exports the dev entry for the browser. Arguments are passed on to `expo export`.
import { execa } from 'execa';
import { BROWSER_BUILD_DIRECTORY, EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './environment.js';

const { all, exitCode } = await execa(
  'expo',
  ['export', '-p', 'web', ...process.argv.slice(2), '--output-dir', BROWSER_BUILD_DIRECTORY, 'dev'],
  { cwd: ROOT_DIRECTORY, env: EXPO_ENVIRONMENT, preferLocal: true, all: true, reject: false },
);
console.log(exitCode === 0 ? `Built ${BROWSER_BUILD_DIRECTORY}` : all);
process.exitCode = exitCode ?? 1;
