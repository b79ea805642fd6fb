import {
  importedLocationSchema,
  linkFieldsSchema,
  showFieldsSchema,
} from '@setward/domain/schemas/catalog';
import { normalizeText } from '@setward/domain/search';
import countries from 'i18n-iso-countries';
import once from 'lodash/once.js';
import truncate from 'lodash/truncate.js';

function createLookup(wordsByValue) {
  return new Map(
    wordsByValue.flatMap(([value, words]) => words.split(', ').map((word) => [word, value])),
  );
}

const MEDIA_TYPES_BY_WORD = createLookup([
  [
    'movie',
    'movie, movies, film, films, feature, feature film, tv movie, tv film, telefilm, long metrage, pelicula, filme',
  ],
  [
    'tv',
    'tv, series, tv series, tv show, television, television series, miniseries, web series, serie, serie tv, serie web',
  ],
  [
    'other',
    'other, documentary, short, short film, commercial, music video, video game, court metrage',
  ],
]);
const BOOLEANS_BY_WORD = createLookup([
  [true, 'true, yes, y, 1, oui, vrai, si, sim'],
  [false, 'false, no, n, 0, non, faux, nao'],
]);
const COUNTRY_NAME_LANGUAGES = ['ja', 'zh', 'pt', 'fr', 'es', 'en'];

const getCountryCodesByName = once(() => {
  const entries = Object.entries(countries.getAlpha2Codes()).flatMap(([code, alpha3Code]) => {
    const names = COUNTRY_NAME_LANGUAGES.flatMap(
      (language) => countries.getName(code, language, { select: 'all' }) ?? [],
    );
    return [...names, alpha3Code, code].map((name) => [normalizeText(name), code]);
  });
  return new Map(entries);
});

/** Reads "1,234", "1 234" and "1.234" as grouped digits, and "12,5" as a decimal. */
function parseNumber(text) {
  const hasGroupedDigits = /^[1-9]\d{0,2}([ ,.']\d{3})+$/.test(text);
  return Number(hasGroupedDigits ? text.replace(/\D/g, '') : text.replace(',', '.'));
}

/** Takes the first year of a date or a range, such as "2011–2019". */
function parseYear(text) {
  return parseNumber(/(?<!\d)\d{4}(?!\d)/.exec(text)?.[0] ?? text);
}

const { shape: locationShape } = importedLocationSchema;
const FIELD_SCHEMAS = {
  ...locationShape,
  ...locationShape.tourist_info.unwrap().shape,
  ...showFieldsSchema.shape,
  ...linkFieldsSchema.shape,
  fun_fact: locationShape.fun_facts.unwrap().element,
  photo_url: locationShape.source_url,
  photo_credit: locationShape.photo_credits.unwrap().element,
};
const FIELD_CONVERTERS = {
  country_code: (text) => getCountryCodesByName().get(normalizeText(text)),
  category: normalizeText,
  is_visitable: (text) => BOOLEANS_BY_WORD.get(normalizeText(text)),
  media_type: (text) => MEDIA_TYPES_BY_WORD.get(normalizeText(text)),
  year: parseYear,
  tmdb_id: parseNumber,
  popularity: parseNumber,
  season: parseNumber,
  episode: parseNumber,
};
const FIELD_PROBLEMS = {
  country_code: 'not an ISO 3166 code or a country name',
  photo_url: 'not an http or https URL',
  source_url: 'not an http or https URL',
};

export function quoteValue(text) {
  return JSON.stringify(truncate(text, { length: 60 }));
}

/** Converts the non-empty text of a field other than the coordinates to `{ value }` or `{ problem }`. */
export function parseField(field, text) {
  const result = FIELD_SCHEMAS[field].safeParse(FIELD_CONVERTERS[field]?.(text) ?? text);
  if (result.success) {
    return { value: result.data };
  }
  const cause = FIELD_PROBLEMS[field] ?? result.error.issues[0].message;
  return { problem: `${field} ${quoteValue(text)} (${cause})` };
}
