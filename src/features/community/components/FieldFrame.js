import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import { spacing } from '../../../ui/theme';

/** The label, counter and error of a form field that is not a text input. */
export default function FieldFrame({ label, counter, error, children }) {
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText variant="secondary" style={styles.label}>
          {label}
        </AppText>
        {counter && <AppText variant="caption">{counter}</AppText>}
      </View>
      {children}
      {error && (
        <AppText role="alert" variant="secondary" color="danger">
          {error.message}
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
