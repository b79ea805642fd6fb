import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(onChange) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((eventName) =>
    Keyboard.addListener(eventName, onChange),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getKeyboardHeight() {
  return Keyboard.isVisible() ? Keyboard.metrics().height : 0;
}

/** Returns the height of the on-screen keyboard, or 0 while it is hidden. */
export function useKeyboardHeight() {
  return useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
}
