// An itinerary is a route or a journey: `{ title, sections: [{ name, stops: [{ location_id, note }] }] }`,
// where `name` and `note` are optional.
import { buildGpxFile } from '@setward/domain/gpx';
import {
  buildDirectionsUrl,
  splitIntoLinkParts,
  suggestTravelMode,
} from '@setward/domain/mapLinks';
import { toSingleLine } from '@setward/domain/singleLineText';
import { createAppError } from '../../../core/errors';
import { showErrorToast } from '../../../ui/toast';
import { selectSavedLocations } from '../../catalog/savedPages';
import { formatLinkPart } from '../routeText';

function selectAvailableSections(state, sections) {
  const locations = selectSavedLocations(state);
  if (sections.some(({ stops }) => stops.some((stop) => !locations[stop.location_id]))) {
    throw createAppError('unavailable', 'stops_not_loaded', 'A stop has no stored summary');
  }
  const availableSections = sections
    .map(({ name, stops }) => ({
      name,
      stops: stops
        .map((stop) => ({ ...locations[stop.location_id], note: stop.note }))
        .filter((stop) => stop.is_available),
    }))
    .filter(({ stops }) => stops.length > 0);
  if (availableSections.length === 0) {
    throw createAppError('not-found', 'stops_unavailable', 'Every stop is unpublished');
  }
  return availableSections;
}

function formatSection({ name, stops }) {
  const travelMode = suggestTravelMode(stops);
  const lines = [
    name,
    ...stops.flatMap((stop, index) => [`${index + 1}. ${stop.name}`, stop.note]),
    buildDirectionsUrl(stops, travelMode),
    ...splitIntoLinkParts(stops).flatMap((part) => [
      formatLinkPart(part),
      buildDirectionsUrl(part.stops, travelMode),
    ]),
  ];
  return lines
    .filter(Boolean)
    .map((line) => toSingleLine(line))
    .join('\n');
}

function createShareThunk(share) {
  return ({ title, sections }) =>
    async (dispatch, getState, { shareSheet }) => {
      try {
        await share(shareSheet, title, selectAvailableSections(getState(), sections));
      } catch (error) {
        showErrorToast(error);
      }
    };
}

export const shareItineraryText = createShareThunk((shareSheet, title, sections) =>
  shareSheet.shareText([toSingleLine(title), ...sections.map(formatSection)].join('\n\n')),
);

export const shareItineraryGpx = createShareThunk((shareSheet, title, sections) =>
  shareSheet.shareFile(buildGpxFile(title, sections)),
);
