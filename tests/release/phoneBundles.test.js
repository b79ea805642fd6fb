import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { ROOT_DIRECTORY } from '../../dev/stack/environment.js';
import { runExpo } from '../../dev/stack/runExpo.js';
import { TEST_PASSWORD } from '../../dev/testLogins.js';

const OUTPUT_DIRECTORY = `${ROOT_DIRECTORY}.cache/phone-bundles`;

function readOutput(path) {
  return readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8');
}

// The Hermes compiler has no build for Arm Linux; the bundle benchmark compiles the bytecode.
await runExpo([
  'export',
  '-p',
  'ios',
  '-p',
  'android',
  '--no-bytecode',
  '--no-minify',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);
const { fileMetadata } = JSON.parse(readOutput('metadata.json'));

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds the production adapters and nothing from dev/`, () => {
    const { bundle } = fileMetadata[platform];
    const { sources } = JSON.parse(readOutput(`${bundle}.map`));
    const projectSources = sources.filter((path) => !path.includes('node_modules'));

    assert.ok(projectSources.some((path) => path.endsWith('src/adapters/NativeMapView.js')));
    assert.deepEqual(
      projectSources.filter((path) => /(^|\/)(dev|testing|functions\/src)\//.test(path)),
      [],
    );
    for (const text of [TEST_PASSWORD, 'demo-setward', 'memory://', 'leaflet']) {
      assert.ok(!readOutput(bundle).includes(text), `The bundle contains "${text}"`);
    }
  });
}
