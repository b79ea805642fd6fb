import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { createTestApp, pressButton, renderApp } from '../../testing/createTestApp';
import PhotoPager from './PhotoPager';
import { photoViewerOpened } from './photoViewerSlice';

const PHOTOS = [
  { url: 'https://media.setward.test/1.jpg' },
  { url: 'https://media.setward.test/2.jpg' },
];

test('ignores Next before the pager has a layout, and scrolls afterwards', async () => {
  const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex');
  const app = await createTestApp();
  await renderApp(app);
  await act(async () => app.store.dispatch(photoViewerOpened({ photos: PHOTOS })));

  await pressButton('Next photo');
  expect(scrollToIndex).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(PhotoPager).children[0], 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  await pressButton('Next photo');
  expect(scrollToIndex.mock.calls).toEqual([[{ index: 1 }]]);
});
