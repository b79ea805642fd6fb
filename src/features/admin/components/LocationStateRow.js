import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import AppText from '../../../ui/AppText';
import MediaRow from '../../../ui/MediaRow';
import { radii, spacing } from '../../../ui/theme';
import LocationPicture from '../../catalog/components/LocationPicture';
import { useLocationCaption } from '../../catalog/hooks/useLocationCaption';
import Badge from './Badge';

const STATE_BADGES = {
  draft: { icon: 'pencil', color: 'premium' },
  published: { icon: 'checkmark-circle', color: 'success' },
  unpublished: { icon: 'eye-off', color: 'muted' },
};

/** A location with its state and the time of its last edit. */
export default function LocationStateRow({ location, ...rowProps }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const caption = useLocationCaption(location, { hasCountry: true, hasDistance: false });
  return (
    <MediaRow
      picture={<LocationPicture location={location} style={styles.picture} />}
      title={location.name}
      caption={caption}
      {...rowProps}
    >
      <View style={styles.status}>
        <Badge label={t(`admin.state.${location.state}`)} {...STATE_BADGES[location.state]} />
        <AppText variant="caption">{formatTimeAgo(location.updated_at)}</AppText>
      </View>
    </MediaRow>
  );
}

const styles = StyleSheet.create({
  picture: { width: 68, height: 68, borderRadius: radii.thumbnail },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
    marginTop: 2,
  },
});
