import { getDistanceMeters } from '../geo.js';

/** The reference for findShortestOrder: the shortest distance over every order of `stops`. */
export function getBruteForceDistanceMeters(stops, { keepsLast = false } = {}) {
  const distances = stops.map((from) => stops.map((to) => getDistanceMeters(from, to)));

  function getMinDistance(fromIndex, remainingIndexes) {
    if (remainingIndexes.length === 0) {
      return keepsLast ? distances[fromIndex].at(-1) : 0;
    }
    const totals = remainingIndexes.map((index, position) => {
      const otherIndexes = remainingIndexes.toSpliced(position, 1);
      return distances[fromIndex][index] + getMinDistance(index, otherIndexes);
    });
    return Math.min(...totals);
  }

  return getMinDistance(0, [...stops.keys()].slice(1, keepsLast ? -1 : undefined));
}
