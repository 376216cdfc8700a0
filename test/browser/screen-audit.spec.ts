import { test as base, expect } from '@playwright/test';
import { SCREEN_CATALOGUE } from '../screens/catalogue';
import { isAvailableAtSize, STANDARD_SIZES } from '../screens/catalogue-screen';
import { startScreenNavigator, type ScreenNavigator } from '../screens/screen-navigator';
import { resizeWindow } from './support/app-actions';
import { auditScreen } from './support/screen-audit';

const test = base.extend<object, { navigator: ScreenNavigator }>({
  navigator: [
    async ({ browser }, use) => {
      const navigator = await startScreenNavigator(browser);
      await use(navigator);
      await navigator.stop();
    },
    { scope: 'worker' },
  ],
});

for (const screen of SCREEN_CATALOGUE) {
  test(`${screen.name} fits and is accessible at each size`, async ({ navigator }) => {
    const sizes = STANDARD_SIZES.filter((size) => isAvailableAtSize(screen, size));
    const page = await navigator.openScreen(screen, sizes[0]);

    const problems = [];
    for (const size of sizes) {
      await resizeWindow(page, size);
      problems.push(...(await auditScreen(page)).map((problem) => `${size}: ${problem}`));
    }

    expect([...problems, ...navigator.violations.splice(0)]).toEqual([]);
  });
}
