import { locationFieldsSchema, showFieldsSchema } from '@setward/domain/schemas/catalog';
import { toLocationSummary, toShowSummary } from '@setward/domain/summaries';
import { act, screen } from '@testing-library/react-native';
import { navigateTo } from '../../core/navigation';
import { createAppError } from '../../core/errors';
import { i18n } from '../../i18n/i18n';
import {
  advanceTime,
  createMemberBackend,
  createTestApp,
  renderApp,
  pressButton,
} from '../../testing/createTestApp';

const LOCATION = {
  ...locationFieldsSchema.parse({ name: 'Old Bank', story: 'Built in 1901.', lat: 51, lng: 0 }),
  id: 'L1',
  state: 'published',
  media_types: ['movie'],
  show_titles: ['The Vault'],
  show_count: 1,
};
const FILM = {
  ...showFieldsSchema.parse({ title: 'The Vault', media_type: 'movie', tmdb_id: 605 }),
  id: 'film',
  overview: '',
  genres: [],
  cast: [],
  crew: [],
  cached_at: null,
  location_count: 1,
  country_codes: [],
};
const SERIES = { ...FILM, id: 'series', title: 'Night Shift', media_type: 'tv', location_count: 0 };
const LINK = {
  id: 'L1_film',
  location_id: LOCATION.id,
  show_id: FILM.id,
  state: 'published',
  scene_note: 'The crew breaks in.',
  location: toLocationSummary(LOCATION),
  show: toShowSummary(FILM),
};

function createBackend(details) {
  const backend = createMemberBackend({
    locations: [LOCATION],
    shows: [FILM, SERIES],
    location_shows: [LINK],
  });
  backend.callFunction = jest.fn(async (name, data) => {
    if (name !== 'getShowDetails') {
      return {};
    }
    const spec = { collection: 'shows', id: data.show_id };
    const fields = { ...details, cached_at: Date.now() };
    backend.applyServerChange({ ...spec, operation: 'update', fields });
    return backend.getRecord(spec);
  });
  return backend;
}

async function rejectRequest() {
  throw createAppError('unavailable', null, 'The client is offline');
}

async function openScreen(app, name, params) {
  await act(async () => app.store.dispatch(navigateTo(name, params)));
  await advanceTime(500);
}

test.each([
  ['throw', rejectRequest],
  ['stay pending', () => new Promise(() => {})],
])('displays a viewed favorite after a restart when all reads %s', async (label, read) => {
  await renderApp(await createTestApp({ backend: createBackend() }), 'Location', {
    locationId: 'L1',
  });
  await pressButton('Add to favorites');
  screen.unmount();

  const backend = {
    ...createBackend(),
    getRecord: read,
    getRecords: read,
    listenToRecords: () => () => {},
  };
  const app = await createTestApp({ backend });
  await renderApp(app, 'Location', { locationId: 'L1' });

  expect(screen.getByText(LOCATION.story)).toBeOnTheScreen();
  expect(screen.getByText(LINK.scene_note)).toBeOnTheScreen();
  await openScreen(app, 'Favorites');
  expect(screen.getByText(LOCATION.name)).toBeOnTheScreen();
});

test('lists a film and a series with the same tmdb_id separately in the watchlist', async () => {
  const app = await createTestApp({ backend: createBackend() });
  await renderApp(app);
  for (const { id } of [FILM, SERIES]) {
    await openScreen(app, 'Show', { showId: id });
    await pressButton('Add to watchlist');
  }
  await openScreen(app, 'Watchlist');

  expect(screen.getByText(FILM.title)).toBeOnTheScreen();
  expect(screen.getByText(SERIES.title)).toBeOnTheScreen();
});

test('keeps the locations when getShowDetails fails, and calls it again on reconnect', async () => {
  const backend = createBackend({ overview: 'A heist.' });
  const app = await createTestApp({ backend });
  await renderApp(app);
  backend.callFunction.mockImplementationOnce(rejectRequest);
  await openScreen(app, 'Show', { showId: FILM.id });
  await advanceTime(500);
  expect(screen.getByText(/cast and crew aren’t available/)).toBeOnTheScreen();
  expect(screen.getByText(LINK.scene_note)).toBeOnTheScreen();

  await app.setConnected(false);
  await app.setConnected(true);
  await advanceTime(500);
  expect(screen.getByText('A heist.')).toBeOnTheScreen();
});

test('displays the English overview when the Japanese overview is empty', async () => {
  const translations = { ja: { title: '金庫', overview: '' } };
  const app = await createTestApp({
    backend: createBackend({ overview: 'A heist.', translations }),
  });
  await renderApp(app, 'Show', { showId: FILM.id });
  await act(() => i18n.changeLanguage('ja'));
  await advanceTime(500);

  expect(screen.getByRole('heading', { name: '金庫' })).toBeOnTheScreen();
  expect(screen.getByText('A heist.')).toBeOnTheScreen();
});
