import { MAX_FOLLOWING_COUNT } from '@setward/domain/community';
import { buildAccountDocuments } from '@setward/domain/users';
import { act, fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { RefreshControl } from 'react-native';
import {
  advanceTime,
  createMemberBackend,
  createTestApp,
  renderApp,
  TEST_UID,
  pressButton,
} from '../../testing/createTestApp';
import { selectDrafts } from './communitySelectors';
import { createPostRecord } from './testing/createPostRecord';

const COMPOSE_PARAMS = { draftId: '3f0c1d52-7a4e-4b8e-9a51-0d2f6c1b7e11' };
const AUTHOR = { ...buildAccountDocuments('en', 0).profile, id: 'mika', display_name: 'Mika' };

async function openScreen(name, params, records, userFields) {
  const backend = createMemberBackend({ profiles: [AUTHOR], ...records }, userFields);
  const app = await createTestApp({ backend });
  await renderApp(app, name, params);
  return { ...app, backend };
}

test('Recent collapses long text, and holds a new post back until pull to refresh', async () => {
  const posts = [createPostRecord(1, 'mika', { text: `${'A long walk. '.repeat(30)}The end.` })];
  const { backend } = await openScreen('Tabs', { screen: 'Community' }, { posts });
  expect(screen.queryByText(/The end/)).toBeNull();
  await pressButton('Read more');
  expect(screen.getByText(/The end/)).toBeOnTheScreen();

  const fields = createPostRecord(2, 'mika');
  await act(() =>
    backend.writeChange({ operation: 'set', collection: 'posts', id: fields.id, fields }),
  );
  expect(screen.getByText('Show new posts')).toBeOnTheScreen();
  expect(screen.queryByText('Post 2')).toBeNull();

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(500);
  expect(screen.getByText('Post 2')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

test('Follow states the limit and writes nothing at MAX_FOLLOWING_COUNT', async () => {
  const follows = range(MAX_FOLLOWING_COUNT).map((index) => ({
    id: `${TEST_UID}_followee-${index}`,
    follower_id: TEST_UID,
    followee_id: `followee-${index}`,
  }));
  const { backend } = await openScreen('Profile', { profileId: 'mika' }, { follows });
  await pressButton('Follow');
  expect(screen.getByText(/You follow 500 people/)).toBeOnTheScreen();
  expect(backend.findRecords({ collection: 'follows' })).toHaveLength(MAX_FOLLOWING_COUNT);
});

test('Compose keeps oversized text as a draft and does not publish it', async () => {
  const { store, backend } = await openScreen(
    'Compose',
    COMPOSE_PARAMS,
    {},
    { terms_accepted_at: 1 },
  );
  const callFunction = jest.spyOn(backend, 'callFunction');
  const text = 'a'.repeat(2001);
  fireEvent.press(screen.getByText('Story'));
  fireEvent.changeText(screen.getByLabelText('Your story'), text);
  await pressButton('Publish');
  expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
  expect(callFunction).not.toHaveBeenCalled();
  expect(selectDrafts(store.getState())).toMatchObject([{ kind: 'story', text }]);
});

test('Compose disables Publish for a suspended member and gives the reason', async () => {
  await openScreen('Compose', COMPOSE_PARAMS, {}, { is_suspended: true });
  expect(screen.getByText(/suspended your account/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('MyPosts tells the author that a post is hidden, and Undo cancels its deletion', async () => {
  const posts = [createPostRecord(1, TEST_UID, { state: 'hidden' })];
  const { backend } = await openScreen('MyPosts', undefined, { posts });
  await pressButton('Post options');
  await pressButton('Delete post');
  expect(screen.queryByText('Post 1')).toBeNull();
  await pressButton('Undo');
  await advanceTime(10_000);
  expect(screen.getByText(/Hidden after reports/)).toBeOnTheScreen();
  expect(backend.findRecords({ collection: 'posts' })).toEqual(posts);
});
