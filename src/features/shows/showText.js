import camelCase from 'lodash/camelCase';
import uniq from 'lodash/uniq';

const MAX_GENRE_COUNT = 2;

// Genres and jobs are stored under TMDB's English names, which also serve as the fallback text.
export function formatGenres(t, genres) {
  return genres
    .slice(0, MAX_GENRE_COUNT)
    .map((genre) => t(`shows.genres.${camelCase(genre)}`, genre))
    .join(t('catalog.listSeparator'));
}

export function formatJobs(t, jobs) {
  const labels = jobs.map((job) => t(`shows.jobs.${camelCase(job)}`, job));
  return uniq(labels).join(t('catalog.listSeparator'));
}
