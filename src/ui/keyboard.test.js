import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import Toast from 'react-native-toast-message';
import FormScrollView from './FormScrollView';
import ToastHost from './ToastHost';

const KEYBOARD_HEIGHT = 300;
const VIEWPORT_HEIGHT = 200;

function emitKeyboardEvent(eventName) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: KEYBOARD_HEIGHT } }));
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test.each([
  ['scrolls to a covered input', { top: 300, height: 120, offset: 0 }, [[{ y: 244 }]]],
  ['keeps the top of a tall input visible', { top: 300, height: 240, offset: 0 }, [[{ y: 300 }]]],
  ['does not scroll to a visible input', { top: 300, height: 48, offset: 250 }, []],
])('a form %s when the keyboard opens', (title, { top, height, offset }, expectedCalls) => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (ancestor, onSuccess) => onSuccess(0, top, 320, height),
  });
  render(<FormScrollView testID="form" />);
  const scrollTo = screen.UNSAFE_getByType(ScrollView).instance.scrollTo.mockClear();
  const form = screen.getByTestId('form');
  fireEvent(form, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireEvent.scroll(form, { nativeEvent: { contentOffset: { y: offset } } });

  emitKeyboardEvent('keyboardDidShow');
  expect(scrollTo.mock.calls).toEqual(expectedCalls);
});

test('toasts move above the keyboard while it is open', () => {
  render(<ToastHost />);
  const getBottomOffset = () => screen.UNSAFE_getByType(Toast).props.bottomOffset;
  const initialOffset = getBottomOffset();

  emitKeyboardEvent('keyboardDidShow');
  expect(getBottomOffset()).toBe(initialOffset + KEYBOARD_HEIGHT);
  emitKeyboardEvent('keyboardDidHide');
  expect(getBottomOffset()).toBe(initialOffset);
});
