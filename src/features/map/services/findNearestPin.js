import { getDistanceMeters } from '@setward/domain/geo';
import { decodeTile, getLeavesByDistance } from '@setward/domain/tiles';
import minBy from 'lodash/minBy';
import { selectManifest } from '../../catalog/manifestSlice';
import { loadTileRecord } from '../../catalog/services/loadTileRecord';
import { filterByMediaTypes } from './pinLists';

const MAX_LEAF_COUNT = 12;

/** Resolves to the pin of `mediaTypes` that is nearest to `point`, or to undefined. */
export function findNearestPin(point, mediaTypes) {
  return async (dispatch, getState) => {
    const getDistance = (pin) => (pin ? getDistanceMeters(point, pin) : Infinity);
    const leaves = getLeavesByDistance(selectManifest(getState()), point, Infinity);
    let nearestPin;
    for (const leaf of leaves.slice(0, MAX_LEAF_COUNT)) {
      if (getDistance(nearestPin) <= leaf.distanceMeters) {
        break;
      }
      const { pins } = decodeTile(await dispatch(loadTileRecord(leaf.id)));
      nearestPin = minBy([nearestPin, ...filterByMediaTypes(pins, mediaTypes)], getDistance);
    }
    return nearestPin;
  };
}
