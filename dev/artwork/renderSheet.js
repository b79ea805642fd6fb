// Renders a contact sheet: each scene as a hero, a 2:3 poster and a thumbnail in every palette.
// Usage: node dev/artwork/renderSheet.js [scene...]
import { fileURLToPath } from 'node:url';
import { captureHtml, createImageTag } from './captureHtml.js';
import { PALETTE_NAMES, renderScene, SCENE_NAMES } from './renderScene.js';

const OUTPUT_PATH = fileURLToPath(new URL('../../.cache/artwork-sheet.png', import.meta.url));

function renderCell(scene, index) {
  const [heroPalette, posterPalette] = [index, index + 2].map(
    (paletteIndex) => PALETTE_NAMES[paletteIndex % PALETTE_NAMES.length],
  );
  const thumbnails = PALETTE_NAMES.map((palette) =>
    createImageTag(renderScene(scene, palette), 56, 56),
  );
  return `<div style="display:flex;gap:4px">
    <div>${createImageTag(renderScene(scene, heroPalette), 390, 300)}${scene}</div>
    <div style="display:flex;flex-wrap:wrap;align-content:start;gap:4px;width:116px">
      ${createImageTag(renderScene(scene, posterPalette), 116, 174)}${thumbnails.join('')}
    </div>
  </div>`;
}

const requestedScenes = process.argv.slice(2);
const cells = (requestedScenes.length > 0 ? requestedScenes : SCENE_NAMES).map(renderCell);
const html = `<div style="display:flex;flex-wrap:wrap;gap:8px;padding:8px;background:#101014;color:#DADAE2;font:13px sans-serif">${cells.join('')}</div>`;

await captureHtml([{ html, width: 1562, height: 300, outputPath: OUTPUT_PATH }]);
