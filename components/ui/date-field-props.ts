import type { ReactNode } from 'react';

import type { Day } from '@/libs/rules/model';

import type { FieldProps } from './field';

export type DateFieldProps = FieldProps & {
  /** Only the browser's field can hold anything but a day. */
  value: string;
  latest: Day;
  /** Shortcuts, between the label and the calendar. */
  children?: ReactNode;
  onChange: (value: string) => void;
};
