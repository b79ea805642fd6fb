import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { PALETTE_NAMES, recolorSvg } from '../../src/ui/artwork/palettes.js';

const SCENE_DIRECTORY = new URL('../../assets/scenes/', import.meta.url);

export { PALETTE_NAMES };
export const SCENE_NAMES = readdirSync(SCENE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.svg'))
  .map((fileName) => basename(fileName, '.svg'));

/** Returns the SVG text of `scene` in the reference palette. */
export function readScene(scene) {
  if (!SCENE_NAMES.includes(scene)) {
    throw new RangeError(`Unknown scene "${scene}". Expected the name of a file in assets/scenes.`);
  }
  return readFileSync(new URL(`${scene}.svg`, SCENE_DIRECTORY), 'utf8');
}

/** Returns the SVG text of `scene` in `palette`. Throws a RangeError for an unknown name. */
export function renderScene(scene, palette) {
  if (!PALETTE_NAMES.includes(palette)) {
    throw new RangeError(
      `Unknown palette "${palette}". Expected one of: ${PALETTE_NAMES.join(', ')}.`,
    );
  }
  return recolorSvg(readScene(scene), palette);
}
