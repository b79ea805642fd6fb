import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOCALES } from '@setward/domain/enums';
import { runExpo } from '../../dev/stack/runExpo.js';

const config = JSON.parse((await runExpo(['config', '--type', 'introspect', '--json'])).stdout);
const { android, ios } = config._internal.modResults;

test('requests only the Android permissions that the app uses', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  assert.deepEqual(permissions.sort(), [
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BILLING',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('has a distinct text in every locale for each iOS permission, and no other permission', () => {
  // expo-dev-client adds NSLocalNetworkUsageDescription and strips it from release builds.
  const keys = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  assert.deepEqual(keys.sort(), [
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of keys) {
    const texts = LOCALES.map((locale) => config.locales[locale].ios[key]).filter(Boolean);
    assert.equal(new Set(texts).size, LOCALES.length, key);
  }
  assert.ok(ios.infoPlist.UIBackgroundModes.includes('location'));
});

test("raises Android's AsyncStorage limit", () => {
  const { value } = android.gradleProperties.find(
    ({ key }) => key === 'AsyncStorage_db_size_in_MB',
  );
  assert.ok(Number(value) > 6);
});
