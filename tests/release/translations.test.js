import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { LOCALES } from '@setward/domain/enums';
import escapeRegExp from 'lodash/escapeRegExp.js';
import mapValues from 'lodash/mapValues.js';
import uniq from 'lodash/uniq.js';
import { globSync } from 'tinyglobby';
import { readTranslations } from '../../dev/i18n/readTranslations.js';
import { ROOT_DIRECTORY } from '../../dev/stack/environment.js';

const PLURAL_SUFFIX = /_(zero|one|many|other)$/;
// TMDB's replies select these keys, so their names do not occur in the source.
const TMDB_KEY_PATTERN = /^shows\.(genres|jobs)\./;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function findCaptures(text, pattern) {
  return uniq([...text.matchAll(pattern)].map((match) => match[1])).sort();
}

const translations = readTranslations();
const textsByLocale = mapValues(translations, (messages) =>
  Object.fromEntries(flattenMessages(messages)),
);
const keys = uniq(Object.keys(textsByLocale.en).map((key) => key.replace(PLURAL_SUFFIX, '')));
const sourceText = globSync(['src/**/*.js', 'functions/{src,domain}/**/*.js'], {
  cwd: ROOT_DIRECTORY,
  absolute: true,
  ignore: ['**/*.test.js', '**/testing/**', '**/node_modules/**'],
})
  .map((path) => readFileSync(path, 'utf8').replace(/^\s*(\/\/|\/?\*).*$/gm, ''))
  .join('\n');

// A key in the source is a string literal, or a template whose expressions stand for any name.
// A template with an array index is a form field's path.
const keyExpressions = findCaptures(
  sourceText,
  new RegExp(
    `['"\`]((?:${Object.keys(translations.en).join('|')})\\.(?:[\\w.-]|\\$\\{[^}]+\\})+)['"\`]`,
    'g',
  ),
).filter((expression) => !expression.includes('${index}'));
const keyPatterns = keyExpressions.map(
  (expression) =>
    new RegExp(
      `^${expression
        .split(/\$\{[^}]+\}/)
        .map(escapeRegExp)
        .join('([\\w.-]+)')}(?:$|\\.)`,
    ),
);
const sourceWords = new Set(sourceText.match(/[\w-]+/g));

function isKeyUsed(key) {
  return keyPatterns.some((pattern) =>
    pattern
      .exec(key)
      ?.slice(1)
      .flatMap((path) => path.split('.'))
      .every((name) => sourceWords.has(name)),
  );
}

test('every key that the source names is translated', () => {
  assert.deepEqual(
    keyExpressions.filter((_, index) => !keys.some((key) => keyPatterns[index].test(key))),
    [],
  );
});

test('every error reason is translated', () => {
  const reasons = findCaptures(sourceText, /create(?:App)?Error\(\s*[^,()]+,\s*'(\w+)'/g);
  assert.ok(reasons.includes('sign_in_required'));
  assert.deepEqual(
    reasons.filter((reason) => !keys.includes(`errors.${reason}`)),
    [],
  );
});

test('every translated key is used', () => {
  assert.deepEqual(
    keys.filter((key) => !isKeyUsed(key) && !TMDB_KEY_PATTERN.test(key)),
    [],
  );
});

for (const locale of LOCALES) {
  const texts = textsByLocale[locale];

  test(`${locale} has the English keys, in its own plural categories`, () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    // A _zero form is optional. It overrides the singular that CLDR assigns to 0 in Portuguese.
    const getPluralKeys = (key) =>
      (`${key}_zero` in texts ? ['zero', ...pluralCategories] : pluralCategories).map(
        (category) => `${key}_${category}`,
      );
    const expectedKeys = keys.flatMap((key) =>
      key in textsByLocale.en ? [key] : getPluralKeys(key),
    );
    assert.deepEqual(Object.keys(texts).sort(), expectedKeys.sort());
  });

  test(`${locale} has the English placeholders and no empty text`, () => {
    // A singular form can spell its count as a word.
    const getPlaceholders = (text) => findCaptures(text, /\{\{(?!count\b)(\w+)/g);
    for (const [key, text] of Object.entries(texts)) {
      const englishText = textsByLocale.en[key.replace(PLURAL_SUFFIX, '_other')];
      assert.notEqual(text, '', key);
      assert.deepEqual(getPlaceholders(text), getPlaceholders(englishText), key);
    }
  });
}
