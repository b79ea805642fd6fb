import assert from 'node:assert/strict';
import { test } from 'node:test';
import { execaNode } from 'execa';
import { createTestServices } from '../functions/src/testing/createTestServices.js';
import { readPinNames, readRecords } from '../functions/src/testing/readCatalog.js';
import { writeTemporaryFile } from './testing/writeTemporaryFile.js';

const SCRIPT_URL = new URL('importCatalog.js', import.meta.url);
const CSV = `Spot;GPS;Film
Louvre;48.8606, 2.3376;Lupin
Louvre;48.8606, 2.3376;Wonder Woman
Pont Neuf;48.8572, 2.3413;Lupin
Unknown;;Lupin`;

function runImport({ db }, path, ...args) {
  return execaNode(SCRIPT_URL, [path, '--project', db.projectId, ...args], { reject: false });
}

test('imports drafts, and publishes them with --publish', async (context) => {
  const services = createTestServices();
  const path = await writeTemporaryFile(context, CSV);
  const args = ['--column', 'name=Spot', '--set', 'city=Paris'];

  const draftRun = await runImport(services, path, ...args);
  assert.equal(draftRun.exitCode, 0);
  assert.match(draftRun.stdout, /^Skipped line 5: no coordinates$/m);
  assert.match(draftRun.stdout, /^Not on the map yet: 2 drafts\./m);
  assert.match(draftRun.stdout, /Read: 2 locations, 2 shows, 3 links, 1 skipped row\.$/);
  assert.match(draftRun.stderr, /100% \| 2\/2 locations/);
  assert.deepEqual(await readPinNames(services.db), []);

  const { stdout } = await runImport(services, path, ...args, '--publish');
  assert.match(stdout, /: 0 locations, 0 shows, 0 links\. Updated: 2 locations\./);
  assert.deepEqual(await readPinNames(services.db), ['Louvre', 'Pont Neuf']);
  assert.equal((await readRecords(services.db, 'areas'))[0].name, 'Paris');
});

test('prints the parsed locations and writes nothing with --dry-run', async (context) => {
  const services = createTestServices();
  const path = await writeTemporaryFile(context, CSV);
  const { exitCode, stdout } = await runImport(
    services,
    path,
    '--column',
    'name=Spot',
    '--dry-run',
  );
  assert.equal(exitCode, 0);
  assert.match(stdout, /^Louvre\n {2}lat 48\.8606, lng 2\.3376\n {2}Show: Lupin \(movie\)$/m);
  assert.match(stdout, /Read: 2 locations/);
  assert.deepEqual(await readRecords(services.db, 'locations'), []);
});

test('exits with status 1 and no stack trace when no row is accepted', async (context) => {
  const path = await writeTemporaryFile(context, 'name,lat,lng,title\nLouvre,0,0,Lupin');
  const { exitCode, stderr } = await runImport(createTestServices(), path);
  assert.equal(exitCode, 1);
  assert.equal(stderr, `error: ${path} has no row that can be imported.`);
});
