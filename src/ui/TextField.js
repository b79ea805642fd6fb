import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import AppText from './AppText';
import { cardStyle, colors, fonts, radii, sizes, spacing } from './theme';

/** A labelled input. `characterLimit` shows a count and never truncates pasted text. */
export default function TextField({
  label,
  error,
  hint,
  characterLimit,
  value,
  onBlur,
  style,
  ...inputProps
}) {
  const { formatNumber } = useFormatters();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText variant="secondary" style={styles.label}>
          {label}
        </AppText>
        {characterLimit !== undefined && (
          <AppText
            variant="caption"
            color={value.trim().length > characterLimit ? 'danger' : 'muted'}
          >
            {formatNumber(value.trim().length)} / {formatNumber(characterLimit)}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        keyboardAppearance="dark"
        placeholderTextColor={colors.muted}
        selectionColor={colors.link}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {Boolean(message) && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'danger' : 'muted'}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  input: {
    ...cardStyle,
    minHeight: sizes.button,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderColor: colors.borderStrong,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.danger },
});
