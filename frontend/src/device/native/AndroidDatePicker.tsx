import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../screen-adapters';
import { fromPickerDate, toPickerDates } from './picker-dates';

/** Uses the imperative API, because the component resets the open dialog whenever a callback prop changes. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...toPickerDates(props),
      mode: 'date',
      onValueChange: (_event, date) => props.onSelect(fromPickerDate(date)),
      onDismiss: props.onDismiss,
      onError: props.onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
