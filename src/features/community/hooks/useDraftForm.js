import { draftSchema } from '@setward/domain/schemas/community';
import cloneDeep from 'lodash/cloneDeep';
import debounce from 'lodash/debounce';
import pick from 'lodash/pick';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { selectUid } from '../../../sync/userDataSlice';
import { useSchemaForm } from '../../../ui/useSchemaForm';
import { selectDraftsById, selectOwnPostsById } from '../communitySelectors';
import { deleteDraft, saveDraft } from '../draftActions';

const TEXT_SAVE_DELAY_MS = 400;
const BLANK_VALUES = {
  kind: 'photo',
  text: '',
  photos: [],
  location: null,
  show: null,
  rating: null,
};

/** Returns the compose form, whose values are kept as the draft `draftId` while they have content. */
export function useDraftForm(draftId, initialValues) {
  const store = useStore();
  const form = useSchemaForm(draftSchema, {
    ...BLANK_VALUES,
    ...initialValues,
    ...pick(selectDraftsById(store.getState())[draftId], Object.keys(BLANK_VALUES)),
  });
  const { getValues, subscribe } = form;

  useEffect(() => {
    const uid = selectUid(store.getState());
    function saveValues() {
      const state = store.getState();
      const values = getValues();
      if (selectUid(state) === uid && !selectOwnPostsById(state)[draftId]) {
        const hasContent = values.text.trim() !== '' || values.photos.length > 0;
        store.dispatch(hasContent ? saveDraft(draftId, cloneDeep(values)) : deleteDraft(draftId));
      }
    }
    const scheduleSave = debounce(saveValues, TEXT_SAVE_DELAY_MS, { maxWait: TEXT_SAVE_DELAY_MS });
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ name }) {
        scheduleSave();
        if (name !== 'text') {
          scheduleSave.flush();
        }
      },
    });
    return () => {
      unsubscribe();
      scheduleSave.flush();
    };
  }, [draftId, getValues, store, subscribe]);

  return { ...form, clearForm: () => form.reset(BLANK_VALUES) };
}
