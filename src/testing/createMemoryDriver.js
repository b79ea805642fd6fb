import sumBy from 'lodash/sumBy';

/** An AsyncStorage driver with Android's limits: an oversized value is stored but unreadable. */
export function createMemoryDriver({
  values = new Map(),
  maxValueSize = 2e6,
  maxTotalSize = 6e6,
} = {}) {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) =>
      keys.map((key) => {
        if (values.get(key)?.length > maxValueSize) {
          throw new Error('Row too big to fit into CursorWindow');
        }
        return [key, values.get(key) ?? null];
      }),
    async multiSet(pairs) {
      if (sumBy([...new Map([...values, ...pairs]).values()], 'length') > maxTotalSize) {
        throw new Error('database or disk is full');
      }
      pairs.forEach(([key, value]) => values.set(key, value));
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
