import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildGpxFile } from './gpx.js';

const STOP = { name: 'Tower Bridge', lat: 51.50556, lng: -0.07528 };

test('writes every stop as a waypoint, and one route per section', () => {
  const { contents, mimeType } = buildGpxFile('Two days', [
    { name: 'Day 1', stops: [{ ...STOP, note: 'Look up.' }] },
    { stops: [{ name: 'Taveuni', lat: 1e-7, lng: 180 }] },
  ]);
  assert.equal(mimeType, 'application/gpx+xml');
  assert.equal(
    contents,
    `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Setward" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata><name>Two days</name></metadata>
  <wpt lat="51.505560" lon="-0.075280"><name>Tower Bridge</name><desc>Look up.</desc></wpt>
  <wpt lat="0.000000" lon="-180.000000"><name>Taveuni</name></wpt>
  <rte>
    <name>Day 1</name>
    <rtept lat="51.505560" lon="-0.075280"><name>Tower Bridge</name><desc>Look up.</desc></rtept>
  </rte>
  <rte>
    <name>Two days</name>
    <rtept lat="0.000000" lon="-180.000000"><name>Taveuni</name></rtept>
  </rte>
</gpx>
`,
  );
});

test('escapes markup and removes the characters that XML cannot hold, in every text', () => {
  const text = '</name> & "Léon"\u0000\ud800\uffff ]]> 東京 🎬';
  const { contents } = buildGpxFile(text, [
    { name: text, stops: [{ ...STOP, name: text, note: text }] },
  ]);
  assert.deepEqual(
    [...contents.matchAll(/<(name|desc)>(.*?)<\/\1>/g)].map((match) => match[2]),
    Array(6).fill('&lt;/name&gt; &amp; &quot;Léon&quot; ]]&gt; 東京 🎬'),
  );
});

for (const [description, title, expectedFileName] of [
  ['keeps letters of any script', 'Ame\u0301lie: 東京 2', 'Amélie-東京-2.gpx'],
  ['has no path separator', '../Rome/day\\1', 'Rome-day-1.gpx'],
  ['has a default', '🎬 ...', 'Setward.gpx'],
  ['fits in 255 bytes', '𠮷'.repeat(80), `${'𠮷'.repeat(50)}.gpx`],
]) {
  test(`fileName ${description}`, () => {
    assert.equal(buildGpxFile(title, [{ stops: [STOP] }]).fileName, expectedFileName);
  });
}
