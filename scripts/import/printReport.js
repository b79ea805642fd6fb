import { getShowId } from '@setward/domain/catalogIds';
import { quoteValue } from './parseField.js';

const PREVIEW_LOCATION_COUNT = 5;
const PREVIEW_LINK_COUNT = 3;
const MAX_PRINTED_VALUE_COUNT = 20;

function formatCount(count, noun) {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

function joinParts(parts, separator) {
  return parts.filter(Boolean).join(separator);
}

export function printProblems({ skippedRows, ignoredValues }) {
  skippedRows.forEach(({ position, cause }) => console.log(`Skipped ${position}: ${cause}`));
  for (const { position, problem } of ignoredValues.slice(0, MAX_PRINTED_VALUE_COUNT)) {
    console.log(`Ignored in ${position}: ${problem}`);
  }
  if (ignoredValues.length > MAX_PRINTED_VALUE_COUNT) {
    console.log(`Ignored ${formatCount(ignoredValues.length, 'invalid value')} in all.`);
  }
}

function formatLink({ show, season, episode, scene_note }) {
  const details = [
    show.media_type,
    show.year,
    season && `season ${season}`,
    episode && `episode ${episode}`,
  ];
  return joinParts(
    [`${show.title} (${joinParts(details, ', ')})`, scene_note && quoteValue(scene_note)],
    ': ',
  );
}

function formatLocation({ name, lat, lng, city, country_code, category, story, photos, links }) {
  const hiddenLinkCount = links.length - PREVIEW_LINK_COUNT;
  const lines = [
    name,
    joinParts([`lat ${lat}`, `lng ${lng}`, city, country_code, category], ', '),
    story && `Story: ${quoteValue(story)}`,
    photos.length > 0 && `Photo: ${photos[0]}`,
    ...links.slice(0, PREVIEW_LINK_COUNT).map((link) => `Show: ${formatLink(link)}`),
    hiddenLinkCount > 0 && `and ${formatCount(hiddenLinkCount, 'more show')}`,
  ];
  return joinParts(lines, '\n  ');
}

export function printPreview({ locations, headersByField }) {
  const columns = Object.entries(headersByField).map(
    ([field, header]) => `${field}=${quoteValue(header)}`,
  );
  const paragraphs = [
    columns.length > 0 && `Columns: ${columns.join(', ')}`,
    ...locations.slice(0, PREVIEW_LOCATION_COUNT).map(formatLocation),
    'Dry run: nothing was written.',
  ];
  console.log(joinParts(paragraphs, '\n\n'));
}

export function printOutcome(projectId, outcome) {
  for (const { name, source_id } of outcome.conflictingInputs) {
    console.log(
      `Skipped ${quoteValue(name)}: source_id ${quoteValue(source_id)} names another place in the catalog`,
    );
  }
  const additions = [
    formatCount(outcome.addedLocationCount, 'location'),
    formatCount(outcome.addedShowCount, 'show'),
    formatCount(outcome.addedLinkCount, 'link'),
  ];
  const updates = formatCount(outcome.updatedLocationCount, 'location');
  console.log(`Added to ${projectId}: ${additions.join(', ')}. Updated: ${updates}.`);
  if (outcome.draftCount > 0) {
    console.log(
      `Not on the map yet: ${formatCount(outcome.draftCount, 'draft')}. Publish them in Admin; ` +
        '--publish publishes those that no curator has edited.',
    );
  }
}

export function printFileCounts({ locations, skippedRows }) {
  const showIds = locations.flatMap(({ links }) => links.map(({ show }) => getShowId(show)));
  const counts = [
    formatCount(locations.length, 'location'),
    formatCount(new Set(showIds).size, 'show'),
    formatCount(showIds.length, 'link'),
    formatCount(skippedRows.length, 'skipped row'),
  ];
  console.log(`Read: ${counts.join(', ')}.`);
}
