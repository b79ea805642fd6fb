import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Button from '../../../ui/Button';
import { spacing } from '../../../ui/theme';
import { useContentWidth } from '../../../ui/useContentWidth';
import { openDirections } from '../../catalog/services/openDirections';
import AddToRouteButton from '../../routes/components/AddToRouteButton';

// The width that both labels need in the longest language, at a font scale of 1.
const MIN_LABELED_WIDTH = 340;

/** The footer of the page. It stays one row high, so that it leaves room on a small phone. */
export default function LocationActions({ location }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isCompact = useContentWidth() < MIN_LABELED_WIDTH * fontScale;
  return (
    <View style={styles.row}>
      <Button
        icon="navigate"
        label={t('catalog.directions')}
        onPress={() => openDirections(location)}
        style={styles.button}
      />
      <AddToRouteButton
        location={location}
        isCompact={isCompact}
        style={!isCompact && styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
