import { toPlainValue } from '@setward/domain/records';
import { linkSchema, locationFieldsSchema } from '@setward/domain/schemas/catalog';
import { omitSearchFields } from '@setward/domain/search';
import differenceBy from 'lodash/differenceBy.js';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import { assertLocationVersion } from './assertLocationVersion.js';
import { getCuratorRemovals } from './curatorRemovals.js';
import { runCatalogTransaction } from './runCatalogTransaction.js';
import { getNextRevision, loadLocation, resolveLinks, setLocationFields } from './sourceRecords.js';

const VERSION_FIELDS = ['updated_at', 'updated_by', 'revision'];

async function replaceLinks(catalog, locationId, inputs) {
  await catalog.loadLinks('location_id', [locationId]);
  const storedLinks = catalog.links.getEntries().map(({ before }) => before);
  const links = await resolveLinks(
    catalog,
    inputs.map((input) => ({ ...linkSchema.parse(input), location_id: locationId })),
  );
  differenceBy(storedLinks, links, 'id').forEach(({ id }) => catalog.links.set(id, null));
  links.forEach((link) => catalog.links.set(link.id, { ...catalog.links.get(link.id), ...link }));
  return { storedLinks, links };
}

function hasEdits(catalog, locationId) {
  const { before, after } = catalog.locations.getEntry(locationId);
  return (
    !isEqual(omit(before, VERSION_FIELDS), omit(after, VERSION_FIELDS)) ||
    catalog.links.getChanges().length > 0
  );
}

/**
 * Saves a curator's version of a location with all of its links, and returns the location record.
 * A save that equals the stored location, such as a retry, succeeds without a new version.
 *
 * @param input.expectedUpdatedAt the `updated_at` that the curator loaded, or null to create a draft
 */
export async function saveLocation({ db, getNowMs }, input) {
  const { locationId, expectedUpdatedAt = null, curatorId } = input;
  const fields = locationFieldsSchema.parse(input.fields);
  const { locations } = await runCatalogTransaction(db, async (catalog) => {
    if (expectedUpdatedAt !== null) {
      await loadLocation(catalog, locationId);
    }
    const [stored] = await catalog.locations.load([locationId]);
    const { storedLinks, links } = await replaceLinks(catalog, locationId, input.links);
    const auditFields = {
      created_by: stored ? stored.created_by : curatorId,
      updated_by: curatorId,
      revision: getNextRevision(stored),
      curator_removals: getCuratorRemovals(
        { location: stored, links: storedLinks },
        { location: fields, links },
      ),
    };
    setLocationFields(catalog, locationId, { ...fields, ...auditFields }, getNowMs());

    if (!hasEdits(catalog, locationId)) {
      catalog.locations.set(locationId, stored);
    } else if (stored) {
      assertLocationVersion(stored, expectedUpdatedAt);
    }
  });
  return toPlainValue(omitSearchFields(locations.get(locationId)));
}
