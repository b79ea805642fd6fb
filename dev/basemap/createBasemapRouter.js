import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { MAX_MAP_ZOOM } from '@setward/domain/tiles';
import { execaNode } from 'execa';
import express from 'express';
import once from 'lodash/once.js';
import { z as zod } from 'zod';
import { ROOT_DIRECTORY } from '../stack/environment.js';
import { getSourceName, PENDING_STATUS } from './basemapGrid.js';
import { createTileCutter } from './createTileCutter.js';

const MAX_LOADED_SOURCE_COUNT = 8;
const BUILD_INPUTS = [
  'buildSources.js',
  'readDataPackages.js',
  'basemapGrid.js',
  'cityDetails.json',
];

const indexSchema = zod.coerce.number().int().min(0);
const tileSchema = zod
  .object({ z: indexSchema.max(MAX_MAP_ZOOM), x: indexSchema, y: indexSchema })
  .refine(({ z, x, y }) => Math.max(x, y) < 2 ** z, 'x and y must be less than 2 ** z');

function resolvePath(fileName) {
  return fileURLToPath(new URL(fileName, import.meta.url));
}

function getSourceDirectory() {
  const hash = createHash('sha1');
  BUILD_INPUTS.forEach((fileName) => hash.update(readFileSync(resolvePath(fileName))));
  return `${ROOT_DIRECTORY}.cache/basemap/${hash.digest('hex').slice(0, 10)}`;
}

/** Serves `/:z/:x/:y`. The first request builds the source files, which later runs reuse. */
export function createBasemapRouter() {
  const sourceDirectory = getSourceDirectory();
  const cuttersByPath = new Map();
  let buildError = null;

  const startBuild = once(() =>
    execaNode(resolvePath('buildSources.js'), [sourceDirectory]).catch((error) => {
      buildError = error;
    }),
  );

  // A Map iterates in insertion order, so its first key is the least recently used.
  function getCutter(sourcePath) {
    const cutTile =
      cuttersByPath.get(sourcePath) ??
      createTileCutter(JSON.parse(readFileSync(sourcePath, 'utf8')));
    cuttersByPath.delete(sourcePath);
    cuttersByPath.set(sourcePath, cutTile);
    if (cuttersByPath.size > MAX_LOADED_SOURCE_COUNT) {
      cuttersByPath.delete(cuttersByPath.keys().next().value);
    }
    return cutTile;
  }

  return express.Router().get('/:z/:x/:y', (request, response, next) => {
    const { data: tile, error } = tileSchema.safeParse(request.params);
    if (error) {
      return response.status(400).type('text').send(zod.prettifyError(error));
    }
    const sourcePath = `${sourceDirectory}/${getSourceName(tile)}.json`;
    if (existsSync(sourcePath)) {
      return response.json(getCutter(sourcePath)(tile));
    }
    startBuild();
    // A waiting request would occupy one of the browser's six connections to the dev server.
    return buildError ? next(buildError) : response.sendStatus(PENDING_STATUS);
  });
}
