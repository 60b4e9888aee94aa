import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import { dayOf, formatDay, localNoonOf } from '@/libs/rules/days';

import { ButtonField } from './button-field';
import type { DateFieldProps } from './date-field-props';

/** Opens the system's calendar: under the field on iOS, as a dialog on Android. */
export function DateField({ value, latest, onChange, ...field }: DateFieldProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const { tint } = usePalette();
  return (
    <>
      <ButtonField
        {...field}
        value={formatDay(value)}
        icon="calendar"
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!isOpen);
        }}
      />
      {isOpen && (
        <DateTimePicker
          testID="calendar"
          mode="date"
          display="inline"
          accentColor={tint}
          value={localNoonOf(value)}
          maximumDate={localNoonOf(latest)}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, picked) => {
            // iOS reports each turn of its month wheel, so there the calendar stays open.
            if (Platform.OS !== 'ios') setOpen(false);
            onChange(dayOf(picked));
          }}
        />
      )}
    </>
  );
}
