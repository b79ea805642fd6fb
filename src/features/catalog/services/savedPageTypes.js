import { getLeafId, getTileHash } from '@setward/domain/tiles';
import { DAY_MS } from '@setward/domain/time';
import {
  getLocationLinksSpec,
  getLocationSpec,
  getShowLinksSpec,
  getShowSpec,
} from '../catalogSpecs';
import { SAVED_LOCATIONS, SAVED_SHOWS, toSavedLocation, toSavedShow } from '../savedPages';

export function getSavedLeafId(manifest, savedRecord) {
  return manifest && savedRecord?.lat !== undefined ? getLeafId(manifest, savedRecord) : null;
}

// A saved page is downloaded again when the result of getVersion changes.
export const LOCATION_PAGE = {
  collection: SAVED_LOCATIONS,
  getRecordSpec: getLocationSpec,
  getLinksSpec: getLocationLinksSpec,
  toSavedFields: toSavedLocation,
  getImageUrls: (location, links) => [
    ...location.photos,
    ...links.map(({ show }) => show.poster_url),
  ],
  getVersion(manifest, savedRecord) {
    const leafId = getSavedLeafId(manifest, savedRecord);
    return leafId && getTileHash(manifest, leafId);
  },
};

export const SHOW_PAGE = {
  collection: SAVED_SHOWS,
  getRecordSpec: getShowSpec,
  getLinksSpec: getShowLinksSpec,
  toSavedFields: toSavedShow,
  getImageUrls: (show) => [show.poster_url],
  getVersion: () => Math.floor(Date.now() / DAY_MS),
};
