import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import Icon from '../../../ui/Icon';
import { spacing } from '../../../ui/theme';

export default function StatusLabel({ icon, color, label }) {
  return (
    <View style={styles.status}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
