import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { selectManifest } from '../../catalog/manifestSlice';
import { useGetAreaOverviewQuery } from '../services/areaApi';

/** Returns what was filmed around `center`, or undefined while that is unknown. */
export function useAreaOverview(center) {
  const hasManifest = useSelector((state) => selectManifest(state) !== null);
  return useGetAreaOverviewQuery(center && hasManifest ? center : skipToken).currentData;
}
