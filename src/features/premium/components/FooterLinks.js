import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import { sizes, spacing } from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';

function FooterLink({ label, ...touchableProps }) {
  return (
    <Touchable style={styles.link} {...touchableProps}>
      <AppText variant="smallLabel" color="link" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

export default function FooterLinks({ onRestore, isRestoreDisabled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {onRestore && (
        <FooterLink label={t('premium.restore')} disabled={isRestoreDisabled} onPress={onRestore} />
      )}
      {['terms', 'privacy'].map((document) => (
        <FooterLink
          key={document}
          role="link"
          label={t(`premium.legal.${document}`)}
          onPress={() => navigation.navigate('Legal', { document })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
  },
  link: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
