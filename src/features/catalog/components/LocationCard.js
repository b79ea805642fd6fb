import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import { cardStyle, spacing } from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';
import { useLocationCaption } from '../hooks/useLocationCaption';
import LocationPicture from './LocationPicture';

/** The upright card of a horizontal list. `action` is placed over the picture. */
export default function LocationCard({ location, action, onPress, width = 156, children }) {
  const { t } = useTranslation();
  const areaCaption = useLocationCaption(location, { hasDistance: false });
  const caption = location.is_available === false ? t('catalog.noLongerAvailable') : areaCaption;
  return (
    <View style={[styles.card, { width }]}>
      <Touchable onPress={() => onPress(location)}>
        <LocationPicture location={location} style={{ height: width * 0.6 }} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2}>
            {location.name ?? t('catalog.unknownLocation')}
          </AppText>
          {Boolean(caption) && (
            <AppText variant="secondary" numberOfLines={1}>
              {caption}
            </AppText>
          )}
          {children}
        </View>
      </Touchable>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, overflow: 'hidden' },
  text: { gap: 2, padding: spacing.md },
  action: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
