// Each function returns an element of the `markers` prop of `services.MapView`. A marker is centered
// horizontally on its coordinate, which is `anchorY` pixels below its top.
import { colors, mediaTypeColors, mediaTypeIcons, sizes } from '../theme';
import MarkerDisc from './MarkerDisc';

const Z_INDEXES = { position: 1, pin: 2, cluster: 3, stop: 4, selectedPin: 5 };
const CLUSTER_BASE_DIAMETER = 30;
const CLUSTER_DIAMETER_PER_CHARACTER = 4;
const CLUSTER_HALO_WIDTH = 5;
export const CAPTION_WIDTH = 96;
const CAPTION_HEIGHT = 26;

function createMarker(type, key, { lat, lng }, size, discProps) {
  return {
    key: `${type}/${key}`,
    lat,
    lng,
    width: discProps.caption ? CAPTION_WIDTH : size,
    height: discProps.caption ? size + CAPTION_HEIGHT : size,
    anchorY: size / 2,
    zIndex: Z_INDEXES[type],
    content: <MarkerDisc size={size} {...discProps} />,
  };
}

function getMediaType({ media_types: mediaTypes = [] }, preferredTypes = []) {
  return mediaTypes.find((type) => preferredTypes.includes(type)) ?? mediaTypes[0] ?? 'other';
}

/** A location with several media types takes the color of one of `preferredTypes`. */
export function createPinMarker(pin, { isFavorite, preferredTypes, caption, diameter = 32 } = {}) {
  const mediaType = getMediaType(pin, preferredTypes);
  const icon = isFavorite ? 'heart' : mediaTypeIcons[mediaType];
  const key = [pin.id, mediaType, icon, caption].join('/');
  return createMarker('pin', key, pin, sizes.touchTarget, {
    diameter,
    color: mediaTypeColors[mediaType],
    icon,
    caption,
  });
}

/** `picture` is an element that fills the disc. */
export function createSelectedPinMarker(pin, picture, { preferredTypes } = {}) {
  const mediaType = getMediaType(pin, preferredTypes);
  const marker = createMarker('selectedPin', `${pin.id}/${mediaType}`, pin, 76, {
    diameter: 60,
    color: mediaTypeColors[mediaType],
    hasHalo: true,
    children: picture,
  });
  return { ...marker, hasImage: true };
}

export function createClusterMarker(cluster, countText) {
  const diameter = CLUSTER_BASE_DIAMETER + CLUSTER_DIAMETER_PER_CHARACTER * countText.length;
  const size = diameter + 2 * CLUSTER_HALO_WIDTH;
  return createMarker('cluster', `${cluster.id}/${countText}`, cluster, size, {
    diameter,
    color: colors.primary,
    hasHalo: true,
    hasOutline: false,
    text: countText,
  });
}

export function createStopMarker(stop, stopNumber) {
  return createMarker('stop', `${stop.id}/${stopNumber}`, stop, 28, {
    diameter: 28,
    color: colors.primary,
    text: String(stopNumber),
  });
}

export function createPositionMarker(point) {
  return createMarker('position', 'user', point, 40, {
    diameter: 18,
    color: colors.link,
    hasHalo: true,
  });
}
