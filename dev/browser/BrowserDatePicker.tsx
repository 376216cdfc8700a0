import type { Language } from '@stammweg/domain';
import type { DatePickerProps } from '@stammweg/frontend/src/device/screen-adapters';
import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';

const CANCEL_LABELS: Record<Language, string> = { en: 'Cancel', de: 'Abbrechen' };

/** Stands in for the system's date dialog with `<input type="date">`. */
export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { label, value, minimumDate, maximumDate, language, onSelect, onDismiss } = props;
  const [date, setDate] = useState(value);

  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      <div className="notice-backdrop">
        <form className="notice" data-testid="date-picker" action={() => onSelect(date)}>
          <h1>{label}</h1>
          <input
            type="date"
            aria-label={label}
            autoFocus
            required
            value={date}
            min={minimumDate}
            max={maximumDate ?? '9999-12-31'}
            onChange={(event) => setDate(event.target.value)}
          />
          <button type="button" className="secondary" onClick={onDismiss}>
            {CANCEL_LABELS[language]}
          </button>
          <button type="submit">OK</button>
        </form>
      </div>
    </Modal>
  );
}
