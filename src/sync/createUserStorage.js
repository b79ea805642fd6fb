import sortBy from 'lodash/sortBy';
import { getCommandPrefix, getRecordPrefix } from './storageKeys';

/** Persists one user's records and commands, each under its own key. */
export function createUserStorage(storage, uid, onWriteError) {
  const recordPrefix = getRecordPrefix(uid);
  const commandPrefix = getCommandPrefix(uid);
  let lastSequence = 0;

  async function readStoredData() {
    const [recordEntries, commandEntries] = await Promise.all([
      storage.getEntriesByPrefix(recordPrefix),
      storage.getEntriesByPrefix(commandPrefix),
    ]);
    const records = {};
    for (const { key, value } of recordEntries.filter((entry) => entry.value?.id)) {
      const [collection] = key.slice(recordPrefix.length).split('/');
      records[collection] ??= {};
      records[collection][value.id] = value;
    }
    const commands = sortBy(
      commandEntries.map(({ value }) => value).filter((command) => command?.type),
      'sequence',
    );
    lastSequence = commands.at(-1)?.sequence ?? 0;
    return { records, commands };
  }

  const storedData = readStoredData();
  // Writes wait for the initial read, which supplies lastSequence and must not see them.
  const writeAfterRead = (write) => storedData.then(write).catch(onWriteError);

  return {
    storedData,

    saveRecords({ collection, records = [], deletedIds = [] }) {
      const getKey = (id) => `${recordPrefix}${collection}/${id}`;
      return writeAfterRead(() =>
        Promise.all([
          storage.removeKeys(deletedIds.map(getKey)),
          storage.setEntries(records.map((record) => [getKey(record.id), record])),
        ]),
      );
    },

    saveCommand: (command) =>
      writeAfterRead(() => {
        lastSequence += 1;
        return storage.setEntries([
          [commandPrefix + command.id, { ...command, sequence: lastSequence }],
        ]);
      }),

    removeCommand: (commandId) =>
      writeAfterRead(() => storage.removeKeys([commandPrefix + commandId])),
  };
}
