// A draft is `{ id, ...formValues, uploaded_urls: { [photoId]: url }, updated_at }`. Its id becomes
// the post's id, so publishing it again cannot create a second post.
import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';
import { observeSelector } from '../../core/observeSelector';
import { i18n } from '../../i18n/i18n';
import { discardPhotos, uploadPhoto } from '../../media/photoActions';
import { assertOnline } from '../../sync/api';
import { defineCommand } from '../../sync/defineCommand';
import {
  deleteLocalRecord,
  recordsChanged,
  saveLocalRecord,
  selectConfirmedRecords,
  selectUid,
} from '../../sync/userDataSlice';
import { showToast } from '../../ui/toast';
import { selectUser } from '../auth/accountSelectors';
import { DRAFT_COLLECTION, selectDraftsById, selectOwnPostsById } from './communitySelectors';
import { publishingEnded, publishingProgressed, selectPublishingProgress } from './publishingSlice';

export const removeDraftUploads = defineCommand('community/removeDraftUploads', {
  // The post exists when publishPost succeeded, even if its reply never reached this device.
  async send({ backend, mediaStore }, { payload: { draftId, urls } }) {
    const post = await backend.getRecord({ collection: 'posts', id: draftId });
    // An outage of the media server must not hold up the commands behind this one.
    await Promise.allSettled(difference(urls, post?.photos).map((url) => mediaStore.remove(url)));
  },
});

export function saveDraft(draftId, fields) {
  return (dispatch, getState) => {
    const savedDraft = selectDraftsById(getState())[draftId];
    const draft = { uploaded_urls: {}, ...savedDraft, ...fields };
    dispatch(saveLocalRecord(DRAFT_COLLECTION, { ...draft, id: draftId, updated_at: Date.now() }));
    dispatch(discardPhotos(differenceBy(savedDraft?.photos, draft.photos, 'id')));
  };
}

/** Deletes a draft, its local photos, and those of its uploads that no post uses. */
export function deleteDraft(draftId) {
  return (dispatch, getState) => {
    const draft = selectDraftsById(getState())[draftId];
    if (!draft) {
      return;
    }
    const post = selectOwnPostsById(getState())[draftId];
    const urls = difference(Object.values(draft.uploaded_urls), post?.photos);
    dispatch(deleteLocalRecord(DRAFT_COLLECTION, draftId));
    dispatch(discardPhotos(draft.photos));
    if (urls.length > 0) {
      dispatch(removeDraftUploads({ draftId, urls }));
    }
  };
}

// publishPost checks the acceptance, which may still be waiting in the queue.
async function confirmRulesAcceptance(backend, state) {
  const id = selectUid(state);
  if (!selectConfirmedRecords(state, 'users')[id].terms_accepted_at) {
    const fields = { terms_accepted_at: selectUser(state).terms_accepted_at };
    await backend.writeChange({ operation: 'update', collection: 'users', id, fields });
  }
}

/**
 * Uploads the photos that have no URL yet and creates the post. A failure keeps the draft. The work
 * ends without an error once the draft is gone: its post arrived, or its author signed out.
 */
export function publishDraft(draftId) {
  return async (dispatch, getState, { backend }) => {
    const getDraft = () => selectDraftsById(getState())[draftId];
    if (selectPublishingProgress(getState(), draftId)) {
      return;
    }
    const uid = selectUid(getState());
    const { kind, text, photos, location, show, rating, uploaded_urls } = getDraft();
    const urlsByPhotoId = { ...uploaded_urls };
    const reportProgress = (uploadedCount) =>
      dispatch(publishingProgressed({ draftId, uploadedCount, photoCount: photos.length }));
    try {
      assertOnline(getState());
      for (const [index, photo] of photos.entries()) {
        reportProgress(index);
        const onProgress = (fraction) => reportProgress(index + fraction);
        urlsByPhotoId[photo.id] ??= await dispatch(uploadPhoto(photo, 'posts', { onProgress }));
        if (!getDraft()) {
          return;
        }
        dispatch(saveDraft(draftId, { uploaded_urls: { ...urlsByPhotoId } }));
      }
      reportProgress(photos.length);
      await confirmRulesAcceptance(backend, getState());
      await backend.assertUser(uid);
      const post = await backend.callFunction('publishPost', {
        post_id: draftId,
        kind,
        text,
        photos: photos.map(({ id }) => urlsByPhotoId[id]),
        location_id: location?.id ?? null,
        show_id: show?.id ?? null,
        rating,
      });
      if (getDraft()) {
        dispatch(recordsChanged({ collection: 'posts', records: [post] }));
      }
    } catch (error) {
      if (getDraft()) {
        throw error;
      }
    } finally {
      dispatch(publishingEnded(draftId));
    }
  };
}

/** Completes a draft once its post is known, from publishPost's reply or from the listener. */
export function startDraftCompletion({ store }) {
  observeSelector(store, selectOwnPostsById, (postsById) => {
    for (const draftId of Object.keys(selectDraftsById(store.getState()))) {
      if (postsById[draftId]) {
        store.dispatch(deleteDraft(draftId));
        showToast(i18n.t('community.compose.published'));
      }
    }
  });
}
