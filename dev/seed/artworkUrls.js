import times from 'lodash/times.js';
import { PALETTE_NAMES } from '../artwork/renderScene.js';

/** `path` is `{scene}/{palette}`. */
export function getArtworkUrl(path) {
  return `memory://artwork/${path}.svg`;
}

/** Returns `photoCount` URLs of the location's scene, in consecutive palettes. */
export function getLocationArtworkUrls({ artwork, category }, photoCount, firstPaletteIndex) {
  return times(photoCount, (index) => {
    const palette = PALETTE_NAMES[(firstPaletteIndex + index) % PALETTE_NAMES.length];
    return getArtworkUrl(`${artwork ?? category}/${palette}`);
  });
}
