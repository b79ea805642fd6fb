import { z } from 'zod';
import { LOCATION_CATEGORIES, MEDIA_TYPES } from '../enums.js';
import { createTextSchema, idSchema, latitudeSchema, longitudeSchema } from './common.js';

export const CATALOG_LIMITS = {
  nameLength: 200,
  storyLength: 5000,
  noteLength: 1000,
  urlLength: 2000,
  aliasCount: 30,
  funFactCount: 20,
  photoCount: 12,
  linkCount: 2000,
  minYear: 1870,
  maxYear: 2100,
};

/** The one state that a location in each state can move to. */
export const STATE_TRANSITIONS = {
  draft: 'published',
  published: 'unpublished',
  unpublished: 'published',
};

const nameSchema = createTextSchema(1, CATALOG_LIMITS.nameLength);
const noteSchema = createTextSchema(0, CATALOG_LIMITS.noteLength).default('');
const urlSchema = z.url().max(CATALOG_LIMITS.urlLength);
const webUrlSchema = z.url({ protocol: /^https?$/ }).max(CATALOG_LIMITS.urlLength);

function createListSchema(itemSchema, maxCount) {
  return z.array(itemSchema).max(maxCount).default([]);
}

function createNullableSchema(schema) {
  return schema.nullable().default(null);
}

export const locationFieldsSchema = z.object({
  name: nameSchema,
  story: createTextSchema(0, CATALOG_LIMITS.storyLength).default(''),
  fun_facts: createListSchema(
    createTextSchema(1, CATALOG_LIMITS.noteLength),
    CATALOG_LIMITS.funFactCount,
  ),
  lat: latitudeSchema,
  lng: longitudeSchema,
  city: createTextSchema(0, CATALOG_LIMITS.nameLength).default(''),
  country_code: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^([A-Z]{2})?$/)
    .default(''),
  tourist_info: z
    .object({ hours: noteSchema, access: noteSchema, best_time: noteSchema, fee: noteSchema })
    .prefault({}),
  photos: createListSchema(urlSchema, CATALOG_LIMITS.photoCount),
  photo_credits: createListSchema(noteSchema, CATALOG_LIMITS.photoCount),
  category: z.enum(LOCATION_CATEGORIES).default('landmark'),
  artwork: createNullableSchema(idSchema),
  is_visitable: z.boolean().default(true),
  aliases: createListSchema(nameSchema, CATALOG_LIMITS.aliasCount),
  source_url: z
    .string()
    .trim()
    .pipe(webUrlSchema.or(z.literal('')))
    .default(''),
});

export const showFieldsSchema = z.object({
  title: nameSchema,
  year: createNullableSchema(z.int().min(CATALOG_LIMITS.minYear).max(CATALOG_LIMITS.maxYear)),
  media_type: z.enum(MEDIA_TYPES),
  tmdb_id: createNullableSchema(z.int().positive()),
  tmdb_type: createNullableSchema(z.enum(['movie', 'tv'])),
  // An integer, so that sums of popularity do not depend on the order of addition.
  popularity: z.number().min(0).max(1_000_000_000).transform(Math.round).default(0),
  aliases: createListSchema(nameSchema, CATALOG_LIMITS.aliasCount),
  poster_url: createNullableSchema(urlSchema),
});

export const linkFieldsSchema = z.object({
  scene_note: noteSchema,
  season: createNullableSchema(z.int().min(0).max(9999)),
  episode: createNullableSchema(z.int().min(0).max(99_999)),
});

/** Names a catalog show by `show_id`, or describes one in `show`. */
export const linkSchema = linkFieldsSchema
  .extend({ show_id: idSchema.nullish(), show: showFieldsSchema.nullish() })
  .refine((link) => link.show_id || link.show, { message: 'A link requires show_id or show' });

export const importedLocationSchema = locationFieldsSchema.extend({
  source_id: createTextSchema(1, CATALOG_LIMITS.urlLength),
  city_aliases: createListSchema(nameSchema, CATALOG_LIMITS.aliasCount),
  links: z.array(linkFieldsSchema.extend({ show: showFieldsSchema })).max(CATALOG_LIMITS.linkCount),
});
