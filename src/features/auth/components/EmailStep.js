import { useNavigation } from '@react-navigation/native';
import { signInRequestSchema } from '@setward/domain/schemas/signIn';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../core/services';
import AppText from '../../../ui/AppText';
import Button from '../../../ui/Button';
import ErrorNotice from '../../../ui/ErrorNotice';
import FormField from '../../../ui/FormField';
import Notice from '../../../ui/Notice';
import { colors, spacing } from '../../../ui/theme';
import { useSchemaForm } from '../../../ui/useSchemaForm';
import { useRequest } from '../hooks/useRequest';
import { requestSignInMail } from '../signInActions';
import AppleButton from './AppleButton';
import SignInFrame from './SignInFrame';

const formSchema = signInRequestSchema.pick({ email: true });

export default function EmailStep({ initialEmail, hasMalformedLink }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appleSignIn } = useServices();
  const { control, handleSubmit } = useSchemaForm(formSchema, { email: initialEmail });
  const [sendRequest, { isLoading, error, canRetry }] = useRequest();
  const submitEmail = handleSubmit(({ email }) => sendRequest(() => requestSignInMail(email)));

  return (
    <SignInFrame
      scene="griffith-observatory"
      palette="dusk"
      title={t('auth.email.title')}
      message={t('auth.benefits')}
    >
      {hasMalformedLink && <Notice tone="error" message={t('auth.link.malformed')} />}
      <FormField
        control={control}
        name="email"
        label={t('auth.email.label')}
        hint={t('auth.email.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      <ErrorNotice error={error} onRetry={canRetry ? submitEmail : undefined} />
      <Button
        icon="mail-outline"
        label={t('auth.email.submit')}
        isLoading={isLoading}
        onPress={submitEmail}
      />
      {appleSignIn && (
        <>
          <View style={styles.separator}>
            <View style={styles.line} />
            <AppText variant="secondary">{t('auth.email.alternative')}</AppText>
            <View style={styles.line} />
          </View>
          <AppleButton />
        </>
      )}
      <View style={styles.legal}>
        <AppText variant="caption" align="center">
          {t('auth.agreement')}
        </AppText>
        <View style={styles.legalLinks}>
          {['terms', 'privacy'].map((document) => (
            <Button
              key={document}
              variant="link"
              label={t(`settings.legal.${document}.title`)}
              onPress={() => navigation.navigate('Legal', { document })}
            />
          ))}
        </View>
      </View>
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.borderStrong },
  legal: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.md },
  legalLinks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
