import { adminFeature } from './features/admin/feature';
import { alertsFeature } from './features/alerts/feature';
import { authFeature } from './features/auth/feature';
import { catalogFeature } from './features/catalog/feature';
import { communityFeature } from './features/community/feature';
import { favoritesFeature } from './features/favorites/feature';
import { journeysFeature } from './features/journeys/feature';
import { locationsFeature } from './features/locations/feature';
import { mapFeature } from './features/map/feature';
import { onboardingFeature } from './features/onboarding/feature';
import { premiumFeature } from './features/premium/feature';
import { profileFeature } from './features/profile/feature';
import { routesFeature } from './features/routes/feature';
import { settingsFeature } from './features/settings/feature';
import { showsFeature } from './features/shows/feature';
import { watchlistFeature } from './features/watchlist/feature';

/**
 * Every key of a feature definition is optional:
 *
 * - `tab`: `{ name, component, path, icon, labelKey }`; tabs appear in the order of this list
 * - `screens`: `[{ name, component, path }]`
 * - `slices`, and `persistedSlices`, whose state belongs to the device and survives a restart
 * - `commands`: action creators from defineCommand
 * - `getUserSpecs(uid)`: query specs of the user's collections, which are mirrored for offline use
 * - `selectSavedLocationIds`, `selectSavedShowIds`: memoized selectors of the pages kept offline
 * - `start({ store, services, startListening })`: runs while the entry point loads, before the
 *   stored state is restored, and also when a background task mounts no view
 * - `prepareSignOut()`: a thunk that is awaited while the user is still signed in
 * - `Overlay`: a component that is mounted once, above the screens
 */
const features = [
  authFeature,
  catalogFeature,
  onboardingFeature,
  mapFeature,
  communityFeature,
  journeysFeature,
  profileFeature,
  adminFeature,
  alertsFeature,
  favoritesFeature,
  locationsFeature,
  premiumFeature,
  routesFeature,
  settingsFeature,
  showsFeature,
  watchlistFeature,
];

/** Returns the values that the features define under `key`, as one array. */
export function collectFeatureValues(key) {
  return features.flatMap((feature) => feature[key] ?? []);
}
