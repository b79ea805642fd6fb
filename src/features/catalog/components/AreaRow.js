import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import Artwork from '../../../ui/artwork/Artwork';
import MediaRow from '../../../ui/MediaRow';
import { pickBySeed } from '../../../ui/pickBySeed';
import { radii } from '../../../ui/theme';

const AREA_SCENES = ['street', 'square', 'station'];

export default function AreaRow({ area, onPress, ...rowProps }) {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
  const captionParts = [
    formatCountry(area.country_code),
    t('catalog.locationCount', { count: area.location_count }),
  ];
  return (
    <MediaRow
      picture={
        <Artwork scene={pickBySeed(AREA_SCENES, area.id)} seed={area.id} style={styles.picture} />
      }
      title={area.name}
      caption={captionParts.filter(Boolean).join(' · ')}
      onPress={() => onPress(area)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: 48, height: 48, borderRadius: radii.round },
});
