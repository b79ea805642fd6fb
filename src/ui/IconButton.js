import { StyleSheet } from 'react-native';
import Icon from './Icon';
import { colors, radii, sizes } from './theme';
import Touchable from './Touchable';

/** `variant` is 'plain', 'floating' (over a picture or map) or 'filled' (beside a Button). */
export default function IconButton({ icon, color, variant = 'plain', style, ...touchableProps }) {
  return (
    <Touchable style={[styles.plain, styles[variant], style]} {...touchableProps}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plain: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { backgroundColor: colors.scrim, borderRadius: radii.round },
  filled: {
    width: sizes.button,
    height: sizes.button,
    backgroundColor: colors.border,
    borderRadius: radii.button,
  },
});
