import { Image } from 'expo-image';
import { applyTimeout } from '../../../core/applyTimeout';
import { getCollectionSelector, selectUid } from '../../../sync/userDataSlice';
import { selectManifest } from '../manifestSlice';
import { mergeSavedRecord } from '../savedPages';
import { loadTileRecord } from './loadTileRecord';
import { getSavedLeafId } from './savedPageTypes';

const IMAGE_TIMEOUT_MS = 20_000;

async function prefetchImages(urls) {
  return (
    urls.length === 0 ||
    applyTimeout(Image.prefetch(urls, 'disk'), IMAGE_TIMEOUT_MS).catch(() => false)
  );
}

/** Stores the record, links, map tile and images of a location's or show's page on the device. */
export function downloadPage(pageType, id) {
  return async (dispatch, getState, { backend, cache, mediaStore }) => {
    const uid = selectUid(getState());
    const manifest = selectManifest(getState());
    const recordSpec = pageType.getRecordSpec(id);
    const linksSpec = pageType.getLinksSpec(id);

    function mergeFields(fields) {
      if (selectUid(getState()) === uid) {
        dispatch(mergeSavedRecord(pageType.collection, id, fields));
      }
    }

    const [record, links] = await Promise.all([
      backend.getRecord(recordSpec),
      backend.getRecords(linksSpec),
    ]);
    mergeFields(pageType.toSavedFields(record));
    const savedRecord = getCollectionSelector(pageType.collection)(getState())[id];
    const leafId = getSavedLeafId(manifest, savedRecord);
    const imageUrls = record ? pageType.getImageUrls(record, links).filter(Boolean) : [];
    const [isRecordStored, areLinksStored, hasImages] = await Promise.all([
      cache.setValue(recordSpec.cacheKey, record),
      cache.setValue(linksSpec.cacheKey, links),
      prefetchImages(imageUrls.map((url) => mediaStore.resolveUrl(url))),
      leafId && dispatch(loadTileRecord(leafId)),
    ]);
    mergeFields({
      is_downloaded: isRecordStored && areLinksStored,
      has_images: hasImages,
      version: pageType.getVersion(manifest, savedRecord),
    });
    return { isComplete: isRecordStored && areLinksStored && hasImages };
  };
}
