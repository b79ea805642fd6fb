import { DAY_MS } from '@setward/domain/time';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { createStorage } from './createStorage';
import { CACHE_PREFIX } from './storageKeys';

// Sizes are in UTF-16 units of JSON text.
export const MAX_EVICTABLE_SIZE = 4_000_000;
// Android stores a value above 2 MB but cannot read it back; a unit is at most 3 bytes of UTF-8.
const MAX_VALUE_SIZE = 650_000;
const EVICTION_INTERVAL_SIZE = 200_000;

/** Returns the persisted cache of public records, with least-recently-used eviction. */
export function createRecordCache(driver) {
  const storage = createStorage(driver);
  const usageByStorageKey = new Map();
  let getRetainedKeys = () => new Set();
  let sizeSinceEviction = 0;

  async function evictAbove(maxSize) {
    const retainedKeys = getRetainedKeys();
    if (!retainedKeys) {
      return;
    }
    sizeSinceEviction = 0;
    const evictableKeys = (await storage.getKeys(CACHE_PREFIX)).filter(
      (key) => !retainedKeys.has(key.slice(CACHE_PREFIX.length)),
    );
    const unmeasuredKeys = evictableKeys.filter((key) => !usageByStorageKey.has(key));
    for (const { key, value, size } of await storage.getEntries(unmeasuredKeys)) {
      usageByStorageKey.set(key, { key, size, usedAt: value?.usedAt ?? 0 });
    }
    const usages = evictableKeys.flatMap((key) => usageByStorageKey.get(key) ?? []);
    let totalSize = sumBy(usages, 'size');
    const evictedKeys = [];
    for (const { key, size } of sortBy(usages, 'usedAt')) {
      if (totalSize > maxSize) {
        totalSize -= size;
        evictedKeys.push(key);
        usageByStorageKey.delete(key);
      }
    }
    await storage.removeKeys(evictedKeys);
  }

  /** Resolves to whether the value was stored. A full device is not an error for a cache. */
  async function setValue(cacheKey, data) {
    const key = CACHE_PREFIX + cacheKey;
    const value = { usedAt: Date.now(), data };
    const size = JSON.stringify(value).length;
    if (size > MAX_VALUE_SIZE) {
      return false;
    }
    try {
      await storage.setEntries([[key, value]]).catch(async () => {
        await evictAbove(0);
        await storage.setEntries([[key, value]]);
      });
      usageByStorageKey.set(key, { key, size, usedAt: value.usedAt });
      sizeSinceEviction += size;
      if (sizeSinceEviction > EVICTION_INTERVAL_SIZE) {
        await evictAbove(MAX_EVICTABLE_SIZE - EVICTION_INTERVAL_SIZE);
      }
      return true;
    } catch {
      return false;
    }
  }

  return {
    setValue,

    /** Resolves to undefined for a missing, corrupt or unreadable entry. */
    async getValue(cacheKey) {
      const [entry] = await storage.getEntries([CACHE_PREFIX + cacheKey]).catch(() => []);
      if (entry?.value?.data === undefined) {
        return undefined;
      }
      const { key, size, value } = entry;
      usageByStorageKey.set(key, { key, size, usedAt: Date.now() });
      if (Date.now() - value.usedAt > DAY_MS) {
        setValue(cacheKey, value.data);
      }
      return value.data;
    },

    async getValuesByPrefix(prefix) {
      const entries = await storage.getEntriesByPrefix(CACHE_PREFIX + prefix);
      return entries.map(({ value }) => value?.data).filter(Boolean);
    },

    /** `getKeys` returns the Set of cache keys that are never evicted, or null while it is unknown. */
    setRetentionPolicy(getKeys) {
      getRetainedKeys = getKeys;
    },

    evictAll: () => evictAbove(0),
  };
}
