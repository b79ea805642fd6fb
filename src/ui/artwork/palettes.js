export const PALETTES = {
  dusk: {
    skyTop: '#2B1B5A',
    skyMiddle: '#C2477A',
    horizon: '#FFB36B',
    sun: '#FFE9B8',
    stars: '#D9B8E8',
    farLayer: '#8A3F77',
    middleLayer: '#3B1E4F',
    nearLayer: '#170F2B',
    lights: '#FFC27A',
  },
  amber: {
    skyTop: '#D9592F',
    skyMiddle: '#F59A4A',
    horizon: '#FFDFA0',
    sun: '#FFF8E0',
    stars: 'none',
    farLayer: '#D2733F',
    middleLayer: '#7A3226',
    nearLayer: '#351517',
    lights: '#FFDFA0',
  },
  teal: {
    skyTop: '#0E4A5C',
    skyMiddle: '#3FA0A0',
    horizon: '#E9EFC4',
    sun: '#FFFBE6',
    stars: '#9FD3CE',
    farLayer: '#3B8C8A',
    middleLayer: '#15484F',
    nearLayer: '#08232B',
    lights: '#F6EBB0',
  },
  night: {
    skyTop: '#0A1440',
    skyMiddle: '#1F4C9A',
    horizon: '#5C9EDC',
    sun: '#F4F1DC',
    stars: '#FFFFFF',
    farLayer: '#1A3975',
    middleLayer: '#10224F',
    nearLayer: '#060C22',
    lights: '#FFD98A',
  },
};
export const PALETTE_NAMES = Object.keys(PALETTES);

/** The palette of the files in assets/scenes. Each of its roles has a distinct color. */
export const REFERENCE_PALETTE = PALETTES.dusk;

const ROLE_BY_REFERENCE_COLOR = new Map(
  Object.entries(REFERENCE_PALETTE).map(([role, color]) => [color, role]),
);

/** Replaces each reference color in `svgText` with the color of the same role in `paletteName`. */
export function recolorSvg(svgText, paletteName) {
  const palette = PALETTES[paletteName];
  return svgText.replace(/#[0-9A-F]{6}/g, (color) => palette[ROLE_BY_REFERENCE_COLOR.get(color)]);
}
