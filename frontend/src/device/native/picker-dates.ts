import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { DatePickerProps } from '../screen-adapters';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The system's pickers work in the device's time zone, and `parseISO` reads a plain date as local midnight. */
export function toPickerDates({ value, minimumDate, maximumDate }: DatePickerProps): PickerDates {
  return {
    value: parseISO(value),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
  };
}

export function fromPickerDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
