import { readdirSync, readFileSync } from 'node:fs';
import merge from 'lodash/merge.js';
import { ROOT_DIRECTORY } from '../stack/environment.js';

const DIRECTORY = `${ROOT_DIRECTORY}src/i18n/messages/`;

/** Returns the app's text as `{ [locale]: messages }`. */
export function readTranslations() {
  return merge(
    {},
    ...readdirSync(DIRECTORY).map((name) => JSON.parse(readFileSync(DIRECTORY + name, 'utf8'))),
  );
}
