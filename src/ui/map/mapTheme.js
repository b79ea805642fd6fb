import { colors } from '../theme';

export const mapColors = {
  land: '#222631',
  water: '#0A1628',
  shoreline: '#2B3D5A',
  park: '#1E312C',
  road: '#303543',
  highway: '#3B4151',
  transit: '#373E58',
  boundary: '#4F566A',
  label: '#9096A8',
  cityLabel: colors.body,
  route: colors.link,
  circleFill: 'rgba(96, 165, 250, 0.16)',
};

export const ROUTE_LINE_WIDTH = 3;
export const CIRCLE_LINE_WIDTH = 1.5;
export const CAMERA_ANIMATION_MS = 400;
export const NO_PADDING = { top: 0, bottom: 0 };
