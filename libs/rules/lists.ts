import type { ExpenseClass } from './model';
import { foldForSearch, wordsOf } from './text';

/** A server list is named by its path. */
export type ListName = 'expense-classes' | 'cards' | 'customers' | `lookups/${string}`;

export type ListValue = { code: string; label: string; expenseClass: ExpenseClass | null };

/** After any but the first two, the cached list is as it was. */
export type RefreshOutcome =
  | 'changed'
  | 'unchanged'
  | 'signInNeeded'
  | 'unreachable'
  | 'malformed'
  | 'wrapped'
  | 'paged'
  | 'tooLong'
  | 'tooLarge';

/** Of a list's reply, once decompressed. */
export const MAX_LIST_BYTES = 20_000_000;

export const elementList = (element: string): ListName => `lookups/${encodeURIComponent(element)}`;

export const elementOf = (list: ListName): string =>
  decodeURIComponent(list.replace('lookups/', ''));

/** The customers come last, since they can be many and few expenses need one. */
export const everyList = (elements: string[]): ListName[] => [
  'expense-classes',
  'cards',
  ...elements.map(elementList),
  'customers',
];

/** An element's code is what accountants know it by; the other lists' ids mean nothing to users. */
export const showsCodes = (list: ListName): boolean => list.startsWith('lookups/');

const PLACEHOLDER = /\{([^{}]+)\}/g;

export const elementsOfMask = (glMask: string): string[] =>
  Array.from(glMask.match(PLACEHOLDER) ?? [], (placeholder) => placeholder.slice(1, -1));

/** Typed and stored text both take this form. A placeholder would match nearly every class. */
export const searchFormOf = (list: ListName, text: string): string =>
  wordsOf(foldForSearch(list === 'expense-classes' ? text.replace(PLACEHOLDER, ' ') : text)).join(
    ' ',
  );

/** What the picker shows beside a value's label. */
export const shownCodeOf = (list: ListName, { code, expenseClass }: ListValue): string =>
  showsCodes(list) ? code : (expenseClass?.glMask ?? '');
