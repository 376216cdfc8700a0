import type { DimensionValue } from 'react-native';
import { DAYS_PER_WEEK } from './week-plan';

/** Returns the share of the grid's width that `dayCount` columns take. */
export function toGridWidth(dayCount: number): DimensionValue {
  return `${(dayCount / DAYS_PER_WEEK) * 100}%`;
}
