import { dayAtOffset, formatDate } from '@fleet-tyres/shared';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/controls/Button';

export interface DateChoiceProps {
  label: string;
  /** YYYY-MM-DD. */
  date: string;
  onChange: (date: string) => void;
}

/** The system's calendar: a dialog on Android, and in the form on iOS. */
export function DateChoice({ label, date, onChange }: DateChoiceProps): ReactElement {
  const [isShown, setShown] = useState(false);
  const picker = {
    // The picker works in the phone's own zone, where noon exists on every day.
    value: new Date(`${date}T12:00:00`),
    onValueChange(_event: unknown, chosen: Date): void {
      onChange(dayAtOffset(chosen.getTime(), -chosen.getTimezoneOffset()));
    },
  };
  return (
    <>
      <Button
        kind="outline"
        icon="calendar-outline"
        label={formatDate(date)}
        onPress={() => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setShown(!isShown))}
      />
      {isShown && <DateTimePicker {...picker} display="inline" accessibilityLabel={label} />}
    </>
  );
}
