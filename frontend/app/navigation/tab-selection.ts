import type { Role } from '@stammweg/domain';
import type { TabOptions } from './types';

const MAX_BOTTOM_TAB_COUNT = 5;

/** Returns the tabs that a user with `roles` sees, in display order. */
export function selectTabsForRoles<Tab extends Pick<TabOptions, 'roles' | 'sortOrder'>>(
  tabs: readonly Tab[],
  roles: readonly Role[],
): Tab[] {
  return tabs
    .filter((tab) => tab.roles?.some((role) => roles.includes(role)) ?? true)
    .sort((first, second) => first.sortOrder - second.sortOrder);
}

/** Divides `tabs` between a phone's tab bar and its More screen, which takes the last slot if it is needed. */
export function partitionBottomTabs<Tab>(tabs: readonly Tab[]): { barTabs: Tab[]; overflowTabs: Tab[] } {
  const barTabCount = tabs.length > MAX_BOTTOM_TAB_COUNT ? MAX_BOTTOM_TAB_COUNT - 1 : tabs.length;
  return { barTabs: tabs.slice(0, barTabCount), overflowTabs: tabs.slice(barTabCount) };
}
