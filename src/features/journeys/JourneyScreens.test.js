import NetInfo from '@react-native-community/netinfo';
import { buildSearchFields } from '@setward/domain/search';
import { DAY_MS } from '@setward/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { createNetworkMonitor } from '../../adapters/createNetworkMonitor';
import { createAppError } from '../../core/errors';
import { navigationRef } from '../../core/navigation';
import { advanceTime, renderApp, TEST_UID, pressButton } from '../../testing/createTestApp';
import { mapViewChanged } from '../catalog/mapViewSlice';
import { buildTestCatalog, createTestPin } from '../map/testing/buildTestCatalog';
import { createPlanApp, getStopIds, LOCATIONS } from '../routes/testing/createPlanApp';

const AREA = {
  id: 'area-1',
  name: 'London',
  lat: 0,
  lng: 0,
  country_code: 'GB',
  location_count: 12,
  popularity: 9,
  ...buildSearchFields(['London']),
};

const SHOW = {
  id: 'show-1',
  title: 'Breaking Bad',
  media_type: 'tv',
  location_count: 3,
  popularity: 9,
  ...buildSearchFields(['Breaking Bad']),
};

function createJourney(stopNumbersByDay, fields) {
  return {
    id: 'journey-1',
    user_id: TEST_UID,
    title: 'Spies',
    area: 'London',
    days: stopNumbersByDay.length,
    pace: 'packed',
    is_saved: false,
    created_at: Date.now(),
    plan: stopNumbersByDay.map((stopNumbers, index) => ({
      day: index + 1,
      stops: getStopIds(...stopNumbers).map((id) => ({ location_id: id, note: 'Look up.' })),
    })),
    ...fields,
  };
}

async function replyWithJourney(functionName, { journey_id: id, days }) {
  return { ...createJourney([[1, 2]], { id, days }), locations: [] };
}

async function renderGenerator(adapters) {
  const app = await createPlanApp({ areas: [AREA], shows: [SHOW] }, adapters);
  await renderApp(app, 'JourneyGenerator');
  await pressButton(/Choose a city or area/);
  await pressButton(/London/);
  return app;
}

async function renderAreaPicker(adapters) {
  const catalog = buildTestCatalog([createTestPin('Big Ben', 51.5, -0.12)]);
  const app = await createPlanApp({ ...catalog, locations: LOCATIONS }, adapters);
  app.backend.callFunction.mockImplementation(replyWithJourney);
  await renderApp(app, 'JourneyGenerator');
  await pressButton(/Choose a city or area/);
  return app;
}

async function submitFirstGeneration() {
  await pressButton('Generate');
  await pressButton('Agree and continue');
}

async function renderJourney(stopNumbersByDay) {
  const app = await createPlanApp({ journeys: [createJourney(stopNumbersByDay)] });
  await renderApp(app, 'Journey', { journeyId: 'journey-1' });
  return app;
}

test('keeps Generate enabled while isInternetReachable is null, and sends nothing without consent', async () => {
  NetInfo.addEventListener.mockImplementationOnce((listener) =>
    listener({ isConnected: true, isInternetReachable: null }),
  );
  const { backend } = await renderGenerator({ networkMonitor: createNetworkMonitor() });
  expect(screen.getByRole('button', { name: 'Generate' })).toBeEnabled();

  await pressButton('Generate');
  await pressButton('Cancel');

  expect(backend.callFunction).not.toHaveBeenCalled();
});

test('repeats journey_id after a lost reply, and says when the plan has fewer days', async () => {
  const { backend } = await renderGenerator();
  backend.callFunction
    .mockRejectedValueOnce(Object.assign(new Error('internal'), { code: 'functions/internal' }))
    .mockImplementationOnce(replyWithJourney);

  await submitFirstGeneration();
  expect(screen.getByText(/We couldn’t reach Setward/)).toBeOnTheScreen();
  await pressButton('Generate');

  const [call, retry] = backend.callFunction.mock.calls;
  expect(call[1]).toMatchObject({
    journey_id: expect.any(String),
    area: 'London',
    days: 2,
    locale: 'en',
  });
  expect(retry).toEqual(call);
  expect(
    screen.getByText('We found enough filming locations here for only 1 day.'),
  ).toBeOnTheScreen();
});

