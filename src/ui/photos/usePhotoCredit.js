import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** `creditText` is null until `onPhotoLoad(photo.url)`, since fallback artwork has no credit. */
export function usePhotoCredit(photo) {
  const { t } = useTranslation();
  const [loadedUrls, setLoadedUrls] = useState(new Set());
  const hasCredit = photo?.credit && loadedUrls.has(photo.url);
  return {
    creditText: hasCredit ? t('photos.credit', { credit: photo.credit }) : null,
    onPhotoLoad: (url) => setLoadedUrls((urls) => (urls.has(url) ? urls : new Set(urls).add(url))),
  };
}
