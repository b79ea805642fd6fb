import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import Icon from '../../../ui/Icon';
import { colors, radii } from '../../../ui/theme';

/** `number` is undefined for a stop that is left out of the path. */
export default function StopNumber({ number, style }) {
  return (
    <View style={[styles.badge, !number && styles.excluded, style]}>
      {number ? (
        <AppText variant="smallLabel" allowFontScaling={false} style={styles.text}>
          {number}
        </AppText>
      ) : (
        <Icon name="remove" size={14} color="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  excluded: { backgroundColor: colors.border },
  text: { fontSize: 12 },
});
