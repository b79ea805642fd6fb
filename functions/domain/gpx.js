import escape from 'lodash/escape.js';
import { toSingleLine } from './singleLineText.js';

// 50 code points take at most 200 bytes; file systems allow 255.
const MAX_FILE_NAME_LENGTH = 50;
const DEFAULT_FILE_NAME = 'Setward';

function buildTextElement(tagName, text) {
  return text ? `<${tagName}>${escape(toSingleLine(text))}</${tagName}>` : '';
}

function buildPointElement(tagName, { lat, lng, name, note }) {
  // The GPX longitude range excludes 180.
  const attributes = `lat="${lat.toFixed(6)}" lon="${(lng === 180 ? -180 : lng).toFixed(6)}"`;
  const children = buildTextElement('name', name) + buildTextElement('desc', note);
  return `<${tagName} ${attributes}>${children}</${tagName}>`;
}

function buildFileName(title) {
  const words = title.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu);
  const name = words
    ? [...words.join('-')].slice(0, MAX_FILE_NAME_LENGTH).join('')
    : DEFAULT_FILE_NAME;
  return `${name}.gpx`;
}

/**
 * Returns a GPX 1.1 file as `{ fileName, mimeType, contents }`, with one route per section. Every
 * stop is also a waypoint, because some map apps import only those.
 *
 * @param sections `[{ name, stops: [{ lat, lng, name, note }] }]`; `name` and `note` are optional
 */
export function buildGpxFile(title, sections) {
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Setward" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata>${buildTextElement('name', title)}</metadata>`,
    ...sections.flatMap(({ stops }) => stops.map((stop) => `  ${buildPointElement('wpt', stop)}`)),
    ...sections.flatMap(({ name = title, stops }) => [
      '  <rte>',
      `    ${buildTextElement('name', name)}`,
      ...stops.map((stop) => `    ${buildPointElement('rtept', stop)}`),
      '  </rte>',
    ]),
    '</gpx>',
  ];
  return {
    fileName: buildFileName(title),
    mimeType: 'application/gpx+xml',
    contents: `${lines.join('\n')}\n`,
  };
}
