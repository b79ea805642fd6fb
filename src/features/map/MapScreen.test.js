import { emitMapEvent, getNativeProps, loadNativeMap, MAP_SIZE } from '../../testing/mockNativeMap';
import { DAY_MS } from '@setward/domain/time';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import range from 'lodash/range';
import { BackHandler, Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import NativeMapView from '../../adapters/NativeMapView';
import { createAppError } from '../../core/errors';
import { navigateToTab } from '../../core/navigation';
import { createFakeBackend } from '../../testing/createFakeBackend';
import { advanceTime, createTestApp, renderApp } from '../../testing/createTestApp';
import { selectLastMapView } from '../catalog/mapViewSlice';
import { buildTestCatalog, createTestPin } from './testing/buildTestCatalog';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

const BRIDGE = createTestPin('Tower Bridge', 51.5055, -0.0754);
const HOSPITAL = createTestPin('Barts', 51.5177, -0.1005, { media_types: ['tv'] });
const LONDON_PINS = [
  BRIDGE,
  HOSPITAL,
  createTestPin('Concourse', 51.5322, -0.124),
  createTestPin('Platform', 51.5322, -0.124),
];
const LONDON_LABELS = ['2 locations', 'Barts', 'Tower Bridge'];
const LONDON_REGION = {
  latitude: 51.515,
  longitude: -0.1,
  latitudeDelta: 0.05,
  longitudeDelta: 0.066,
};

let animateCamera;
beforeEach(() => {
  animateCamera = jest.spyOn(MapView.prototype, 'animateCamera');
});
afterEach(() => jest.restoreAllMocks());

async function startMap({ pins = LONDON_PINS, ...adapters } = {}) {
  const app = await createTestApp({
    backend: createFakeBackend(buildTestCatalog(pins)),
    MapView: NativeMapView,
    ...adapters,
  });
  await renderApp(app, 'Tabs');
  fireEvent(screen.getByTestId('map-screen'), 'layout', { nativeEvent: { layout: MAP_SIZE } });
  await loadNativeMap();
  await advanceTime(500);
  return app;
}

async function showRegion(region) {
  await emitMapEvent('regionChangeComplete', { region });
  await advanceTime(500);
}

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(500);
}

function getMarker(label) {
  return within(screen.getByTestId('map')).getByLabelText(label);
}

function getMarkerLabels() {
  return getNativeProps('anchor')
    .map((props) => props.accessibilityLabel)
    .sort();
}

function expectCameraAt({ lat, lng }) {
  expect(animateCamera.mock.lastCall[0].center).toEqual({
    latitude: expect.closeTo(lat, 3),
    longitude: expect.closeTo(lng, 3),
  });
}

function typeQuery(text) {
  fireEvent(screen.getByRole('searchbox'), 'focus');
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

test('shows the pins on both sides of the antimeridian for a negative longitudeDelta', async () => {
  const { store } = await startMap({
    pins: [createTestPin('Hobbiton', -37.87, 175.68), createTestPin('Apia', -13.83, -171.76)],
  });

  await showRegion({ latitude: -30, longitude: 168, latitudeDelta: 50, longitudeDelta: -314 });

  expect(selectLastMapView(store.getState()).zoom).toBeCloseTo(3.58, 1);
  expect(getMarkerLabels()).toEqual(['Apia', 'Hobbiton']);
});

test('lists the locations of a cluster that share a point, and opens each one', async () => {
  await startMap();
  await showRegion(LONDON_REGION);

  for (const name of ['Concourse', 'Platform']) {
    await pressElement(getMarker('2 locations'));
    await pressElement(within(screen.getByLabelText('2 locations at this spot')).getByText(name));
    expect(within(screen.getByTestId('pin-card')).getByText(name)).toBeOnTheScreen();
    await emitMapEvent('press', { coordinate: LONDON_REGION });
  }
});

test('draws at most 80 markers for 500 pins, and none keeps tracking view changes', async () => {
  const pins = range(500).map((index) =>
    createTestPin(
      `Pin ${index}`,
      51.49 + (index % 25) * 0.002,
      -0.13 + Math.floor(index / 25) * 0.003,
    ),
  );
  await startMap({ pins });
  await showRegion(LONDON_REGION);
  await advanceTime(1000);

  const markers = getNativeProps('anchor');
  expect(markers.length).toBeGreaterThan(20);
  expect(markers.length).toBeLessThanOrEqual(80);
  expect(markers.filter((props) => props.tracksViewChanges)).toEqual([]);
});

test('renders no marker for a short pan, and only the selected marker for a tap', async () => {
  await startMap();
  await showRegion(LONDON_REGION);
  await advanceTime(1000);
  const renderMarker = jest.spyOn(Marker.prototype, 'render');

  await showRegion({ ...LONDON_REGION, longitude: -0.101 });
  expect(renderMarker).not.toHaveBeenCalled();

  await pressElement(getMarker('Tower Bridge'));
  expect(renderMarker.mock.contexts.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Tower Bridge',
  ]);
  expectCameraAt(BRIDGE);
});

