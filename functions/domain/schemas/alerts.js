import { z } from 'zod';
import { UNLIMITED_DISTANCE_METERS } from '../alertRules.js';
import { latitudeSchema, longitudeSchema, platformSchema } from './common.js';

/** The device chooses `registration_id`, and presents it again to remove that registration. */
export const pushTokenSchema = z.object({
  push_token: z.string().trim().min(1).max(4096),
  platform: platformSchema,
  registration_id: z.string().min(16).max(64).nullable().default(null),
});

export const alertCheckSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracy_m: z.number().min(0).max(UNLIMITED_DISTANCE_METERS),
  unit_system: z.enum(['metric', 'imperial']).default('metric'),
});
