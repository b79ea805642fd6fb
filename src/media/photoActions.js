import { buildMediaPath } from '@setward/domain/media';
import { randomUUID } from 'expo-crypto';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createAppError } from '../core/errors';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { i18n } from '../i18n/i18n';
import { assertOnline } from '../sync/api';
import { selectUid } from '../sync/userDataSlice';
import { showToast } from '../ui/toast';
import { encodePhoto } from './encodePhoto';
import { validatePhoto } from './validatePhoto';

async function processPhoto(photoFiles, uid, pickedUri) {
  await validatePhoto(photoFiles, pickedUri);
  const { uri, previewUri, width, height } = await encodePhoto(pickedUri);
  const id = randomUUID();
  await photoFiles.saveCopy(uid, id, uri);
  return { id, uri: previewUri, width, height };
}

/**
 * Opens the system picker and resolves to at most `maxCount` photos, `{ id, uri, width, height }`.
 * A photo is serializable and stays valid across restarts until it is discarded; `uri` is its
 * preview. Refused files are explained in a toast, and the thunk never rejects.
 */
export function pickPhotos({ maxCount }) {
  return async (dispatch, getState, { photoFiles }) => {
    const uid = selectUid(getState());
    // The picker treats a selectionLimit of 0 as unlimited.
    if (maxCount < 1) {
      return [];
    }
    const photos = [];
    const refusalMessages = new Set();
    function recordRefusal(error) {
      refusalMessages.add(
        error.details?.reason ? getErrorMessage(error) : i18n.t('media.unreadablePhoto'),
      );
    }

    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      orderedSelection: true,
      selectionLimit: maxCount,
    }).catch(recordRefusal);
    // Photos are decoded one at a time, since each takes about 50 MB of memory.
    for (const { uri } of result?.assets ?? []) {
      if (photos.length < maxCount) {
        await processPhoto(photoFiles, uid, uri).then((photo) => photos.push(photo), recordRefusal);
      } else {
        refusalMessages.add(i18n.t('media.tooManyPhotos', { count: maxCount }));
      }
    }
    if (refusalMessages.size > 0) {
      showToast([...refusalMessages].join('\n'), { tone: 'error' });
    }
    return photos;
  };
}

/**
 * Resolves to the photo's URL. Repeating an upload overwrites the same file.
 *
 * @param directory 'avatars', 'posts', or 'catalog' for a curator
 * @param onProgress receives a fraction from 0 to 1
 */
export function uploadPhoto(photo, directory, { onProgress } = {}) {
  return async (dispatch, getState, { mediaStore, photoFiles }) => {
    assertOnline(getState());
    const uid = selectUid(getState());
    const path = buildMediaPath(uid, directory, photo.id);
    const bytes = await photoFiles.readCopy(uid, photo.id).catch(() => {
      throw createAppError('not-found', 'photo_missing', `Photo ${photo.id} has no local copy`);
    });
    return mediaStore.upload(bytes, path, { onProgress });
  };
}

/** Deletes the local copies of photos from pickPhotos. */
export function discardPhotos(photos) {
  return (dispatch, getState, { photoFiles }) =>
    Promise.allSettled(photos.map(({ id }) => photoFiles.removeCopy(selectUid(getState()), id)));
}

/** Deletes uploads that nothing refers to. A failure is ignored and leaves the file in place. */
export function removeUploads(urls) {
  return async (dispatch, getState, { mediaStore }) => {
    for (const url of urls) {
      await mediaStore.remove(url).catch(() => {});
    }
  };
}

/** Deletes every local copy of a deleted account's photos. */
export function discardAllPhotos(uid) {
  return (dispatch, getState, { photoFiles }) => photoFiles.removeAllCopies(uid);
}
