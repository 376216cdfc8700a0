import type { Page } from '@playwright/test';
import { readEldatFile } from '@stammweg/domain/eldat';
import { editSample, reviseSample } from '../eldat/sample-files';
import { buildFeedback, buildHarvestReport, buildLoad, getDateInDays } from '../support/change-builders';
import type { Scenario } from '../support/scenario';
import { openTab, setOffline, waitUntilSynced } from './support/app-actions';
import { getButton, getShownByTestId, getShownText, pickFile, pickOption } from './support/controls';
import { openDocument, openImport, pickSampleFile } from './support/document-actions';
import { expect, test } from './support/fixtures';
import { sendReport } from './support/harvest-actions';
import { chooseOrderAction, getOrderOverview, openOrder } from './support/order-actions';

const MILL_ADDRESS = 'purchasing@mill.example';
const FUTURE_VALIDITY_PERIOD = {
  from: `${getDateInDays(1)}T06:00:00Z`,
  until: `${getDateInDays(8)}T16:00:00Z`,
};

async function importAndOpenRecipientStep(page: Page, fileText: string) {
  await openImport(page);
  await pickFile(getButton(page, 'Choose file'), 'order.eldat', fileText);
  await getButton(page, 'Import').click();
  await getButton(page, 'Review and send').click();
  await getButton(page, 'Next').click();
  await page.getByRole('button', { name: /^Destination:/ }).waitFor();
  await getButton(page, 'Next').click();
}

test('a harvest report that is filed and sent on offline reaches the mill as an ELDAT file with a PDF', async ({
  scenario,
  servers,
  openApp,
}) => {
  const { order, lines } = await scenario.pullOrder(await scenario.createFellingOrder());
  await scenario.applyChanges(
    scenario.users.forester,
    buildFeedback(order.id, lines[0].id, { quantityDone: 100 }),
  );
  const page = await openApp(scenario.users.forester);
  await setOffline(page, true);
  await openOrder(page, 'Müllerschlag');
  await getButton(page, 'File harvest report').click();
  await sendReport(page);
  await openDocument(page, 'Harvest report');

  await getButton(page, 'Send to a partner').click();
  await pickOption(page, 'Recipient', 'Another e-mail address');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(MILL_ADDRESS);
  await getButton(page, 'Send').click();
  await expect(getShownByTestId(page, 'transmission')).toContainText('Waiting');
  await setOffline(page, false);

  await expect(getShownByTestId(page, 'transmission')).toContainText('E-mailed');
  const [eldatFile, pdf] = servers.mailCatcher.findMessagesTo(MILL_ADDRESS)[0].parsed.attachments;
  expect(readEldatFile(eldatFile.content).content.items).toMatchObject([
    { species: 'fi', quantity: 100, unit: 'fm' },
  ]);
  expect(pdf.contentType).toBe('application/pdf');
});

async function createCorrectedReport(scenario: Scenario) {
  const { orderId, pile } = await scenario.createHarvestedOrder();
  await scenario.applyChanges(
    scenario.users.forester,
    buildHarvestReport(orderId, { lines: [{ ...pile, quantity: 92.5 }] }),
  );
}

test('a corrected report shows what changed, and its earlier revision stays readable', async ({
  scenario,
  openApp,
}) => {
  await createCorrectedReport(scenario);
  const page = await openApp(scenario.users.client);
  await openOrder(page, 'Müllerschlag');
  await openDocument(page, 'Harvest report');
  await expect(page.getByTestId('document-changes')).toContainText(/Pile 001.*100 fm.*92\.5 fm/);

  await page.getByRole('radio', { name: 'Revision 1' }).click();
  await expect(page.getByTestId('document')).toContainText('100 fm');
});

