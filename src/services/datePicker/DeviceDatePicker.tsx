import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { calendarDateOf, localMomentOf } from '../../domain/common/calendarDate';
import type { DatePickerProps } from './datePicker';

/** A calendar in place on iOS. On Android the library opens the system's dialog while mounted. */
export function DeviceDatePicker({
  value,
  label,
  locale,
  scheme,
  accentColor,
  onPick,
  onClose,
}: DatePickerProps): ReactElement {
  const isDialog = Platform.OS === 'android';
  return (
    <DateTimePicker
      mode="date"
      display={isDialog ? 'default' : 'inline'}
      value={localMomentOf(value, 12)}
      accessibilityLabel={label}
      locale={locale}
      themeVariant={scheme}
      accentColor={accentColor}
      onDismiss={onClose}
      onValueChange={(_, date) => {
        if (isDialog) onClose();
        onPick(calendarDateOf(date));
      }}
    />
  );
}
