import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import AppText from '../../../ui/AppText';
import EmptyState from '../../../ui/EmptyState';
import RecordList from '../../../ui/RecordList';
import { spacing } from '../../../ui/theme';
import LocationRow from '../../catalog/components/LocationRow';
import { useFavoriteRows } from '../hooks/useFavoriteRows';
import FavoriteButton from './FavoriteButton';
import FavoriteControls from './FavoriteControls';

function GroupHeading({ heading, count }) {
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.heading}>
      <AppText role="heading" aria-level={2} variant="section" style={styles.headingText}>
        {heading}
      </AppText>
      <AppText variant="secondary">{formatNumber(count)}</AppText>
    </View>
  );
}

const FavoriteRow = memo(({ location }) => {
  const navigation = useNavigation();
  return (
    <LocationRow
      location={location}
      action={<FavoriteButton location={location} />}
      onPress={() => navigation.navigate('Location', { locationId: location.id })}
    />
  );
});

function getRowType(row) {
  return row.heading ? 'heading' : 'location';
}

function renderRow({ item: row }) {
  return row.heading ? <GroupHeading {...row} /> : <FavoriteRow location={row} />;
}

function FavoriteRows({ searchText }) {
  const { t } = useTranslation();
  const rows = useFavoriteRows(searchText);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [searchText]);

  return (
    <RecordList
      ref={listRef}
      data={rows}
      getItemType={getRowType}
      renderItem={renderRow}
      ListHeaderComponent={FavoriteControls}
      ListEmptyComponent={
        <EmptyState
          scene="desert"
          palette="night"
          message={t(searchText.trim() ? 'catalog.noMatches' : 'favorites.notDownloaded')}
        />
      }
    />
  );
}

export default memo(FavoriteRows);

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  headingText: { flex: 1 },
});
