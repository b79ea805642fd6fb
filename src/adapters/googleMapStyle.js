import { mapColors } from '../ui/map/mapTheme';

function createColorRule(featureType, elementType, color) {
  return { featureType, elementType, stylers: [{ color }] };
}

function createHidingRule(featureType, elementType) {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

export const GOOGLE_MAP_STYLE = [
  createColorRule('all', 'geometry', mapColors.land),
  createColorRule('all', 'labels.text.fill', mapColors.label),
  createColorRule('all', 'labels.text.stroke', mapColors.land),
  createColorRule('administrative', 'geometry.stroke', mapColors.boundary),
  createColorRule('administrative.locality', 'labels.text.fill', mapColors.cityLabel),
  createColorRule('poi.park', 'geometry', mapColors.park),
  createColorRule('road', 'geometry', mapColors.road),
  createColorRule('road.highway', 'geometry', mapColors.highway),
  createColorRule('transit.line', 'geometry', mapColors.transit),
  createColorRule('water', 'geometry', mapColors.water),
  // Google's own place icons would be mistaken for filming locations.
  createHidingRule('poi', 'labels.icon'),
  createHidingRule('poi.business', 'all'),
  createHidingRule('road', 'labels.icon'),
];
