import Constants from 'expo-constants';
import { z } from 'zod';

const settingsSchema = z.object({
  firebase: z.object({
    apiKey: z.string().min(1),
    projectId: z.string().min(1),
    appId: z.string().min(1),
  }),
  publicBaseUrl: z.url().transform((url) => url.replace(/\/+$/, '')),
  contactEmail: z.email(),
  premiumProductId: z.string().default('setward_premium_monthly'),
  appleServicesId: z.string().optional(),
  sentryDsn: z.url().optional(),
});

/** Validates the app's settings, which default to the `extra` section of the app config. */
export function parseSettings(values = Constants.expoConfig.extra.settings) {
  const result = settingsSchema.safeParse(values);
  if (!result.success) {
    throw new Error(`Invalid app settings; see .env.example:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
