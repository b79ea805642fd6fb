import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecords } from '../../sync/hooks';
import EmptyState from '../../ui/EmptyState';
import Screen from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { getLocationSpec } from '../catalog/catalogSpecs';
import FeedList from './components/FeedList';
import RatingSummary from './components/RatingSummary';
import { useFeed } from './hooks/useFeed';
import { getLocationFilters } from './services/feedFilters';

export default function LocationFeedScreen({ route }) {
  const { t } = useTranslation();
  const { locationId } = route.params;
  const { data: location } = useRecords(getLocationSpec(locationId));
  const filters = useMemo(() => getLocationFilters(locationId), [locationId]);
  const feed = useFeed(`locations/${locationId}`, filters);
  return (
    <Screen title={location?.name ?? t('community.location.title')} isScrollable={false}>
      <FeedList
        feed={feed}
        showsLocation={false}
        header={location && <RatingSummary locationId={locationId} style={styles.rating} />}
        emptyState={<EmptyState scene="square" message={t('community.profile.noPosts')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rating: { marginBottom: spacing.sm },
});
