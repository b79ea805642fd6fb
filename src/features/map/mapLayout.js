import { colors } from '../../ui/theme';

export const STRIP_HEIGHT = 96;
export const HEADER_HEIGHT = 112;
const PIN_CARD_HEIGHT = 196;
const MIN_PADDED_HEIGHT = 120;

/** The padding reserves the pin card's height at all times, because a change would move the map. */
export function getMapLayout({ width, height }, topInset) {
  const padding = { top: topInset + HEADER_HEIGHT, bottom: PIN_CARD_HEIGHT };
  const paddedHeight = Math.max(MIN_PADDED_HEIGHT, height - padding.top - padding.bottom);
  return { padding, paddedSize: { width, height: paddedHeight } };
}

/** Separates a card-colored control from the map, whose land has almost the same color. */
export const floatingStyle = {
  borderWidth: 1,
  borderColor: colors.borderStrong,
  backgroundColor: colors.card,
  boxShadow: `0 4px 16px ${colors.scrim}`,
};
