import { showFieldsSchema } from '@setward/domain/schemas/catalog';
import compact from 'lodash/compact.js';
import mapValues from 'lodash/mapValues.js';
import uniq from 'lodash/uniq.js';
import without from 'lodash/without.js';
import { getTopCast, getTopCrew } from './parseCredits.js';

const POSTER_SIZE = 'w342';

// Regions are in order of preference. Other Chinese regions use traditional characters.
const TMDB_LANGUAGES = {
  es: { language: 'es', regions: ['ES', 'MX'] },
  fr: { language: 'fr', regions: ['FR', 'CA'] },
  pt: { language: 'pt', regions: ['BR', 'PT'] },
  'zh-Hans': { language: 'zh', regions: ['CN', 'SG'] },
  ja: { language: 'ja', regions: ['JP'] },
};

function getTitle(data) {
  return data?.title ?? data?.name;
}

function getOriginalTitle(data) {
  return data.original_title ?? data.original_name;
}

function getTranslation(reply, { language, regions }) {
  const rows = reply.translations.translations.filter((row) => row.iso_639_1 === language);
  const variants = compact(
    regions.map((region) => rows.find((row) => row.iso_3166_1 === region)?.data),
  );
  // TMDB leaves the title empty in the translation of the original language.
  const originalTitle = reply.original_language === language ? getOriginalTitle(reply) : '';
  return {
    title: getTitle(variants[0]) || originalTitle,
    overview: variants.find((variant) => variant.overview)?.overview ?? '',
  };
}

/** Converts a search result. Returns undefined for a person, and for a show the catalog rejects. */
export function toShowFields(result, tmdbType, getImageUrl) {
  const title = getTitle(result);
  return showFieldsSchema.safeParse({
    title,
    year: parseInt(result.release_date ?? result.first_air_date, 10) || null,
    media_type: tmdbType,
    tmdb_type: tmdbType,
    tmdb_id: result.id,
    aliases: without(compact([getOriginalTitle(result)]), title),
    poster_url: getImageUrl(POSTER_SIZE, result.poster_path),
  }).data;
}

/** Converts an English details reply that has its credits and translations appended. */
export function toShowDetails(reply, getImageUrl) {
  const credits = reply.credits ?? reply.aggregate_credits;
  const translations = mapValues(TMDB_LANGUAGES, (language) => getTranslation(reply, language));
  const translatedTitles = Object.values(translations).map(({ title }) => title);
  return {
    poster_url: getImageUrl(POSTER_SIZE, reply.poster_path),
    overview: reply.overview ?? '',
    genres: reply.genres.map(({ name }) => name),
    cast: getTopCast(credits.cast, getImageUrl),
    crew: getTopCrew(credits.crew, reply.created_by ?? [], getImageUrl),
    translations,
    aliases: uniq(compact([getTitle(reply), getOriginalTitle(reply), ...translatedTitles])),
  };
}
