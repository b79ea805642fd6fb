import { execa } from 'execa';
import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './environment.js';

export function runExpo(args, options) {
  return execa('expo', args, {
    cwd: ROOT_DIRECTORY,
    env: EXPO_ENVIRONMENT,
    preferLocal: true,
    ...options,
  });
}
