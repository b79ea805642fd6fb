import sortBy from 'lodash/sortBy';
import { getCommandPrefix, getRecordPrefix } from './storageKeys';

const WRITE_RETRY_DELAY_MS = 5000;

/** Persists one user's records and commands, each under its own key. */
export function createUserStorage(storage, uid, onWriteError) {
  const recordPrefix = getRecordPrefix(uid);
  const commandPrefix = getCommandPrefix(uid);
  const unsavedCommands = new Map();
  let lastSequence = 0;
  let retryTimer;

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

  // A command that a full device refused is written again until there is space.
  async function writeUnsavedCommands() {
    const entries = [...unsavedCommands];
    try {
      await storage.setEntries(entries);
      entries.forEach(([key]) => unsavedCommands.delete(key));
    } catch (error) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => writeAfterRead(writeUnsavedCommands), WRITE_RETRY_DELAY_MS);
      throw error;
    }
  }

  return {
    storedData,
    cancelRetries: () => clearTimeout(retryTimer),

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
        unsavedCommands.set(commandPrefix + command.id, { ...command, sequence: lastSequence });
        return writeUnsavedCommands();
      }),

    removeCommand: (commandId) =>
      writeAfterRead(() => {
        unsavedCommands.delete(commandPrefix + commandId);
        return storage.removeKeys([commandPrefix + commandId]);
      }),
  };
}
