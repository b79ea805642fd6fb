function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Returns JSON storage over an AsyncStorage `driver`. A corrupt value reads as null. Changes are
 * applied in call order, and a read sees every change that was requested before it.
 *
 * @param freeSpace awaited when a write fails, before its only retry
 */
export function createStorage(driver, { freeSpace } = {}) {
  let lastChange = Promise.resolve();

  function enqueueChange(applyChange) {
    const change = lastChange.then(applyChange);
    lastChange = change.catch(() => {});
    return change;
  }

  async function getKeys(prefix) {
    await lastChange;
    return (await driver.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function getEntries(keys) {
    await lastChange;
    const pairs = keys.length > 0 ? await driver.multiGet(keys) : [];
    return pairs.map(([key, text]) => ({ key, value: parseJson(text), size: text?.length ?? 0 }));
  }

  return {
    getKeys,
    getEntries,

    getEntriesByPrefix: async (prefix) => getEntries(await getKeys(prefix)),

    /** Stores `[key, value]` pairs. */
    async setEntries(entries) {
      const pairs = entries.map(([key, value]) => [key, JSON.stringify(value)]);
      if (pairs.length > 0) {
        await enqueueChange(() =>
          driver.multiSet(pairs).catch(async (error) => {
            if (!freeSpace) {
              throw error;
            }
            await freeSpace();
            await driver.multiSet(pairs);
          }),
        );
      }
    },

    async removeKeys(keys) {
      if (keys.length > 0) {
        await enqueueChange(() => driver.multiRemove(keys));
      }
    },
  };
}
