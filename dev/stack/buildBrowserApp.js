// Exports the dev entry for the browser. Arguments are passed on to `expo export`.
import { BROWSER_BUILD_DIRECTORY } from './environment.js';
import { runExpoExport } from './runExpo.js';

const { all, exitCode } = await runExpoExport(
  ['-p', 'web', ...process.argv.slice(2), '--output-dir', BROWSER_BUILD_DIRECTORY, 'dev'],
  { all: true, reject: false },
);
console.log(exitCode === 0 ? `Built ${BROWSER_BUILD_DIRECTORY}` : all);
process.exitCode = exitCode ?? 1;
