import { MAX_LIST_VALUES } from './limits';
import { elementOf, MAX_LIST_BYTES, type ListName, type RefreshOutcome } from './lists';
import { formatDecimal, type Region } from './region';

export type RefreshState = RefreshOutcome | 'refreshing' | 'offline' | 'notStored';

const TITLES: Partial<Record<ListName, string>> = {
  'expense-classes': 'Expense classes',
  cards: 'Cards',
  customers: 'Customers',
};

export const titleOfList = (list: ListName): string => TITLES[list] ?? elementOf(list);

/** Why the cached list may be out of date, if it may. */
export function troubleOf(state: RefreshState, region: Region): string | undefined {
  const troubles: Partial<Record<RefreshState, string>> = {
    offline: 'Offline',
    signInNeeded: 'Session expired',
    unreachable: 'The server did not send this list',
    malformed: 'The server’s list could not be read',
    wrapped: 'The server wraps this list in an object, and must send it bare. Tell your AP team',
    paged: 'The server sends this list in pages, and must send it whole. Tell your AP team',
    tooLong: `The server’s list is over the limit of ${formatDecimal(MAX_LIST_VALUES, region)} values`,
    tooLarge: `The server’s list is over the limit of ${MAX_LIST_BYTES / 1e6} MB`,
    notStored: 'The new list could not be stored on this device',
  };
  return troubles[state];
}
