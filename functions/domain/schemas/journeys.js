import uniq from 'lodash/uniq.js';
import { z } from 'zod';
import { JOURNEY_PACES } from '../enums.js';
import { MAX_JOURNEY_DAYS } from '../journeys.js';
import { CATALOG_LIMITS } from './catalog.js';
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  localeSchema,
  longitudeSchema,
} from './common.js';

export const MAX_JOURNEY_TITLE_LENGTH = 80;
export const MAX_JOURNEY_INTERESTS = 10;

const catalogNameSchema = createTextSchema(1, CATALOG_LIMITS.nameLength);

export const journeyTitleSchema = createTextSchema(1, MAX_JOURNEY_TITLE_LENGTH);

export const generateJourneySchema = z.object({
  journey_id: idSchema,
  area: catalogNameSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  days: z.int().min(1).max(MAX_JOURNEY_DAYS),
  pace: z.enum(JOURNEY_PACES),
  interests: z.array(catalogNameSchema).max(MAX_JOURNEY_INTERESTS).transform(uniq).default([]),
  // Overrides users.locale, whose update may still be in the app's queue.
  locale: localeSchema.optional(),
});
