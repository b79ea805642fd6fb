import { getLocationId } from '@setward/domain/catalogIds';
import { toRecord } from '@setward/domain/records';
import { importCatalog } from '../catalog/importCatalog.js';

function toLink({ scene_note, season, episode, ...show }) {
  return { scene_note, season, episode, show: { media_type: 'movie', ...show } };
}

/**
 * Imports `{ name, lat, lng, ...locationFields, shows: [{ title, ...showFields, ...linkFields }] }`
 * inputs through the catalog writer, and returns their location records in input order.
 */
export async function publishLocations(services, locations, { shouldPublish = true } = {}) {
  const inputs = locations.map(({ shows = [], ...fields }) => ({
    source_id: fields.name,
    ...fields,
    links: shows.map(toLink),
  }));
  await importCatalog(services, inputs, { shouldPublish });
  const references = inputs.map(({ source_id }) =>
    services.db.doc(`locations/${getLocationId(source_id)}`),
  );
  return (await services.db.getAll(...references)).map(toRecord);
}
