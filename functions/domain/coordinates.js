const NUMBER = String.raw`(\d+(?:[.,]\d*)?(?:e[+-]\d+)?|[.,]\d+)`;
const COORDINATE_PATTERN = new RegExp(
  `^([NSEW+-])? ?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?(?:"|''))?)?)? ?([NSEW])?$`,
  'i',
);
const WKT_POINT_PATTERN = /^(?:SRID=4326;)?POINT ?Z? ?\( ?([^ )]+) ([^ )]+)(?: [^ )]+)? ?\)$/i;
// In order of precedence, since a comma can also be a decimal separator.
const PAIR_SEPARATOR_PATTERNS = [/[;/|]/g, / ?, /g, / /g, /,/g];
const MAX_TEXT_LENGTH = 100;

function normalizeSymbols(text) {
  return text
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .replace(/[−–]/g, '-')
    .replace(/[′’]/g, "'")
    .replace(/”/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Parses decimal degrees or degrees, minutes and seconds; returns null for any other text. */
export function parseCoordinate(text) {
  const match = COORDINATE_PATTERN.exec(normalizeSymbols(text));
  if (!match) {
    return null;
  }
  const [degrees, minutes, seconds] = match
    .slice(2, 5)
    .map((part = '0') => Number(part.replace(',', '.')));
  const sign = /[SW-]/i.test([match[1], match[5]].join('')) ? -1 : 1;
  // Adding 0 turns -0 into 0.
  return minutes < 60 && seconds < 60 ? sign * (degrees + minutes / 60 + seconds / 3600) + 0 : null;
}

function parsePair(firstText, secondText) {
  const isLongitudeFirst = /[NS]/i.test(secondText);
  const lat = parseCoordinate(isLongitudeFirst ? secondText : firstText);
  const lng = parseCoordinate(isLongitudeFirst ? firstText : secondText);
  return lat === null || lng === null ? null : { lat, lng };
}

/**
 * Parses "lat, lng" or WKT "POINT (lng lat)" without checking ranges. Returns null for other text,
 * and for text with two readings, such as "1,2,3".
 */
export function parsePoint(text) {
  const normalizedText = normalizeSymbols(text);
  if (normalizedText.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const wktMatch = WKT_POINT_PATTERN.exec(normalizedText);
  if (wktMatch) {
    return parsePair(wktMatch[2], wktMatch[1]);
  }
  const pairText = normalizedText.replace(/^\((.*)\)$/, '$1');
  for (const pattern of PAIR_SEPARATOR_PATTERNS) {
    const points = [...pairText.matchAll(pattern)]
      .map((match) =>
        parsePair(pairText.slice(0, match.index), pairText.slice(match.index + match[0].length)),
      )
      .filter(Boolean);
    if (points.length > 0) {
      return points.length === 1 ? points[0] : null;
    }
  }
  return null;
}
