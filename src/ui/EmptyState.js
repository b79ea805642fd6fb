import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Artwork from './artwork/Artwork';
import Button from './Button';
import { radii, spacing } from './theme';

/** A picture, one sentence and the next action. */
export default function EmptyState({
  scene = 'street',
  palette = 'dusk',
  title,
  message,
  actionLabel,
  onAction,
}) {
  return (
    <View style={styles.state}>
      <Artwork scene={scene} palette={palette} style={styles.picture} />
      {title && (
        <AppText role="heading" aria-level={2} variant="title" align="center">
          {title}
        </AppText>
      )}
      <AppText color="muted" align="center">
        {message}
      </AppText>
      {onAction && <Button label={actionLabel} onPress={() => onAction()} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  picture: { width: 200, height: 140, marginBottom: spacing.xs, borderRadius: radii.sheet },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
