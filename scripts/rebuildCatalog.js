import { program } from 'commander';
import { rebuildCatalog } from '../functions/src/catalog/rebuildCatalog.js';
import { connectToProject, createProjectOption } from './connectToProject.js';
import { runProgram } from './runProgram.js';

program
  .name('npm run catalog:rebuild --')
  .description(
    'Recomputes map tiles, search terms, summaries and counts from the source documents.',
  )
  .addOption(createProjectOption())
  .action(async ({ project }) => {
    const writeCount = await rebuildCatalog(await connectToProject(project));
    console.log(`Documents corrected in ${project}: ${writeCount}`);
  });

await runProgram(program);
