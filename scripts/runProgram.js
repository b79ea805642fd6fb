import { UsageError } from './UsageError.js';

/** Runs a commander program, reporting a UsageError as commander reports a wrong argument. */
export async function runProgram(program) {
  try {
    await program.parseAsync();
  } catch (error) {
    if (!(error instanceof UsageError)) {
      throw error;
    }
    console.error(`error: ${error.message}`);
    process.exitCode = 1;
  }
}
