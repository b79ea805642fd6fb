import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import IconButton from '../../../ui/IconButton';
import { useLocationCaption } from '../../catalog/hooks/useLocationCaption';
import StopRow from './StopRow';

const DRAG_DELAY_MS = 60;

/** `moveItems` are the Move up and Move down menu items, which are also screen-reader actions. */
export default function EditableStopRow({ stop, moveItems, onPress, onRemove }) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const caption = useLocationCaption(stop, { hasDistance: false });
  const name = stop.name ?? t('catalog.unknownLocation');
  const action = (
    <>
      <IconButton
        icon="close"
        color="muted"
        label={t('routes.removeStop', { name })}
        onPress={onRemove}
      />
      <IconButton
        icon="reorder-three"
        color="muted"
        role="img"
        tabIndex={-1}
        label={t('routes.reorderStop', { name })}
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
    </>
  );
  return <StopRow stop={stop} caption={caption} action={action} onPress={onPress} />;
}

const styles = StyleSheet.create({
  handle: { touchAction: 'none' },
});
