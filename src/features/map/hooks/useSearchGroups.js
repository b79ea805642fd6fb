import { rankMatches, SEARCH_READ_LIMITS } from '@setward/domain/search';
import sortBy from 'lodash/sortBy';
import { useCatalogSearch } from '../../catalog/hooks/useCatalogSearch';

const SUGGESTION_LIMITS = { areas: 4, shows: 6, locations: 0 };

function useGroup(collection, text) {
  const limit = (text === '' ? SUGGESTION_LIMITS : SEARCH_READ_LIMITS)[collection];
  return { collection, ...useCatalogSearch(collection, text, { limit }) };
}

/** Searches the three collections. The group with the best match comes first; '' gives suggestions. */
export function useSearchGroups(text) {
  const allGroups = [useGroup('areas', text), useGroup('shows', text), useGroup('locations', text)];
  const groups = allGroups.filter(({ records }) => records.length > 0);
  const bestRecords =
    text === ''
      ? []
      : rankMatches(
          groups.map(({ records }) => records[0]),
          text,
        );
  const failedGroups = allGroups.filter(({ error }) => error);
  return {
    groups: sortBy(groups, ({ records }) => bestRecords.indexOf(records[0])).map(
      ({ collection, records }) => ({
        collection,
        results: records.map((record) => ({ collection, record })),
      }),
    ),
    isSearching: allGroups.some(({ isSearching }) => isSearching),
    error: failedGroups[0]?.error,
    refetch: () => failedGroups.forEach(({ refetch }) => refetch()),
  };
}
