import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { createMemoryDriver } from '../testing/createMemoryDriver';
import { createRecordCache, MAX_EVICTABLE_SIZE } from './createRecordCache';
import { createStorage } from './createStorage';

const PAGE = { story: 'x'.repeat(10_000) };
const COMMAND_KEY = 'v1/user/a/command/c1';

async function storePages(cache, indexes) {
  for (const index of indexes) {
    jest.advanceTimersByTime(1);
    await cache.setValue(`locations/${index}`, PAGE);
  }
}

test('keeps a queued command and retained pages while 800 pages of 10 KB are cached', async () => {
  const driver = createMemoryDriver();
  const cache = createRecordCache(driver);
  cache.setRetentionPolicy(() => new Set(['locations/0']));
  await createStorage(driver).setEntries([[COMMAND_KEY, { type: 'favorites/add' }]]);

  await storePages(cache, range(800));

  const restartedCache = createRecordCache(driver);
  expect(driver.values.has(COMMAND_KEY)).toBe(true);
  expect(await restartedCache.getValue('locations/0')).toEqual(PAGE);
  expect(await restartedCache.getValue('locations/1')).toBeUndefined();
  expect(await restartedCache.getValue('locations/799')).toEqual(PAGE);
  expect(sumBy([...driver.values.values()], 'length')).toBeLessThan(MAX_EVICTABLE_SIZE + 11_000);
});

test('evicts the least recently read page rather than the oldest', async () => {
  const cache = createRecordCache(createMemoryDriver());
  await storePages(cache, range(300));
  await cache.getValue('locations/0');
  await storePages(cache, range(300, 450));

  expect(await cache.getValue('locations/0')).toEqual(PAGE);
  expect(await cache.getValue('locations/1')).toBeUndefined();
});

test('evicts browsed pages when a command does not fit', async () => {
  const driver = createMemoryDriver({ maxTotalSize: 35_000 });
  const cache = createRecordCache(driver);
  await storePages(cache, range(3));

  await createStorage(driver, { freeSpace: cache.evictAll }).setEntries([[COMMAND_KEY, PAGE]]);

  expect([...driver.values.keys()]).toEqual([COMMAND_KEY]);
});

test('refuses an oversized value and reads a corrupt entry as missing', async () => {
  const driver = createMemoryDriver();
  const cache = createRecordCache(driver);
  driver.values.set('v1/cache/locations/1', '{"usedAt":');

  expect(await cache.setValue('locations/0', '漢'.repeat(700_000))).toBe(false);
  expect(await cache.getValue('locations/1')).toBeUndefined();
});
