import { stackAddresses } from '../app/stackAddresses';
import { PENDING_STATUS } from '../basemap/basemapGrid';

const RETRY_DELAY_MS = 1000;

async function requestTile(url) {
  // Offline, the browser's HTTP cache stands in for the tile cache of the phone's map.
  const cache = navigator.onLine ? 'default' : 'force-cache';
  const response = await fetch(url, { cache, priority: 'low' });
  return response.ok && response.status !== PENDING_STATUS ? response.json() : null;
}

/** Requests a tile until the dev server supplies it. Resolves to null once `isNeeded()` is false. */
export async function loadBasemapTile({ z, x, y }, isNeeded) {
  do {
    const tile = await requestTile(`${stackAddresses.devServerUrl}/basemap/${z}/${x}/${y}`).catch(
      () => null,
    );
    if (tile) {
      return isNeeded() ? tile : null;
    }
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  } while (isNeeded());
  return null;
}
