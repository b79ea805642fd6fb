import uniqBy from 'lodash/uniqBy.js';
import { getNameTokens, getQueryTokens, normalizeText } from './searchText.js';

export { normalizeText };

export const SEARCH_READ_LIMITS = { locations: 14, shows: 11, areas: 5 };
const MAX_TERM_LENGTH = 12;
const MAX_TERM_COUNT = 600;
const MAX_FILTER_TERM_COUNT = 6;
const MAX_LEADING_READ_COUNT = 3;
const LEADING_WORD_COUNT = 2;
const LEADING_ARTICLE_PATTERN = /^(the|an?) /;
const POPULARITY_ORDER = ['popularity', 'desc'];
const MATCH_SCORES = { none: 0, context: 1, name: 2, leadingWords: 3, exactName: 4 };

function getPrefixes(token) {
  const characters = [...token].slice(0, MAX_TERM_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

function getLeadingText(normalizedText) {
  return normalizedText.replace(LEADING_ARTICLE_PATTERN, '');
}

/** Finds a name such as "Up" or "San Juan", whose word prefixes many better-known names share. */
function getLeadingWordsTerm(text) {
  const words = getLeadingText(normalizeText(text)).split(' ');
  return `^${words.slice(0, LEADING_WORD_COUNT).join(' ')}`;
}

/** Returns the stored search fields for a record's name and aliases; `[]` makes it unsearchable. */
export function buildSearchFields(names) {
  const prefixes = new Set(names.flatMap(getNameTokens).flatMap(getPrefixes));
  const terms = [...prefixes].slice(0, MAX_TERM_COUNT);
  const leadingTerms = new Set(names.map(getLeadingWordsTerm));
  return {
    search_terms: [...leadingTerms, ...terms],
    search_term_map: Object.fromEntries(terms.map((term) => [term, true])),
  };
}

export function omitSearchFields({ search_terms, search_term_map, ...record }) {
  return record;
}

/**
 * Returns SDK-neutral queries whose limits sum to at most `limit`. Pass their results to rankMatches.
 * The others add no name match unless the first query reaches its limit. When the first one is empty,
 * its `fallback` finds the locations that the text names together with a city or a show.
 *
 * @param state the required state of a location, or null for any
 */
export function planCollectionQueries(collection, text, options = {}) {
  const { limit = SEARCH_READ_LIMITS[collection], state = 'published' } = options;
  const isLocationSearch = collection === 'locations';
  const stateFilters = isLocationSearch && state ? [['state', '==', state]] : [];
  const createOrderedQuery = (term, queryLimit) => ({
    collection,
    filters: [...stateFilters, ['search_terms', 'array-contains', term]],
    orderBy: POPULARITY_ORDER,
    limit: queryLimit,
  });
  // Equality filters on the map need no composite index, and therefore cannot be ordered.
  const createUnorderedQuery = (queryTerms, queryLimit) => ({
    collection,
    filters: [
      ...stateFilters,
      ...queryTerms.map((term) => [`search_term_map.${term}`, '==', true]),
    ],
    orderBy: null,
    limit: queryLimit,
  });
  if (text.trim() === '' && limit > 0) {
    const orderBy = isLocationSearch ? POPULARITY_ORDER : ['location_count', 'desc'];
    return [{ collection, filters: stateFilters, orderBy, limit }];
  }
  const terms = getQueryTokens(text)
    .map((token) => getPrefixes(token).at(-1))
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_FILTER_TERM_COUNT);
  if (terms.length === 0) {
    return [];
  }
  const leadingLimit = Math.min(MAX_LEADING_READ_COUNT, Math.floor(limit / 4));
  const unorderedLimit = Math.ceil((limit - leadingLimit) / 2);
  const hasFallback = isLocationSearch && terms.length > 1 && unorderedLimit > 1;
  return [
    {
      ...createUnorderedQuery(terms, unorderedLimit),
      // An empty result is billed as one read.
      fallback: hasFallback ? createUnorderedQuery([terms[0]], unorderedLimit - 1) : null,
    },
    createOrderedQuery(terms[0], limit - leadingLimit - unorderedLimit),
    createOrderedQuery(getLeadingWordsTerm(text), leadingLimit),
  ].filter((query) => query.limit > 0);
}

/** Runs the queries of a plan that can add a match. `runQuery` resolves to a query's records. */
export async function runSearchPlan([firstQuery, ...otherQueries], runQuery) {
  if (!firstQuery) {
    return [];
  }
  const records = await runQuery(firstQuery);
  if (records.length === firstQuery.limit) {
    return records.concat(...(await Promise.all(otherQueries.map(runQuery))));
  }
  return records.length === 0 && firstQuery.fallback ? runQuery(firstQuery.fallback) : records;
}

// Records are immutable, and the cached ones are matched again on every keystroke.
const matchTextsByRecord = new WeakMap();

function joinTokens(texts) {
  return ` ${texts.flatMap(getNameTokens).join(' ')}`;
}

function getMatchTexts(record) {
  if (!matchTextsByRecord.has(record)) {
    const names = [record.name ?? record.title, ...(record.aliases ?? [])];
    const nameTokens = joinTokens(names);
    matchTextsByRecord.set(record, {
      names: names.map(normalizeText).flatMap((name) => [name, getLeadingText(name)]),
      nameTokens,
      allTokens: nameTokens + joinTokens([record.city ?? '', ...(record.show_titles ?? [])]),
    });
  }
  return matchTextsByRecord.get(record);
}

function createScorer(text) {
  const query = normalizeText(text);
  if (query === '') {
    return ({ location_count }) =>
      text.trim() === '' && location_count !== 0 ? MATCH_SCORES.name : MATCH_SCORES.none;
  }
  const prefixes = getQueryTokens(text).map((token) => ` ${token}`);
  return (record) => {
    const { names, nameTokens, allTokens } = getMatchTexts(record);
    if (!prefixes.every((prefix) => allTokens.includes(prefix))) {
      return MATCH_SCORES.none;
    }
    if (!prefixes.every((prefix) => nameTokens.includes(prefix))) {
      return MATCH_SCORES.context;
    }
    if (names.includes(query)) {
      return MATCH_SCORES.exactName;
    }
    const isLeading = query.includes(' ') && names.some((name) => name.startsWith(query));
    return isLeading ? MATCH_SCORES.leadingWords : MATCH_SCORES.name;
  };
}

/** Returns a predicate over locations, shows, areas and their summaries. */
export function createMatcher(text) {
  const getScore = createScorer(text);
  return (record) => getScore(record) !== MATCH_SCORES.none;
}

/** Returns the records that match `text`, unique by id, by match score and then popularity. */
export function rankMatches(records, text, { limit = Infinity } = {}) {
  const getScore = createScorer(text);
  return uniqBy(records, 'id')
    .map((record) => ({ record, score: getScore(record) }))
    .filter(({ score }) => score !== MATCH_SCORES.none)
    .sort(
      (first, second) =>
        second.score - first.score ||
        second.record.popularity - first.record.popularity ||
        (first.record.id < second.record.id ? -1 : 1),
    )
    .slice(0, limit)
    .map(({ record }) => record);
}
