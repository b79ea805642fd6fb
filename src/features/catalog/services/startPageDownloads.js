import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import { observeSelector } from '../../../core/observeSelector';
import { selectIsOnline } from '../../../sync/connectivitySlice';
import { selectIsStoreReady } from '../../../sync/selectors';
import {
  getCollectionSelector,
  recordsChanged,
  selectIsUserDataLoaded,
  selectUid,
} from '../../../sync/userDataSlice';
import { getTileCacheKey, MANIFEST_CACHE_KEY } from '../catalogSpecs';
import { selectManifest } from '../manifestSlice';
import { downloadPage } from './downloadPage';
import { getSavedLeafId } from './savedPageTypes';

// Keeps the scan of every saved page out of the frame in which the user tapped.
const START_DELAY_MS = 200;
const RETRY_DELAY_MS = 15_000;
const DOWNLOAD_CONCURRENCY = 8;

/**
 * Keeps the user's saved pages on the device and current.
 *
 * @param pageTypes LOCATION_PAGE and SHOW_PAGE, each with `selectIds`, which selects the saved ids
 */
export function startPageDownloads({ store, services: { cache } }, pageTypes) {
  const { dispatch, getState } = store;
  const downloadedIds = new Set();
  let lastRun = Promise.resolve();
  let currentManifests = new WeakMap();
  let incompleteRetryDelayMs = RETRY_DELAY_MS;
  let incompleteRetryTimer = null;
  let timer;

  function getSavedPages() {
    return pageTypes.flatMap((pageType) => {
      const savedRecords = getCollectionSelector(pageType.collection)(getState());
      return pageType
        .selectIds(getState())
        .map((id) => ({ pageType, id, savedRecord: savedRecords[id] }));
    });
  }

  // An incomplete page that is in downloadedIds waits for retryIncompletePages.
  function isStale({ pageType, id, savedRecord }) {
    const manifest = selectManifest(getState());
    if (savedRecord && currentManifests.get(savedRecord) !== manifest) {
      const isComplete =
        savedRecord.is_available && savedRecord.is_downloaded && savedRecord.has_images;
      if (
        (isComplete || downloadedIds.has(id)) &&
        savedRecord.version === pageType.getVersion(manifest, savedRecord)
      ) {
        currentManifests.set(savedRecord, manifest);
      }
    }
    return !savedRecord || currentManifests.get(savedRecord) !== manifest;
  }

  async function downloadStalePages() {
    const uid = selectUid(getState());
    if (!selectIsUserDataLoaded(getState()) || !selectManifest(getState())) {
      return;
    }
    for (const pages of chunk(getSavedPages().filter(isStale), DOWNLOAD_CONCURRENCY)) {
      if (!selectIsOnline(getState()) || selectUid(getState()) !== uid) {
        return;
      }
      const results = await Promise.all(
        pages.map(({ pageType, id }) => dispatch(downloadPage(pageType, id))),
      );
      pages.forEach(({ id }) => downloadedIds.add(id));
      // The delay doubles without a limit, because a photo address can be dead for good.
      if (results.some(({ isComplete }) => !isComplete) && !incompleteRetryTimer) {
        incompleteRetryTimer = setTimeout(retryIncompletePages, incompleteRetryDelayMs);
        incompleteRetryDelayMs *= 2;
      }
    }
  }

  function retryIncompletePages() {
    clearTimeout(incompleteRetryTimer);
    incompleteRetryTimer = null;
    downloadedIds.clear();
    currentManifests = new WeakMap();
    scheduleDownloads(START_DELAY_MS);
  }

  function scheduleDownloads(delayMs) {
    clearTimeout(timer);
    timer = setTimeout(() => {
      lastRun = lastRun.then(downloadStalePages).catch(() => scheduleDownloads(RETRY_DELAY_MS));
    }, delayMs);
  }

  function deleteUnusedSummaries() {
    for (const { collection, selectIds } of pageTypes) {
      const deletedIds = difference(
        Object.keys(getCollectionSelector(collection)(getState())),
        selectIds(getState()),
      );
      dispatch(recordsChanged({ collection, deletedIds }));
    }
  }

  cache.setRetentionPolicy(() => {
    if (!selectIsStoreReady(getState())) {
      return null;
    }
    const manifest = selectManifest(getState());
    const pageKeys = getSavedPages().flatMap(({ pageType, id, savedRecord }) => [
      pageType.getRecordSpec(id).cacheKey,
      pageType.getLinksSpec(id).cacheKey,
      getTileCacheKey(getSavedLeafId(manifest, savedRecord)),
    ]);
    return new Set([MANIFEST_CACHE_KEY, ...pageKeys]);
  });

  const selectors = [
    selectIsUserDataLoaded,
    selectManifest,
    ...pageTypes.map(({ selectIds }) => selectIds),
  ];
  selectors.forEach((selector) =>
    observeSelector(store, selector, () => scheduleDownloads(START_DELAY_MS)),
  );
  observeSelector(store, selectIsOnline, retryIncompletePages);
  // Summaries are deleted only at load, so that Undo finds them.
  observeSelector(store, selectIsUserDataLoaded, (isLoaded) => isLoaded && deleteUnusedSummaries());
}
