import { projectPoint, TILE_SIZE_PIXELS } from '@setward/domain/viewport';
import orderBy from 'lodash/orderBy';
import { getMarkerBox, isOverlapping } from '../../../ui/map/markerBoxes';

const MIN_CAPTION_ZOOM = 3;

/**
 * Returns each entry's `captionedMarker` where it overlaps no other marker, or else its `marker`.
 *
 * @param entries `{ marker, captionedMarker?, priority? }`; the higher priority wins a conflict
 */
export function addCaptions(entries, zoom) {
  const worldPixels = TILE_SIZE_PIXELS * 2 ** zoom;
  const placements = entries.map((entry) => {
    const { x, y } = projectPoint(entry.marker);
    const pixel = { x: x * worldPixels, y: y * worldPixels };
    return { ...entry, pixel, box: getMarkerBox(entry.marker, pixel) };
  });
  const candidates =
    zoom < MIN_CAPTION_ZOOM ? [] : placements.filter(({ captionedMarker }) => captionedMarker);
  for (const candidate of orderBy(candidates, ['priority', 'marker.key'], ['desc', 'asc'])) {
    const box = getMarkerBox(candidate.captionedMarker, candidate.pixel);
    if (placements.every((other) => other === candidate || !isOverlapping(box, other.box))) {
      Object.assign(candidate, { marker: candidate.captionedMarker, box });
    }
  }
  return placements.map(({ marker }) => marker);
}
