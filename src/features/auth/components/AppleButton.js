import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import AppText from '../../../ui/AppText';
import ErrorNotice from '../../../ui/ErrorNotice';
import Icon from '../../../ui/Icon';
import { colors, radii, sizes, spacing } from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';
import { useRequest } from '../hooks/useRequest';
import { signInWithApple } from '../signInActions';

/** Apple's guidelines prescribe a white button on a dark background. */
export default function AppleButton() {
  const { t } = useTranslation();
  const [sendRequest, { isLoading, error }] = useRequest();
  const startSignIn = () => sendRequest(signInWithApple);
  return (
    <>
      <ErrorNotice error={error} onRetry={startSignIn} />
      <Touchable
        label={t('auth.apple')}
        aria-busy={isLoading}
        disabled={isLoading}
        onPress={startSignIn}
        style={styles.button}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.background} />
        ) : (
          <Icon name="logo-apple" color="background" />
        )}
        <AppText variant="label" color="background">
          {t('auth.apple')}
        </AppText>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.text,
  },
});
