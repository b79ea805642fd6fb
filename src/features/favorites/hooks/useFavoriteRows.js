import { createMatcher } from '@setward/domain/search';
import memoize from 'lodash/memoize';
import partition from 'lodash/partition';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectPosition } from '../../../core/positionSlice';
import { useFormatters } from '../../../i18n/useFormatters';
import { useDeferredSelector } from '../../../ui/useDeferredSelector';
import { groupByCity, sortFavorites } from '../arrangeFavorites';
import { selectFavoriteLocations } from '../favoriteSelectors';
import { selectFavoriteView } from '../favoriteViewSlice';

const getCollator = memoize((locale) => new Intl.Collator(locale, { numeric: true }));

/** Returns the matching saved locations, with a `{ id, heading, count }` row before each group. */
export function useFavoriteRows(searchText) {
  const { t, i18n } = useTranslation();
  const { formatCountry } = useFormatters();
  const locations = useDeferredSelector(selectFavoriteLocations);
  const { sortOrder, isGroupedByCity } = useSelector(selectFavoriteView);
  const position = useSelector((state) => sortOrder === 'distance' && selectPosition(state));
  const collator = getCollator(i18n.language);

  const sortedLocations = useMemo(
    () => sortFavorites(locations, { sortOrder, position, collator }),
    [locations, sortOrder, position, collator],
  );

  return useMemo(() => {
    const isMatch = createMatcher(searchText);
    const matches = searchText.trim()
      ? sortedLocations.filter((location) => location.name && isMatch(location))
      : sortedLocations;
    if (!isGroupedByCity) {
      return matches;
    }
    const [available, unavailable] = partition(matches, 'is_available');
    const groups = groupByCity(available).map((members) => {
      const names = [members[0].city, formatCountry(members[0].country_code)].filter(Boolean);
      return { members, heading: names.join(t('catalog.listSeparator')) || t('favorites.noCity') };
    });
    if (sortOrder === 'name') {
      groups.sort((first, second) => collator.compare(first.heading, second.heading));
    }
    if (unavailable.length > 0) {
      groups.push({ members: unavailable, heading: t('catalog.noLongerAvailable') });
    }
    return groups.flatMap(({ heading, members }) => [
      { id: `heading/${members[0].id}`, heading, count: members.length },
      ...members,
    ]);
  }, [sortedLocations, searchText, isGroupedByCity, sortOrder, collator, formatCountry, t]);
}
