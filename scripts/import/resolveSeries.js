// Permit lists name an episode in the title ("Chance - Season 1 ep105") and date it by its own year.
import { getNameKey } from '@setward/domain/catalogIds';
import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';

const SEASON_PATTERN = /[\s/(,-](?:(?:season|saison|temporada) ?|S)(\d{1,2})(?!\d)/i;
const EPISODE_PATTERN = /(?:[\s/(,-]|(?<=\d))(?:[eé]pisod(?:e|io)s? ?|ep\.? ?|E)(\d{1,4})(?!\d)/i;
const PILOT_PATTERN = /(?:[,-]|(?<=\d)) pilot$/i;
const YEAR_SUFFIX_PATTERN = /^(.+) \(((?:19|20)\d\d)\)$/;
// Episode 105 of season 1 is its episode 5.
const EPISODE_CODE_BASE = 100;
const MAX_YEARS_BETWEEN_SEASONS = 3;

function splitYear(row) {
  const match = row.year ? null : YEAR_SUFFIX_PATTERN.exec(row.title);
  return match ? { ...row, title: match[1], year: Number(match[2]) } : row;
}

function splitEpisode(row) {
  const matches = [SEASON_PATTERN, EPISODE_PATTERN, PILOT_PATTERN].map((pattern) =>
    pattern.exec(row.title),
  );
  const [season, episodeCode] = matches.map((match) => (match ? Number(match[1]) : undefined));
  const isPilot = matches[2] !== null;
  // Without a media type, "Episode 1" alone may be part of a film's title.
  const isSeries = row.media_type
    ? row.media_type === 'tv' && matches.some(Boolean)
    : season > 0 || episodeCode > EPISODE_CODE_BASE || isPilot;
  const title = row.title
    .slice(0, min(matches.map((match) => match?.index)))
    .replace(/[\s/(,:–-]+$/, '');
  if (!isSeries || title === '') {
    return row;
  }
  const hasSeasonPrefix = Math.floor(episodeCode / EPISODE_CODE_BASE) === season;
  const episode = hasSeasonPrefix ? episodeCode % EPISODE_CODE_BASE : episodeCode;
  return {
    season,
    episode: isPilot ? 1 : episode,
    ...row,
    title,
    media_type: 'tv',
    isEpisode: true,
  };
}

/** Returns the year that a series began, from the rows that share its title. */
function findSeriesYear(rows) {
  const firstYear = min(rows.filter((row) => row.isEpisode).map((row) => row.year));
  const isSameSeries = ({ media_type, year, isEpisode }) =>
    !isEpisode &&
    year <= firstYear &&
    (media_type ? media_type === 'tv' : firstYear - year <= MAX_YEARS_BETWEEN_SEASONS);
  return max(rows.filter(isSameSeries).map((row) => row.year)) ?? firstYear;
}

/** Moves years, seasons and episodes out of titles, so that the rows of a series name one show. */
export function resolveSeries(inputRows) {
  const rows = inputRows.map((row) => (row.title ? splitEpisode(splitYear(row)) : row));
  const getTitleKey = (row) => getNameKey(row.title ?? '');
  const yearsByTitleKey = new Map(
    Object.entries(groupBy(rows, getTitleKey))
      .filter(([, titleRows]) => titleRows.some((row) => row.isEpisode))
      .map(([titleKey, titleRows]) => [titleKey, findSeriesYear(titleRows)]),
  );
  return rows.map((row) => {
    const titleKey = getTitleKey(row);
    const year = yearsByTitleKey.get(titleKey);
    const isFirstSeason = yearsByTitleKey.has(titleKey) && !row.media_type && row.year === year;
    return row.isEpisode || isFirstSeason ? { ...row, media_type: 'tv', year } : row;
  });
}
