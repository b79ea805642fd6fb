import { importCatalog } from '../../functions/src/catalog/importCatalog.js';
import { readCatalogDirectory } from '../../scripts/import/readCatalogDirectory.js';
import { ROOT_DIRECTORY } from '../stack/environment.js';
import { getLocationArtworkUrls } from './artworkUrls.js';

const PHOTO_COUNT = 3;

/** Development contacts no outside host, so drawn pictures replace the catalog's photo URLs. */
function replacePhotos(location, locationIndex) {
  const photos = getLocationArtworkUrls(location, PHOTO_COUNT, locationIndex);
  return { ...location, photos, photo_credits: photos.map(() => 'Setward') };
}

export async function seedCatalog(services) {
  const locations = await readCatalogDirectory(`${ROOT_DIRECTORY}catalog`);
  const keepsPhotos = process.env.SETWARD_CATALOG_PHOTOS === '1';
  await importCatalog(services, keepsPhotos ? locations : locations.map(replacePhotos), {
    shouldPublish: true,
  });
}
