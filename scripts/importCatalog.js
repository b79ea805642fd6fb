import { Presets, SingleBar } from 'cli-progress';
import { InvalidArgumentError, program } from 'commander';
import { importCatalog } from '../functions/src/catalog/importCatalog.js';
import { connectToProject, createProjectOption } from './connectToProject.js';
import { FIELD_NAMES } from './import/columns.js';
import {
  printFileCounts,
  printOutcome,
  printPreview,
  printProblems,
} from './import/printReport.js';
import { readImportSource } from './import/readImportSource.js';
import { FILE_LIMITS_TEXT } from './import/readTable.js';
import { runProgram } from './runProgram.js';
import { UsageError } from './UsageError.js';

function collectAssignment(text, assignments) {
  const [, name = '', value] = /^([^=]*)=(.*)$/s.exec(text) ?? [];
  const field = name.trim().toLowerCase();
  if (!FIELD_NAMES.includes(field)) {
    throw new InvalidArgumentError(`Expected FIELD=..., with one of: ${FIELD_NAMES.join(', ')}.`);
  }
  return { ...assignments, [field]: value.trim() };
}

async function writeLocations(services, locations, shouldPublish) {
  const progressBar = new SingleBar(
    {
      format: '{bar} {percentage}% | {value}/{total} locations | {duration_formatted}',
      noTTYOutput: true,
      notTTYSchedule: 10_000,
      linewrap: true,
    },
    Presets.shades_classic,
  );
  progressBar.start(locations.length, 0);
  try {
    const onProgress = (count) => progressBar.update(count);
    return await importCatalog(services, locations, { shouldPublish, onProgress });
  } catch (error) {
    throw new UsageError(
      `The import stopped: ${error.message}\nWhat it wrote is kept; run it again to complete it.`,
    );
  } finally {
    progressBar.stop();
  }
}

async function runImport(path, { project, publish, dryRun, column, set, encoding }) {
  const source = await readImportSource(path, { headers: column, defaults: set, encoding });
  printProblems(source);
  if (source.locations.length === 0) {
    throw new UsageError(`${path} has no row that can be imported.`);
  }
  if (dryRun) {
    printPreview(source);
  } else {
    const services = await connectToProject(project);
    printOutcome(project, await writeLocations(services, source.locations, publish));
  }
  printFileCounts(source);
}

program
  .name('npm run catalog:import --')
  .description('Adds filming locations to the catalog. It never overwrites a stored value.')
  .argument('<file>', 'a CSV or GeoJSON file, or a directory laid out like catalog/')
  .addOption(createProjectOption())
  .option('--publish', 'publish the locations instead of leaving them as drafts')
  .option('--dry-run', 'print the counts and the first locations, and write nothing')
  .option('--column <field=header>', 'read a field from this column', collectAssignment)
  .option('--set <field=value>', 'use this value where a row has none', collectAssignment)
  .option('--encoding <name>', 'text encoding, such as windows-1252 or utf-16le', 'utf-8')
  .addHelpText('after', `\nFields: ${FIELD_NAMES.join(', ')}\nLimits: ${FILE_LIMITS_TEXT}`)
  .action(runImport);

await runProgram(program);
