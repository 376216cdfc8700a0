import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import { readEnvironment } from '@stammweg/dev/launcher/environment';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'chromium.exe'];
const MACOS_APP_PATH = '/Applications/Chromium.app/Contents/MacOS/Chromium';

function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = directories.flatMap((directory) =>
    COMMAND_NAMES.map((name) => path.join(directory, name)),
  );
  return [...candidates, MACOS_APP_PATH].find((candidate) => existsSync(candidate));
}

/** Selects the browser at CHROMIUM_PATH, else an installed Chromium, else Google Chrome. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = readEnvironment().CHROMIUM_PATH || findChromium();
  return {
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    // Software compositing takes much less CPU time than an emulated GPU.
    args: ['--disable-gpu', '--disable-software-rasterizer'],
  };
}
