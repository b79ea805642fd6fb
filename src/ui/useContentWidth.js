import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { sizes, spacing } from './theme';

/** Returns the width between a screen's gutters. */
export function useContentWidth() {
  return Math.min(useSafeAreaFrame().width, sizes.maxContentWidth) - 2 * spacing.gutter;
}
