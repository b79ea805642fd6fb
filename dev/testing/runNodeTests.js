// Usage: runNodeTests.js DIRECTORY...
// `node --test` accepts directories on Node 20 and globs on Node 22; a file list works on both.
import { execa } from 'execa';
import { glob } from 'tinyglobby';

const SETUP_URL = new URL('../stack/setupAdminSdk.js', import.meta.url);

const setupArgs = process.env.FIRESTORE_EMULATOR_HOST ? [`--import=${SETUP_URL}`] : [];
const patterns = process.argv.slice(2).map((directory) => `${directory}/**/*.test.js`);
const files = await glob(patterns, { ignore: ['**/node_modules/**'] });
if (files.length === 0) {
  throw new Error(`No test file matches ${patterns.join(', ')}`);
}
const { exitCode } = await execa(
  'node',
  [...setupArgs, '--test', '--test-reporter=spec', '--test-concurrency=3', ...files],
  { stdio: 'inherit', reject: false, env: { METADATA_SERVER_DETECTION: 'none' } },
);
process.exitCode = exitCode ?? 1;
