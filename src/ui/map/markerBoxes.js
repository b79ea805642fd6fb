// A box is { x, y, width, height } in pixels, where `x` and `y` are its center.

/** Returns the box of a marker whose coordinate is drawn at `{ x, y }`. */
export function getMarkerBox({ width, height, anchorY }, { x, y }) {
  return { x, y: y - anchorY + height / 2, width, height };
}

export function isOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}
