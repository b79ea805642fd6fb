import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import Icon from '../Icon';
import { colors, radii } from '../theme';

/** A disc that holds an `icon`, a `text` or children, centered in the marker's square. */
function MarkerDisc({ diameter, color, hasHalo, hasOutline = true, icon, text, children }) {
  const discStyle = { width: diameter, height: diameter, backgroundColor: color };
  return (
    <View aria-hidden style={styles.frame}>
      {hasHalo && (
        <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: color }]} />
      )}
      <View style={[styles.disc, hasOutline && styles.outline, discStyle]}>
        {icon && <Icon name={icon} size={diameter / 2} color="background" />}
        {text && (
          <AppText variant="smallLabel" allowFontScaling={false}>
            {text}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

export default memo(MarkerDisc);

const styles = StyleSheet.create({
  frame: { width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radii.round, opacity: 0.3 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
  },
  outline: { borderWidth: 2, borderColor: colors.text },
});
