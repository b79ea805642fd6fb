import { createFakeBackend } from '../../testing/createFakeBackend';
import {
  advanceTime,
  createMemberBackend,
  createTestApp,
  TEST_UID,
} from '../../testing/createTestApp';
import { searchResultChosen, selectRecentSearches } from './recentSearchesSlice';

const SEARCH_RESULT = { collection: 'areas', record: { id: 'paris', name: 'Paris' } };
const USER = { uid: TEST_UID, email: 'alex@setward.test' };

test.each([
  ['clears recent searches when the session ends', createMemberBackend, null, []],
  [
    'clears recent searches when the user changes',
    createMemberBackend,
    { ...USER, uid: 'user-2' },
    [],
  ],
  ['keeps recent searches when a guest signs in', createFakeBackend, USER, [SEARCH_RESULT]],
])('%s', async (title, createBackend, nextUser, expectedResults) => {
  const backend = createBackend();
  const { store } = await createTestApp({ backend });
  store.dispatch(searchResultChosen(SEARCH_RESULT));

  backend.setUser(nextUser);
  await advanceTime();
  expect(selectRecentSearches(store.getState())).toEqual(expectedResults);
});
