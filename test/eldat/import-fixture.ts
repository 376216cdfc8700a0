import {
  getDefaultChoices,
  resolveImport,
  type ImportChoices,
  type ImportPlan,
} from '@stammweg/domain/eldat';
import { scenario, startOfflineDevice } from '../device/device-fixture';
import type { TestDevice } from '../support/test-device';
import { readText } from './sample-files';

export async function planImport(device: TestDevice, fileText: string) {
  return device.services.queries.loadImportPlan(readText(fileText), 'en');
}

/** Imports as the screen does, and returns the outcome for each order. */
export async function importFile(
  device: TestDevice,
  fileText: string,
  choose?: (plan: ImportPlan) => ImportChoices,
) {
  const plan = await planImport(device, fileText);
  const { entries, changes } = resolveImport(
    plan,
    { ...getDefaultChoices(plan), ...choose?.(plan) },
    device.getSession().user!,
  );
  await device.submitChanges(...changes);
  return entries.map(({ outcome }) => outcome);
}

export async function startDeviceWithImports(...fileTexts: string[]) {
  const device = await startOfflineDevice(scenario.users.dispatcher);
  for (const fileText of fileTexts) await importFile(device, fileText);
  return device;
}

export function listOrders(device: TestDevice) {
  return device.services.queries.listOrderRows({});
}

export async function listReadyPiles(device: TestDevice) {
  const piles = await device.services.queries.listReadyPiles({});
  return piles.map(({ pile }) => `${pile.number}: ${pile.quantity} ${pile.unit} ${pile.articleCode}`).sort();
}
