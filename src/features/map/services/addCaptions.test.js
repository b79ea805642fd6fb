import { createPinMarker } from '../../../ui/map/markers';
import { addCaptions } from './addCaptions';

const ZOOM = 12;

/** Returns which pins get a caption. Each pin is `[xPixels, priority]`, on the equator. */
function getCaptionFlags(pins, zoom = ZOOM) {
  const entries = pins.map(([xPixels, priority], id) => {
    const pin = { id, lat: 0, lng: (xPixels * 360) / (256 * 2 ** zoom) };
    return {
      marker: createPinMarker(pin),
      captionedMarker: createPinMarker(pin, { caption: 'Name' }),
      priority,
    };
  });
  return addCaptions(entries, zoom).map(
    (marker, index) => marker === entries[index].captionedMarker,
  );
}

test.each([
  ['both pins when their captions fit', 100, [true, true]],
  ['the higher priority when one caption fits', 80, [false, true]],
  ['neither pin when a caption would cover the other', 60, [false, false]],
])('captions %s', (title, distancePixels, expectedFlags) => {
  expect(
    getCaptionFlags([
      [0, 1],
      [distancePixels, 2],
    ]),
  ).toEqual(expectedFlags);
});

test('captions no pin in the world view', () => {
  expect(getCaptionFlags([[0, 1]], 2)).toEqual([false]);
});
