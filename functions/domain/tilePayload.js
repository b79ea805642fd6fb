// A payload is the JSON of [sharedValues, pinRows, groupRows, revisionRows]. Rows refer to values that
// repeat within a tile (cities, titles, photo URL prefixes) by their index in sharedValues.
// A revision row is [pinIndex, revision]. It makes an edit that no pin field shows, such as a story,
// change the tile's hash, which is the app's signal to reload that location.

// Groups hold integer coordinates, so that their sums do not depend on the order of addition.
export const GROUP_UNITS_PER_DEGREE = 100_000;
const PHOTO_URL_PATTERN = /^([^?]*\/)?([^?]*)([^]*)$/;

export function encodeTilePayload({ pins, groups }) {
  const indexesByJson = new Map();
  function internValue(value) {
    const json = JSON.stringify(value);
    if (!indexesByJson.has(json)) {
      indexesByJson.set(json, indexesByJson.size);
    }
    return indexesByJson.get(json);
  }
  function encodePhotoUrl(url) {
    const [, prefix = '', fileName, query] = PHOTO_URL_PATTERN.exec(url);
    return [internValue([prefix, query]), fileName];
  }

  const pinRows = pins.map((pin) => [
    pin.id,
    pin.name,
    pin.lat,
    pin.lng,
    internValue([pin.city, pin.country_code]),
    internValue([pin.category, pin.artwork, pin.is_visitable]),
    pin.popularity,
    internValue(pin.media_types),
    pin.show_titles.map(internValue),
    pin.show_count,
    ...(pin.photo_url === null ? [] : encodePhotoUrl(pin.photo_url)),
  ]);
  const groupRows = groups.map((group) => [
    group.cell,
    internValue(group.media_types),
    group.count,
    group.south,
    group.west,
    group.north - group.south,
    group.east - group.west,
    group.latSum - group.south * group.count,
    group.lngSum - group.west * group.count,
  ]);
  const sharedValues = [...indexesByJson.keys()].map((json) => JSON.parse(json));
  const revisionRows = pins.flatMap(({ revision }, index) => (revision ? [[index, revision]] : []));
  return JSON.stringify([sharedValues, pinRows, groupRows, revisionRows]);
}

// Rows are read by index: array destructuring allocates an iterator per row in an interpreter.
function decodePin(row, sharedValues) {
  const area = sharedValues[row[4]];
  const traits = sharedValues[row[5]];
  const photoAffixes = sharedValues[row[10]];
  return {
    id: row[0],
    name: row[1],
    lat: row[2],
    lng: row[3],
    city: area[0],
    country_code: area[1],
    category: traits[0],
    artwork: traits[1],
    is_visitable: traits[2],
    popularity: row[6],
    media_types: sharedValues[row[7]],
    show_titles: row[8].map((index) => sharedValues[index]),
    show_count: row[9],
    photo_url: photoAffixes ? photoAffixes[0] + row[11] + photoAffixes[1] : null,
  };
}

function decodeGroup(row, sharedValues) {
  const count = row[2];
  const south = row[3];
  const west = row[4];
  return {
    cell: row[0],
    media_types: sharedValues[row[1]],
    count,
    south,
    west,
    north: south + row[5],
    east: west + row[6],
    latSum: south * count + row[7],
    lngSum: west * count + row[8],
  };
}

/** The inverse of encodeTilePayload. */
export function decodeTilePayload(payload) {
  const [sharedValues, pinRows, groupRows, revisionRows] = JSON.parse(payload);
  const revisions = new Map(revisionRows);
  return {
    pins: pinRows.map((row, index) => ({
      ...decodePin(row, sharedValues),
      revision: revisions.get(index),
    })),
    groups: groupRows.map((row) => decodeGroup(row, sharedValues)),
  };
}

function convertGroupToDegrees({ media_types, count, south, west, north, east, latSum, lngSum }) {
  return {
    media_types,
    count,
    lat: latSum / count / GROUP_UNITS_PER_DEGREE,
    lng: lngSum / count / GROUP_UNITS_PER_DEGREE,
    bounds: {
      south: south / GROUP_UNITS_PER_DEGREE,
      west: west / GROUP_UNITS_PER_DEGREE,
      north: north / GROUP_UNITS_PER_DEGREE,
      east: east / GROUP_UNITS_PER_DEGREE,
    },
  };
}

/** Returns a tile's location summaries, and its groups of locations that are only counted. */
export function decodeTile(record) {
  const [sharedValues, pinRows, groupRows] = record ? JSON.parse(record.payload) : [[], [], []];
  return {
    pins: pinRows.map((row) => decodePin(row, sharedValues)),
    groups: groupRows.map((row) => convertGroupToDegrees(decodeGroup(row, sharedValues))),
  };
}
