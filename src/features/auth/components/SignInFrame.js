import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../ui/AppText';
import Artwork from '../../../ui/artwork/Artwork';
import Screen from '../../../ui/Screen';
import { radii, spacing } from '../../../ui/theme';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';

const PICTURE_HEIGHT_RATIO = 0.24;

/** The layout of a sign-in step. The picture makes room for the keyboard. */
export default function SignInFrame({ scene, palette, title, message, children }) {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * PICTURE_HEIGHT_RATIO;
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Screen title={t('common.signIn')}>
      {!isKeyboardVisible && (
        <Artwork scene={scene} palette={palette} style={[styles.picture, { height }]} />
      )}
      <View style={styles.introduction}>
        <AppText role="heading" aria-level={2} variant={isKeyboardVisible ? 'title' : 'display'}>
          {title}
        </AppText>
        <AppText color="muted">{message}</AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radii.sheet },
  introduction: { gap: spacing.xs, marginVertical: spacing.xs },
});
