import { Image } from 'expo-image';
import memoize from 'lodash/memoize.js';
import { pickBySeed } from '../pickBySeed';
import { PALETTE_NAMES, recolorSvg } from './palettes';
import { SCENES } from './scenes';

// The catalog can name a scene that was added after this release.
const DEFAULT_SCENE = 'street';

const getImageSource = memoize(
  (scene, paletteName) => {
    const svgText = SCENES.get(scene) ?? SCENES.get(DEFAULT_SCENE);
    return { uri: `data:image/svg+xml;base64,${btoa(recolorSvg(svgText, paletteName))}` };
  },
  (scene, paletteName) => `${scene}/${paletteName}`,
);

/** A decorative scene that covers the box of `style`. Without `palette`, `seed` selects one. */
export default function Artwork({ scene, palette, seed, style }) {
  return (
    <Image
      source={getImageSource(scene, palette ?? pickBySeed(PALETTE_NAMES, seed ?? ''))}
      contentFit="cover"
      cachePolicy="memory"
      accessible={false}
      accessibilityLabel=""
      aria-hidden
      style={style}
    />
  );
}
