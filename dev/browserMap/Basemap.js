import { TILE_SIZE_PIXELS } from '@setward/domain/viewport';
import L from 'leaflet';
import debounce from 'lodash/debounce';
import orderBy from 'lodash/orderBy';
import { useEffect, useState } from 'react';
import { useFormatters } from '../../src/i18n/useFormatters';
import { mapColors } from '../../src/ui/map/mapTheme';
import { getMarkerBox } from '../../src/ui/map/markerBoxes';
import { fonts } from '../../src/ui/theme';
import { layOutLabels } from './layOutLabels';
import { getNearestCopy } from './leafletCamera';
import { loadBasemapTile } from './loadBasemapTile';
import { paintTile } from './paintTile';

const CREDIT = '© OpenStreetMap contributors · GeoNames · Natural Earth · London Datastore';
const LABEL_DEBOUNCE_MS = 40;
const MAJOR_CITY_POPULATION = 500_000;
const LABEL_STYLES = {
  country: {
    characterWidth: 8.4,
    font: `10px ${fonts.semibold}`,
    color: mapColors.label,
    letterSpacing: '1.2px',
    textTransform: 'uppercase',
  },
  majorCity: { characterWidth: 7.6, font: `13px ${fonts.semibold}`, color: mapColors.cityLabel },
  city: { characterWidth: 6, font: `11px ${fonts.regular}`, color: mapColors.label },
  district: { characterWidth: 6, font: `11px ${fonts.regular}`, color: mapColors.label },
};

/** `onLabelsChange` receives the labels of the loaded tiles at the map's zoom. */
function createTileLayer(map, onLabelsChange) {
  const tilesByCanvas = new Map();
  const reportLabels = debounce(() => {
    const tiles = [...tilesByCanvas.values()].filter(
      ({ zoom }) => zoom === Math.round(map.getZoom()),
    );
    onLabelsChange(tiles.flatMap(({ labels }) => labels));
  }, LABEL_DEBOUNCE_MS);

  const TileLayer = L.GridLayer.extend({
    createTile(coordinates, done) {
      const size = TILE_SIZE_PIXELS * Math.min(2, Math.ceil(window.devicePixelRatio));
      const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
      loadBasemapTile(coordinates, () => canvas.isConnected).then((tile) => {
        if (tile) {
          paintTile(canvas, tile, coordinates);
          tilesByCanvas.set(canvas, { zoom: coordinates.z, labels: tile.labels });
          reportLabels();
          done(null, canvas);
        }
      });
      return canvas;
    },
  });
  return new TileLayer({ updateWhenZooming: false, updateWhenIdle: false })
    .on('tileunload', ({ tile }) => tilesByCanvas.delete(tile) && reportLabels())
    .on('remove', reportLabels.cancel);
}

function createLabelMarker({ text, point, style, offsetY }) {
  const element = Object.assign(document.createElement('div'), { ariaHidden: 'true' });
  element.dataset.text = text;
  Object.assign(element.style, style, {
    font: `${style.font}, sans-serif`,
    textShadow: `0 0 3px ${mapColors.land}, 0 0 2px ${mapColors.land}`,
  });
  const icon = L.divIcon({
    html: element,
    className: 'map-label',
    iconSize: [0, 0],
    iconAnchor: [0, -offsetY],
  });
  return L.marker(point, { icon, pane: 'shadowPane', interactive: false, keyboard: false });
}

function createLabelLayer(map, labels, markers, formatCountry) {
  function locatePoint(item) {
    const point = getNearestCopy(item, map.getCenter().lng);
    return { point, ...map.latLngToLayerPoint(point) };
  }
  const candidates = orderBy(labels, ['population', 'areaSquareDegrees'], ['desc', 'desc']).map(
    (label) => {
      const isMajorCity = label.kind === 'city' && label.population >= MAJOR_CITY_POPULATION;
      const { characterWidth, ...style } = LABEL_STYLES[isMajorCity ? 'majorCity' : label.kind];
      const text = label.kind === 'country' ? formatCountry(label.name) : label.name;
      return { ...locatePoint(label), text, style, width: text.length * characterWidth };
    },
  );
  const obstacles = markers.map((marker) => getMarkerBox(marker, locatePoint(marker)));
  return L.layerGroup(layOutLabels(candidates, obstacles).map(createLabelMarker));
}

/** Draws the dev server's tiles on `map`, with labels that avoid each other and `markers`. */
export default function Basemap({ map, markers }) {
  const { formatCountry } = useFormatters();
  const [labels, setLabels] = useState([]);

  useEffect(() => {
    const layer = createTileLayer(map, setLabels).addTo(map);
    return () => layer.remove();
  }, [map]);

  useEffect(() => {
    const layer = createLabelLayer(map, labels, markers, formatCountry).addTo(map);
    return () => layer.remove();
  }, [formatCountry, labels, map, markers]);

  return (
    <div
      className="map-credit"
      data-text={CREDIT}
      style={{ color: mapColors.label, fontFamily: fonts.regular }}
    />
  );
}
