import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { calendarDateOf, localMomentOf } from '../../domain/common/calendarDate';
import type { DatePickerProps } from './datePicker';

const NOON = 12;

function InlineCalendar({
  value,
  label,
  locale,
  scheme,
  accentColor,
  onPick,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={localMomentOf(value, NOON)}
      accessibilityLabel={label}
      locale={locale}
      themeVariant={scheme}
      accentColor={accentColor}
      onValueChange={(_, date) => onPick(calendarDateOf(date))}
    />
  );
}

/** Opened once: the library's component would open it anew, on the old date, at every render. */
function SystemDialog({ value, onPick, onClose }: DatePickerProps): null {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: localMomentOf(value, NOON),
      onDismiss: onClose,
      onValueChange(_, date) {
        onClose();
        onPick(calendarDateOf(date));
      },
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export const DeviceDatePicker = Platform.OS === 'android' ? SystemDialog : InlineCalendar;
