import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { buildPhoneBundles } from '../../dev/stack/buildPhoneBundles.js';
import { TEST_PASSWORD } from '../../dev/testLogins.js';

// The Hermes compiler has no build for Arm Linux; the bundle benchmark compiles the bytecode.
const bundles = await buildPhoneBundles(['--no-bytecode', '--no-minify']);

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds the production adapters and nothing from dev/`, () => {
    const { bundlePath, sourceMap } = bundles[platform];
    const projectSources = sourceMap.sources.filter((path) => !path.includes('node_modules'));
    const code = readFileSync(bundlePath, 'utf8');

    assert.ok(projectSources.some((path) => path.endsWith('src/adapters/NativeMapView.js')));
    assert.deepEqual(
      projectSources.filter((path) => /(^|\/)(dev|testing|functions\/src)\//.test(path)),
      [],
    );
    for (const text of [TEST_PASSWORD, 'demo-setward', 'memory://', 'leaflet']) {
      assert.ok(!code.includes(text), `The bundle contains "${text}"`);
    }
  });
}
