import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../ui/AppText';
import MediaRow from '../../../ui/MediaRow';
import { radii } from '../../../ui/theme';
import { formatShowTitles } from '../catalogText';
import { useLocationCaption } from '../hooks/useLocationCaption';
import LocationPicture from './LocationPicture';

/** Takes a location, a summary or a saved location. `note` replaces the show titles. */
export default function LocationRow({ location, note, onPress, children, ...rowProps }) {
  const { t } = useTranslation();
  const isAvailable = location.is_available !== false;
  const caption = useLocationCaption(location, { hasDistance: isAvailable });
  const detail = isAvailable && (note ?? formatShowTitles(t, location));
  return (
    <MediaRow
      picture={
        <LocationPicture
          location={location}
          style={[styles.picture, !isAvailable && styles.unavailable]}
        />
      }
      title={location.name ?? t('catalog.unknownLocation')}
      caption={isAvailable ? caption : t('catalog.noLongerAvailable')}
      onPress={isAvailable && onPress ? () => onPress(location) : undefined}
      {...rowProps}
    >
      {Boolean(detail) && (
        <AppText variant="secondary" color="body" numberOfLines={note ? undefined : 1}>
          {detail}
        </AppText>
      )}
      {children}
    </MediaRow>
  );
}

const styles = StyleSheet.create({
  picture: { width: 60, height: 60, borderRadius: radii.thumbnail },
  unavailable: { opacity: 0.35 },
});
