import BottomSheet, { BottomSheetView, useBottomSheet } from '@gorhom/bottom-sheet';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { navigateTo } from '../../../core/navigation';
import AppText from '../../../ui/AppText';
import Button from '../../../ui/Button';
import Icon from '../../../ui/Icon';
import { colors, radii, spacing } from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';
import { formatShowTitles } from '../../catalog/catalogText';
import LocationPicture from '../../catalog/components/LocationPicture';
import { useLocationCaption } from '../../catalog/hooks/useLocationCaption';
import { openDirections } from '../../catalog/services/openDirections';
import FavoriteButton from '../../favorites/components/FavoriteButton';
import AddToRouteButton from '../../routes/components/AddToRouteButton';
import { floatingStyle } from '../mapLayout';

const MAX_TAP_DISTANCE_PIXELS = 8;
const SHEET_ANIMATION = { duration: 220 };

function CloseHandle() {
  const { t } = useTranslation();
  const { close } = useBottomSheet();
  return (
    <Touchable
      label={t('common.close')}
      hitSlop={spacing.md}
      onPress={() => close()}
      style={styles.handle}
    >
      <View style={styles.handleBar} />
    </Touchable>
  );
}

function PinSummary({ pin }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const caption = useLocationCaption(pin);
  const pressStartYRef = useRef(0);

  // The card follows the pointer during a drag, so the drag would also end as a press.
  function handlePress(event) {
    const isDrag =
      Math.abs(event?.nativeEvent.pageY - pressStartYRef.current) > MAX_TAP_DISTANCE_PIXELS;
    if (!isDrag) {
      dispatch(navigateTo('Location', { locationId: pin.id }));
    }
  }

  return (
    <Touchable
      accessibilityHint={t('map.openDetails')}
      onPressIn={({ nativeEvent }) => (pressStartYRef.current = nativeEvent.pageY)}
      onPress={handlePress}
      style={styles.summary}
    >
      <LocationPicture location={pin} style={styles.picture} />
      <View style={styles.text}>
        <AppText variant="title" numberOfLines={2}>
          {pin.name}
        </AppText>
        {pin.show_count > 0 && (
          <AppText variant="secondary" color="text" numberOfLines={2}>
            {formatShowTitles(t, pin)}
          </AppText>
        )}
        <AppText variant="secondary" numberOfLines={2}>
          {caption}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="muted" />
    </Touchable>
  );
}

function PinCard({ pin, onHeightChange, onClose }) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      enablePanDownToClose
      enableOverDrag={false}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={SHEET_ANIMATION}
      backgroundComponent={null}
      handleComponent={null}
      onClose={onClose}
    >
      <BottomSheetView>
        <View
          testID="pin-card"
          onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
          style={styles.card}
        >
          <CloseHandle />
          <PinSummary pin={pin} />
          <View style={styles.actions}>
            <Button
              icon="navigate"
              label={t('catalog.directions')}
              onPress={() => openDirections(pin)}
              style={styles.mainAction}
            />
            <FavoriteButton location={pin} variant="filled" />
            <AddToRouteButton location={pin} isCompact />
          </View>
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

export default memo(PinCard);

const styles = StyleSheet.create({
  card: {
    ...floatingStyle,
    borderWidth: 0,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 14,
  },
  handle: { alignSelf: 'center', paddingHorizontal: spacing.xl, paddingVertical: 10 },
  handleBar: {
    width: 40,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.borderStrong,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: { width: 96, height: 96, borderRadius: radii.thumbnail, pointerEvents: 'none' },
  text: { flex: 1, gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.md },
  mainAction: { flex: 1 },
});
