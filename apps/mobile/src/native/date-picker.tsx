import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {DateTime} from 'luxon';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {Platform} from 'react-native';
import type {DatePickerProps} from '../platform/platform-components.ts';

// The native pickers use the device's time zone, so both conversions do too.
function toLocalDate(isoDate: string): Date {
  return DateTime.fromISO(isoDate).toJSDate();
}

function toIsoDate(date: Date): string {
  return DateTime.fromJSDate(date).toFormat('yyyy-MM-dd', {locale: 'en-US'});
}

function InlineCalendar({value, language, accentColor, accessibilityLabel, onSelect}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalDate(value)}
      locale={language}
      accentColor={accentColor}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onSelect(toIsoDate(date))}
    />
  );
}

/** The library's component resets the dialog's selection whenever a callback prop changes, so this opens it directly. */
function CalendarDialog({value, onSelect, onDismiss}: DatePickerProps): null {
  const selectDate = useEffectEvent(onSelect);
  const dismissDialog = useEffectEvent(onDismiss);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(value),
      onValueChange: (_event, date) => selectDate(toIsoDate(date)),
      onDismiss: () => dismissDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value]);
  return null;
}

export const DatePicker = Platform.OS === 'ios' ? InlineCalendar : CalendarDialog;
