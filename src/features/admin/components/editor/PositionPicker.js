import { getProjectedCenter } from '@setward/domain/camera';
import round from 'lodash/round';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../../../../core/services';
import AppText from '../../../../ui/AppText';
import Button from '../../../../ui/Button';
import Chip from '../../../../ui/Chip';
import { createPinMarker } from '../../../../ui/map/markers';
import { spacing } from '../../../../ui/theme';
import { useCatalogPicker } from '../../../catalog/hooks/useCatalogPicker';
import { selectLastMapView } from '../../../catalog/mapViewSlice';
import { formatPoint } from '../../services/formValues';

// Six decimals are about 11 cm.
const COORDINATE_PRECISION = 6;
const POINT_ZOOM = 15;
const CITY_ZOOM = 12;
const DEFAULT_CAMERA = { center: { lat: 30, lng: 0 }, zoom: 2 };

function getInitialCamera(point, lastView) {
  if (point) {
    return { center: point, zoom: POINT_ZOOM };
  }
  return lastView
    ? { center: getProjectedCenter(lastView.bounds), zoom: lastView.zoom }
    : DEFAULT_CAMERA;
}

/** A map on which a tap sets the pin, for a tall sheet. */
export default function PositionPicker({ initialPoint, onSelect }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const pickRecord = useCatalogPicker();
  const lastView = useSelector(selectLastMapView);
  const mapRef = useRef(null);
  const [point, setPoint] = useState(initialPoint);

  function movePin({ lat, lng }) {
    setPoint({ lat: round(lat, COORDINATE_PRECISION), lng: round(lng, COORDINATE_PRECISION) });
  }

  async function moveToCity() {
    const area = await pickRecord('areas', t('admin.position.goToCity'));
    if (area) {
      mapRef.current.moveCamera({ center: { lat: area.lat, lng: area.lng }, zoom: CITY_ZOOM });
    }
  }

  return (
    <>
      <View style={styles.map}>
        <MapView
          ref={mapRef}
          initialCamera={getInitialCamera(initialPoint, lastView)}
          markers={point ? [createPinMarker({ ...point, id: formatPoint(point) })] : []}
          onPress={movePin}
        />
        <Chip
          icon="search"
          label={t('admin.position.goToCity')}
          onPress={moveToCity}
          style={styles.cityButton}
        />
      </View>
      <View style={styles.footer}>
        <AppText align="center">{point ? formatPoint(point) : t('admin.position.tapHint')}</AppText>
        <Button
          label={t('admin.position.confirm')}
          disabled={!point}
          onPress={() => onSelect(point)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  cityButton: { position: 'absolute', top: spacing.sm, left: spacing.gutter },
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
