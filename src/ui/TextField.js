import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import FieldFrame from './FieldFrame';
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
  const hasLimit = characterLimit !== undefined;
  const characterCount = hasLimit ? value.trim().length : 0;
  return (
    <FieldFrame
      label={label}
      note={hasLimit && `${formatNumber(characterCount)} / ${formatNumber(characterLimit)}`}
      noteColor={characterCount > characterLimit ? 'danger' : 'muted'}
      hint={hint}
      error={error}
    >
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
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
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
