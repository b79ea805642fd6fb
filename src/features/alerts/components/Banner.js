import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../ui/AppText';
import IconButton from '../../../ui/IconButton';
import MediaRow from '../../../ui/MediaRow';
import { colors, spacing } from '../../../ui/theme';

const ENTER_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ translateY: -24 }] } },
  animationDuration: '200ms',
  animationTimingFunction: 'ease-out',
};

/** A message above the screens. A tap on it closes it too. */
export default function Banner({ picture, title, message, onPress, onClose }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}\n${message}`);
  }, [message, title]);

  function handlePress() {
    onClose();
    onPress();
  }

  return (
    <Animated.View role="alert" style={[styles.banner, ENTER_ANIMATION, { top: top + spacing.sm }]}>
      <MediaRow
        picture={picture}
        title={title}
        onPress={handlePress}
        action={
          <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
        }
        style={styles.card}
      >
        <AppText variant="secondary" color="body">
          {message}
        </AppText>
      </MediaRow>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: spacing.sm, right: spacing.sm },
  card: {
    backgroundColor: colors.border,
    borderColor: colors.borderStrong,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
});
