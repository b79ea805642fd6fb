import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import { spacing } from './theme';

/** A form field's label, with `note` beside it. The text of `error` replaces that of `hint`. */
export default function FieldFrame({ label, note, noteColor, hint, error, children }) {
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText variant="secondary" style={styles.label}>
          {label}
        </AppText>
        {Boolean(note) && (
          <AppText variant="caption" color={noteColor}>
            {note}
          </AppText>
        )}
      </View>
      {children}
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
});
