import { useTranslation } from 'react-i18next';
import MediaRow from '../../../ui/MediaRow';
import { formatShowCaption } from '../catalogText';
import ShowPoster from './ShowPoster';

export default function ShowRow({ show, posterWidth = 48, onPress, ...rowProps }) {
  const { t } = useTranslation();
  const locationCount =
    show.location_count > 0 && t('catalog.locationCount', { count: show.location_count });
  return (
    <MediaRow
      picture={<ShowPoster show={show} width={posterWidth} />}
      title={show.title}
      caption={[formatShowCaption(t, show), locationCount].filter(Boolean).join(' · ')}
      onPress={onPress && (() => onPress(show))}
      {...rowProps}
    />
  );
}
