import { v5 as createNameUuid } from 'uuid';
import { normalizeText } from './searchText.js';

// Changing the namespace or a key format makes the next import duplicate the catalog.
const CATALOG_NAMESPACE = '6f0c1d52-83b7-4a0e-9d44-5b1e7c2a90f3';

function createId(...keyParts) {
  return createNameUuid(JSON.stringify(keyParts), CATALOG_NAMESPACE);
}

/** A name without letters or digits, such as the title "$", is its own key. */
export function getNameKey(name) {
  return normalizeText(name) || name.trim();
}

export function getLocationId(sourceId) {
  return createId('location', sourceId);
}

export function getShowId({ media_type, title, year = null }) {
  return createId('show', media_type, getNameKey(title), year);
}

/** `namesakeIndex` numbers the distant cities that share a name and a country. */
export function getAreaId({ name, country_code }, namesakeIndex = 0) {
  return createId('area', country_code, getNameKey(name), namesakeIndex);
}
