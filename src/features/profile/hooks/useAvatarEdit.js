import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { discardPhotos, pickPhotos, removeUploads, uploadPhoto } from '../../../media/photoActions';
import { updateProfile } from '../../auth/accountCommands';

/** Holds an unsaved change to the avatar at `savedUrl`. The server deletes a replaced file. */
export function useAvatarEdit(savedUrl) {
  const dispatch = useDispatch();
  // undefined keeps the saved avatar, and null removes it.
  const [photo, setPhoto] = useState(undefined);
  const [isPicking, setIsPicking] = useState(false);
  const [uploadPercent, setUploadPercent] = useState(null);
  const [error, setError] = useState(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  useEffect(
    () => () => {
      if (photo) {
        dispatch(discardPhotos([photo]));
      }
    },
    [dispatch, photo],
  );

  function changePhoto(nextPhoto) {
    setPhoto(nextPhoto);
    setError(null);
  }

  function uploadAvatar() {
    const onProgress = (fraction) => setUploadPercent(Math.floor(100 * fraction));
    onProgress(0);
    return dispatch(uploadPhoto(photo, 'avatars', { onProgress })).finally(() =>
      setUploadPercent(null),
    );
  }

  return {
    url: photo === undefined ? savedUrl : photo?.uri,
    isChanged: photo !== undefined,
    isPicking,
    /** null unless an upload is in progress. */
    uploadPercent,
    error,

    async pickAvatar() {
      setIsPicking(true);
      const [pickedPhoto] = await dispatch(pickPhotos({ maxCount: 1 }));
      setIsPicking(false);
      if (pickedPhoto) {
        changePhoto(pickedPhoto);
      }
    },

    removeAvatar: () => changePhoto(savedUrl ? null : undefined),

    /** Resolves to false when the upload failed, or the user discarded the edit during it. */
    async saveAvatar() {
      if (photo === undefined) {
        return true;
      }
      setError(null);
      try {
        const url = photo && (await uploadAvatar());
        dispatch(isMounted.current ? updateProfile({ avatar_url: url }) : removeUploads([url]));
        return isMounted.current;
      } catch (uploadError) {
        setError(uploadError);
        return false;
      }
    },
  };
}
