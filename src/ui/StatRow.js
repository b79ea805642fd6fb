import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import AppText from './AppText';
import { cardStyle, spacing } from './theme';
import Touchable from './Touchable';

/** `stats` is `[{ label, value, onPress }]`, with a numeric `value` and an optional `onPress`. */
export default function StatRow({ stats }) {
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, onPress }) => {
        const Container = onPress ? Touchable : View;
        return (
          <Container key={label} onPress={onPress} style={styles.stat}>
            <AppText variant="section">{formatNumber(value)}</AppText>
            <AppText variant="secondary" align="center">
              {label}
            </AppText>
          </Container>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...cardStyle, flexDirection: 'row' },
  stat: { flex: 1, alignItems: 'center', paddingVertical: spacing.md, paddingHorizontal: 2 },
});
