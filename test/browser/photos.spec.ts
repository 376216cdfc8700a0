import type { Page } from '@playwright/test';
import { LIMITS } from '@stammweg/domain';
import sharp from 'sharp';
import { sendRawRequest, uploadPhoto } from '../support/raw-http';
import type { Scenario } from '../support/scenario';
import { setOffline } from './support/app-actions';
import { CHECK_SIZES } from './support/app-devices';
import { confirmDialog, getShownByTestId, getShownText, pressButton, takePhoto } from './support/controls';
import { expect, test } from './support/fixtures';
import { openOrder } from './support/order-actions';

const SITE_NAME = 'Müllerschlag';

function getCameraButton(page: Page) {
  return page.getByRole('button', { name: 'Take photo' });
}

function getPhotoTiles(page: Page, uploadState: 'Pending' | 'Uploaded') {
  return page.getByRole('button', { name: new RegExp(`^Photo by .*${uploadState}$`) });
}

/** Returns the 64 luminance values after the first DQT marker, which an encoder derives from the quality. */
function readQuantisationTable(jpeg: Buffer) {
  const tableOffset = jpeg.indexOf('ffdb', 0, 'hex') + 5;
  return [...jpeg.subarray(tableOffset, tableOffset + 64)];
}

for (const { size, device } of CHECK_SIZES) {
  test(`check 8: photos taken offline are pending, and uploaded after reconnecting (${device})`, async ({
    scenario,
    openApp,
  }) => {
    const orderId = await scenario.createFellingOrder();
    const page = await openApp(scenario.users.forester, { size });
    await setOffline(page, true);
    await openOrder(page, SITE_NAME);
    for (const photoCount of [1, 2, 3]) {
      await takePhoto(getCameraButton(page));
      await expect(getPhotoTiles(page, 'Pending')).toHaveCount(photoCount);
    }
    await pressButton(page, 'All photos');
    await getShownText(page, `${SITE_NAME} · 3 pending`).waitFor();
    await expect(getPhotoTiles(page, 'Pending')).toHaveCount(3);

    await setOffline(page, false);

    await expect(getPhotoTiles(page, 'Uploaded')).toHaveCount(3);
    expect((await scenario.pullOrder(orderId)).photos).toHaveLength(3);
  });

  test(`check 12: a denied camera is explained, with a link to the settings (${device})`, async ({
    scenario,
    openApp,
  }) => {
    await scenario.createFellingOrder();
    const page = await openApp(scenario.users.forester, { size, permissions: [] });
    await openOrder(page, SITE_NAME);
    await getCameraButton(page).click();
    await expect(page.getByRole('dialog')).toContainText('Stammweg needs the camera');

    await confirmDialog(page, 'Open settings');
    await expect(page.getByRole('dialog', { name: 'Site settings' })).toBeVisible();
  });
}

test('a photo reaches the hub at 1,600 px, with its time and position', async ({ scenario, openApp }) => {
  const position = { lat: 49.0421, lng: 13.2871 };
  const orderId = await scenario.createFellingOrder();
  const page = await openApp(scenario.users.forester, { geolocation: position });
  await openOrder(page, SITE_NAME);
  const startTime = Date.now();
  await takePhoto(getCameraButton(page), { width: 2400, height: 3200 });
  await getPhotoTiles(page, 'Uploaded').waitFor();

  const [photo] = (await scenario.pullOrder(orderId)).photos;
  const { bytes } = await sendRawRequest(await scenario.getSession(scenario.users.client), photo.remotePath!);
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect(photo).toMatchObject(position);
  expect(Date.parse(photo.takenAt)).toBeGreaterThanOrEqual(startTime);
});

test('a photo is not tagged with an approximate position', async ({ scenario, openApp }) => {
  const orderId = await scenario.createFellingOrder();
  const page = await openApp(scenario.users.forester);
  await page.context().setGeolocation({ latitude: 49.05, longitude: 13.3, accuracy: 2_000 });
  await openOrder(page, SITE_NAME);

  await takePhoto(getCameraButton(page));

  await getPhotoTiles(page, 'Uploaded').waitFor();
  expect((await scenario.pullOrder(orderId)).photos).toMatchObject([{ lat: null, lng: null }]);
});

