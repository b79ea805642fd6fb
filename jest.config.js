import { availableParallelism } from 'node:os';

// These packages ship ES modules or untranspiled React Native code.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'firebase',
  '@firebase',
  'supercluster',
  'kdbush',
  '@mapbox',
  'p-timeout',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    fakeTimers: { enableGlobally: true },
    roots: ['<rootDir>/src'],
    setupFilesAfterEnv: [
      '<rootDir>/src/testing/setupJest.js',
      '<rootDir>/dev/indexGuard/setupJest.js',
    ],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

export default {
  // Jest's default leaves one of two cores idle.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
  projects: [
    createProject('ios'),
    // The sync and i18n modules do not depend on the platform.
    { ...createProject('android'), testPathIgnorePatterns: ['/src/(sync|i18n)/'] },
  ],
};
