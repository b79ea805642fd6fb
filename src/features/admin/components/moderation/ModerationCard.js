import { StyleSheet } from 'react-native';
import Card from '../../../../ui/Card';
import { colors, radii, spacing } from '../../../../ui/theme';

/** An outline around another card and the decisions about it. */
export default function ModerationCard(cardProps) {
  return <Card role="group" style={styles.card} {...cardProps} />;
}

const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.sheet,
    borderColor: colors.borderStrong,
    backgroundColor: colors.bar,
  },
});
