import { CATALOG_LIMITS } from '@setward/domain/schemas/catalog';
import { photoAddressSchema } from '@setward/domain/schemas/locationForm';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { discardPhotos, pickPhotos } from '../../../../media/photoActions';
import { useDialogs } from '../../../../ui/dialogs/useDialogs';
import Skeleton from '../../../../ui/Skeleton';
import { useListField } from '../../hooks/useListField';
import ListSection from './ListSection';
import PhotoCard from './PhotoCard';

export default function PhotosSection({ isPicking, onPickingChange }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { promptText, showMenu } = useDialogs();
  const { fields, append, move, removeWithUndo } = useListField('photos');
  const pickedFiles = useRef([]);
  const remainingCount = CATALOG_LIMITS.photoCount - fields.length;

  useEffect(
    () => () => {
      dispatch(discardPhotos(pickedFiles.current));
    },
    [dispatch],
  );

  function appendPhoto(url, file = null) {
    append({ url, credit: '', file }, { shouldFocus: false });
  }

  async function addFromLibrary() {
    onPickingChange(true);
    const files = await dispatch(pickPhotos({ maxCount: remainingCount }));
    pickedFiles.current = [...pickedFiles.current, ...files];
    files.forEach((file) => appendPhoto(file.uri, file));
    onPickingChange(false);
  }

  async function addFromAddress() {
    const url = await promptText({
      title: t('admin.photos.fromAddress'),
      label: t('admin.photos.address'),
      schema: photoAddressSchema,
    });
    if (url && !fields.some((photo) => photo.url === url)) {
      appendPhoto(url);
    }
  }

  function showSourceMenu() {
    showMenu({
      title: t('admin.editor.addFirst.photos'),
      items: [
        { icon: 'images-outline', title: t('admin.photos.fromLibrary'), onPress: addFromLibrary },
        { icon: 'link-outline', title: t('admin.photos.fromAddress'), onPress: addFromAddress },
      ],
    });
  }

  return (
    <ListSection
      name="photos"
      icon="images-outline"
      isEmpty={fields.length === 0 && !isPicking}
      onAdd={remainingCount > 0 && !isPicking ? showSourceMenu : undefined}
    >
      {fields.map(({ id, url }, index) => (
        <PhotoCard
          key={id}
          url={url}
          index={index}
          onMoveUp={() => move(index, index - 1)}
          onRemove={() => removeWithUndo(index)}
        />
      ))}
      {isPicking && <Skeleton rowCount={1} />}
    </ListSection>
  );
}
