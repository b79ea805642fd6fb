// Renders assets/icons/<name>.svg to assets/<name>.png. Usage: node dev/artwork/renderIcons.js
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { captureHtml, createImageTag } from './captureHtml.js';

const ASSET_DIRECTORY = new URL('../../assets/', import.meta.url);
const ICON_SIZES = {
  icon: 1024,
  'adaptive-icon': 1024,
  'splash-icon': 1024,
  'notification-icon': 96,
  favicon: 48,
};

await captureHtml(
  Object.entries(ICON_SIZES).map(([name, size]) => {
    const svgText = readFileSync(new URL(`icons/${name}.svg`, ASSET_DIRECTORY), 'utf8');
    return {
      html: createImageTag(svgText, size, size),
      width: size,
      height: size,
      outputPath: fileURLToPath(new URL(`${name}.png`, ASSET_DIRECTORY)),
    };
  }),
);
