import { getBoundsOfCircle, getDistanceMeters } from '@setward/domain/geo';
import orderBy from 'lodash/orderBy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectPosition } from '../../../core/positionSlice';
import { useRecords } from '../../../sync/hooks';
import AppText from '../../../ui/AppText';
import Card from '../../../ui/Card';
import MiniMap from '../../../ui/map/MiniMap';
import { useViewTiles } from '../../catalog/hooks/useViewTiles';

const MAP_HEIGHT = 200;
const MAX_PIN_COUNT = 12;
// The tiles of this zoom are several kilometers wide, so a few cover the largest radius.
const TILE_ZOOM = 14;
// Both are multiples of the radius.
const PIN_RANGE_RATIO = 1.2;
const MIN_PIN_GAP_RATIO = 0.36;
const EXAMPLE_AREA_SPEC = {
  collection: 'areas',
  orderBy: [['popularity', 'desc']],
  limit: 1,
  cacheKey: 'alerts/exampleArea',
};

/** Returns the best-known pins around `center` that cover neither it nor each other. */
function pickPreviewPins(tiles, center, radiusMeters) {
  const nearbyPins = tiles
    .flatMap((tile) => tile.pins)
    .filter((pin) => getDistanceMeters(center, pin) <= radiusMeters * PIN_RANGE_RATIO);
  const pins = [];
  for (const pin of orderBy(nearbyPins, 'popularity', 'desc')) {
    const isSeparated = (point) =>
      getDistanceMeters(point, pin) >= radiusMeters * MIN_PIN_GAP_RATIO;
    if (pins.length < MAX_PIN_COUNT && [center, ...pins].every(isSeparated)) {
      pins.push(pin);
    }
  }
  return pins;
}

function RadiusMap({ center, radiusMeters }) {
  const bounds = getBoundsOfCircle(center, radiusMeters);
  const { tiles } = useViewTiles({ bounds, zoom: TILE_ZOOM });
  return (
    <MiniMap
      circle={{ center, radiusMeters }}
      pins={pickPreviewPins(tiles, center, radiusMeters)}
      height={MAP_HEIGHT}
    />
  );
}

/** The radius around the user, or around the catalog's best-known area without a position. */
function RadiusPreview({ radiusMeters }) {
  const { t } = useTranslation();
  const position = useSelector(selectPosition);
  const { data: areas, isFetching } = useRecords(position ? null : EXAMPLE_AREA_SPEC);
  const area = areas?.[0];
  if (position) {
    return <RadiusMap center={position} radiusMeters={radiusMeters} />;
  }
  if (!area) {
    return isFetching && <Card style={{ height: MAP_HEIGHT }} />;
  }
  return (
    <>
      <RadiusMap center={{ lat: area.lat, lng: area.lng }} radiusMeters={radiusMeters} />
      <AppText variant="caption">{t('alerts.previewArea', { name: area.name })}</AppText>
    </>
  );
}

export default memo(RadiusPreview);
