/** Leaflet repeats the world horizontally. Returns the copy of `point` nearest to `referenceLng`. */
export function getNearestCopy({ lat, lng }, referenceLng) {
  return { lat, lng: lng + 360 * Math.round((referenceLng - lng) / 360) };
}

function shiftPoint(map, point, zoom, offsetPixels) {
  return map.unproject(map.project(point, zoom).add([0, offsetPixels]), zoom);
}

/** Returns the container's center when the camera's center is in the middle of the padded area. */
export function getContainerCenter(map, { center, zoom }, { top, bottom }) {
  return shiftPoint(map, center, zoom, (bottom - top) / 2);
}

export function getCamera(map, { top, bottom }) {
  const zoom = map.getZoom();
  const center = shiftPoint(map, map.getCenter(), zoom, (top - bottom) / 2);
  return { center: getNearestCopy(center, 0), zoom };
}
