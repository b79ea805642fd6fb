import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../ui/AppText';
import Notice from '../../../ui/Notice';
import Screen from '../../../ui/Screen';
import { colors, spacing } from '../../../ui/theme';
import { selectIsAccountLoaded } from '../accountSelectors';
import { completeSignInFlow } from '../services/signInFlow';

const DELAY_NOTICE_TIMEOUT_MS = 8000;

export default function CompletionStep() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const canComplete = useSelector(selectIsAccountLoaded) && isFocused;
  const [isDelayed, setIsDelayed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDelayed(true), DELAY_NOTICE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    // The timer lets the navigator finish mounting when a link starts the app on this screen.
    const timer = canComplete ? setTimeout(() => dispatch(completeSignInFlow())) : undefined;
    return () => clearTimeout(timer);
  }, [canComplete, dispatch]);

  return (
    <Screen title={t('common.signIn')}>
      <View role="progressbar" aria-label={t('auth.completing')} style={styles.progress}>
        <ActivityIndicator aria-hidden size="large" color={colors.link} />
        <AppText color="muted" align="center">
          {t('auth.completing')}
        </AppText>
      </View>
      {isDelayed && <Notice message={t('auth.completionDelayed')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
