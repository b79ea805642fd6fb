// The location editor's values, as they are typed. Parsing them gives the saveLocation request's.
import { z } from 'zod';
import { parsePoint } from '../coordinates.js';
import {
  CATALOG_LIMITS,
  linkFieldsSchema,
  locationFieldsSchema,
  showFieldsSchema,
} from './catalog.js';
import { createTextSchema } from './common.js';

const { shape: locationShape } = locationFieldsSchema;
const noteSchema = createTextSchema(0, CATALOG_LIMITS.noteLength);

/** Reports any issue of `schema` as one translated message on the value itself. */
function addMessage(schema, messageKey) {
  return z
    .custom((value) => schema.safeParse(value).success, { params: { messageKey } })
    .pipe(schema);
}

/** Accepts full-width digits, which Chinese and Japanese keyboards type. Empty text is null. */
function parseInteger(text) {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : digits || null;
}

function createIntegerTextSchema(schema, messageKey) {
  return z.string().transform(parseInteger).pipe(addMessage(schema, messageKey));
}

function splitLines(text) {
  return [...new Set(text.split('\n').map((line) => line.trim()))].filter(Boolean);
}

export const positionTextSchema = z
  .string()
  .transform((text) => parsePoint(text))
  .pipe(addMessage(z.looseObject({}), 'admin.validation.position'))
  .pipe(
    addMessage(
      locationFieldsSchema.pick({ lat: true, lng: true }),
      'admin.validation.positionRange',
    ),
  )
  .pipe(
    z.custom(({ lat, lng }) => lat !== 0 || lng !== 0, {
      params: { messageKey: 'admin.validation.positionZero' },
    }),
  );

const webAddressSchema = addMessage(locationShape.source_url, 'admin.validation.webAddress');

export const photoAddressSchema = z.string().trim().min(1).pipe(webAddressSchema);

export const showFormSchema = showFieldsSchema.extend({
  year: createIntegerTextSchema(showFieldsSchema.shape.year, 'admin.validation.year'),
});

// `show` is the summary of a catalog show, or the fields of a new one, which has no `id`.
const linkFormSchema = linkFieldsSchema.extend({
  show: z.looseObject({}),
  season: createIntegerTextSchema(linkFieldsSchema.shape.season, 'admin.validation.number'),
  episode: createIntegerTextSchema(linkFieldsSchema.shape.episode, 'admin.validation.number'),
});

export const locationFormSchema = locationFieldsSchema
  .omit({ lat: true, lng: true, photo_credits: true })
  .extend({
    position: positionTextSchema,
    // A photo with a `file` from the picker is not uploaded yet, and its `url` is the preview.
    photos: z.array(
      z.object({ url: z.string(), credit: noteSchema, file: z.looseObject({}).nullable() }),
    ),
    fun_facts: z.array(z.object({ text: noteSchema })),
    aliases: z
      .string()
      .transform(splitLines)
      .pipe(addMessage(locationShape.aliases, 'admin.validation.aliases')),
    source_url: webAddressSchema,
    links: z.array(linkFormSchema),
  })
  // Merging another curator's additions can take a list past the limit that its Add button keeps.
  .check(
    ...Object.entries({
      photos: CATALOG_LIMITS.photoCount,
      fun_facts: CATALOG_LIMITS.funFactCount,
      links: CATALOG_LIMITS.linkCount,
    }).map(([name, maxCount]) =>
      z.refine((values) => values[name].length <= maxCount, {
        path: [name],
        params: { messageKey: 'admin.validation.listTooLong' },
      }),
    ),
  )
  .transform(({ position, photos, fun_facts, links, ...fields }) => ({
    fields: {
      ...fields,
      ...position,
      photos: photos.map((photo) => photo.url),
      photo_credits: photos.map((photo) => photo.credit),
      fun_facts: fun_facts.map((fact) => fact.text).filter(Boolean),
    },
    links,
  }));
