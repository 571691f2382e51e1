import { DataError } from './data/table';

/** Runs a command, and reports a mistake in its input in one line instead of a stack trace. */
export async function runCommand(command: () => void | Promise<void>): Promise<void> {
  // `| head` closes the pipe early, which is no fault.
  process.stdout.on('error', () => process.exit());
  try {
    await command();
  } catch (error) {
    const expected = error instanceof DataError || (error instanceof Error && 'code' in error);
    console.error(expected ? error.message : error);
    process.exitCode = 1;
  }
}
