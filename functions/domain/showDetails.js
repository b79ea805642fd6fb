import { DAY_MS } from './time.js';

export const SHOW_CACHE_DURATION_MS = 7 * DAY_MS;
export const EMPTY_SHOW_DETAILS = {
  overview: '',
  genres: [],
  cast: [],
  crew: [],
  translations: {},
  cached_at: null,
};

/** Returns whether getShowDetails would contact TMDB for this show record. */
export function areShowDetailsStale(show, nowMs) {
  if (!show.tmdb_id && show.is_tmdb_searched) {
    return false;
  }
  const expiresAtMs = show.cached_at ? show.cached_at + SHOW_CACHE_DURATION_MS : 0;
  return nowMs >= Math.max(expiresAtMs, show.tmdb_retry_at ?? 0);
}

/** Returns the show with its title and overview in `locale`; each falls back to English. */
export function localizeShow(show, locale) {
  const translation = show.translations?.[locale];
  return {
    ...show,
    title: translation?.title || show.title,
    overview: translation?.overview || show.overview,
  };
}
