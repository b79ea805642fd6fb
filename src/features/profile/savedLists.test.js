import AsyncStorage from '@react-native-async-storage/async-storage';
import { getShowId } from '@setward/domain/catalogIds';
import { buildSearchFields } from '@setward/domain/search';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { Image } from 'expo-image';
import times from 'lodash/times';
import { createAppError } from '../../core/errors';
import {
  advanceTime,
  createMemberBackend,
  createTestApp,
  pressButton,
  renderApp,
} from '../../testing/createTestApp';
import { toggleFavorite } from '../favorites/favoriteActions';
import { selectFavoriteIds, selectFavoriteLocations } from '../favorites/favoriteSelectors';
import { toggleWatchlistItem } from '../watchlist/watchlistActions';

jest.mock('expo-haptics');

function createLocation(id, name) {
  return {
    id,
    name,
    story: `The story of ${name}.`,
    state: 'published',
    lat: 51.5,
    lng: -0.1,
    city: 'London',
    country_code: 'GB',
    category: 'bridge',
    is_visitable: true,
    photos: [],
    photo_credits: [],
    fun_facts: [],
    tourist_info: {},
    media_types: [],
    show_titles: [],
    show_count: 0,
  };
}

const LOCATIONS = [createLocation('L1', 'Tower Bridge'), createLocation('L2', 'Lambeth Bridge')];

async function createAppWithItems(records, actions) {
  const backend = createMemberBackend(records);
  const app = await createTestApp({ backend });
  for (const action of actions) {
    app.store.dispatch(action);
    await advanceTime(1000);
  }
  return { app, backend };
}

test('shows a favorite and its page after a restart in which reads throw or return no rows', async () => {
  await createAppWithItems({ locations: LOCATIONS }, LOCATIONS.map(toggleFavorite));
  const backend = {
    ...createMemberBackend(),
    getRecord: () => Promise.reject(createAppError('unavailable', null, 'The client is offline')),
    getRecords: async () => [],
    listenToRecords: () => () => {},
  };
  const restartedApp = await createTestApp({ backend, isConnected: false });
  await renderApp(restartedApp, 'Favorites');
  expect(screen.getByText('Available offline')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: /Tower Bridge/ }));
  await advanceTime(500);
  await advanceTime(500);

  expect(screen.getByText('The story of Tower Bridge.')).toBeOnTheScreen();
  expect(selectFavoriteIds(restartedApp.store.getState())).toEqual(['L2', 'L1']);
});

test('labels an unpublished favorite, and deletes it only after the Undo timeout', async () => {
  const { app, backend } = await createAppWithItems({}, [toggleFavorite(LOCATIONS[0])]);
  await renderApp(app, 'Favorites');
  expect(screen.getByText('Tower Bridge')).toBeOnTheScreen();
  expect(screen.getByText('No longer available')).toBeOnTheScreen();

  selectionAsync.mockClear();
  await act(async () => fireEvent.press(screen.getByLabelText('Remove from favorites')));
  await advanceTime(1000);
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByText('No favorites yet')).toBeOnTheScreen();
  expect(backend.findRecords({ collection: 'favorites' })).toHaveLength(1);

  await advanceTime(5000);
  expect(backend.findRecords({ collection: 'favorites' })).toEqual([]);
});

test('downloads the favorites that follow an unavailable one on a new device', async () => {
  const locations = times(12, (index) => createLocation(`L${index}`, `Bridge ${index}`));
  const actions = [...locations, createLocation('deleted', 'Old Bridge')].map(toggleFavorite);
  const { backend } = await createAppWithItems({ locations }, actions);
  await AsyncStorage.clear();
  const { store } = await createTestApp({ backend });
  await advanceTime(1000);

  expect(selectFavoriteLocations(store.getState()).map(({ name }) => name)).toEqual([
    undefined,
    ...locations.map(({ name }) => name).reverse(),
  ]);
});

test("downloads a favorite's photos without a restart once the media server answers", async () => {
  const location = { ...LOCATIONS[0], photos: ['https://media.setward.test/catalog/a.jpg'] };
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(false);
  const { app } = await createAppWithItems({ locations: [location] }, [toggleFavorite(location)]);
  const getSavedLocation = () => selectFavoriteLocations(app.store.getState())[0];
  expect(getSavedLocation()).toMatchObject({ is_downloaded: true, has_images: false });

  prefetch.mockResolvedValue(true);
  await advanceTime(60_000);
  expect(prefetch).toHaveBeenLastCalledWith(location.photos, 'disk');
  expect(getSavedLocation().has_images).toBe(true);
});

test('lists a movie and a series with the same tmdb_id separately', async () => {
  const shows = [
    { title: 'The Matrix Revolutions', year: 2003, media_type: 'movie' },
    { title: 'Sabrina, the Teenage Witch', year: 1996, media_type: 'tv' },
  ].map((show) => ({ ...show, id: getShowId(show), tmdb_id: 605, location_count: 1 }));
  const { app, backend } = await createAppWithItems({ shows }, shows.map(toggleWatchlistItem));
  await renderApp(app, 'Watchlist');

  expect(screen.getByText('The Matrix Revolutions')).toBeOnTheScreen();
  expect(screen.getByText('Sabrina, the Teenage Witch')).toBeOnTheScreen();
  expect(backend.findRecords({ collection: 'watchlist' })).toHaveLength(2);
});

test('adds a show to an empty watchlist from "Add a film or series"', async () => {
  const show = {
    id: 'show-1',
    title: 'Skyfall',
    media_type: 'movie',
    location_count: 2,
    popularity: 9,
  };
  const { app, backend } = await createAppWithItems(
    { shows: [{ ...show, ...buildSearchFields([show.title]) }] },
    [],
  );
  await renderApp(app, 'Watchlist');

  await pressButton('Add a film or series');
  await pressButton(/Skyfall/);

  expect(screen.getByLabelText('Skyfall: show 2 locations on the map')).toBeOnTheScreen();
  expect(backend.findRecords({ collection: 'watchlist' })).toMatchObject([{ show_id: show.id }]);
});
