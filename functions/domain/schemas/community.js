import { z } from 'zod';
import { MAX_POST_PHOTO_COUNT, MAX_POST_TEXT_LENGTH, MAX_RATING } from '../community.js';
import { POST_KINDS } from '../enums.js';
import { createTextSchema, idSchema } from './common.js';

const MAX_URL_LENGTH = 1000;

const contentSchema = z.object({
  kind: z.enum(POST_KINDS),
  text: createTextSchema(1, MAX_POST_TEXT_LENGTH),
  rating: z.int().min(1).max(MAX_RATING).nullable().default(null),
});

function requireField(kind, field, messageKey) {
  return z.refine((post) => post.kind !== kind || [post[field]].flat().some(Boolean), {
    path: [field],
    params: { messageKey },
  });
}

/** The request of publishPost. */
export const publishPostSchema = contentSchema
  .extend({
    post_id: idSchema,
    photos: z.array(z.string().max(MAX_URL_LENGTH)).max(MAX_POST_PHOTO_COUNT).default([]),
    location_id: idSchema.nullable().default(null),
    show_id: idSchema.nullable().default(null),
  })
  .check(requireField('recommendation', 'location_id'), requireField('recommendation', 'rating'));

/** The compose form, which holds local photos and summaries where the request has URLs and ids. */
export const draftSchema = contentSchema
  .extend({
    photos: z.array(z.looseObject({})).max(MAX_POST_PHOTO_COUNT),
    location: z.looseObject({}).nullable(),
    show: z.looseObject({}).nullable(),
  })
  .check(
    requireField('photo', 'photos', 'community.compose.photoRequired'),
    requireField('recommendation', 'location', 'community.compose.locationRequired'),
    requireField('recommendation', 'rating', 'community.compose.ratingRequired'),
  );
