import { saveLocationSchema, setLocationStateSchema } from '@setward/domain/schemas/admin';
import difference from 'lodash/difference.js';
import { saveLocation as writeLocation } from '../catalog/saveLocation.js';
import { setLocationState as writeLocationState } from '../catalog/setLocationState.js';
import { defineCallable } from '../core/defineCallable.js';

/** Deletes a catalog upload that no location uses. A failure is logged, not thrown. */
async function removeUnusedPhoto({ db, mediaStore, logger }, url) {
  if (mediaStore.parseUrl(url)?.directory !== 'catalog') {
    return;
  }
  try {
    const query = db.collection('locations').where('photos', 'array-contains', url).limit(1);
    if ((await query.select().get()).empty) {
      await mediaStore.removeUrl(url);
    }
  } catch (error) {
    logger.warn(`The unused photo ${url} was not removed: ${error.message}`);
  }
}

/** Replies with the location. A new `location_id` creates a draft. */
export const saveLocation = defineCallable({
  access: 'curator',
  schema: saveLocationSchema,
  async handle(context, { location_id: locationId, expected_updated_at, fields, links }) {
    const previous = await context.db.doc(`locations/${locationId}`).get();
    const location = await writeLocation(context, {
      locationId,
      fields,
      links,
      expectedUpdatedAt: expected_updated_at,
      curatorId: context.uid,
    });
    const removedUrls = difference(previous.get('photos'), location.photos);
    await Promise.all(removedUrls.map((url) => removeUnusedPhoto(context, url)));
    return location;
  },
});

/** Replies with the location. */
export const setLocationState = defineCallable({
  access: 'curator',
  schema: setLocationStateSchema,
  handle: (context, { location_id: locationId, expected_updated_at: expectedUpdatedAt, state }) =>
    writeLocationState(context, { locationId, state, expectedUpdatedAt, curatorId: context.uid }),
});
