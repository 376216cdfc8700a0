import { existsSync } from 'node:fs';
import path from 'node:path';

/** In the repository root, seen from both `src` and `dist`. */
const ENV_FILE = path.join(__dirname, '../../.env');

/** Variables that are already set take precedence over those in `.env`. */
export function loadEnvFile(): void {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
}
