import { readFileSync } from 'node:fs';
import { LOCALES } from '@setward/domain/enums';
import { ROOT_DIRECTORY } from '../stack/environment.js';

/** Returns the app's text as `{ [locale]: messages }`. */
export function readTranslations() {
  return Object.fromEntries(
    LOCALES.map((locale) => [
      locale,
      JSON.parse(readFileSync(`${ROOT_DIRECTORY}src/i18n/translations/${locale}.json`, 'utf8')),
    ]),
  );
}
