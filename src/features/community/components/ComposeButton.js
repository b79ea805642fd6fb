import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconButton from '../../../ui/IconButton';
import { colors, radii, spacing } from '../../../ui/theme';

export default function ComposeButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="create-outline"
      label={t('community.compose.title')}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    width: 56,
    height: 56,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px ${colors.scrim}`,
  },
});
