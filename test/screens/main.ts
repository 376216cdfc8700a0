import path from 'node:path';
import { chromium } from '@playwright/test';
import { Command, Option } from 'commander';
import { waitUntilStable } from '../browser/support/app-actions';
import { WINDOW_SIZES, type WindowSizeName } from '../browser/support/app-devices';
import { getChromiumLaunchOptions } from '../browser/support/chromium';
import { exportWebBuild } from '../browser/support/web-build';
import { SCREEN_CATALOGUE } from './catalogue';
import { isAvailableAtSize, STANDARD_SIZES, type CatalogueScreen } from './catalogue-screen';
import { startScreenNavigator, type ScreenNavigator } from './screen-navigator';

/** Half a second, so that a query or request that is still running has changed the screen. */
const SCREENSHOT_STABLE_FRAME_COUNT = 30;

interface CaptureOptions {
  screen: RegExp;
  size: WindowSizeName[];
  german?: boolean;
  dark?: boolean;
}

function reportFailure(message: unknown) {
  console.error(message);
  process.exitCode = 1;
}

async function captureScreen(
  navigator: ScreenNavigator,
  screen: CatalogueScreen,
  size: WindowSizeName,
  outputDirectory: string,
) {
  // npm runs scripts in the repository's root, and INIT_CWD is where the user ran it.
  const outputFile = path.resolve(process.env.INIT_CWD ?? '', outputDirectory, `${size}-${screen.name}.png`);
  try {
    const page = await navigator.openScreen(screen, size);
    await waitUntilStable(page, SCREENSHOT_STABLE_FRAME_COUNT);
    await page.screenshot({ path: outputFile, animations: 'disabled' });
    console.log(outputFile);
  } catch (error) {
    reportFailure(`${size}-${screen.name}: ${error}`);
  }
  navigator.violations.splice(0).forEach(reportFailure);
}

async function captureScreens(outputDirectory: string, options: CaptureOptions) {
  const screens = SCREEN_CATALOGUE.filter(({ name }) => options.screen.test(name));
  if (screens.length === 0) return reportFailure(`No screen's name matches ${options.screen}`);

  await exportWebBuild();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const navigator = await startScreenNavigator(browser, {
    locale: options.german ? 'de-DE' : 'en-GB',
    colorScheme: options.dark ? 'dark' : 'light',
  });
  for (const screen of screens) {
    for (const size of options.size) {
      if (isAvailableAtSize(screen, size)) await captureScreen(navigator, screen, size, outputDirectory);
    }
  }
  await navigator.stop();
  await browser.close();
}

void new Command('npm run screens --')
  .description('Writes <size>-<screen>.png for every screen, on the sample data.')
  .usage('<directory> [options]')
  .argument('<directory>', 'output directory')
  .option(
    '--screen <pattern>',
    'only screens whose name matches this regular expression',
    (pattern) => new RegExp(pattern),
    /./,
  )
  .addOption(
    new Option('--size <sizes...>', 'window sizes; narrow is 320 wide')
      .choices(Object.keys(WINDOW_SIZES))
      .default(STANDARD_SIZES),
  )
  .option('--german', 'use German')
  .option('--dark', 'use dark mode')
  .action(captureScreens)
  .parseAsync();
