import { writeFile } from 'node:fs/promises';

/** Exports hold personal data, so a new file is readable by its owner only. */
const PRIVATE_FILE_MODE = 0o600;

/** Writes `text` to `file`, or to standard output without one. */
export async function writeOutput(file: string | undefined, text: string): Promise<void> {
  if (file) await writeFile(file, text, { mode: PRIVATE_FILE_MODE });
  // Unlike `process.stdout`, the console ignores a pipe that its reader has closed.
  else console.log(text.replace(/\n$/, ''));
}
