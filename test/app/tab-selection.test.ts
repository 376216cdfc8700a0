import { partitionBottomTabs, selectTabsForRoles } from '@stammweg/frontend/app/navigation/tab-selection';
import { expect, test } from 'vitest';

test('a user gets the unrestricted tabs and those of any role they hold, sorted', () => {
  const tabs = [
    { name: 'Settings', sortOrder: 4 },
    { name: 'Exchange', sortOrder: 3, roles: ['haulier'] },
    { name: 'Dispatch', sortOrder: 2, roles: ['client', 'dispatcher'] },
    { name: 'Home', sortOrder: 1 },
  ] as const;

  const selectedTabs = selectTabsForRoles(tabs, ['forester', 'dispatcher']);

  expect(selectedTabs.map((tab) => tab.name)).toEqual(['Home', 'Dispatch', 'Settings']);
});

test('five tabs fit the bottom bar', () => {
  expect(partitionBottomTabs([1, 2, 3, 4, 5])).toEqual({ barTabs: [1, 2, 3, 4, 5], overflowTabs: [] });
});

test('six tabs leave the fifth slot to More', () => {
  expect(partitionBottomTabs([1, 2, 3, 4, 5, 6])).toEqual({ barTabs: [1, 2, 3, 4], overflowTabs: [5, 6] });
});
