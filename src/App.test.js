import { MAP_SIZE } from './testing/mockNativeMap';
import { toLocationSummary } from '@setward/domain/summaries';
import { act, screen } from '@testing-library/react-native';
import pickBy from 'lodash/pickBy';
import { createAdapters } from './adapters/createAdapters';
import { parseSettings } from './adapters/settings';
import { device } from './adapters/testing/startAlertApp';
import { navigationRef } from './core/navigation';
import { collectFeatureValues } from './featureRegistry';
import { createPostRecord } from './features/community/testing/createPostRecord';
import { buildTestCatalog, createTestPin } from './features/map/testing/buildTestCatalog';
import {
  advanceTime,
  createMemberBackend,
  createTestApp,
  renderApp,
  TEST_UID,
} from './testing/createTestApp';

jest.mock('expo-location');
jest.mock('expo-notifications', () => require('./adapters/testing/notificationsMock'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const SHOW = {
  id: 'skyfall',
  title: 'Skyfall',
  year: 2012,
  media_type: 'movie',
  poster_url: null,
  popularity: 1,
};
const LOCATION = createTestPin('Tower Bridge', 51.5055, -0.0754, {
  story: 'A bascule bridge.',
  fun_facts: ['It opens for ships.'],
  tourist_info: { hours: 'Daytime', access: 'Public', best_time: 'Dusk', fee: 'Free' },
  photos: ['https://media.setward.test/bridge.jpg'],
  photo_credits: ['Alex'],
  aliases: [],
  updated_at: 1,
});
const OTHER_LOCATION = { ...LOCATION, ...createTestPin('Big Ben', 51.5007, -0.1246) };
const OWNED = { user_id: TEST_UID, created_at: 1, updated_at: 1 };
const RECORDS = {
  ...buildTestCatalog([LOCATION, OTHER_LOCATION]),
  shows: [
    {
      ...SHOW,
      location_count: 1,
      country_codes: ['GB'],
      overview: '',
      genres: [],
      cast: [],
      crew: [],
      translations: {},
    },
  ],
  location_shows: [
    {
      id: 'link',
      location_id: LOCATION.id,
      show_id: SHOW.id,
      state: 'published',
      scene_note: 'The chase.',
      location: toLocationSummary(LOCATION),
      show: SHOW,
    },
  ],
  favorites: [{ ...OWNED, id: `${TEST_UID}_${LOCATION.id}`, location_id: LOCATION.id }],
  watchlist: [{ ...OWNED, id: `${TEST_UID}_${SHOW.id}`, show_id: SHOW.id }],
  routes: [
    { ...OWNED, id: 'route', name: 'River walk', stop_ids: [LOCATION.id, OTHER_LOCATION.id] },
  ],
  journeys: [
    {
      ...OWNED,
      id: 'journey',
      title: 'Spy day',
      area: 'London',
      days: 1,
      pace: 'relaxed',
      interests: [],
      is_saved: true,
      plan: [
        {
          day: 1,
          stops: [LOCATION, OTHER_LOCATION].map(({ id }) => ({
            location_id: id,
            note: 'Look up.',
          })),
        },
      ],
    },
  ],
  posts: [createPostRecord(1, TEST_UID, { location_id: LOCATION.id })],
};
const PATH_PARAMS = {
  locationId: LOCATION.id,
  showId: SHOW.id,
  profileId: TEST_UID,
  routeId: 'route',
  journeyId: 'journey',
  relation: 'followers',
  document: 'terms',
};

// A map mounts once its container has a size, and draws its markers once it is ready.
async function emitNativeEvents() {
  for (const propName of ['onLayout', 'onLayout', 'onMapReady']) {
    await advanceTime(500);
    const views = screen.UNSAFE_root.findAll(
      ({ type, props }) => typeof type === 'string' && props[propName],
    );
    await act(async () =>
      views.forEach((view) =>
        view.props[propName]({ nativeEvent: { layout: MAP_SIZE }, persist() {} }),
      ),
    );
  }
  await advanceTime(500);
}

test('every screen mounts with the production adapters', async () => {
  const consoleError = jest.spyOn(console, 'error');
  device.permissions.foreground = { granted: true };
  const adapters = createAdapters(
    parseSettings({
      firebase: { apiKey: 'test', projectId: 'demo-test', appId: 'test' },
      publicBaseUrl: 'https://links.setward.test',
      contactEmail: 'hello@setward.test',
    }),
  );
  const reportError = jest.spyOn(adapters.crashReporter, 'reportError');
  // Only the network is replaced; the browser tests run the production backend.
  const backend = createMemberBackend(RECORDS, { role: 'curator', terms_accepted_at: 1 });
  backend.callFunction = () => new Promise(() => {});
  await renderApp(await createTestApp({ ...adapters, backend }));

  const tabStacks = collectFeatureValues('tab').map(({ name }) => [
    name,
    [{ name: 'Tabs', params: { screen: name } }],
  ]);
  const screenStacks = collectFeatureValues('screens').map(({ name, path }) => [
    name,
    [
      { name: 'Tabs' },
      { name, params: pickBy(PATH_PARAMS, (value, key) => path.includes(`:${key}`)) },
    ],
  ]);
  for (const [name, routes] of [...tabStacks, ...screenStacks]) {
    await act(async () => backend.setUser(name === 'SignIn' ? null : { uid: TEST_UID }));
    await act(async () => navigationRef.reset({ routes }));
    await emitNativeEvents();

    expect({ name, errors: reportError.mock.calls }).toEqual({ name, errors: [] });
    expect(navigationRef.getCurrentRoute().name).toBe(name);
    expect(screen.getAllByRole('button')).not.toHaveLength(0);
  }
  expect(consoleError).not.toHaveBeenCalled();
});
