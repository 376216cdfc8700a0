import type { PlannedWindow } from '@stammweg/domain';
import { addDays } from 'date-fns/addDays';
import { nextMonday } from 'date-fns/nextMonday';
import { toPlainDate } from '../../../src/lib';

export const WINDOW_PRESETS = ['twoDays', 'sevenDays', 'nextWeek'] as const;
type WindowPreset = (typeof WINDOW_PRESETS)[number];

function buildWindow(start: Date, dayCount: number): PlannedWindow {
  return { plannedStart: toPlainDate(start), plannedEnd: toPlainDate(addDays(start, dayCount - 1)) };
}

export function getPresetWindow(preset: WindowPreset, now: Date): PlannedWindow {
  switch (preset) {
    case 'sevenDays':
      return buildWindow(now, 7);
    case 'twoDays':
      return buildWindow(now, 2);
    case 'nextWeek':
      return buildWindow(nextMonday(now), 5);
  }
}

export function getDefaultWindow(now: Date): PlannedWindow {
  return getPresetWindow('sevenDays', now);
}
