import NetInfo from '@react-native-community/netinfo';
import { buildSearchFields } from '@setward/domain/search';
import { DAY_MS } from '@setward/domain/time';
import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { createNetworkMonitor } from '../../adapters/createNetworkMonitor';
import { createAppError } from '../../core/errors';
import { navigationRef } from '../../core/navigation';
import { advanceTime, renderApp, TEST_UID, pressButton } from '../../testing/createTestApp';
import { createPlanApp, getStopIds } from '../routes/testing/createPlanApp';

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
  const app = await createPlanApp({ areas: [AREA] }, adapters);
  await renderApp(app, 'JourneyGenerator');
  await pressButton(/Choose a city or area/);
  await pressButton(/London/);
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
