import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import AppText from '../../../ui/AppText';
import IconButton from '../../../ui/IconButton';
import { cardStyle, radii, spacing } from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';
import LocationPicture from '../../catalog/components/LocationPicture';
import { useLocationCaption } from '../../catalog/hooks/useLocationCaption';
import { describeStop } from '../routeText';
import StopLeg from './StopLeg';
import StopNumber from './StopNumber';

const DRAG_DELAY_MS = 60;

function DragHandle({ label, moveItems }) {
  const startDrag = useReorderableDrag();
  return (
    <IconButton
      icon="reorder-three"
      color="muted"
      role="img"
      tabIndex={-1}
      label={label}
      accessibilityActions={moveItems.map(({ icon, title }) => ({ name: icon, label: title }))}
      onAccessibilityAction={({ nativeEvent }) =>
        moveItems.find(({ icon }) => icon === nativeEvent.actionName)?.onPress()
      }
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={startDrag}
      // A browser starts to scroll before a long press is recognized.
      onPointerDown={startDrag}
      style={styles.handle}
    />
  );
}

/**
 * A stop from useStops, in the editor.
 *
 * @param moveItems the Move up and Move down menu items, which are also screen-reader actions
 */
export default function RouteStop({ stop, moveItems, onPress, onRemove }) {
  const { t } = useTranslation();
  const caption = useLocationCaption(stop, { hasDistance: false });
  const { name, status } = describeStop(stop);
  return (
    <View testID="stop">
      <View style={styles.card}>
        <Touchable onPress={onPress} style={styles.main}>
          <StopNumber number={stop.number} />
          <LocationPicture location={stop} style={[styles.picture, status && styles.dimmed]} />
          <View style={styles.text}>
            <AppText variant="label" numberOfLines={3}>
              {name}
            </AppText>
            {Boolean(status ?? caption) && (
              <AppText variant="secondary" numberOfLines={status ? 2 : 1}>
                {status ?? caption}
              </AppText>
            )}
          </View>
        </Touchable>
        <IconButton
          icon="close"
          color="muted"
          label={t('routes.removeStop', { name })}
          onPress={onRemove}
        />
        <DragHandle label={t('routes.reorderStop', { name })} moveItems={moveItems} />
      </View>
      <StopLeg distanceMeters={stop.nextLegMeters} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: 10,
  },
  picture: { width: 46, height: 46, borderRadius: radii.thumbnail },
  dimmed: { opacity: 0.35 },
  text: { flex: 1, marginLeft: 2 },
  handle: { touchAction: 'none' },
});
