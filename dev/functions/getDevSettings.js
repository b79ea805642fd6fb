import { parseSettings } from '../../functions/src/settings.js';

/** Returns settings that point the production adapters at the dev server. */
export function getDevSettings({ host, ports, devServerUrl, functionsUrl }) {
  return parseSettings({
    PUBLIC_BASE_URL: functionsUrl,
    CONTACT_EMAIL: 'hello@setward.test',
    SMTP_URL: `smtp://${host}:${ports.smtp}?ignoreTLS=true`,
    MAIL_FROM: 'Setward <hello@setward.test>',
    TMDB_BASE_URL: `${devServerUrl}/tmdb/3`,
    TMDB_IMAGE_BASE_URL: `${devServerUrl}/tmdb/images`,
    TMDB_READ_TOKEN: 'dev',
    AI_BASE_URL: `${devServerUrl}/ai`,
    AI_API_KEY: 'dev',
    AI_MODEL: 'dev-planner',
    PUSH_RELAY_URL: `${devServerUrl}/push`,
    MEDIA_ENDPOINT: `${devServerUrl}/media/files`,
    MEDIA_PUBLIC_URL: 'memory://files',
    MEDIA_ACCESS_KEY_ID: 'dev',
    MEDIA_SECRET_ACCESS_KEY: 'dev',
  });
}
