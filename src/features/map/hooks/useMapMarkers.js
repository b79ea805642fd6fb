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
import { useDeferredSelector } from '../../../ui/useDeferredSelector';
import LocationPicture from '../../catalog/components/LocationPicture';
import { selectFavoriteIds } from '../../favorites/favoriteSelectors';
import { selectMapState } from '../mapSlice';
import { addCaptions } from '../services/addCaptions';

/** Converts the map's clusters, and the user's position, to the `markers` of `services.MapView`. */
export function useMapMarkers({ clusters, mediaTypes, show }, { openPin, openCluster }, zoom) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { selectedPin } = useSelector(selectMapState);
  const position = useSelector(selectPosition);
  const favoriteIds = useDeferredSelector(selectFavoriteIds);
  const favoriteIdSet = useMemo(() => new Set(favoriteIds), [favoriteIds]);

  const locationMarkers = useMemo(() => {
    const preferredTypes = show ? [show.media_type] : mediaTypes;

    function createPinEntry(pin) {
      const isFavorite = favoriteIdSet.has(pin.id);
      const options = { preferredTypes, isFavorite };
      const buttonFields = {
        label: isFavorite ? t('map.favoritePin', { name: pin.name }) : pin.name,
        onPress: () => openPin(pin),
      };
      if (pin.id === selectedPin?.id) {
        const picture = <LocationPicture location={pin} style={StyleSheet.absoluteFill} />;
        return { marker: { ...createSelectedPinMarker(pin, picture, options), ...buttonFields } };
      }
      return {
        marker: { ...createPinMarker(pin, options), ...buttonFields },
        captionedMarker: {
          ...createPinMarker(pin, { ...options, caption: pin.name }),
          ...buttonFields,
        },
        priority: isFavorite ? Infinity : pin.popularity,
      };
    }

    function createClusterEntry(cluster) {
      const marker = {
        // A wide view's tile can count a single location without holding its pin.
        ...(cluster.count === 1
          ? createPinMarker(cluster, { preferredTypes })
          : createClusterMarker(cluster, formatNumber(cluster.count))),
        label: t('catalog.locationCount', { count: cluster.count }),
        onPress: () => openCluster(cluster),
      };
      return { marker };
    }

    const entries = clusters.map((cluster) =>
      cluster.type === 'pin' ? createPinEntry(cluster.pin) : createClusterEntry(cluster),
    );
    return addCaptions(entries, zoom);
  }, [
    clusters,
    favoriteIdSet,
    formatNumber,
    mediaTypes,
    openCluster,
    openPin,
    selectedPin,
    show,
    t,
    zoom,
  ]);

  return position
    ? [...locationMarkers, { ...createPositionMarker(position), label: t('map.yourPosition') }]
    : locationMarkers;
}
