// The system's calendars, below @expo/ui's own JavaScript. Android's holds a day as midnight in UTC
// and reads its limit in the present zone. iOS's holds an instant, and keeps its time of day.
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { device } from './device';
import { tap } from './drive';

const dayIn = (timeZone, instant) => instant.toLocaleDateString('sv-SE', { timeZone });

function androidCalendar({ initialDate, selectableDates, onDateSelected }) {
  return {
    shown: initialDate.slice(0, 10),
    latest: dayIn(device.timeZone, selectableDates.end),
    choose: (day) => act(() => onDateSelected(new Date(day))),
  };
}

function iosCalendar({ selection, range, modifiers, onDateChange }) {
  const timeZone = modifiers.find(({ key }) => key === 'timeZone')?.value ?? device.timeZone;
  const shown = dayIn(timeZone, selection);
  return {
    shown,
    latest: dayIn(timeZone, range.end),
    choose: (day) =>
      act(() => onDateChange(new Date(+selection + Date.parse(day) - Date.parse(shown)))),
  };
}

/** The day that it shows, the latest that it allows, and `choose`, which closes it. */
export async function openCalendar() {
  if (Platform.OS === 'android') await tap(/^Date,/);
  const { props } = screen.UNSAFE_getByType('SystemCalendar');
  return Platform.OS === 'android' ? androidCalendar(props) : iosCalendar(props);
}
