import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../../i18n/useFormatters';
import AppText from '../../../ui/AppText';
import Icon from '../../../ui/Icon';
import StatRow from '../../../ui/StatRow';
import { spacing } from '../../../ui/theme';
import { selectIsFavorite } from '../../favorites/favoriteSelectors';

export default function FilmingData({ show, links = [] }) {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
  const favoriteCount = useSelector(
    (state) => links.filter((link) => selectIsFavorite(state, link.location_id)).length,
  );
  const countryNames = show.country_codes.map(formatCountry).filter(Boolean);
  const toStat = (name, count) => ({ label: t(`shows.stats.${name}`, { count }), value: count });
  const stats = [
    toStat('locations', show.location_count),
    countryNames.length > 0 && toStat('countries', countryNames.length),
    // `links` is one page, so the count is exact only when that page holds every location.
    links.length === show.location_count && toStat('favorites', favoriteCount),
  ];
  return (
    <>
      <StatRow stats={stats.filter(Boolean)} />
      {countryNames.length > 0 && (
        <View style={styles.countries}>
          <Icon name="earth-outline" size={18} color="link" />
          <AppText variant="secondary" color="body" style={styles.countryNames}>
            {countryNames.join(t('catalog.listSeparator'))}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  countries: { flexDirection: 'row', gap: spacing.sm },
  countryNames: { flex: 1 },
});
