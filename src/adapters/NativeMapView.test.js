import { emitMapEvent, getNativeProps, loadNativeMap } from '../testing/mockNativeMap';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import MapView, { Marker } from 'react-native-maps';
import { mapColors } from '../ui/map/mapTheme';
import { createPinMarker, createSelectedPinMarker } from '../ui/map/markers';
import NativeMapView from './NativeMapView';

const BRIDGE = { id: 'bridge', lat: 51.5055, lng: -0.0754, media_types: ['movie'] };
const MARKET = { id: 'market', lat: 51.5127, lng: -0.0835, media_types: ['tv'] };
const BRIDGE_COORDINATE = { latitude: BRIDGE.lat, longitude: BRIDGE.lng };
const MARKET_COORDINATE = { latitude: MARKET.lat, longitude: MARKET.lng };

function TestMap(props) {
  return <NativeMapView initialCamera={{ center: BRIDGE, zoom: 13 }} {...props} />;
}

async function renderMap(props) {
  render(<TestMap {...props} />);
  await loadNativeMap();
}

afterEach(() => jest.restoreAllMocks());

test('gives the Google map the dark style and the initial camera', async () => {
  await renderMap();
  const { customMapStyleString, initialCamera } = screen.getByTestId('map').props;

  expect(screen.UNSAFE_getByType(MapView).props.provider).toBe('google');
  expect(JSON.parse(customMapStyleString)).toEqual(
    expect.arrayContaining([
      { featureType: 'all', elementType: 'geometry', stylers: [{ color: mapColors.land }] },
      { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
    ]),
  );
  expect(initialCamera).toMatchObject({ center: BRIDGE_COORDINATE, zoom: 13 });
});

test('defers the padding and a camera move until the map is ready', async () => {
  const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera');
  const ref = createRef();
  render(<TestMap ref={ref} padding={{ top: 100, bottom: 200 }} />);
  act(() => ref.current.moveCamera({ center: MARKET, zoom: 15 }));
  expect(animateCamera).not.toHaveBeenCalled();
  expect(screen.getByTestId('map').props.mapPadding).toBeUndefined();

  await loadNativeMap();

  expect(animateCamera.mock.calls).toMatchObject([[{ center: MARKET_COORDINATE, zoom: 15 }, {}]]);
  expect(screen.getByTestId('map').props.mapPadding).toMatchObject({ top: 100, bottom: 200 });
});

test('anchors each marker at the center of its disc', async () => {
  const captionedMarker = createPinMarker(MARKET, { caption: 'Leadenhall Market' });
  await renderMap({
    markers: [{ ...createPinMarker(BRIDGE), label: 'Tower Bridge' }, captionedMarker],
  });

  expect(getNativeProps('anchor')).toMatchObject([
    {
      coordinate: BRIDGE_COORDINATE,
      anchor: { x: 0.5, y: 0.5 },
      accessibilityLabel: 'Tower Bridge',
    },
    { coordinate: MARKET_COORDINATE, anchor: { x: 0.5, y: 22 / captionedMarker.height } },
  ]);
});

test('stops tracking view changes, later for a marker with an image', async () => {
  await renderMap({ markers: [createPinMarker(BRIDGE), createSelectedPinMarker(MARKET, null)] });
  const getTrackingFlags = () => getNativeProps('anchor').map((props) => props.tracksViewChanges);
  expect(getTrackingFlags()).toEqual([true, true]);

  act(() => jest.advanceTimersByTime(1000));
  expect(getTrackingFlags()).toEqual([false, true]);

  act(() => jest.advanceTimersByTime(2000));
  expect(getTrackingFlags()).toEqual([false, false]);
});

test('does not render an unchanged marker again, but calls its latest onPress', async () => {
  const [staleHandler, latestHandler] = [jest.fn(), jest.fn()];
  await renderMap({ markers: [{ ...createPinMarker(BRIDGE), onPress: staleHandler }] });
  const renderMarker = jest.spyOn(Marker.prototype, 'render');

  screen.rerender(<TestMap markers={[{ ...createPinMarker(BRIDGE), onPress: latestHandler }]} />);
  getNativeProps('anchor')[0].onPress({});

  expect(renderMarker).not.toHaveBeenCalled();
  expect(staleHandler).not.toHaveBeenCalled();
  expect(latestHandler).toHaveBeenCalledTimes(1);
});

test('reports a press on the map, and ignores one that bubbles from a marker', async () => {
  const onPress = jest.fn();
  await renderMap({ onPress });

  await emitMapEvent('press', { action: 'marker-press', coordinate: BRIDGE_COORDINATE });
  await emitMapEvent('press', { coordinate: MARKET_COORDINATE });

  expect(onPress.mock.calls).toEqual([[{ lat: MARKET.lat, lng: MARKET.lng }]]);
});

test('draws the route line through two or more points', async () => {
  await renderMap({ routePoints: [BRIDGE] });
  expect(getNativeProps('coordinates')).toEqual([]);

  screen.rerender(<TestMap routePoints={[BRIDGE, MARKET]} />);

  expect(getNativeProps('coordinates')).toMatchObject([
    { coordinates: [BRIDGE_COORDINATE, MARKET_COORDINATE], strokeColor: mapColors.route },
  ]);
});

test('draws the radius circle on a static map', async () => {
  await renderMap({ isStatic: true, circle: { center: BRIDGE, radiusMeters: 1500 } });

  expect(getNativeProps('radius')).toMatchObject([
    { center: BRIDGE_COORDINATE, radius: 1500, fillColor: mapColors.circleFill },
  ]);
  expect(screen.getByTestId('map').props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
  });
});