test('restores a recent view, and prefers the position to an old one', async () => {
  const position = { lat: 48.8583, lng: 2.2945 };
  const positionProvider = {
    getPermission: async () => ({ granted: true }),
    watchPosition(listener) {
      listener(position);
    },
  };
  await startMap();
  await showRegion(LONDON_REGION);
  screen.unmount();

  await startMap({ positionProvider });
  expectCameraAt({ lat: LONDON_REGION.latitude, lng: LONDON_REGION.longitude });
  screen.unmount();

  jest.setSystemTime(Date.now() + DAY_MS);
  await startMap({ positionProvider });
  expectCameraAt(position);
});

test('shows and searches the cached pins after an offline restart', async () => {
  await startMap();
  await showRegion(LONDON_REGION);
  screen.unmount();

  await startMap({
    isConnected: false,
    backend: { ...createFakeBackend(), listenToRecords: jest.fn() },
  });
  expect(getMarkerLabels()).toEqual(LONDON_LABELS);

  typeQuery('BRIDGE tow');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await advanceTime(500);
  await advanceTime(500);
  expect(within(screen.getByTestId('pin-card')).getByText('Tower Bridge')).toBeOnTheScreen();
});

test('offers Retry when a tile fails to load', async () => {
  const backend = createFakeBackend(buildTestCatalog(LONDON_PINS));
  const getRecord = jest
    .spyOn(backend, 'getRecord')
    .mockRejectedValue(createAppError('unavailable', 'offline', 'Simulated failure'));
  await startMap({ backend });
  await showRegion(LONDON_REGION);
  expect(getMarkerLabels()).toEqual([]);

  getRecord.mockRestore();
  await pressElement(screen.getByRole('button', { name: 'Retry' }));

  expect(getMarkerLabels()).toEqual(LONDON_LABELS);
});

test('leads from an empty view to the nearest location that matches the filter', async () => {
  await startMap();
  await showRegion({ ...LONDON_REGION, longitude: 1 });
  await pressElement(screen.getByRole('checkbox', { name: 'Series' }));
  expect(screen.getByText('No filming locations here yet')).toBeOnTheScreen();

  await pressElement(screen.getByRole('button', { name: 'Show nearest' }));

  expectCameraAt(HOSPITAL);
});

test('opens the pin of the locationId route param', async () => {
  const { store } = await startMap();

  await act(async () => store.dispatch(navigateToTab('Map', { locationId: HOSPITAL.id })));
  await advanceTime(500);

  expect(within(screen.getByTestId('pin-card')).getByText('Barts')).toBeOnTheScreen();
  expectCameraAt(HOSPITAL);
});

if (Platform.OS === 'android') {
  test('Back closes the search, the list, the pin card and the show, one at a time', async () => {
    const handlers = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
    const pressBack = () => act(async () => [...handlers].reverse().some((handler) => handler()));
    const show = { id: 'skyfall', title: 'Skyfall', media_type: 'movie' };
    const link = { id: 'link', show_id: show.id, state: 'published', location: BRIDGE };
    const { store } = await startMap({
      backend: createFakeBackend({
        ...buildTestCatalog(LONDON_PINS),
        shows: [show],
        location_shows: [link],
      }),
    });
    await act(async () => store.dispatch(navigateToTab('Map', { showId: show.id })));
    await showRegion(LONDON_REGION);
    await pressElement(getMarker('Tower Bridge'));

    typeQuery('barts');
    await pressBack();
    expect(screen.queryByTestId('search-results')).toBeNull();

    await pressElement(screen.getByTestId('open-pin-list'));
    expect(screen.getByLabelText('1 location')).toBeOnTheScreen();
    await pressBack();
    expect(screen.queryByLabelText('1 location')).toBeNull();
    expect(screen.getByTestId('pin-card')).toBeOnTheScreen();

    await pressBack();
    expect(screen.queryByTestId('pin-card')).toBeNull();
    expect(screen.getByRole('checkbox', { name: 'Skyfall' })).toBeOnTheScreen();

    await pressBack();
    await advanceTime(500);
    expect(getMarkerLabels()).toEqual(LONDON_LABELS);
  });
}
