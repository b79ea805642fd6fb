import { planCollectionQueries } from '@setward/domain/search';

const LOCATION_PAGE_SIZE = 25;

export const SUSPENDED_MEMBERS_SPEC = { name: 'listSuspendedMembers', collection: 'users' };

/** `state` is 'open' or 'actioned'. */
export function getReportsSpec(state) {
  return { name: 'listReports', data: { state }, collection: 'reports' };
}

function getLocationQuery(state, text) {
  const [unorderedQuery, orderedQuery] =
    text.trim() === '' ? [] : planCollectionQueries('locations', text, { state });
  if (!unorderedQuery) {
    return { filters: state ? [['state', '==', state]] : [], orderBy: ['updated_at', 'desc'] };
  }
  // The unordered query has a filter for every word, and the ordered query for only one.
  return unorderedQuery.filters.length > orderedQuery.filters.length
    ? unorderedQuery
    : orderedQuery;
}

/** Every location in `state` (null for any) that matches `text`; without text, latest edit first. */
export function getLocationListSpec(state, text) {
  const { filters, orderBy } = getLocationQuery(state, text);
  return {
    collection: 'locations',
    where: filters,
    orderBy: orderBy ? [orderBy, ['id', 'desc']] : [['id', 'asc']],
    limit: LOCATION_PAGE_SIZE,
  };
}
