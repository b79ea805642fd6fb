import { DEFAULT_LOCALE } from '@setward/domain/enums';
import i18next from 'i18next';
import mapValues from 'lodash/mapValues.js';

/**
 * Returns `translate(locale, key, values)` over `{ [locale]: messages }`. The result is plain
 * text: a caller that writes HTML escapes it.
 */
export function createTranslator(messagesByLocale) {
  const instance = i18next.createInstance();
  instance.init({
    resources: mapValues(messagesByLocale, (translation) => ({ translation })),
    fallbackLng: DEFAULT_LOCALE,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return (locale, key, values = {}) =>
    instance.t(key, { lng: locale, count: values.count, replace: values });
}
