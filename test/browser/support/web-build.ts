import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT } from '@stammweg/dev/launcher/environment';
import { runExpoCommand } from '@stammweg/dev/launcher/expo-cli';

const DEV_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev');
export const WEB_BUILD_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const INPUT_HASH_FILE = path.join(WEB_BUILD_DIRECTORY, 'input-hash.txt');

const INPUT_PATHS = [
  'package-lock.json',
  'domain/src',
  'frontend/app',
  'frontend/assets',
  'frontend/constants',
  'frontend/package.json',
  'frontend/src',
  'dev/app.json',
  'dev/browser',
  'dev/index.ts',
  'dev/metro.config.js',
  'dev/public',
];

function listFiles(inputPath: string): string[] {
  if (!statSync(inputPath).isDirectory()) return [inputPath];
  return readdirSync(inputPath).flatMap((name) => listFiles(path.join(inputPath, name)));
}

function hashInputs() {
  const hash = createHash('sha256');
  for (const file of INPUT_PATHS.flatMap((inputPath) => listFiles(path.join(REPOSITORY_ROOT, inputPath)))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Exports the dev entry in production mode, unless the last export had the same inputs. */
export async function exportWebBuild() {
  const inputHash = hashInputs();
  if (existsSync(INPUT_HASH_FILE) && readFileSync(INPUT_HASH_FILE, 'utf8') === inputHash) return;

  console.log('Exporting the web build');
  // Without minification the export is faster, and a stack trace keeps its function names.
  await runExpoCommand(DEV_DIRECTORY, ['export', '--platform', 'web', '--no-minify']);
  writeFileSync(INPUT_HASH_FILE, inputHash);
}
