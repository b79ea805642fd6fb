import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { navigateToTab } from '../../../core/navigation';
import AppText from '../../../ui/AppText';
import Icon from '../../../ui/Icon';
import IconButton from '../../../ui/IconButton';
import { sizes, spacing } from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';
import { formatShowCaption } from '../../catalog/catalogText';
import ShowPoster from '../../catalog/components/ShowPoster';
import { toggleWatchlistItem } from '../watchlistActions';

function WatchlistCard({ show, width }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const title = show.title ?? t('watchlist.unknownShow');
  const locationCount = t('catalog.locationCount', { count: show.location_count });
  return (
    <View style={[styles.card, { width }]}>
      <Touchable
        disabled={!show.is_available}
        onPress={() => navigation.navigate('Show', { showId: show.id })}
      >
        <ShowPoster show={{ ...show, title }} width={width} />
        <AppText variant="label" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="secondary">
          {show.is_available ? formatShowCaption(t, show) : t('catalog.noLongerAvailable')}
        </AppText>
      </Touchable>
      {show.is_available && show.location_count > 0 && (
        <Touchable
          label={t('watchlist.showOnMap', { title, locationCount })}
          onPress={() => dispatch(navigateToTab('Map', { showId: show.id }))}
          style={styles.mapLink}
        >
          <Icon name="map-outline" size={16} color="link" />
          <AppText variant="smallLabel" color="link" style={styles.mapLinkText}>
            {locationCount}
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon="bookmark"
        variant="floating"
        label={t('watchlist.removeTitle', { title })}
        onPress={() => dispatch(toggleWatchlistItem(show))}
        style={styles.removeButton}
      />
    </View>
  );
}

export default memo(WatchlistCard);

const styles = StyleSheet.create({
  card: { alignSelf: 'center' },
  title: { marginTop: spacing.sm, marginBottom: 2 },
  mapLink: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
  mapLinkText: { flexShrink: 1 },
  removeButton: { position: 'absolute', top: 6, right: 6 },
});
