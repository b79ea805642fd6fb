import { useTranslation } from 'react-i18next';
import AppText from '../../../ui/AppText';
import { formatEpisode } from '../formatEpisode';

/** The season, episode and scene description of a link; each is optional. */
export default function SceneNote({ link, numberOfLines }) {
  const { t } = useTranslation();
  const episodeText = formatEpisode(t, link);
  return (
    <>
      {Boolean(episodeText) && (
        <AppText variant="caption" color="link">
          {episodeText}
        </AppText>
      )}
      {Boolean(link.scene_note) && (
        <AppText variant="secondary" color="body" numberOfLines={numberOfLines}>
          {link.scene_note}
        </AppText>
      )}
    </>
  );
}