test('the send sheet warns of a replaced revision', async ({ scenario, openApp }) => {
  await createCorrectedReport(scenario);
  const page = await openApp(scenario.users.client);
  await openOrder(page, 'Müllerschlag');
  await openDocument(page, 'Harvest report');
  await page.getByRole('radio', { name: 'Revision 1' }).click();

  await getButton(page, 'Send to a partner').click();

  await expect(page.getByRole('dialog')).toContainText('Revision 2 has replaced it.');
});

test('a revision that arrives while its document is open shows what changed', async ({
  scenario,
  openApp,
}) => {
  const { orderId, pile } = await scenario.createHarvestedOrder();
  const page = await openApp(scenario.users.client);
  await openOrder(page, 'Müllerschlag');
  await openDocument(page, 'Harvest report');

  await scenario.applyChanges(
    scenario.users.forester,
    buildHarvestReport(orderId, { lines: [{ ...pile, quantity: 92.5 }] }),
  );

  await expect(page.getByTestId('document-changes')).toContainText(/Pile 001.*100 fm.*92\.5 fm/);
});

test('an imported freight order becomes a request that a haulier accepts', async ({ scenario, openApp }) => {
  const fileText = editSample('freight-order', ({ transfer_inf }) => {
    transfer_inf.validity_period = FUTURE_VALIDITY_PERIOD;
  });
  const dispatcher = await openApp(scenario.users.dispatcher, { size: 'landscape' });
  await importAndOpenRecipientStep(dispatcher, fileText);
  await dispatcher.getByRole('radio', { name: scenario.hauliers.a.name }).click();
  await expect(dispatcher.getByTestId('document-preview')).toContainText(
    /meets the ELDAT standard.*Freight order/,
  );
  await getButton(dispatcher, 'Send').click();
  await expect(getOrderOverview(dispatcher)).toContainText('Assigned');
  await waitUntilSynced(dispatcher);

  const driver = await openApp(scenario.users.driverA);
  await openOrder(driver, 'Müllerschlag', '62.4 fm');
  await getButton(driver, 'Accept').click();
  await expect(getOrderOverview(dispatcher)).toContainText('Accepted');
});

test('an imported freight order preselects the haulier that it names', async ({ scenario, openApp }) => {
  const haulierName = scenario.hauliers.b.name;
  const fileText = editSample('freight-order', ({ transfer_inf, transfer_address }) => {
    transfer_inf.validity_period = FUTURE_VALIDITY_PERIOD;
    transfer_address.shipper.business.business_data.name = haulierName;
  });
  const page = await openApp(scenario.users.dispatcher);
  await importAndOpenRecipientStep(page, fileText);

  await expect(page.getByRole('radio', { name: haulierName })).toBeChecked();
});

test('a report in UTM with an unknown article becomes a ready pile offline', async ({
  scenario,
  openApp,
}) => {
  const page = await openApp(scenario.users.dispatcher);
  await setOffline(page, true);
  await openImport(page);
  await pickSampleFile(page, 'harvest-report-utm-measured');
  await expect(getButton(page, 'Import')).toBeDisabled();
  await pickOption(page, 'Industrial wood · Normal', 'Beech pulpwood');
  await getButton(page, 'Import').click();
  await expect(getOrderOverview(page)).toContainText('Harvested');

  await getButton(page, 'Back').click();
  await openTab(page, 'Timber');
  await expect(getShownByTestId(page, 'pile-card')).toContainText('44.1 rm');
});

test('a revised freight order is previewed as an amendment', async ({ scenario, openApp }) => {
  const page = await openApp(scenario.users.dispatcher);
  await openImport(page);
  await pickSampleFile(page, 'freight-order');
  await getButton(page, 'Import').click();
  await getOrderOverview(page).waitFor();
  await getButton(page, 'Back').click();

  await openImport(page);
  await pickSampleFile(page, 'freight-order-amended');
  await expect(page.getByTestId('import-entry')).toContainText(/Amendment.*62\.4 fm.*48 fm/);
});

