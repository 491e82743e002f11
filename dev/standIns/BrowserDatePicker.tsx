import type { ReactElement } from 'react';
import type { DatePickerProps } from '../../src/services/datePicker/datePicker';

export function BrowserDatePicker({
  value,
  label,
  scheme,
  accentColor,
  onPick,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      className="date-picker"
      autoFocus
      aria-label={label}
      defaultValue={value}
      max="9999-12-31"
      style={{ colorScheme: scheme, borderColor: accentColor }}
      onChange={({ target }) => target.value && onPick(target.value)}
    />
  );
}
