import { createFakeBackend } from '../testing/createFakeBackend';

test('the fake backend throws on a query that has no index', async () => {
  await createFakeBackend().getRecords({
    collection: 'posts',
    where: [['kind', '==', 'story']],
    orderBy: [['rating', 'asc']],
  });
  expect(() => jest.runOnlyPendingTimers()).toThrow(/index/i);
});
