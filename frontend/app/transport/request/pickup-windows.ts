import { addDays } from 'date-fns/addDays';
import { nextMonday } from 'date-fns/nextMonday';
import { toPlainDate } from '../../../src/lib';

export const WINDOW_PRESETS = ['twoDays', 'sevenDays', 'nextWeek'] as const;
type WindowPreset = (typeof WINDOW_PRESETS)[number];

export interface PickupWindow {
  plannedStart: string;
  plannedEnd: string;
}

function buildWindow(start: Date, dayCount: number): PickupWindow {
  return { plannedStart: toPlainDate(start), plannedEnd: toPlainDate(addDays(start, dayCount - 1)) };
}

export function getPresetWindow(preset: WindowPreset, now: Date): PickupWindow {
  switch (preset) {
    case 'sevenDays':
      return buildWindow(now, 7);
    case 'twoDays':
      return buildWindow(now, 2);
    case 'nextWeek':
      return buildWindow(nextMonday(now), 5);
  }
}

export function getDefaultWindow(now: Date): PickupWindow {
  return getPresetWindow('sevenDays', now);
}
