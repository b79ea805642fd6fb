import { isOverlapping } from '../../src/ui/map/markerBoxes';

const LABEL_HEIGHT = 16;
const LABEL_SPACING = { width: 44, height: 56 };

/**
 * Returns the `labels` that overlap neither an earlier label nor an obstacle, each with its
 * `offsetY`. A label under an obstacle moves below or above it. `x` and `y` are centers, in pixels.
 *
 * @param labels `{ x, y, width }`, most important first
 * @param obstacles `{ x, y, width, height }`
 */
export function layOutLabels(labels, obstacles) {
  const occupiedBoxes = [...obstacles];
  return labels.flatMap((label) => {
    const box = { ...label, height: LABEL_HEIGHT };
    const obstacle = obstacles.find((candidate) => isOverlapping(box, candidate));
    const candidateBoxes = obstacle
      ? [1, -1].map((sign) => ({
          ...box,
          y: obstacle.y + (sign * (obstacle.height + LABEL_HEIGHT)) / 2,
        }))
      : [box];
    const freeBox = candidateBoxes.find(
      (candidate) => !occupiedBoxes.some((occupied) => isOverlapping(candidate, occupied)),
    );
    if (!freeBox) {
      return [];
    }
    occupiedBoxes.push({
      ...freeBox,
      width: label.width + LABEL_SPACING.width,
      height: LABEL_HEIGHT + LABEL_SPACING.height,
    });
    return { ...label, offsetY: freeBox.y - label.y };
  });
}
