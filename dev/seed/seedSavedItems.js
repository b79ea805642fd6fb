import { getLocationId, getShowId } from '@setward/domain/catalogIds';
import { TEST_LOGINS } from '../testLogins.js';
import { saveItems } from './saveItems.js';

const SOURCE_IDS_BY_NAME = {
  'Tower Bridge': 'Q83125',
  'Alnwick Castle': 'Q1320427',
  'Sacré-Cœur': 'Q28785',
  "St Paul's Cathedral": 'Q173882',
  'Trevi Fountain': 'Q185382',
  "King's Cross Station": 'Q219867',
  'Café des Deux Moulins': 'setward:cafe-des-deux-moulins',
  'Leadenhall Market': 'Q961148',
  'Walls of Dubrovnik': 'Q931733',
  'Hobbiton Movie Set': 'Q18924400',
};
const SHOWS = [
  { title: 'Paddington', year: 2014, media_type: 'movie' },
  { title: 'Game of Thrones', year: 2011, media_type: 'tv' },
  { title: 'Sherlock', year: 2010, media_type: 'tv' },
  { title: 'Skyfall', year: 2012, media_type: 'movie' },
  { title: 'Amélie', year: 2001, media_type: 'movie' },
  { title: 'Roman Holiday', year: 1953, media_type: 'movie' },
];

export const SAMPLE_SAVED_ITEMS = {
  locationIds: Object.values(SOURCE_IDS_BY_NAME).map(getLocationId),
  showIds: SHOWS.map(getShowId),
};

export function seedSavedItems(services) {
  return saveItems(services, TEST_LOGINS.member.uid, SAMPLE_SAVED_ITEMS);
}
