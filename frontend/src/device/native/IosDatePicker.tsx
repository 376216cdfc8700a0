import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../../constants';
import { AdaptiveSheet, Button } from '../../components';
import type { DatePickerProps } from '../screen-adapters';
import { fromPickerDate, toPickerDates } from './picker-dates';

/** iOS has no date dialog. Its calendar reports a change of month as a new date, so a button confirms the choice. */
export function IosDatePicker(props: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [date, setDate] = useState(props.value);

  return (
    <AdaptiveSheet
      isOpen
      title={props.label}
      contentLayout="flush"
      onClose={props.onDismiss}
      footer={<Button label={t('common.button.done')} onPress={() => props.onSelect(date)} />}
    >
      <DateTimePicker
        {...toPickerDates({ ...props, value: date })}
        mode="date"
        display="inline"
        locale={props.language}
        accentColor={palette.primary}
        style={styles.calendar}
        onValueChange={(_event, pickedDate) => setDate(fromPickerDate(pickedDate))}
      />
    </AdaptiveSheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
