import { getNameKey } from '@setward/domain/catalogIds';
import { SHOW_CACHE_DURATION_MS } from '@setward/domain/showDetails';
import { HOUR_MS } from '@setward/domain/time';

export const FAILURE_RETRY_DELAY_MS = HOUR_MS;

/** Returns the poster that a curator or an import supplied, or null when it is absent or TMDB's. */
export function getCatalogPosterUrl(settings, { poster_url: posterUrl }) {
  return posterUrl?.startsWith(settings.TMDB_IMAGE_BASE_URL) ? null : posterUrl;
}

/** Resolves to the show's `{ tmdb_type, tmdb_id }`, searching by title when either is missing. */
async function resolveTmdbKey(tmdbClient, show) {
  // Films and series have separate id ranges, and the media type "other" can be either.
  const tmdbType = show.tmdb_type ?? (show.media_type === 'other' ? null : show.media_type);
  if (tmdbType && show.tmdb_id) {
    return { tmdb_type: tmdbType, tmdb_id: show.tmdb_id };
  }
  const results = await tmdbClient.searchShows(show.title, { tmdbType, year: show.year });
  const matches = results.filter((result) =>
    show.tmdb_id
      ? result.tmdb_id === show.tmdb_id
      : [result.title, ...result.aliases].map(getNameKey).includes(getNameKey(show.title)),
  );
  return matches.length === 1
    ? { tmdb_type: matches[0].tmdb_type, tmdb_id: matches[0].tmdb_id }
    : null;
}

/** Resolves to the fields to store: the details from TMDB, or the record of why there are none. */
export async function fetchShowFields({ tmdbClient, settings, getNowMs, logger }, show) {
  let tmdbKey;
  try {
    tmdbKey = await resolveTmdbKey(tmdbClient, show);
    if (!tmdbKey && !show.tmdb_id) {
      return { is_tmdb_searched: true };
    }
    const details =
      tmdbKey && (await tmdbClient.getShowDetails(tmdbKey.tmdb_type, tmdbKey.tmdb_id));
    if (!details) {
      return { ...tmdbKey, tmdb_retry_at: new Date(getNowMs() + SHOW_CACHE_DURATION_MS) };
    }
    return {
      ...tmdbKey,
      ...details,
      poster_url: getCatalogPosterUrl(settings, show) ?? details.poster_url,
      cached_at: new Date(getNowMs()),
      tmdb_retry_at: null,
    };
  } catch (error) {
    logger.warn(`TMDB lookup failed for show ${show.id}: ${error.message}`);
    return { ...tmdbKey, tmdb_retry_at: new Date(getNowMs() + FAILURE_RETRY_DELAY_MS) };
  }
}
