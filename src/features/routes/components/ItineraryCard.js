import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import IconButton from '../../../ui/IconButton';
import { cardStyle, sizes, spacing } from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';
import LocationPicture from '../../catalog/components/LocationPicture';

const MAX_PICTURE_COUNT = 3;

/** A route or a journey in a list, under the pictures of its first stops. */
export default function ItineraryCard({ title, caption, status, stops, onPress, onShowMenu }) {
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <Touchable onPress={onPress}>
        <View style={styles.pictures}>
          {stops.slice(0, MAX_PICTURE_COUNT).map((stop, index) => (
            <LocationPicture key={index} location={stop} style={styles.picture} />
          ))}
        </View>
        <View style={styles.text}>
          <AppText variant="title" numberOfLines={2}>
            {title}
          </AppText>
          <View style={styles.details}>
            <AppText variant="secondary">{caption}</AppText>
            {status}
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        color="muted"
        label={t('routes.actionsFor', { name: title })}
        onPress={onShowMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, overflow: 'hidden', marginBottom: spacing.xs },
  pictures: { flexDirection: 'row', gap: 2 },
  picture: { flex: 1, height: 104 },
  text: { gap: spacing.xs, padding: spacing.md },
  details: { gap: spacing.xs, paddingRight: sizes.touchTarget - spacing.sm },
  menuButton: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
