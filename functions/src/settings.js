import pickBy from 'lodash/pickBy.js';
import { z } from 'zod';

const baseUrlSchema = z.url().transform((url) => url.replace(/\/+$/, ''));
const optionalTextSchema = z.string().optional();
// DER certificates in base64, separated by commas.
const certificateListSchema = z
  .string()
  .transform((text) => text.replace(/\s/g, '').split(','))
  .pipe(z.array(z.base64().min(1)));

// A feature whose settings are absent replies with its notice; the other features keep working.
export const settingsSchema = z.object({
  APP_ID: z.string().default('app.setward'),
  PUBLIC_BASE_URL: baseUrlSchema.optional(),
  CONTACT_EMAIL: z.email().optional(),
  SMTP_URL: z.url().optional(),
  MAIL_FROM: optionalTextSchema,
  TMDB_BASE_URL: baseUrlSchema.default('https://api.themoviedb.org/3'),
  TMDB_IMAGE_BASE_URL: baseUrlSchema.default('https://image.tmdb.org/t/p'),
  TMDB_READ_TOKEN: optionalTextSchema,
  AI_BASE_URL: baseUrlSchema.optional(),
  AI_API_KEY: optionalTextSchema,
  AI_MODEL: optionalTextSchema,
  PUSH_RELAY_URL: baseUrlSchema.optional(),
  MEDIA_ENDPOINT: baseUrlSchema.optional(),
  MEDIA_REGION: z.string().default('auto'),
  MEDIA_PUBLIC_URL: baseUrlSchema.optional(),
  MEDIA_ACCESS_KEY_ID: optionalTextSchema,
  MEDIA_SECRET_ACCESS_KEY: optionalTextSchema,
  APPLE_SERVICES_ID: optionalTextSchema,
  APPLE_TEAM_ID: optionalTextSchema,
  APPLE_KEY_ID: optionalTextSchema,
  APPLE_PRIVATE_KEY: optionalTextSchema,
  APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
  APP_STORE_ISSUER_ID: optionalTextSchema,
  APP_STORE_KEY_ID: optionalTextSchema,
  APP_STORE_PRIVATE_KEY: optionalTextSchema,
  APP_STORE_ROOT_CERTIFICATES: certificateListSchema.optional(),
  PLAY_NOTIFICATION_SERVICE_ACCOUNT: z.email().optional(),
  PREMIUM_PRODUCT_ID: z.string().default('setward_premium_monthly'),
});

/** Validates the functions' settings. An empty value counts as absent. */
export function parseSettings(values) {
  const result = settingsSchema.safeParse(pickBy(values));
  if (!result.success) {
    throw new Error(`Invalid function settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
