import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import Icon from '../Icon';
import { colors, radii } from '../theme';

/** A disc that holds an `icon`, a `text` or children, in a square of `size`, above a `caption`. */
export default function MarkerDisc({
  size,
  diameter,
  color,
  hasHalo,
  hasOutline = true,
  icon,
  text,
  caption,
  children,
}) {
  const discStyle = { width: diameter, height: diameter, backgroundColor: color };
  return (
    <View aria-hidden style={styles.centered}>
      <View style={[styles.centered, { width: size, height: size }]}>
        {hasHalo && (
          <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: color }]} />
        )}
        <View style={[styles.centered, styles.disc, hasOutline && styles.outline, discStyle]}>
          {icon && <Icon name={icon} size={diameter / 2} color="background" />}
          {text && (
            <AppText variant="smallLabel" allowFontScaling={false}>
              {text}
            </AppText>
          )}
          {children}
        </View>
      </View>
      {caption && (
        <AppText
          variant="smallLabel"
          align="center"
          numberOfLines={2}
          allowFontScaling={false}
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radii.round, opacity: 0.3 },
  disc: { overflow: 'hidden', borderRadius: radii.round },
  outline: { borderWidth: 2, borderColor: colors.text },
  caption: { marginTop: -4, fontSize: 12, lineHeight: 14 },
});
