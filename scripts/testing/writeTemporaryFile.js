import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Writes `content` to a file that is deleted after the test, and returns its path. */
export async function writeTemporaryFile(context, content, fileName = 'locations.csv') {
  const directory = await mkdtemp(join(tmpdir(), 'setward-test-'));
  context.after(() => rm(directory, { recursive: true }));
  const path = join(directory, fileName);
  await writeFile(path, content);
  return path;
}
