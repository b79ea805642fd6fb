import { getMetersPerPixel, unprojectPoint } from '@setward/domain/camera';
import { TILE_SIZE_PIXELS } from '@setward/domain/viewport';
import clamp from 'lodash/clamp';
import once from 'lodash/once';
import { mapColors } from '../../src/ui/map/mapTheme';
import { TILE_EXTENT } from '../basemap/basemapGrid';

const UNITS_PER_PIXEL = TILE_EXTENT / TILE_SIZE_PIXELS;
// A wider line would reach past the buffer around the tile's geometry.
const MAX_LINE_WIDTH = TILE_SIZE_PIXELS / 2;
const LIGHT_SPRITE_RADIUS = 64;
const MIN_LIGHT_RADIUS = 1.6 * UNITS_PER_PIXEL;
const LIGHT_OPACITIES_BY_ZOOM = [
  0.4, 0.4, 0.45, 0.5, 0.5, 0.45, 0.34, 0.24, 0.15, 0.09, 0.05, 0.025,
];
const MIN_GRID_ZOOM = 12;
const GRID_COLOR = 'rgba(255, 255, 255, 0.028)';

// Both lists are in drawing order.
const LAND_STYLES = [
  { layer: 'country', fill: mapColors.land, stroke: mapColors.shoreline, width: 0.6 },
  { layer: 'land', fill: mapColors.land },
  { layer: 'cityWater', fill: mapColors.water, minZoom: 9 },
  { layer: 'riverbank', fill: mapColors.land, minZoom: 9 },
  { layer: 'park', fill: mapColors.park, minZoom: 10 },
];
const DETAIL_STYLES = [
  { layer: 'coarseRiver', stroke: mapColors.shoreline, width: 1, minZoom: 3, maxZoom: 9 },
  { layer: 'sea', fill: mapColors.water, stroke: mapColors.shoreline, width: 0.8 },
  { layer: 'cityRiver', stroke: mapColors.water, widthMeters: 140, minZoom: 10 },
  { layer: 'districtBorder', stroke: mapColors.road, width: 1, dash: [4, 3], minZoom: 10 },
  { layer: 'transit', stroke: mapColors.transit, width: 1, minZoom: 10 },
  { layer: 'road', stroke: mapColors.highway, widthMeters: 22, minZoom: 10 },
  { layer: 'stateBorder', stroke: mapColors.highway, width: 0.8, minZoom: 3, maxZoom: 9 },
  { layer: 'countryBorder', stroke: mapColors.boundary, width: 0.8, maxZoom: 10 },
];

const getLightSprite = once(() => {
  const diameter = 2 * LIGHT_SPRITE_RADIUS;
  const center = [LIGHT_SPRITE_RADIUS, LIGHT_SPRITE_RADIUS];
  const context = new OffscreenCanvas(diameter, diameter).getContext('2d');
  const gradient = context.createRadialGradient(...center, 0, ...center, LIGHT_SPRITE_RADIUS);
  gradient.addColorStop(0, 'rgba(255, 214, 150, 1)');
  gradient.addColorStop(0.45, 'rgba(255, 200, 140, 0.4)');
  gradient.addColorStop(1, 'rgba(255, 200, 140, 0)');
  context.fillStyle = gradient;
  context.fillRect(0, 0, diameter, diameter);
  return context.canvas.transferToImageBitmap();
});

function paintShape(
  context,
  lines,
  { fill, stroke, width, widthMeters, dash = [] },
  metersPerPixel,
) {
  context.beginPath();
  for (const line of lines) {
    context.moveTo(...line[0]);
    line.forEach((position) => context.lineTo(position[0], position[1]));
  }
  if (fill) {
    context.fillStyle = fill;
    context.fill('evenodd');
  }
  if (stroke) {
    context.strokeStyle = stroke;
    context.lineWidth =
      (width ?? clamp(widthMeters / metersPerPixel, 1, MAX_LINE_WIDTH)) * UNITS_PER_PIXEL;
    context.setLineDash(dash.map((length) => length * UNITS_PER_PIXEL));
    context.stroke();
  }
}

function paintCityLights(context, urbanAreas, opacity) {
  context.globalAlpha = opacity;
  for (const [x, y, urbanRadius] of urbanAreas) {
    const radius = Math.max(urbanRadius, MIN_LIGHT_RADIUS);
    context.drawImage(getLightSprite(), x - radius, y - radius, 2 * radius, 2 * radius);
  }
  context.globalAlpha = 1;
}

// Most of the world has no street data, so a grid shows the map's movement where nothing else is drawn.
function paintGrid(context) {
  context.fillStyle = GRID_COLOR;
  for (let offset = TILE_EXTENT / 8; offset < TILE_EXTENT; offset += TILE_EXTENT / 4) {
    context.fillRect(offset, 0, UNITS_PER_PIXEL, TILE_EXTENT);
    context.fillRect(0, offset, TILE_EXTENT, UNITS_PER_PIXEL);
  }
}

export function paintTile(canvas, { shapes, urbanAreas }, { z: zoom, y }) {
  const context = canvas.getContext('2d');
  const { lat } = unprojectPoint({ x: 0, y: (y + 0.5) / 2 ** zoom });
  const metersPerPixel = getMetersPerPixel(lat, zoom);

  function paintLayer({ layer, minZoom = 0, maxZoom = Infinity, ...style }) {
    shapes
      .filter((shape) => shape.layer === layer && zoom >= minZoom && zoom <= maxZoom)
      .forEach(({ lines }) => paintShape(context, lines, style, metersPerPixel));
  }

  context.scale(canvas.width / TILE_EXTENT, canvas.height / TILE_EXTENT);
  Object.assign(context, { lineJoin: 'round', lineCap: 'round', fillStyle: mapColors.water });
  context.fillRect(0, 0, TILE_EXTENT, TILE_EXTENT);
  LAND_STYLES.forEach(paintLayer);
  if (zoom < MIN_GRID_ZOOM) {
    paintCityLights(context, urbanAreas, LIGHT_OPACITIES_BY_ZOOM[zoom]);
  } else {
    paintGrid(context);
  }
  DETAIL_STYLES.forEach(paintLayer);
}
