/** Returns a location summary with every field set. */
export function createPin(fields) {
  return {
    name: `Location ${fields.id}`,
    city: 'London',
    country_code: 'GB',
    category: 'landmark',
    artwork: null,
    photo_url: null,
    is_visitable: true,
    popularity: 1,
    media_types: ['movie'],
    show_titles: ['Skyfall'],
    show_count: 1,
    ...fields,
  };
}

/** Returns `sideCount` x `sideCount` pins, north and east of `origin`. Every third is a series. */
export function createPinGrid(origin, sideCount, stepDegrees) {
  return Array.from({ length: sideCount ** 2 }, (_, index) =>
    createPin({
      id: `L${index}`,
      lat: origin.lat + Math.floor(index / sideCount) * stepDegrees,
      lng: origin.lng + (index % sideCount) * stepDegrees,
      media_types: [index % 3 === 0 ? 'tv' : 'movie'],
    }),
  );
}
