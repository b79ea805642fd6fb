import { toRecord } from '@setward/domain/records';
import { searchTmdbShowsSchema } from '@setward/domain/schemas/admin';
import { toShowSummary } from '@setward/domain/summaries';
import { defineCallable } from '../core/defineCallable.js';

const MAX_RESULT_COUNT = 20;

/**
 * Replies with `shows`. A result that the catalog already has, under any title, is replaced by that
 * show's summary, so that linking it creates no duplicate. Other results have no `id`.
 */
export const searchTmdbShows = defineCallable({
  access: 'curator',
  schema: searchTmdbShowsSchema,
  async handle({ db, tmdbClient }, { text }) {
    const results = (await tmdbClient.searchShows(text)).slice(0, MAX_RESULT_COUNT);
    if (results.length === 0) {
      return { shows: [] };
    }
    const tmdbIds = results.map((result) => result.tmdb_id);
    const { docs } = await db.collection('shows').where('tmdb_id', 'in', tmdbIds).get();
    const catalogShows = docs.map(toRecord);
    const shows = results.map((result) => {
      const catalogShow = catalogShows.find(
        ({ tmdb_id, tmdb_type, media_type }) =>
          tmdb_id === result.tmdb_id && (tmdb_type ?? media_type) === result.tmdb_type,
      );
      return catalogShow ? toShowSummary(catalogShow) : result;
    });
    return { shows };
  },
});
