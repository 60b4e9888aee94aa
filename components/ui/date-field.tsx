import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { endOfDay } from 'date-fns/endOfDay';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import { dayOf, formatDay, localNoonOf } from '@/libs/rules/days';

import { ButtonField } from './button-field';
import type { DateFieldProps } from './date-field-props';
import { Field } from './field';

/** The system's calendar: iOS brings its own button, and Android's is a dialog. */
export function DateField({ value, latest, onChange, ...field }: DateFieldProps): ReactElement {
  const [isDialogOpen, setDialogOpen] = useState(false);
  const calendar = (
    <DateTimePicker
      testID="calendar"
      mode="date"
      display="compact"
      accentColor={usePalette().tint}
      value={localNoonOf(value)}
      maximumDate={endOfDay(localNoonOf(latest))}
      onDismiss={() => setDialogOpen(false)}
      onValueChange={(_event, picked) => {
        setDialogOpen(false);
        onChange(dayOf(picked));
      }}
    />
  );

  if (Platform.OS === 'ios' && !field.readOnly) {
    return (
      <Field {...field}>
        {({ box }) => <View style={[box as ViewStyle[], styles.snug]}>{calendar}</View>}
      </Field>
    );
  }
  return (
    <>
      <ButtonField
        {...field}
        value={formatDay(value)}
        icon="calendar"
        onPress={() => setDialogOpen(true)}
      />
      {isDialogOpen && calendar}
    </>
  );
}

const styles = StyleSheet.create({ snug: { paddingVertical: 6 } });
