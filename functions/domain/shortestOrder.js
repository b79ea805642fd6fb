import { getDistanceMeters, getPathDistanceMeters } from './geo.js';

// A smaller gain is rounding error or a tie, and keeps the given order.
const MIN_GAIN_METERS = 0.001;

function pickShorterPath(path, alternative) {
  const gainMeters = getPathDistanceMeters(path) - getPathDistanceMeters(alternative);
  return gainMeters >= MIN_GAIN_METERS ? alternative : path;
}

/**
 * Held-Karp, O(n² 2ⁿ). Returns the order of `points` that is shortest from `start` to `end`, or to
 * any point when `end` is undefined.
 */
function orderWaypoints(start, points, end) {
  const count = points.length;
  const fullMask = (1 << count) - 1;
  const distances = points.map((from) => points.map((to) => getDistanceMeters(from, to)));
  // Both tables are indexed by visitedMask * count + lastIndex.
  const costs = new Float64Array((fullMask + 1) * count);
  const predecessors = new Uint8Array(costs.length);
  const indexesByMask = [[]];

  for (let mask = 1; mask <= fullMask; mask += 1) {
    const highestIndex = 31 - Math.clz32(mask);
    const indexes = indexesByMask[mask ^ (1 << highestIndex)].concat(highestIndex);
    const indexCount = indexes.length;
    indexesByMask.push(indexes);
    for (const lastIndex of indexes) {
      const legDistances = distances[lastIndex];
      const previousOffset = (mask ^ (1 << lastIndex)) * count;
      let minCost = indexCount === 1 ? getDistanceMeters(start, points[lastIndex]) : Infinity;
      let predecessor = 0;
      for (let position = 0; position < indexCount; position += 1) {
        const index = indexes[position];
        const cost = costs[previousOffset + index] + legDistances[index];
        if (cost < minCost && index !== lastIndex) {
          minCost = cost;
          predecessor = index;
        }
      }
      costs[mask * count + lastIndex] = minCost;
      predecessors[mask * count + lastIndex] = predecessor;
    }
  }

  const totals = points.map(
    (point, index) => costs[fullMask * count + index] + (end ? getDistanceMeters(point, end) : 0),
  );
  const path = [];
  let index = totals.indexOf(Math.min(...totals));
  let mask = fullMask;
  while (mask > 0) {
    path.unshift(points[index]);
    [index, mask] = [predecessors[mask * count + index], mask ^ (1 << index)];
  }
  return path;
}

/**
 * Returns `stops` in the exact shortest order that keeps the first stop, and also the last when
 * `keepsLast`. Returns the same array when no order is shorter.
 */
export function findShortestOrder(stops, { keepsLast = false } = {}) {
  const waypoints = stops.slice(1, keepsLast ? -1 : undefined);
  if (waypoints.length < 2) {
    return stops;
  }
  const fixedEnd = keepsLast ? stops.slice(-1) : [];
  return pickShorterPath(stops, [
    stops[0],
    ...orderWaypoints(stops[0], waypoints, fixedEnd[0]),
    ...fixedEnd,
  ]);
}

/** Returns `stops` in the exact shortest order that starts and ends at any stop. */
export function findShortestOpenOrder(stops) {
  return stops
    .map((_, index) => findShortestOrder([...stops.slice(index), ...stops.slice(0, index)]))
    .reduce(pickShorterPath, stops);
}
