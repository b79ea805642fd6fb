import { locationFieldsSchema } from '@setward/domain/schemas/catalog';
import { buildSearchFields } from '@setward/domain/search';
import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { createAppError } from '../../core/errors';
import {
  advanceTime,
  createMemberBackend,
  createTestApp,
  renderApp,
} from '../../testing/createTestApp';

const LINK_COUNT = 824;

function createLocation(id, name, state) {
  const fields = locationFieldsSchema.parse({ name, lat: 51.5, lng: -0.5 });
  return { ...fields, ...buildSearchFields([name]), id, state, popularity: 0, updated_at: 1000 };
}

const RECORDS = {
  locations: [
    createLocation('L1', 'Pinewood Studios', 'published'),
    createLocation('L2', 'Pine Ridge', 'draft'),
    createLocation('L3', 'Old Ridge', 'draft'),
  ],
  location_shows: range(LINK_COUNT).map((index) => ({
    id: `L1_S${index}`,
    location_id: 'L1',
    scene_note: '',
    show: { id: `S${index}`, title: `Film ${index}`, media_type: 'movie', popularity: 0 },
  })),
};

async function openScreen(name, params, role = 'curator') {
  const backend = createMemberBackend(RECORDS, { role });
  backend.callFunction = jest.fn(async () => ({}));
  const app = await createTestApp({ backend });
  await renderApp(app, name, params);
  return { ...app, callFunction: backend.callFunction };
}

async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await advanceTime(500);
}

async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(500);
  await advanceTime(500);
}

test('shows a member none of the locations', async () => {
  await openScreen('Admin', {}, 'member');
  expect(screen.getByText(/curators/i)).toBeVisible();
  expect(screen.queryByText('Pine Ridge')).toBeNull();
});

test('combines the search text with the state filter', async () => {
  const getNames = () => screen.getAllByText(/Ridge|Studios/).map(({ props }) => props.children);
  await openScreen('Admin');
  await enterText('Search by name', 'PINE');
  expect(getNames()).toEqual(['Pine Ridge', 'Pinewood Studios']);
  await pressText('Drafts');
  expect(getNames()).toEqual(['Pine Ridge']);
  await enterText('Search by name', 'ridge ol');
  expect(getNames()).toEqual(['Old Ridge']);
});

test('mounts 5 of 824 links and saves all of them', async () => {
  const { callFunction } = await openScreen('LocationEditor', { locationId: 'L1' });
  callFunction.mockResolvedValue(RECORDS.locations[0]);
  expect(screen.getAllByLabelText('Scene')).toHaveLength(5);
  await enterText('Search these titles', 'film 700');
  await enterText('Scene', 'The volcano lair.');
  await enterText('Search these titles', '');
  await pressText('Save');

  const [, { links }] = callFunction.mock.lastCall;
  expect(links).toHaveLength(LINK_COUNT);
  expect(links[700]).toMatchObject({ show_id: 'S700', scene_note: 'The volcano lair.' });
});

test('keeps the text and the location id through a failed save and a disconnection', async () => {
  const { callFunction, setConnected } = await openScreen('LocationEditor');
  callFunction.mockClear().mockRejectedValue(createAppError('unavailable', null, 'No reply'));
  await enterText('Name', 'Old Lighthouse');
  await pressText('Save');
  expect(screen.getByText(/^Enter latitude and longitude/)).toBeVisible();
  expect(callFunction).not.toHaveBeenCalled();

  await enterText('Coordinates', '58.5, -6.26');
  await pressText('Save');
  expect(screen.getByText(/We couldn’t reach Setward/)).toBeVisible();
  await setConnected(false);
  expect(screen.getByLabelText('Save')).toBeDisabled();
  await setConnected(true);
  await advanceTime(500);
  await pressText('Save');

  const [firstCall, secondCall] = callFunction.mock.calls;
  expect(firstCall[1].fields.name).toBe('Old Lighthouse');
  expect(secondCall).toEqual(firstCall);
});

test('saves the merged text before it publishes after a conflict', async () => {
  const { callFunction, services } = await openScreen('LocationEditor', { locationId: 'L2' });
  const fields = { city: 'Iver', updated_at: 2000 };
  services.backend.applyServerChange({ collection: 'locations', id: 'L2', fields });
  callFunction
    .mockResolvedValue({ ...RECORDS.locations[1], updated_at: 3000 })
    .mockRejectedValueOnce(createAppError('failed-precondition', 'edit_conflict', 'Stale version'));
  await enterText('Story', 'My story.');
  for (const label of ['Save', 'Back to the editor', 'Preview and publish', 'Publish']) {
    await pressText(label);
  }
  expect(callFunction.mock.calls.slice(-2).map(([name, data]) => [name, data])).toMatchObject([
    ['saveLocation', { expected_updated_at: 2000, fields: { city: 'Iver', story: 'My story.' } }],
    ['setLocationState', { expected_updated_at: 3000, state: 'published' }],
  ]);
});

test('offers entry by hand while TMDB is unavailable, and restores a removed link', async () => {
  const { callFunction } = await openScreen('LocationEditor');
  callFunction.mockRejectedValue(createAppError('unavailable', 'tmdb_unavailable', 'Status 503'));
  await pressText('Add a film or series');
  await enterText('Search films and series', 'The Keeper');
  expect(screen.getByText(/The film database/)).toBeOnTheScreen();
  await pressText('Enter a title by hand');
  await pressText('Add');
  await enterText('Scene', 'A storm.');
  fireEvent.press(screen.getByLabelText('Remove The Keeper'));
  await advanceTime(500);
  expect(screen.queryByLabelText('Scene')).toBeNull();
  await pressText('Undo');
  expect(screen.getByLabelText('Scene')).toHaveDisplayValue('A storm.');
});

test('keeps a report in the queue when resolving it fails', async () => {
  const { callFunction } = await openScreen('Admin');
  const group = {
    id: 'location/L1',
    state: 'open',
    target_type: 'location',
    target_id: 'L1',
    target: RECORDS.locations[0],
    reported_at: 1000,
    reason_counts: { wrong_info: 2 },
  };
  callFunction.mockImplementation(async (name) => {
    if (name === 'resolveReport') {
      throw createAppError('unavailable', 'server_busy', 'Transaction aborted');
    }
    return { records: [group], next_cursor: null };
  });
  await pressText('Reports');
  await pressText('Mark as fixed');
  expect(screen.getByText(/Setward is busy/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Mark as fixed')).toBeEnabled();
});
