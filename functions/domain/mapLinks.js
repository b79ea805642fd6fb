function formatPoint({ lat, lng }) {
  return `${Number(lat.toFixed(6))},${Number(lng.toFixed(6))}`;
}

/** Returns the link that opens directions from the device to `point` in the platform's maps app. */
export function buildDestinationUrl(point, platform) {
  return platform === 'ios'
    ? `https://maps.apple.com/?${new URLSearchParams({ daddr: formatPoint(point) })}`
    : `https://www.google.com/maps/dir/?${new URLSearchParams({ api: 1, destination: formatPoint(point) })}`;
}
