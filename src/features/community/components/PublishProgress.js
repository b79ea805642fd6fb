import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import { colors, radii, spacing } from '../../../ui/theme';

export default function PublishProgress({ progress: { uploadedCount, photoCount } }) {
  const { t } = useTranslation();
  // Creating the post counts as one more step, which is shown as half done.
  const percent = Math.round((100 * (uploadedCount + 0.5)) / (photoCount + 1));
  const label =
    uploadedCount < photoCount
      ? t('community.compose.uploading', {
          position: Math.floor(uploadedCount) + 1,
          total: photoCount,
        })
      : t('community.compose.publishing');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <AppText variant="secondary" color="body">
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  track: { overflow: 'hidden', borderRadius: radii.round, backgroundColor: colors.borderStrong },
  bar: { height: spacing.xs, backgroundColor: colors.link },
});
