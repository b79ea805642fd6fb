import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from './theme';

/** A decorative Ionicon. `color` is a key of `colors` or a color value. */
export default function Icon({ name, size = 20, color = 'text', style }) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
}
