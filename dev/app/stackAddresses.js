import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { DEFAULT_PORTS, getAddresses } from '../addresses';

export const IS_BROWSER = Platform.OS === 'web';

const [host, port] = (IS_BROWSER ? window.location.host : Constants.expoConfig.hostUri).split(':');

/** The addresses of the stack that served this bundle. */
export const stackAddresses = getAddresses(Number(port) - DEFAULT_PORTS.app, host);
