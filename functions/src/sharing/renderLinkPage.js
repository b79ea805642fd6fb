import { readFileSync } from 'node:fs';
import { APP_URL_PREFIX, buildShareUrl } from '@setward/domain/appLinks';
import once from 'lodash/once.js';
import template from 'lodash/template.js';

// The template uses only the <%- %> delimiter, which escapes HTML.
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
    openLabel: t('open'),
    installHint: t('installHint'),
  });
}
