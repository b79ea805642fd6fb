import assert from 'node:assert/strict';
import { test } from 'node:test';
import get from 'lodash/get.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import {
  buildSearchFields,
  planCollectionQueries,
  rankMatches,
  runSearchPlan,
  SEARCH_READ_LIMITS,
} from './search.js';

function createRecord(name, fields = {}) {
  const searchFields = buildSearchFields([name, ...(fields.aliases ?? [])]);
  return { id: name, name, state: 'published', popularity: 1, ...fields, ...searchFields };
}

function runQuery(records, query) {
  const matches = records.filter((record) =>
    query.filters.every(([path, operator, value]) =>
      operator === '==' ? get(record, path) === value : get(record, path).includes(value),
    ),
  );
  return orderBy(matches, ...(query.orderBy ?? ['id'])).slice(0, query.limit);
}

function searchNames(records, text) {
  const results = planCollectionQueries('locations', text).flatMap((query) =>
    runQuery(records, query),
  );
  return rankMatches(results, text).map(({ name }) => name);
}

const TEXTS_BY_NAME = {
  Bélâbre: ['belabre', 'BÉLÂ', 'Bélâbre'.normalize('NFD')],
  'Sacré-Cœur': ['sacre coeur', 'coeur sacre', 'cœu', 'sacrecoeur'],
  "King's Cross Station": ['kings cross', 'king’s', 'station  KING', 'cro sta', 'ｋｉｎｇ'],
  'Łazienki Straße': ['lazienki', 'strasse'],
  "Château d'If": ['if', 'chateau dif'],
  'Smith & Wollensky': ['smith and wollensky', 'smith & woll'],
  Llanfairpwllgwyngyll: ['llanfairpwllgwyn'],
  東京タワー: ['東京', 'タワー', 'たわー', 'ﾀﾜｰ', 'タワー\u3000東京', '京'],
  张家界国家森林公园: ['张家界', '森林公园', '公园 张家界', '园', '张家界国家森林公园'],
  渋谷109: ['渋谷', '109', '渋谷１０９'],
};
const RECORDS = Object.keys(TEXTS_BY_NAME).map((name) => createRecord(name));

for (const [name, texts] of Object.entries(TEXTS_BY_NAME)) {
  test(`finds ${name} by ${texts.join(', ')}`, () => {
    texts.forEach((text) => assert.deepEqual(searchNames(RECORDS, text), [name], text));
  });
}

test('finds nothing for an infix, an extra word or punctuation alone', () => {
  for (const text of ['labre', 'sacre london', 'llanfairpwllgx', '京東', '?!', '*', '^']) {
    assert.deepEqual(searchNames(RECORDS, text), [], text);
  }
});

test('finds a record by an alias, and no draft', () => {
  const records = [
    createRecord('Eiffel Tower', { aliases: ['埃菲尔铁塔'] }),
    createRecord('铁塔', { state: 'draft' }),
  ];
  assert.deepEqual(searchNames(records, '铁塔'), ['Eiffel Tower']);
});

test('orders matches and suggestions by popularity', () => {
  const records = [createRecord('Tower Hill'), createRecord('Eiffel Tower', { popularity: 9 })];
  assert.deepEqual(searchNames(records, 'tow'), ['Eiffel Tower', 'Tower Hill']);
  assert.deepEqual(searchNames(records, ' '), ['Eiffel Tower', 'Tower Hill']);
});

test('finds an obscure name whose words many better-known names share', () => {
  const records = [
    ...times(50, (index) => createRecord(`Upper Street ${index}`, { popularity: 9 })),
    createRecord('Up'),
    createRecord('Wall Street'),
  ];
  assert.equal(searchNames(records, 'up')[0], 'Up');
  assert.deepEqual(searchNames(records, 'street wall'), ['Wall Street']);
});

test('ranks a match on the city or a show title after a match on the name', () => {
  const records = [
    createRecord('Louvre', { city: 'Paris', popularity: 9 }),
    createRecord('Place Dauphine', { show_titles: ['Emily in Paris'], popularity: 5 }),
    createRecord('Paris Opera'),
  ];
  assert.deepEqual(rankMatches(records, 'paris'), [records[2], records[0], records[1]]);
});

test('plans at most 30 reads for any text', () => {
  for (const text of ['', 'a', 'game of thrones', '张家界国家森林公园', times(500).join(' ')]) {
    const queries = Object.keys(SEARCH_READ_LIMITS).flatMap((name) =>
      planCollectionQueries(name, text),
    );
    assert.ok(sumBy(queries, 'limit') <= 30);
    assert.ok(queries.every(({ filters, limit }) => limit > 0 && filters.length <= 7));
  }
});

test('runs the ordered queries only when the unordered one reaches its limit', async () => {
  const records = [
    ...times(20, (index) => createRecord(`Street ${index}`, { popularity: index })),
    createRecord('Louvre', { city: 'Paris' }),
  ];
  const cases = [
    ['louvre', 1, 'Louvre'],
    ['paris louvre', 2, 'Louvre'],
    ['street', 3, 'Street 19'],
    ['unknown', 1, undefined],
    ['?', 0, undefined],
  ];
  for (const [text, ...expected] of cases) {
    let queryCount = 0;
    const results = await runSearchPlan(planCollectionQueries('locations', text), async (query) => {
      queryCount += 1;
      return runQuery(records, query);
    });
    assert.deepEqual([queryCount, rankMatches(results, text)[0]?.name], expected, text);
  }
});

test('plans no query when limit is 0', () => {
  for (const text of ['', 'paris', 'paris opera']) {
    assert.deepEqual(planCollectionQueries('locations', text, { limit: 0 }), []);
  }
});

test('suggests no show without a published location', () => {
  const shows = [0, 1].map((count) => createRecord(`Show ${count}`, { location_count: count }));
  assert.deepEqual(rankMatches(shows, ''), [shows[1]]);
});
