import { z } from 'zod';
import { LOCATION_STATES, REPORT_TARGET_TYPES } from '../enums.js';
import { CATALOG_LIMITS, linkSchema, locationFieldsSchema } from './catalog.js';
import { createTextSchema, idSchema } from './common.js';

// The range of a Firestore timestamp: the years 1 to 9999.
const MIN_TIMESTAMP_SECONDS = -62_135_596_800;
const MAX_TIMESTAMP_SECONDS = 253_402_300_799;

const versionSchema = z.int().nullable().default(null);
const listedReportStateSchema = z.enum(['open', 'actioned']).default('open');

export const saveLocationSchema = z.object({
  location_id: idSchema,
  expected_updated_at: versionSchema,
  fields: locationFieldsSchema,
  links: z.array(linkSchema).max(CATALOG_LIMITS.linkCount),
});

export const setLocationStateSchema = z.object({
  location_id: idSchema,
  expected_updated_at: versionSchema,
  state: z.enum(LOCATION_STATES),
});

export const searchTmdbShowsSchema = z.object({
  text: createTextSchema(1, CATALOG_LIMITS.nameLength),
});

export const listReportsSchema = z.object({
  state: listedReportStateSchema,
  cursor: z
    .object({
      seconds: z.int().min(MIN_TIMESTAMP_SECONDS).max(MAX_TIMESTAMP_SECONDS),
      nanoseconds: z.int().min(0).max(999_999_999),
      id: z.templateLiteral([idSchema, '_', idSchema]),
    })
    .nullish(),
});

export const resolveReportSchema = z.object({
  target_type: z.enum(REPORT_TARGET_TYPES),
  target_id: idSchema,
  expected_state: listedReportStateSchema,
  state: z.enum(['actioned', 'dismissed']),
});

export const listSuspendedMembersSchema = z.object({ cursor: idSchema.nullish() });

export const setMemberSuspensionSchema = z.object({ user_id: idSchema, is_suspended: z.boolean() });
