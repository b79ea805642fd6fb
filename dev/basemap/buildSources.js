// Cuts the data packages into one overview and 1,024 cells, in the directory that argv[2] names.
// It runs as a child process, so that the dev server neither blocks nor holds the whole data set.
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
import path from 'node:path';
import { getBoundsOfCircle } from '@setward/domain/geo';
import { projectPoint } from '@setward/domain/viewport';
import GeoJSONVT from 'geojson-vt';
import range from 'lodash/range.js';
import { unprojectPoint } from '@setward/domain/camera';
import { CELL_ZOOM, getCellName, OVERVIEW_NAME } from './basemapGrid.js';
import {
  createBoxFeature,
  createFeature,
  readCityFeatures,
  readCoarseLand,
  readCountries,
  readInlandFeatures,
  readSeas,
  readSettlements,
} from './readDataPackages.js';

const CELLS_PER_AXIS = 2 ** CELL_ZOOM;
// One unit of a cell is about a meter.
const CELL_EXTENT = 2 ** 20;
const CELL_BUFFER = CELL_EXTENT / 64;
const MIN_OVERVIEW_POPULATION = 30_000;
const GEOMETRY_TYPES = { 2: 'MultiLineString', 3: 'Polygon' };
const outputDirectory = process.argv[2];

// The rename is atomic, so the dev server never reads a partial file.
function writeSource(name, source) {
  const temporaryPath = path.join(outputDirectory, `${process.pid}.tmp`);
  writeFileSync(temporaryPath, JSON.stringify(source));
  renameSync(temporaryPath, path.join(outputDirectory, `${name}.json`));
}

function getCellFeatures(index, cellX, cellY) {
  function toPosition([x, y]) {
    const { lat, lng } = unprojectPoint({
      x: (cellX + x / CELL_EXTENT) / CELLS_PER_AXIS,
      y: (cellY + y / CELL_EXTENT) / CELLS_PER_AXIS,
    });
    return [Math.round(lng * 1e5) / 1e5, Math.round(lat * 1e5) / 1e5];
  }
  return index.getTile(CELL_ZOOM, cellX, cellY).features.map(({ type, geometry, tags }) =>
    createFeature(
      tags.layer,
      GEOMETRY_TYPES[type],
      geometry.map((line) => line.map(toPosition)),
    ),
  );
}

/** A settlement belongs to every cell that its urban area touches. */
function groupByCell(settlements) {
  const settlementsByCell = {};
  for (const settlement of settlements) {
    const { south, west, north, east } = getBoundsOfCircle(settlement, settlement.radiusMeters);
    const cellNames = [south, north]
      .flatMap((lat) => [west, east].map((lng) => projectPoint({ lat, lng })))
      .map(({ x, y }) =>
        getCellName(Math.floor(x * CELLS_PER_AXIS), Math.floor(y * CELLS_PER_AXIS)),
      );
    new Set(cellNames).forEach((name) => (settlementsByCell[name] ??= []).push(settlement));
  }
  return settlementsByCell;
}

setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
mkdirSync(outputDirectory, { recursive: true });

const settlements = readSettlements();
const inlandFeatures = readInlandFeatures();
writeSource(OVERVIEW_NAME, {
  features: [...readCoarseLand(), ...inlandFeatures],
  toponyms: [
    ...readCountries(),
    ...settlements.filter(({ population }) => population >= MIN_OVERVIEW_POPULATION),
  ],
});

const settlementsByCell = groupByCell(settlements);
const index = new GeoJSONVT(
  {
    type: 'FeatureCollection',
    features: [
      createBoxFeature('land', [-180, -90, 180, 90]),
      ...readSeas(),
      ...inlandFeatures,
      ...readCityFeatures(),
    ],
  },
  { maxZoom: CELL_ZOOM, extent: CELL_EXTENT, buffer: CELL_BUFFER, tolerance: 0 },
);
for (const x of range(CELLS_PER_AXIS)) {
  for (const y of range(CELLS_PER_AXIS)) {
    const name = getCellName(x, y);
    writeSource(name, {
      features: getCellFeatures(index, x, y),
      toponyms: settlementsByCell[name] ?? [],
    });
  }
}
