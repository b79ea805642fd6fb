import { DEFAULT_LOCALE, LOCALES } from '@setward/domain/enums';
import { onRequest } from 'firebase-functions/v2/https';
import keyBy from 'lodash/keyBy.js';
import { defineTrigger } from '../core/defineTrigger.js';
import { loadLinkPage } from './loadLinkPage.js';
import { FRAGMENT_SCRIPT_HASH, renderLinkPage } from './renderLinkPage.js';
import { translate } from './translate.js';

const LOCALES_BY_LANGUAGE = keyBy(LOCALES, (locale) => locale.split('-')[0]);
const RESPONSE_HEADERS = {
  'content-security-policy': [
    "default-src 'none'",
    'img-src https:',
    `script-src 'sha256-${FRAGMENT_SCRIPT_HASH}'`,
    "style-src 'unsafe-inline'",
    "frame-ancestors 'none'",
  ].join('; '),
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  vary: 'accept-language',
};

/** Serves the page behind buildShareUrl. It writes nothing, because mail scanners open links. */
export const openLink = defineTrigger({
  trigger: onRequest,
  async handle(services, request, response) {
    const language = request.acceptsLanguages(...Object.keys(LOCALES_BY_LANGUAGE));
    const locale = LOCALES_BY_LANGUAGE[language] ?? DEFAULT_LOCALE;
    const context = { ...services, locale, t: (key, values) => translate(locale, key, values) };
    const page = await loadLinkPage(context, request);
    response
      .status(page.status)
      .set(RESPONSE_HEADERS)
      .set('cache-control', page.isPublic ? 'public, max-age=300' : 'no-store')
      .send(renderLinkPage(context, page));
  },
});
