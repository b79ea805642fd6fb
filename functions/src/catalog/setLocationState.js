import { toPlainValue } from '@setward/domain/records';
import { STATE_TRANSITIONS } from '@setward/domain/schemas/catalog';
import { omitSearchFields } from '@setward/domain/search';
import { createError } from '../core/createError.js';
import { assertLocationVersion } from './assertLocationVersion.js';
import { runCatalogTransaction } from './runCatalogTransaction.js';
import { loadLocation, setLocationFields } from './sourceRecords.js';

/**
 * Moves a location to `state` and returns its record. Setting the current state is a no-op.
 *
 * @param input.expectedUpdatedAt the `updated_at` that the curator reviewed, or null for any version
 */
export async function setLocationState({ db, getNowMs }, input) {
  const { locationId, state, expectedUpdatedAt = null, curatorId } = input;
  const { locations } = await runCatalogTransaction(db, async (catalog) => {
    const location = await loadLocation(catalog, locationId);
    if (location.state === state) {
      return;
    }
    if (STATE_TRANSITIONS[location.state] !== state) {
      const message = `Location ${locationId} cannot move from ${location.state} to ${state}`;
      throw createError('failed-precondition', 'invalid_state_transition', message);
    }
    if (expectedUpdatedAt !== null) {
      assertLocationVersion(location, expectedUpdatedAt);
    }
    setLocationFields(catalog, locationId, { state, updated_by: curatorId }, getNowMs());
  });
  return toPlainValue(omitSearchFields(locations.get(locationId)));
}
