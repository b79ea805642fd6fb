// Writes src/i18n/countryNames.json from Node's Unicode CLDR data, because Hermes has no
// Intl.DisplayNames. Each row lists a country's names in the order of LOCALES.
import { writeFileSync } from 'node:fs';
import { LOCALES } from '@setward/domain/enums';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const NON_COUNTRY_CODES = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ'];

const displayNames = LOCALES.map(
  (locale) => new Intl.DisplayNames(locale, { type: 'region', fallback: 'none' }),
);
const rows = LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
  .filter(
    (code) =>
      !NON_COUNTRY_CODES.includes(code) &&
      displayNames[0].of(code) &&
      new Intl.Locale(`und-${code}`).region === code,
  )
  .map((code) => `  "${code}": ${JSON.stringify(displayNames.map((names) => names.of(code)))}`);

writeFileSync(
  new URL('../../src/i18n/countryNames.json', import.meta.url),
  `{\n${rows.join(',\n')}\n}\n`,
);
