import { idSchema } from '@setward/domain/schemas/common';
import { omitSearchFields } from '@setward/domain/search';
import { areShowDetailsStale } from '@setward/domain/showDetails';
import { z } from 'zod';
import { updateShow } from '../catalog/updateShow.js';
import { createError } from '../core/createError.js';
import { defineCallable } from '../core/defineCallable.js';
import { readRecord } from '../core/readRecord.js';
import { fetchShowFields } from './fetchShowFields.js';

/** Replies with the stored show when TMDB fails, so a TMDB failure is never the caller's error. */
export const getShowDetails = defineCallable({
  access: 'public',
  schema: z.object({ show_id: idSchema }),
  async handle(services, { show_id: showId }) {
    const show = await readRecord(services.db, 'shows', showId);
    if (!show) {
      throw createError('not-found', 'show_not_found', `Show ${showId} does not exist`);
    }
    return areShowDetailsStale(show, services.getNowMs())
      ? updateShow(services, showId, await fetchShowFields(services, show))
      : omitSearchFields(show);
  },
});
