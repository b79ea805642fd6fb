import { normalizeText } from '@setward/domain/search';
import mapValues from 'lodash/mapValues.js';
import { UsageError } from '../UsageError.js';

// Each field is read from the header of its own name, or else from the first of these that exists.
// A plain "id" is not a source_id: the row numbers of two files would name the same locations.
const HEADER_ALIASES = {
  source_id: 'wikidata id, wikidata, qid',
  name: 'location name, place name, filming location, filming locations, location, locations, place, site, venue, lieu, nom, nombre, lugar, nome, local, address, adresse lieu, adresse, direccion, endereco',
  lat: 'latitude, latitud, y, coord y',
  lng: 'longitude, lon, long, longitud, x, coord x',
  coordinates:
    'coords, lat lng, lat lon, lat long, latitude longitude, geo point 2d, geo point, gps, point, position, coordonnees, coordenadas, geometry, the geom, wkt, geo shape',
  city: 'town, municipality, ville, commune, ciudad, cidade',
  country_code: 'country, pays, pais',
  category: 'place type, location type, categorie, categoria',
  story: 'description, descripcion, descricao',
  fun_fact: 'fun facts, trivia',
  hours: 'opening hours',
  access: '',
  best_time: '',
  fee: 'entry fee, admission',
  is_visitable: 'visitable',
  photo_url: 'photo, image url, image, picture',
  photo_credit: 'image credit, credit, attribution',
  source_url: 'url, link, wikipedia, website',
  title:
    'show title, film title, movie title, production title, show, film, movie, series, production, nom tournage, titre, titulo, pelicula, filme',
  year: 'release year, year released, release date, annee, ano',
  media_type: 'show type, production type, type tournage, type, tipo',
  tmdb_id: 'tmdb',
  popularity: '',
  scene_note: 'scene, scene description',
  season: 'saison, temporada',
  episode: 'episodio',
};

export const FIELD_NAMES = Object.keys(HEADER_ALIASES);

function getHeaderKey(header) {
  return normalizeText(header).replaceAll(' ', '') || header.trim();
}

const HEADER_KEYS = mapValues(HEADER_ALIASES, (aliases, field) =>
  [field, ...aliases.split(',')].map(getHeaderKey).filter(Boolean),
);

/**
 * Returns the column index of each field that `fileHeaders` provides.
 *
 * @param headers the --column choices by field; an empty one leaves its field unread
 */
export function findColumns(fileHeaders, headers) {
  const fileKeys = fileHeaders.map(getHeaderKey);
  const chosenKeys = Object.values(headers).map(getHeaderKey);
  const entries = FIELD_NAMES.map((field) => {
    const keys =
      field in headers
        ? [getHeaderKey(headers[field])].filter(Boolean)
        : HEADER_KEYS[field].filter((key) => !chosenKeys.includes(key));
    return [field, fileKeys.indexOf(keys.find((key) => fileKeys.includes(key)))];
  });
  return Object.fromEntries(entries.filter(([, index]) => index >= 0));
}

/** Like findColumns, but throws when a chosen or required column is missing or ambiguous. */
export function resolveColumns(fileHeaders, { headers, defaults }) {
  const columns = findColumns(fileHeaders, headers);
  const fileKeys = fileHeaders.map(getHeaderKey);
  const hasField = (field) => field in columns || Boolean(defaults[field]);
  const problems = [
    ...Object.entries(headers)
      .filter(([field, header]) => header !== '' && !(field in columns))
      .map(([field, header]) => `--column ${field}=${header} names a header that the file lacks.`),
    ...Object.values(columns)
      .filter((index) => fileKeys.lastIndexOf(fileKeys[index]) !== index)
      .map((index) => `More than one column is named "${fileHeaders[index]}"; rename the others.`),
    ...['name', 'title']
      .filter((field) => !hasField(field) && !headers[field])
      .map((field) => `No ${field} column; pass --column ${field}=HEADER or --set ${field}=VALUE.`),
  ];
  const missingAxes = ['lat', 'lng'].filter((field) => !hasField(field));
  if (missingAxes.length > 0 && !hasField('coordinates')) {
    problems.push(
      `No coordinates: the file has no ${missingAxes.join(' or ')} column. Pass --column ` +
        'lat=HEADER --column lng=HEADER, or --column coordinates=HEADER. Addresses are not geocoded.',
    );
  }
  if (problems.length > 0) {
    const headerList = fileHeaders.filter(Boolean).map((header) => JSON.stringify(header));
    throw new UsageError([...problems, `Headers found: ${headerList.join(', ')}`].join('\n'));
  }
  return columns;
}
