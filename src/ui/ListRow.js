import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import { spacing } from './theme';
import Touchable from './Touchable';

/** A row with a chevron when it has `onPress`. `trailing` replaces the chevron; null removes it. */
export default function ListRow({
  icon,
  iconColor = 'link',
  title,
  subtitle,
  value,
  trailing,
  isDestructive = false,
  onPress,
  ...rowProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row} {...rowProps}>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : iconColor} />}
      <View style={styles.text}>
        <AppText variant="label" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      {value !== undefined && (
        <AppText variant="secondary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} color="muted" />
      ) : (
        trailing
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2, paddingVertical: spacing.md },
  value: { maxWidth: '45%' },
});
