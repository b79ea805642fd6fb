import { DAY_MS, HOUR_MS } from '@setward/domain/time';
import { createFormatters } from './createFormatters';

test('formats distances in the unit system and number format of the locale', () => {
  expect(createFormatters('en', 'US').formatDistance(2000)).toBe('1.2 mi');
  expect(createFormatters('fr', 'FR').formatDistance(1240)).toBe('1,2 km');
  expect(createFormatters('zh-Hans', 'CN').formatDistance(600)).toBe('600 米');
});

test.each([
  ['en', 'GB', 'United Kingdom'],
  ['en', 'US', 'United States'],
  ['en', 'CN', 'China'],
  ['en', 'KR', 'South Korea'],
  ['es', 'GB', 'Reino Unido'],
  ['ja', 'FR', 'フランス'],
  ['zh-Hans', 'JP', '日本'],
  ['en', '', ''],
])('in %s, formats country code "%s" as "%s"', (locale, countryCode, expected) => {
  expect(createFormatters(locale).formatCountry(countryCode)).toBe(expected);
});

test('formats times relative to the device clock', () => {
  jest.setSystemTime(new Date(2027, 0, 7, 17, 42));
  const { formatDateTime, formatTimeAgo } = createFormatters('fr', 'FR');
  expect(formatDateTime(Date.now() + DAY_MS)).toBe('Demain, 17:42');
  expect(formatTimeAgo(Date.now() - 2 * HOUR_MS)).toBe('il y a 2 heures');
  expect(formatTimeAgo(Date.now() + HOUR_MS)).toBe('il y a quelques secondes');
  expect(formatTimeAgo(Date.now() - 30 * DAY_MS)).toBe('8 déc. 2026');
});
