import { LOCALES } from '@setward/domain/enums';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { localeSelected } from '../i18n/localeSlice';
import { LOCALE_NAMES } from '../i18n/locales';
import AppText from './AppText';
import { cardStyle, colors, radii, sizes, spacing } from './theme';
import Touchable from './Touchable';

export default function LanguagePicker() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  return (
    <View role="radiogroup" aria-label={t('common.language')} style={styles.grid}>
      {LOCALES.map((locale) => (
        <Touchable
          key={locale}
          role="radio"
          aria-checked={locale === i18n.language}
          onPress={() => dispatch(localeSelected(locale))}
          style={[styles.option, locale === i18n.language && styles.selected]}
        >
          <AppText variant="smallLabel" align="center">
            {LOCALE_NAMES[locale]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    ...cardStyle,
    flex: 1,
    minWidth: '31%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.button,
    borderColor: colors.borderStrong,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
