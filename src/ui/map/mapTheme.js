import { colors } from '../theme';

export const mapColors = {
  land: '#1D2029',
  water: '#0C1A2E',
  shoreline: '#24344D',
  park: '#1A2724',
  road: '#2A2E3A',
  highway: '#343947',
  transit: '#333950',
  boundary: '#4A5062',
  label: colors.muted,
  cityLabel: colors.body,
  route: colors.link,
  circleFill: 'rgba(96, 165, 250, 0.16)',
};

export const ROUTE_LINE_WIDTH = 3;
export const CIRCLE_LINE_WIDTH = 1.5;
export const CAMERA_ANIMATION_MS = 400;
export const NO_PADDING = { top: 0, bottom: 0 };
