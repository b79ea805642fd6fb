import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { importedLocationSchema } from '@setward/domain/schemas/catalog';
import keyBy from 'lodash/keyBy.js';
import { z } from 'zod';
import { UsageError } from '../UsageError.js';

const recordListSchema = z.array(z.looseObject({}));

async function readRecords(path) {
  try {
    return recordListSchema.parse(JSON.parse(await readFile(path, 'utf8')));
  } catch (error) {
    throw new UsageError(`${path} is not a readable JSON list of records: ${error.message}`);
  }
}

/** Reads shows.json, cities.json and locations/*.json as importCatalog inputs. */
export async function readCatalogDirectory(directory) {
  const showsByKey = keyBy(await readRecords(join(directory, 'shows.json')), 'key');
  const citiesByKey = keyBy(
    await readRecords(join(directory, 'cities.json')),
    (city) => `${city.country_code} ${city.name}`,
  );

  function parseLocation({ shows = [], ...location }, path) {
    const result = importedLocationSchema.safeParse({
      ...location,
      city_aliases: citiesByKey[`${location.country_code} ${location.city}`]?.aliases,
      links: shows.map(({ key, ...link }) => ({ ...link, show: showsByKey[key] })),
    });
    if (!result.success) {
      throw new UsageError(`${path}, "${location.name}": ${z.prettifyError(result.error)}`);
    }
    return result.data;
  }

  const fileNames = await readdir(join(directory, 'locations'));
  const locations = [];
  for (const fileName of fileNames.filter((name) => name.endsWith('.json')).sort()) {
    const path = join(directory, 'locations', fileName);
    locations.push(...(await readRecords(path)).map((location) => parseLocation(location, path)));
  }
  return locations;
}
