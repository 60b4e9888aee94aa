import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type { Day } from './model';

/** The calendar day that the device's clock shows at this instant. */
export const dayOf = (instant: Date): Day => format(instant, 'yyyy-MM-dd');

export const today = (): Day => dayOf(new Date());

/** Noon, because some zones skip midnight when their clocks change. */
export const localNoonOf = (day: Day): Date => parseISO(`${day}T12:00`);

export const isDay = (text: string): boolean =>
  /^[1-9]\d{3}-\d{2}-\d{2}$/.test(text) && isValid(localNoonOf(text));

export const formatDay = (day: Day): string => format(localNoonOf(day), 'MMM d, yyyy');

export const formatInstant = (instant: number): string => format(instant, 'MMM d, yyyy, h:mm a');
