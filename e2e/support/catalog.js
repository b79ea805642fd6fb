import { getLocationId } from '@setward/domain/catalogIds';
import { connectToStack } from '../../dev/stack/connectToStack.js';
import { readRecord } from '../../functions/src/core/readRecord.js';

const LONDON_SOURCE_IDS = {
  "King's Cross Station": 'Q219867',
  'Tower Bridge': 'Q83125',
  "St Paul's Cathedral": 'Q173882',
  'Leadenhall Market': 'Q961148',
  'Big Ben': 'Q41225',
  'Borough Market': 'Q894072',
  'Tate Modern': 'Q193375',
  'National Gallery': 'Q180788',
  'MI6 Building': 'Q198536',
  'Natural History Museum': 'Q309388',
};
const SOURCE_IDS = {
  ...LONDON_SOURCE_IDS,
  'Alnwick Castle': 'Q1320427',
  Colosseum: 'Q10285',
  'Mavora Lakes': 'Q86665819',
  'Sacré-Cœur': 'Q28785',
};

export const LONDON_STOP_NAMES = Object.keys(LONDON_SOURCE_IDS);
export const TOWER_BRIDGE_ID = getLocationIdByName('Tower Bridge');

/** A `name` that SOURCE_IDS lacks identifies a location that is not in the starter catalog. */
export function getSourceId(name) {
  return SOURCE_IDS[name] ?? name;
}

export function getLocationIdByName(name) {
  return getLocationId(getSourceId(name));
}

export function readLocation(name) {
  return readRecord(connectToStack().db, 'locations', getLocationIdByName(name));
}
