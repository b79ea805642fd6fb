import sortBy from 'lodash/sortBy';

/** Moves closed sites, such as studios, behind the locations that a traveler can visit. */
export function getFeaturedLinks(links) {
  return sortBy(links, ({ location }) => !location.is_visitable);
}