test('"Near me" links to the settings when refused, and otherwise sends a rounded position', async () => {
  const positionProvider = {
    getPermission: async () => ({ granted: false }),
    requestPermission: jest
      .fn(async () => ({ granted: true }))
      .mockResolvedValueOnce({ granted: false }),
    getPosition: async () => ({ lat: 51.51234, lng: -0.13456 }),
    watchPosition: () => () => {},
    openSettings: jest.fn(async () => {}),
  };
  const { backend } = await renderAreaPicker({ positionProvider });

  await pressButton('Near me');
  await pressButton(/Open settings/i);
  expect(positionProvider.openSettings).toHaveBeenCalledTimes(1);
  await pressButton('Near me');
  expect(screen.getByText('Near me · London')).toBeOnTheScreen();
  await submitFirstGeneration();

  expect(backend.callFunction.mock.lastCall[1]).toMatchObject({
    area: 'London',
    lat: 51.51,
    lng: -0.13,
  });
});

test('"Center of the map" sends the center of the last view and suggests its shows', async () => {
  const { backend, store } = await renderAreaPicker();
  const bounds = { south: 51.4, west: -0.2, north: 51.6, east: 0 };
  act(() => {
    store.dispatch(mapViewChanged({ bounds, zoom: 11, viewedAt: Date.now() }));
  });

  await pressButton('Center of the map');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Skyfall' }));
  await submitFirstGeneration();

  expect(backend.callFunction.mock.lastCall[1]).toMatchObject({
    area: 'London',
    lat: 51.5,
    lng: -0.1,
    interests: ['Skyfall'],
  });
});

test('sends a show from "Add a film or series", and says when it is in unmatched_shows', async () => {
  const { backend } = await renderGenerator();
  backend.callFunction.mockImplementation(async (functionName, request) => ({
    ...(await replyWithJourney(functionName, request)),
    unmatched_shows: request.interests,
  }));

  await pressButton('Add a film or series');
  await pressButton(/Breaking Bad/);
  expect(screen.getByRole('checkbox', { name: 'Breaking Bad' })).toBeChecked();
  await submitFirstGeneration();

  expect(
    screen.getByText('We found no filming locations to visit here for Breaking Bad.'),
  ).toBeOnTheScreen();
});

test('opens Premium when the server reports journey_limit', async () => {
  const { backend } = await renderGenerator();
  const availableAt = Date.now() + DAY_MS;
  backend.callFunction.mockRejectedValue(
    createAppError('resource-exhausted', 'journey_limit', 'The plan allows 3 journeys', {
      available_at: availableAt,
    }),
  );

  await submitFirstGeneration();

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Premium',
    params: { reason: 'journeys', availableAt },
  });
});

test('announces a journey that arrives after the user has left the generator', async () => {
  const { backend } = await renderGenerator();
  backend.callFunction.mockImplementation(async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, 20_000));
    return replyWithJourney(...args);
  });

  await submitFirstGeneration();
  await advanceTime(16_000);
  expect(screen.getByText(/You can keep browsing/)).toBeOnTheScreen();
  await pressButton('Back');
  await advanceTime(4000);
  await pressButton('View');

  expect(screen.getByRole('heading', { name: 'Spies' })).toBeOnTheScreen();
});

test('converts a journey of 10 stops to one route', async () => {
  const { backend } = await renderJourney([range(1, 6), range(6, 11)]);
  await pressButton('Make a route');
  expect(backend.callFunction.mock.calls).toMatchObject([
    ['saveRoute', { name: 'Spies', stop_ids: getStopIds(...range(1, 11)) }],
  ]);
  expect(screen.getByText('Route saved')).toBeOnTheScreen();
});

test('converts the selected day of a journey of 11 stops', async () => {
  const { backend } = await renderJourney([range(1, 6), range(6, 12)]);
  await pressButton('Make a route');
  await pressButton(/Day 2/);
  expect(backend.callFunction.mock.calls).toMatchObject([
    ['saveRoute', { name: 'Spies · Day 2', stop_ids: getStopIds(...range(6, 12)) }],
  ]);
});

test('renames, exports and deletes a journey', async () => {
  const { backend, services } = await renderJourney([
    [1, 2],
    [3, 4],
  ]);
  await pressButton('More actions');
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Journey name'), 'Our trip');
  await pressButton('Save');
  await pressButton('More actions');
  await pressButton(/Export as GPX/);
  expect(services.shareSheet.shareFile.mock.lastCall).toMatchObject([
    { fileName: 'Our-trip.gpx', contents: expect.stringContaining('<name>Day 2</name>') },
  ]);

  await pressButton('More actions');
  await pressButton('Delete');
  expect(backend.findRecords({ collection: 'journeys' })).toMatchObject([{ title: 'Our trip' }]);
  await advanceTime(6000);
  expect(backend.findRecords({ collection: 'journeys' })).toEqual([]);
});
