import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { APP_URL_PREFIX, buildShareUrl } from '@setward/domain/appLinks';
import once from 'lodash/once.js';
import template from 'lodash/template.js';

// Moves the page URL's fragment into the query of the app link.
const FRAGMENT_SCRIPT =
  "document.querySelector('.button').href += '?' + new URLSearchParams(location.hash.slice(1))";
export const FRAGMENT_SCRIPT_HASH = createHash('sha256').update(FRAGMENT_SCRIPT).digest('base64');

// The template escapes every value but FRAGMENT_SCRIPT.
const loadTemplate = once(() =>
  template(readFileSync(new URL('./linkPage.ejs', import.meta.url), 'utf8'), { variable: 'page' }),
);

export function renderLinkPage({ settings, locale, t }, page) {
  const imageUrl = page.imageUrl?.startsWith('https://') && new URL(page.imageUrl).href;
  return loadTemplate()({
    ...page,
    locale,
    imageUrl,
    imageStyle: imageUrl && `background-image: url(${JSON.stringify(imageUrl)})`,
    appUrl: APP_URL_PREFIX + page.appPath,
    canonicalUrl:
      page.isPublic &&
      settings.PUBLIC_BASE_URL &&
      buildShareUrl(settings.PUBLIC_BASE_URL, page.appPath),
    script: page.forwardsFragment && FRAGMENT_SCRIPT,
    openLabel: t('open'),
    installHint: t('installHint'),
  });
}
