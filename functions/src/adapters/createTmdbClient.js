import pickBy from 'lodash/pickBy.js';
import { z } from 'zod';
import { createError } from '../core/createError.js';
import { toShowDetails, toShowFields } from './tmdb/parseShow.js';

const REQUEST_TIMEOUT_MS = 6000;
// The `credits` of a series cover only its latest season.
const APPENDED_PARTS = { movie: 'credits,translations', tv: 'aggregate_credits,translations' };
const YEAR_PARAMETERS = { movie: 'primary_release_year', tv: 'first_air_date_year' };

// TMDB decodes "%2F.." in a path, so path segments are validated rather than encoded.
const tmdbTypeSchema = z.enum(['movie', 'tv']);
const tmdbIdSchema = z.int().positive();

export function createTmdbClient(settings, { timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
  const getImageUrl = (size, path) =>
    path ? `${settings.TMDB_IMAGE_BASE_URL}/${size}${path}` : null;

  /** With `isOptional`, HTTP status 404 resolves to null. */
  async function fetchJson(path, parameters, { isOptional = false } = {}) {
    if (!settings.TMDB_READ_TOKEN) {
      throw createError('failed-precondition', 'tmdb_unavailable', 'TMDB_READ_TOKEN is not set');
    }
    const query = new URLSearchParams(pickBy({ language: 'en-US', ...parameters }));
    try {
      const response = await fetch(`${settings.TMDB_BASE_URL}/${path}?${query}`, {
        headers: { authorization: `Bearer ${settings.TMDB_READ_TOKEN}` },
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok && !(isOptional && response.status === 404)) {
        throw new Error(`HTTP status ${response.status}`);
      }
      return response.ok ? await response.json() : null;
    } catch (error) {
      throw createError(
        'unavailable',
        'tmdb_unavailable',
        `TMDB /${path} failed: ${error.message}`,
      );
    }
  }

  return {
    /** Resolves to showFieldsSchema values. Without `tmdbType`, searches films and series. */
    async searchShows(text, { tmdbType, year } = {}) {
      const reply = await fetchJson(
        `search/${tmdbTypeSchema.nullish().parse(tmdbType) ?? 'multi'}`,
        {
          query: text,
          include_adult: 'false',
          ...(tmdbType && { [YEAR_PARAMETERS[tmdbType]]: year }),
        },
      );
      return reply.results
        .map((result) => toShowFields(result, tmdbType ?? result.media_type, getImageUrl))
        .filter((show) => show && (!year || show.year === year));
    },

    /** Resolves to the stored detail fields of a show, or null when TMDB does not have the id. */
    async getShowDetails(tmdbType, tmdbId) {
      const reply = await fetchJson(
        `${tmdbTypeSchema.parse(tmdbType)}/${tmdbIdSchema.parse(tmdbId)}`,
        { append_to_response: APPENDED_PARTS[tmdbType] },
        { isOptional: true },
      );
      return reply && toShowDetails(reply, getImageUrl);
    },
  };
}
