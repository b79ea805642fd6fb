import { locationFormSchema } from '@setward/domain/schemas/locationForm';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { uploadPhoto } from '../../../media/photoActions';
import { invalidateCollections } from '../../../sync/api';
import { useCallable } from '../../../sync/hooks';
import { useSchemaForm } from '../../../ui/useSchemaForm';
import { readStoredLocation } from '../services/adminApi';
import { toFormValues } from '../services/formValues';
import { mergeFormValues } from '../services/mergeFormValues';

function toLinkRequest({ show, ...fields }) {
  return show.id ? { ...fields, show_id: show.id } : { ...fields, show };
}

/** The editor's form, the stored version that it is based on, and the requests that change it. */
export function useLocationForm(initialVersion) {
  const dispatch = useDispatch();
  const [callSaveLocation] = useCallable('saveLocation');
  const [callSetLocationState] = useCallable('setLocationState');
  // The id is chosen once, so that repeating a save whose reply was lost creates no second location.
  const [locationId] = useState(() => initialVersion.location.id ?? randomUUID());
  const [baseVersion, setBaseVersion] = useState(initialVersion);
  const form = useSchemaForm(locationFormSchema, toFormValues(initialVersion));

  function resetToVersion(version) {
    setBaseVersion(version);
    form.reset(toFormValues(version));
  }

  /** Each URL is stored in the form, so a retry uploads only the photos that are missing. */
  async function uploadPhotos() {
    for (const [index, { file, credit }] of form.getValues('photos').entries()) {
      if (file) {
        const url = await dispatch(uploadPhoto(file, 'catalog'));
        const photos = [...form.getValues('photos')];
        photos[index] = { url, credit, file: null };
        form.setValue('photos', photos, { shouldDirty: true });
      }
    }
    return form.getValues('photos').map(({ url }) => url);
  }

  async function sendChange(callFunction, { updated_at }, request) {
    const location = await callFunction({
      location_id: locationId,
      expected_updated_at: updated_at,
      ...request,
    });
    dispatch(invalidateCollections());
    return location;
  }

  return {
    form,
    location: { ...baseVersion.location, id: locationId },

    /** Takes the parsed form values and resolves to the stored location. */
    async saveValues({ fields, links }) {
      const location = await sendChange(callSaveLocation, baseVersion.location, {
        fields: { ...fields, photos: await uploadPhotos() },
        links: links.map(toLinkRequest),
      });
      resetToVersion({ location, links });
      return location;
    },

    saveState: (location, state) => sendChange(callSetLocationState, location, { state }),

    /** Moves the form's edits onto the latest stored version, and resolves to the conflicts. */
    async mergeLatestVersion() {
      const latestVersion = await dispatch(readStoredLocation(locationId));
      const { values, conflicts } = mergeFormValues(
        toFormValues(baseVersion),
        form.getValues(),
        toFormValues(latestVersion),
      );
      resetToVersion(latestVersion);
      form.reset(values, { keepDefaultValues: true });
      return conflicts;
    },
  };
}
