import { EMPTY_SHOW_DETAILS } from '@setward/domain/showDetails';
import { DAY_MS } from '@setward/domain/time';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { updateShow } from '../catalog/updateShow.js';
import { defineTrigger } from '../core/defineTrigger.js';
import { getCatalogPosterUrl } from './fetchShowFields.js';

// TMDB's terms allow six months of caching. The margin lets a backlog drain over several runs.
export const MAX_RETENTION_MS = 150 * DAY_MS;
const MAX_SHOWS_PER_RUN = 1000;

/** Deletes the TMDB content of shows that no view has refreshed. The next view fetches it again. */
export const expireShowDetails = defineTrigger({
  trigger: onSchedule,
  options: { schedule: 'every 24 hours', timeoutSeconds: 540 },
  async handle(services) {
    const { docs: snapshots } = await services.db
      .collection('shows')
      .where('cached_at', '<', new Date(services.getNowMs() - MAX_RETENTION_MS))
      .select('poster_url')
      .limit(MAX_SHOWS_PER_RUN)
      .get();
    for (const snapshot of snapshots) {
      await updateShow(services, snapshot.id, {
        poster_url: getCatalogPosterUrl(services.settings, snapshot.data()),
        ...EMPTY_SHOW_DETAILS,
      });
    }
  },
});
