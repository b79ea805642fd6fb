import {
  buildDirectionsUrl,
  splitIntoLinkParts,
  suggestTravelMode,
  TRAVEL_MODES,
} from '@setward/domain/mapLinks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import Icon from '../../../ui/Icon';
import { openExternalUrl } from '../../../ui/openExternalUrl';
import { colors, radii } from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';
import LinkPartPicker from './LinkPartPicker';

const TRAVEL_MODE_ICONS = { walking: 'walk', driving: 'car' };

/** "Open in Google Maps" and its travel mode, for `stopList`, the result of useStops. */
export default function MapLinkButton({ stopList: { path, isLoaded } }) {
  const { t } = useTranslation();
  const { showMenu, showSheet } = useDialogs();
  const [selectedMode, setSelectedMode] = useState(null);
  const travelMode = selectedMode ?? suggestTravelMode(path);
  const isDisabled = !isLoaded || path.length === 0;

  function pickTravelMode() {
    return showMenu({
      title: t('routes.travelMode'),
      items: TRAVEL_MODES.map((mode) => ({
        role: 'radio',
        'aria-checked': mode === travelMode,
        icon: TRAVEL_MODE_ICONS[mode],
        title: t(`routes.travelModes.${mode}`),
        trailing: mode === travelMode && <Icon name="checkmark" color="link" />,
        onPress: () => setSelectedMode(mode),
      })),
    });
  }

  async function openLink() {
    const parts = splitIntoLinkParts(path);
    const stops =
      parts.length === 0
        ? path
        : await showSheet({
            title: t('routes.openInGoogleMaps'),
            renderContent: (close) => <LinkPartPicker path={path} parts={parts} onSelect={close} />,
          });
    if (stops) {
      openExternalUrl(buildDirectionsUrl(stops, travelMode));
    }
  }

  return (
    <View style={styles.row}>
      <Touchable
        label={t('routes.travelModeValue', { mode: t(`routes.travelModes.${travelMode}`) })}
        disabled={isDisabled}
        onPress={pickTravelMode}
        style={styles.modeButton}
      >
        <Icon name={TRAVEL_MODE_ICONS[travelMode]} size={22} color="link" />
        <Icon name="chevron-down" size={12} color="muted" />
      </Touchable>
      <Button
        variant="secondary"
        label={t('routes.openInGoogleMaps')}
        disabled={isDisabled}
        onPress={openLink}
        style={styles.linkButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  modeButton: {
    width: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.button,
    borderBottomLeftRadius: radii.button,
    backgroundColor: colors.border,
  },
  linkButton: { flexGrow: 1, flexShrink: 1, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
});
