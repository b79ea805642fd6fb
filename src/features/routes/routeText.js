import { MAX_ROUTE_NAME_LENGTH } from '@setward/domain/schemas/routes';
import { toSingleLine } from '@setward/domain/singleLineText';
import { i18n } from '../../i18n/i18n';
import { selectSavedLocations } from '../catalog/savedPages';

/** The route's name, or a suggestion from its first stop while the name is blank. */
export function selectRouteName(state, { name, stop_ids: [firstStopId] }) {
  const city = selectSavedLocations(state)[firstStopId]?.city;
  return toSingleLine(
    toSingleLine(name) || i18n.t(city ? 'routes.cityName' : 'routes.defaultName', { city }),
    MAX_ROUTE_NAME_LENGTH,
  );
}

/** "Stops 5–9", for a part from splitIntoLinkParts. */
export function formatLinkPart({ startIndex, stops }) {
  return i18n.t('routes.part', { first: startIndex + 1, last: startIndex + stops.length });
}

/** Returns the `name` of a stop from useStops, and a `status` when it is left out of the path. */
export function describeStop({ name, is_available: isAvailable }) {
  const statusKey = isAvailable === false ? 'catalog.noLongerAvailable' : 'routes.notReadyOffline';
  return {
    name: name ?? i18n.t('catalog.unknownLocation'),
    status: isAvailable ? undefined : i18n.t(statusKey),
  };
}
