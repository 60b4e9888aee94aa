import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePresentRegion } from '@/hooks/app/use-region';
import { usePalette } from '@/hooks/ui/use-palette';
import { dayOf, formatDay, instantOn } from '@/libs/rules/days';

import type { DateFieldProps } from './date-field-props';
import { RowField } from './field';
import { Text } from './text';
import { Touchable } from './touchable';

/** The system's calendar: iOS brings its own button, and Android's is a dialog. */
export function DateField({
  value,
  latest,
  onChange,
  children,
  ...field
}: DateFieldProps): ReactElement {
  const [isDialogOpen, setDialogOpen] = useState(false);
  const region = usePresentRegion();
  const { timeZone } = region;
  // Android's picker turns its value into a day in JavaScript, whose zone is the one that the app
  // started in. Its limit goes by the device's present zone, and iOS's picker by the one it is told.
  const isInStartZone = Platform.OS === 'android';
  const calendar = (
    <DateTimePicker
      testID="calendar"
      mode="date"
      timeZoneName={timeZone}
      display="compact"
      accentColor={usePalette().tint}
      value={isInStartZone ? parseISO(`${value}T12:00`) : instantOn(value, timeZone)}
      maximumDate={instantOn(latest, timeZone)}
      onDismiss={() => setDialogOpen(false)}
      onValueChange={(_event, picked) => {
        setDialogOpen(false);
        onChange(isInStartZone ? lightFormat(picked, 'yyyy-MM-dd') : dayOf(picked, timeZone));
      }}
    />
  );

  const shown = formatDay(value, region);
  return (
    <RowField {...field}>
      {({ box, states, label }) => (
        <View style={box as ViewStyle[]}>
          {label}
          {children}
          {Platform.OS === 'ios' && !field.readOnly ? (
            <View style={styles.compact}>{calendar}</View>
          ) : (
            <Touchable
              aria-label={`${field.label}, ${shown}`}
              {...states}
              disabled={field.readOnly}
              onPress={() => setDialogOpen(true)}
              style={styles.button}
            >
              <Text colour={field.readOnly ? 'quietInk' : 'tint'}>{shown}</Text>
            </Touchable>
          )}
          {isDialogOpen && calendar}
        </View>
      )}
    </RowField>
  );
}

const styles = StyleSheet.create({
  // SwiftUI's picker takes its height from its content, but its width from here.
  compact: { width: 136, justifyContent: 'center', minHeight: 44 },
  button: { justifyContent: 'center' },
});
