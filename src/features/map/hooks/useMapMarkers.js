import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPosition } from '../../../core/positionSlice';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  createClusterMarker,
  createPinMarker,
  createPositionMarker,
  createSelectedPinMarker,
} from '../../../ui/map/markers';
import LocationPicture from '../../catalog/components/LocationPicture';
import { selectFavoriteIds } from '../../favorites/favoriteSelectors';
import { selectMapState } from '../mapSlice';

/** Converts the map's clusters, and the user's position, to the `markers` of `services.MapView`. */
export function useMapMarkers({ clusters, show }, { openPin, openCluster }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { mediaTypes, selectedPin } = useSelector(selectMapState);
  const position = useSelector(selectPosition);
  const favoriteIds = useSelector(selectFavoriteIds);
  const favoriteIdSet = useMemo(() => new Set(favoriteIds), [favoriteIds]);
  const preferredTypes = show ? [show.media_type] : mediaTypes;

  function toPinMarker(pin) {
    const marker =
      pin.id === selectedPin?.id
        ? createSelectedPinMarker(
            pin,
            <LocationPicture location={pin} style={StyleSheet.absoluteFill} />,
            { preferredTypes },
          )
        : createPinMarker(pin, { preferredTypes, isFavorite: favoriteIdSet.has(pin.id) });
    const label = favoriteIdSet.has(pin.id) ? t('map.favoritePin', { name: pin.name }) : pin.name;
    return { ...marker, label, onPress: () => openPin(pin) };
  }

  function toClusterMarker(cluster) {
    return {
      ...createClusterMarker(cluster, formatNumber(cluster.count)),
      label: t('catalog.locationCount', { count: cluster.count }),
      onPress: () => openCluster(cluster),
    };
  }

  return [
    ...clusters.map((cluster) =>
      cluster.type === 'pin' ? toPinMarker(cluster.pin) : toClusterMarker(cluster),
    ),
    ...(position ? [{ ...createPositionMarker(position), label: t('map.yourPosition') }] : []),
  ];
}
