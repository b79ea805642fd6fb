import { getBoundsCenter } from '@setward/domain/geo';
import { JOURNEY_RADIUS_METERS } from '@setward/domain/journeys';
import mapValues from 'lodash/mapValues';
import round from 'lodash/round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { requestPosition } from '../../../core/positionSlice';
import { useServices } from '../../../core/services';
import { useFormatters } from '../../../i18n/useFormatters';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import ListGroup from '../../../ui/ListGroup';
import ListRow from '../../../ui/ListRow';
import Notice from '../../../ui/Notice';
import { colors, spacing } from '../../../ui/theme';
import { showErrorToast } from '../../../ui/toast';
import CatalogPicker from '../../catalog/components/CatalogPicker';
import { selectLastMapView } from '../../catalog/mapViewSlice';

// The center is stored with the journey. Two decimals are about 1 km, which hides an address.
const CENTER_PRECISION = 2;

function PointOptions({ onSelect }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { positionProvider } = useServices();
  const mapView = useSelector(selectLastMapView);
  const [positionStatus, setPositionStatus] = useState('idle');

  function selectPoint(label, point) {
    onSelect({ label, center: mapValues(point, (degrees) => round(degrees, CENTER_PRECISION)) });
  }

  async function selectPosition() {
    setPositionStatus('pending');
    const position = await dispatch(requestPosition()).catch(showErrorToast);
    if (position?.point) {
      selectPoint(t('journeys.nearMe'), position.point);
    } else {
      setPositionStatus('failed');
    }
  }

  return (
    <View style={styles.options}>
      <ListGroup>
        <ListRow
          icon="locate-outline"
          title={t('journeys.nearMe')}
          trailing={
            positionStatus === 'pending' && (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
            )
          }
          onPress={selectPosition}
        />
        {mapView && (
          <ListRow
            icon="map-outline"
            title={t('journeys.mapCenter')}
            trailing={null}
            onPress={() => selectPoint(t('journeys.mapCenter'), getBoundsCenter(mapView.bounds))}
          />
        )}
      </ListGroup>
      {positionStatus === 'failed' && (
        <Notice
          tone="error"
          message={t('journeys.noPosition')}
          actionLabel={t('common.openSettings')}
          onAction={() => positionProvider.openSettings().catch(showErrorToast)}
        />
      )}
    </View>
  );
}

/** `area` is null or `{ label, center, isCity }`. `nearestCity` describes an area that is no city. */
export default function AreaField({ area, nearestCity, onChange }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { showSheet } = useDialogs();

  async function pickArea() {
    const selection = await showSheet({
      title: t('journeys.where'),
      isTall: true,
      renderContent: (close) => (
        <CatalogPicker
          collection="areas"
          header={<PointOptions onSelect={close} />}
          onSelect={({ name, lat, lng }) =>
            close({ label: name, center: { lat, lng }, isCity: true })
          }
        />
      ),
    });
    if (selection) {
      onChange(selection);
    }
  }

  const titleParts = area ? [area.label, !area.isCity && nearestCity] : [t('journeys.chooseArea')];
  return (
    <ListGroup>
      <ListRow
        icon={area ? 'location' : 'search'}
        title={titleParts.filter(Boolean).join(' · ')}
        subtitle={t('journeys.radiusHint', { distance: formatDistance(JOURNEY_RADIUS_METERS) })}
        onPress={pickArea}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm, paddingBottom: spacing.sm },
});
