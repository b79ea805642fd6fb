import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cardStyle, colors, radii, spacing } from './theme';

/** The loading state of a list, or of a page when `hasPicture` is set. */
export default function Skeleton({ rowCount = 4, hasPicture = false, style }) {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={[styles.skeleton, style]}>
      {hasPicture && <View style={styles.picture} />}
      {range(rowCount).map((index) => (
        <View key={index} style={styles.row}>
          <View style={styles.thumbnail} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
  picture: { ...cardStyle, height: 220 },
  row: { ...cardStyle, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  thumbnail: {
    width: 56,
    height: 56,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.border,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: '75%', height: 12, borderRadius: radii.round, backgroundColor: colors.border },
  shortLine: { width: '45%' },
});
