import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../../ui/AppText';
import Artwork from '../../../ui/artwork/Artwork';
import Screen from '../../../ui/Screen';
import { radii, spacing } from '../../../ui/theme';
import { useKeyboardHeight } from '../../../ui/useKeyboardHeight';

const PICTURE_HEIGHT_RATIO = 0.24;

/**
 * The layout of a sign-in step. The picture is hidden while the keyboard is visible.
 *
 * @param email an address inside `message`, which is emphasized so that the user checks it
 */
export default function SignInFrame({ scene, palette, title, message, email, children }) {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * PICTURE_HEIGHT_RATIO;
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const [textBeforeEmail, textAfterEmail] = email ? message.split(email) : [message];
  return (
    <Screen title={t('common.signIn')}>
      {!isKeyboardVisible && (
        <Artwork scene={scene} palette={palette} style={[styles.picture, { height }]} />
      )}
      <View style={styles.introduction}>
        <AppText role="heading" aria-level={2} variant={isKeyboardVisible ? 'title' : 'display'}>
          {title}
        </AppText>
        <AppText color="muted">
          {textBeforeEmail}
          {email && <AppText variant="label">{email}</AppText>}
          {textAfterEmail}
        </AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radii.sheet },
  introduction: { gap: spacing.xs, marginVertical: spacing.xs },
});
