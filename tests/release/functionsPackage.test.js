import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { execa } from 'execa';
import { ROOT_DIRECTORY } from '../../dev/stack/environment.js';
import * as endpoints from '../../functions/src/endpoints.js';

const UNDEPLOYED_PATH_PATTERN = /\/(node_modules|testing)$|\.test\.js$/;

test('a copy of functions/ alone installs and exports every endpoint', async (context) => {
  const directory = realpathSync(mkdtempSync(join(tmpdir(), 'setward-functions-')));
  context.after(() => rmSync(directory, { recursive: true }));
  cpSync(`${ROOT_DIRECTORY}functions`, directory, {
    recursive: true,
    filter: (path) => !UNDEPLOYED_PATH_PATTERN.test(path),
  });
  const runInCopy = execa({ cwd: directory });

  await runInCopy('node', [`${ROOT_DIRECTORY}scripts/writeFunctionsLockFile.js`, directory]);
  await runInCopy('npm', ['ci', '--engine-strict', '--prefer-offline', '--no-audit']);
  const { stdout } = await runInCopy('node', [
    '--input-type=module',
    '--eval',
    'console.log(Object.keys(await import("./index.js")).join())',
  ]);

  assert.deepEqual(stdout.split(','), Object.keys(endpoints));
});