test('the preview of a cancellation lists each part of a split order', async ({ scenario, openApp }) => {
  const fileText = reviseSample('freight-order', ({ status_arr }) => status_arr.push({ statusid: '30' }));
  const page = await openApp(scenario.users.dispatcher);
  await openImport(page);
  await pickSampleFile(page, 'freight-order');
  await getButton(page, 'Import').click();
  await chooseOrderAction(page, 'Split order');
  await page.getByRole('textbox', { name: 'Part 1' }).fill('40');
  await page.getByRole('textbox', { name: 'Part 2' }).fill('22.4');
  await getButton(page, 'Save').click();
  await getShownText(page, /This order was split/).waitFor();
  await getButton(page, 'Back').click();
  await openImport(page);

  await pickFile(getButton(page, 'Choose file'), 'cancellation.eldat', fileText);

  const entries = page.getByTestId('import-entry');
  await expect(entries.filter({ hasText: 'Part with 40 fm' })).toContainText('Cancellation');
  await expect(entries.filter({ hasText: 'Part with 22.4 fm' })).toContainText('Cancellation');
});

test('the preview warns of a freight order whose window has ended', async ({ scenario, openApp }) => {
  const fileText = editSample('freight-order', ({ transfer_inf }) => {
    transfer_inf.validity_period = {
      from: `${getDateInDays(-8)}T06:00:00Z`,
      until: `${getDateInDays(-2)}T16:00:00Z`,
    };
  });
  const page = await openApp(scenario.users.dispatcher);
  await openImport(page);

  await pickFile(getButton(page, 'Choose file'), 'order.eldat', fileText);

  await expect(getShownText(page, /The pickup window in this file has ended/)).toBeVisible();
});

test('the preview warns that a revision needs the confirmation of a haulier who has accepted', async ({
  scenario,
  openApp,
}) => {
  const fileText = editSample('freight-order', ({ transfer_inf }) => {
    transfer_inf.validity_period = FUTURE_VALIDITY_PERIOD;
  });
  const dispatcher = await openApp(scenario.users.dispatcher);
  await importAndOpenRecipientStep(dispatcher, fileText);
  await dispatcher.getByRole('radio', { name: scenario.hauliers.a.name }).click();
  await getButton(dispatcher, 'Send').click();
  const driver = await openApp(scenario.users.driverA);
  await openOrder(driver, 'Müllerschlag', '62.4 fm');
  await getButton(driver, 'Accept').click();
  await expect(getOrderOverview(dispatcher)).toContainText('Accepted');
  await getButton(dispatcher, 'Back').click();
  await openImport(dispatcher);

  await pickSampleFile(dispatcher, 'freight-order-amended');

  await expect(getShownText(dispatcher, /The haulier has already accepted/)).toBeVisible();
});

test('an invoice is refused with a message that says what it is', async ({ scenario, openApp }) => {
  const page = await openApp(scenario.users.dispatcher);
  await openImport(page);
  await pickFile(
    getButton(page, 'Choose file'),
    'invoice.eldat',
    JSON.stringify({ document: { meta: {}, eldat: { clearing: {} } } }),
  );
  await expect(getShownText(page, /This is an invoice\..*Nothing was changed/)).toBeVisible();
});

test('a driver shows the delivery note after a restart without a connection', async ({
  scenario,
  openApp,
}) => {
  const { order } = await scenario.pullOrder(await scenario.createAcceptedTransport());
  const load = buildLoad(order);
  await scenario.applyChanges(scenario.users.driverA, load);
  const page = await openApp(scenario.users.driverA);
  await setOffline(page, true);
  await page.reload();
  await openOrder(page, 'Müllerschlag');
  await getButton(page, `Delivery note ${load.noteNumber}`).click();

  const expectedTexts = [
    load.noteNumber,
    load.plate,
    '25 fm',
    'Spruce sawlogs',
    'Müllerschlag',
    'Sägewerk Talmühle',
    'Forstverein Tannberg',
  ];
  await expect(page.getByTestId('delivery-note')).toContainText(new RegExp(expectedTexts.join('.*'), 's'));
});
