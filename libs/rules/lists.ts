import type { ExpenseClass } from './model';

/** A server list is named by its path. */
export type ListName = 'expense-classes' | 'cards' | 'customers' | `lookups/${string}`;

export type ListValue = { code: string; label: string; expenseClass: ExpenseClass | null };

export const elementList = (element: string): ListName => `lookups/${encodeURIComponent(element)}`;

/** An element's code is what accountants know it by; the other lists' ids mean nothing to users. */
export const showsCodes = (list: ListName): boolean => list.startsWith('lookups/');

export const STALE_VALUE_REASON = 'value no longer valid';
