import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseCoordinate, parsePoint } from './coordinates.js';

test('parses a coordinate in each common notation', () => {
  const texts = [
    '-33.75',
    ' -33,75 ',
    '−33.75',
    '33.75 S',
    's33.75°',
    '33°45′S',
    '33º 45\' 0" W',
    '-3.375e+1',
    '－３３．７５',
  ];
  texts.forEach((text) => assert.equal(parseCoordinate(text), -33.75, text));
});

test('returns null for text that is not a coordinate', () => {
  for (const text of ['', 'north', '1.2.3', '0x10', 'Infinity', "33°75'", 'about 33', '(33.75)']) {
    assert.equal(parseCoordinate(text), null, text);
  }
});

test('parses a point in each common notation', () => {
  const texts = [
    '51.5, -0.25',
    '51.5,-0.25',
    '51.5\t-0.25',
    '(51.5, -0.25)',
    '51,5; -0,25',
    '51,5, -0,25',
    '51,5,-0,25',
    '51°30\'00"N 0°15\'00"W',
    '0.25 W, 51.5 N',
    'POINT (-0.25 51.5)',
    'SRID=4326;POINT Z(-0.25 51.5 12)',
  ];
  texts.forEach((text) => assert.deepEqual(parsePoint(text), { lat: 51.5, lng: -0.25 }, text));
});

test('returns null for an incomplete, ambiguous or oversized point', () => {
  for (const text of ['', '51.5', '51.5,', '1,2,3', 'London, UK', `1.${'0'.repeat(100)}, 2`]) {
    assert.equal(parsePoint(text), null, text);
  }
});
