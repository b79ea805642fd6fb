// Lets the JavaScript of react-native-maps run without its native side. Import it before the library.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { UIManager } from 'react-native';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';

export const MAP_SIZE = { width: 390, height: 780 };

/** Delivers an event of the native map view, such as 'mapReady', to the library. */
export function emitMapEvent(name, nativeEvent) {
  return act(async () => fireEvent(screen.getByTestId('map'), name, { nativeEvent }));
}

export async function loadNativeMap() {
  await emitMapEvent('layout', { layout: MAP_SIZE });
  await emitMapEvent('mapReady');
}

/** Returns the props of each native view in the map that has the prop `propName`. */
export function getNativeProps(propName) {
  return screen
    .getByTestId('map')
    .findAll(({ type, props }) => typeof type === 'string' && propName in props)
    .map(({ props }) => props);
}
