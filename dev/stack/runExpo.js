import { availableParallelism } from 'node:os';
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

/** Runs `expo export` on every core; Metro's default leaves one of two idle. */
export function runExpoExport(args, options) {
  return runExpo(['export', `--max-workers=${availableParallelism()}`, ...args], options);
}
