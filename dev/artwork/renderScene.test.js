import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { LOCATION_CATEGORIES } from '@setward/domain/enums';
import camelCase from 'lodash/camelCase.js';
import countBy from 'lodash/countBy.js';
import difference from 'lodash/difference.js';
import { PALETTES, REFERENCE_PALETTE } from '../../src/ui/artwork/palettes.js';
import { pickBySeed } from '../../src/ui/pickBySeed.js';
import { PALETTE_NAMES, readScene, renderScene, SCENE_NAMES } from './renderScene.js';

const MAX_SCENE_BYTES = 6 * 1024;
// The subset of SVG that the decoders of both iOS and Android support.
const SUPPORTED_ELEMENTS = ['svg', 'defs', 'linearGradient', 'stop', 'g', 'path', 'rect', 'circle'];

const findCaptures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const findColors = (svgText) =>
  findCaptures(svgText, /(?:fill|stroke|color)="(?!none|url)([^"]*)"/g);

test('every location category has a scene', () => {
  assert.deepEqual(difference(LOCATION_CATEGORIES, SCENE_NAMES), []);
});

test('scenes.js maps the name of every scene file to that file', () => {
  // Node cannot import the module, since its SVG imports need Babel.
  const source = readFileSync(new URL('../../src/ui/artwork/scenes.js', import.meta.url), 'utf8');
  assert.deepEqual(findCaptures(source, /([\w-]+)\.svg'/g).sort(), SCENE_NAMES.toSorted());
  for (const scene of SCENE_NAMES) {
    assert.match(source, new RegExp(`import ${camelCase(scene)} from '.*/${scene}\\.svg'`));
    assert.ok(source.includes(`['${scene}', ${camelCase(scene)}]`), `SCENES lacks "${scene}"`);
  }
});

test('every palette defines the reference roles, whose colors are distinct', () => {
  const roles = Object.keys(REFERENCE_PALETTE);
  assert.equal(new Set(Object.values(REFERENCE_PALETTE)).size, roles.length);
  for (const palette of Object.values(PALETTES)) {
    assert.deepEqual(Object.keys(palette), roles);
  }
});

test('every color of every scene belongs to the reference palette', () => {
  for (const scene of SCENE_NAMES) {
    const colors = findColors(readScene(scene));
    const unknownColors = difference(colors, Object.values(REFERENCE_PALETTE));
    assert.ok(colors.length > 0, `${scene}.svg has no colors`);
    assert.deepEqual(unknownColors, [], `${scene}.svg uses ${unknownColors}`);
  }
});

test('every scene is a small ASCII file of supported elements', () => {
  for (const scene of SCENE_NAMES) {
    const svgText = readScene(scene);
    assert.match(svgText, /viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice"/);
    assert.match(svgText, /^[ -~\r\n]+$/, `${scene}.svg must be ASCII for btoa`);
    assert.deepEqual(difference(findCaptures(svgText, /<(\w+)/g), SUPPORTED_ELEMENTS), []);
    assert.ok(svgText.length <= MAX_SCENE_BYTES, `${scene}.svg has ${svgText.length} bytes`);
  }
});

test('renderScene uses only the colors of the requested palette', () => {
  for (const scene of SCENE_NAMES) {
    for (const [paletteName, palette] of Object.entries(PALETTES)) {
      const colors = findColors(renderScene(scene, paletteName));
      assert.deepEqual(colors.slice(0, 3), [palette.skyTop, palette.skyMiddle, palette.horizon]);
      assert.deepEqual(difference(colors, Object.values(palette)), []);
    }
  }
});

test('renderScene rejects an unknown scene or palette', () => {
  assert.throws(() => renderScene('volcano', 'dusk'), /Unknown scene "volcano"/);
  assert.throws(() => renderScene('castle', 'sepia'), /Unknown palette "sepia"/);
});

test('pickBySeed distributes similar seeds over all palettes', () => {
  const seeds = Array.from({ length: 400 }, (_, index) => `location-${index}`);
  const seedCounts = countBy(seeds, (seed) => pickBySeed(Object.keys(PALETTES), seed));
  for (const paletteName of PALETTE_NAMES) {
    assert.ok(seedCounts[paletteName] >= 80, `${paletteName}: ${seedCounts[paletteName]} of 400`);
  }
});
