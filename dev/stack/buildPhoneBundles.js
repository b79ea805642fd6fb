import { readFileSync } from 'node:fs';
import mapValues from 'lodash/mapValues.js';
import { ROOT_DIRECTORY } from './environment.js';
import { runExpoExport } from './runExpo.js';

const OUTPUT_DIRECTORY = `${ROOT_DIRECTORY}.cache/phone-bundles`;

/**
 * Exports the production entry with the `expo export` options in `args`, and resolves to
 * `{ [platform]: { bundlePath, sourceMap, assetPaths } }`.
 */
export async function buildPhoneBundles(args = []) {
  await runExpoExport([
    '-p',
    'ios',
    '-p',
    'android',
    ...args,
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
  const readJson = (path) => JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8'));
  return mapValues(readJson('metadata.json').fileMetadata, ({ bundle, assets }) => ({
    bundlePath: `${OUTPUT_DIRECTORY}/${bundle}`,
    sourceMap: readJson(`${bundle}.map`),
    assetPaths: assets.map(({ path }) => `${OUTPUT_DIRECTORY}/${path}`),
  }));
}
