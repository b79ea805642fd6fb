import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, createTestApp, renderApp } from '../../testing/createTestApp';

test('opens on a fresh install and applies the selected language at once', async () => {
  await renderApp(await createTestApp());
  expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();

  fireEvent.press(screen.getByRole('radio', { name: '日本語' }));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'ゲストとして続ける' })).toBeOnTheScreen();
});