test('a photo within 1,600 px keeps its size and is encoded at quality 0.7', async ({
  scenario,
  openApp,
}) => {
  const orderId = await scenario.createFellingOrder();
  const page = await openApp(scenario.users.forester);
  await openOrder(page, SITE_NAME);
  await takePhoto(getCameraButton(page), { width: 1599, height: 900 });
  await getPhotoTiles(page, 'Uploaded').waitFor();

  const [photo] = (await scenario.pullOrder(orderId)).photos;
  const { bytes } = await sendRawRequest(await scenario.getSession(scenario.users.client), photo.remotePath!);
  const expectedJpeg = await sharp(bytes).jpeg({ quality: 70 }).toBuffer();
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 1599, height: 900 });
  expect(readQuantisationTable(bytes)).toEqual(readQuantisationTable(expectedJpeg));
});

test("the client sees the forester's photo, and again offline after a restart", async ({
  scenario,
  openApp,
}) => {
  await uploadPhoto(await scenario.getSession(scenario.users.forester), await scenario.createFellingOrder());
  const page = await openApp(scenario.users.client);
  await openOrder(page, SITE_NAME);
  await getPhotoTiles(page, 'Uploaded').locator('img').waitFor();

  await setOffline(page, true);
  await page.reload();
  await openOrder(page, SITE_NAME);
  await getPhotoTiles(page, 'Uploaded').click();

  await expect(page.getByRole('img', { name: 'Photo by Florian Eder' })).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test('with location denied, a photo is saved without a position and the user is told why', async ({
  scenario,
  openApp,
}) => {
  await scenario.createFellingOrder();
  const page = await openApp(scenario.users.forester, { permissions: ['camera'] });
  await openOrder(page, SITE_NAME);
  await takePhoto(getCameraButton(page));
  await expect(page.getByRole('dialog', { name: 'Location access is off' })).toContainText('Open settings');

  await confirmDialog(page, 'Not now');
  await getPhotoTiles(page, 'Uploaded').click();
  await expect(page.getByTestId('photo-facts')).toContainText('No position');
});

test('the fiftieth photo replaces the camera button with an explanation', async ({ scenario, openApp }) => {
  const orderId = await scenario.createFellingOrder();
  const client = await scenario.getSession(scenario.users.client);
  for (let index = 1; index < LIMITS.maxPhotosPerOrder; index++) await uploadPhoto(client, orderId);
  const page = await openApp(scenario.users.forester);
  await openOrder(page, SITE_NAME);
  await takePhoto(getCameraButton(page));

  await expect(getShownText(page, 'This order has 50 photos')).toBeVisible();
  await expect(getCameraButton(page)).toBeHidden();
});

test.describe('a photo taken offline while a colleague reaches the limit', () => {
  /** Returns the card of the failed change. */
  async function takeExcessPhoto(page: Page, scenario: Scenario, orderId: string) {
    await setOffline(page, true);
    await openOrder(page, SITE_NAME);
    await takePhoto(getCameraButton(page));
    await getPhotoTiles(page, 'Pending').waitFor();
    const client = await scenario.getSession(scenario.users.client);
    for (let index = 0; index < LIMITS.maxPhotosPerOrder; index++) await uploadPhoto(client, orderId);
    await setOffline(page, false);
    return getShownByTestId(page, 'failed-item');
  }

  test('is shown on its failed change, with advice', async ({ scenario, openApp }) => {
    const orderId = await scenario.createFellingOrder();
    const page = await openApp(scenario.users.forester);

    const failedItem = await takeExcessPhoto(page, scenario, orderId);

    await expect(failedItem.getByRole('button', { name: 'Open photo' }).locator('img')).toBeAttached();
    await expect(failedItem).toContainText('The order had 50 photos before this one arrived.');
  });

  test('counts as a failed change on the Home tab until it is discarded', async ({ scenario, openApp }) => {
    const orderId = await scenario.createFellingOrder();
    const page = await openApp(scenario.users.forester);
    await takeExcessPhoto(page, scenario, orderId);
    const homeTabCount = page.getByTestId('tab-Home').getByText(/^\d+$/);
    await expect(homeTabCount).toHaveText('1');

    await pressButton(page, 'Discard');
    await confirmDialog(page, 'Discard');

    await expect(homeTabCount).toBeHidden();
  });
});

test('a photo that the hub refuses as invalid says what to do next', async ({ scenario, openApp }) => {
  await scenario.createFellingOrder();
  const page = await openApp(scenario.users.forester);
  await page.route(`${scenario.hubUrl}/photos`, (route) =>
    route.continue({ postData: 'not a multipart body' }),
  );
  await openOrder(page, SITE_NAME);

  await takePhoto(getCameraButton(page));

  await expect(getShownByTestId(page, 'failed-item')).toContainText('This photo could not be read.');
});
