import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import Icon from './Icon';
import IconButton from './IconButton';
import { cardStyle, colors, fonts, sizes, spacing } from './theme';

const MAX_QUERY_LENGTH = 100;

/** `label` is also the placeholder. `leading` replaces the search icon. */
export default function SearchField({ label, value, onChangeText, leading, style, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.field, style]}>
      <View style={styles.leading}>{leading ?? <Icon name="search" color="muted" />}</View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.link}
        keyboardAppearance="dark"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { ...cardStyle, flexDirection: 'row', alignItems: 'center' },
  leading: { width: sizes.touchTarget, alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingRight: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
