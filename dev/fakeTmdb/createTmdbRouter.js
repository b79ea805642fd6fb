import { normalizeText } from '@setward/domain/searchText';
import express from 'express';
import keyBy from 'lodash/keyBy.js';
import catalogShows from '../../catalog/shows.json' with { type: 'json' };
import tmdbShows from './shows.json' with { type: 'json' };
import { toDetailsReply, toSearchResult } from './toTmdbReplies.js';

const PAGE_SIZE = 20;
// A starter show whose TMDB id is unknown gets one above this value, and is found by search.
const FIRST_GENERATED_ID = 90_000_000;

function readStarterShows() {
  const showsByKey = keyBy(catalogShows, 'key');
  return tmdbShows.map((show, index) => ({
    ...showsByKey[show.key],
    ...show,
    tmdb_type: show.tmdb_type ?? 'movie',
    tmdb_id: show.tmdb_id ?? FIRST_GENERATED_ID + index,
  }));
}

function sendError(response, httpStatus, tmdbCode, message) {
  response
    .status(httpStatus)
    .json({ success: false, status_code: tmdbCode, status_message: message });
}

function requireToken(request, response, next) {
  return request.get('authorization')?.startsWith('Bearer ')
    ? next()
    : sendError(response, 401, 7, 'The request has no bearer token.');
}

/**
 * Answers details and search requests under /3. A test adds or changes one show with
 * `PUT /shows/:type/:id`, whose body has fields of a shows.json entry, `year` and `is_failing`.
 */
export function createTmdbRouter() {
  const shows = new Map(
    readStarterShows().map((show) => [`${show.tmdb_type}/${show.tmdb_id}`, show]),
  );

  function searchShows({ params, query }, response) {
    const text = normalizeText(query.query ?? '');
    const year = Number(query.primary_release_year ?? query.first_air_date_year);
    const matches = [...shows.values()].filter(
      (show) =>
        ['multi', show.tmdb_type].includes(params.type) &&
        (!year || show.year === year) &&
        Object.values(show.titles).some((title) => text && normalizeText(title).includes(text)),
    );
    response.json({
      page: 1,
      results: matches.slice(0, PAGE_SIZE).map(toSearchResult),
      total_pages: Math.ceil(matches.length / PAGE_SIZE),
      total_results: matches.length,
    });
  }

  function getDetails({ params, query }, response) {
    const show = shows.get(`${params.type}/${params.id}`);
    if (!show) {
      return sendError(response, 404, 34, `No ${params.type} has the id ${params.id}.`);
    }
    return show.is_failing
      ? sendError(response, 503, 9, 'The show has is_failing set.')
      : response.json(toDetailsReply(show, query.append_to_response?.split(',') ?? []));
  }

  function mergeShow({ params: { type, id }, body }, response) {
    const key = `${type}/${id}`;
    shows.set(key, {
      titles: {},
      ...shows.get(key),
      ...body,
      tmdb_type: type,
      tmdb_id: Number(id),
    });
    response.sendStatus(204);
  }

  return express
    .Router()
    .use('/3', requireToken)
    .get('/3/search/:type', searchShows)
    .get('/3/:type/:id', getDetails)
    .put('/shows/:type/:id', express.json(), mergeShow);
}
