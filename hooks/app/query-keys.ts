import type { ListName } from '@/libs/rules/lists';

const account = (accountId: number) => ['account', accountId] as const;
const drafts = (accountId: number) => [...account(accountId), 'draft'] as const;
const list = (accountId: number, name: ListName) => [...account(accountId), 'list', name] as const;

/** Every query's key. One that starts another stands for both when it is invalidated. */
export const keys = {
  app: ['app'],
  region: ['region'],
  strays: ['strays'],
  allPhotos: ['allPhotos'],
  diagnostics: ['diagnostics'],
  lastSignIn: ['lastSignIn'],
  session: ['session'],
  reach: ['reach'],
  missingLists: (accountId?: number) =>
    ['missingLists', ...(accountId ? [accountId] : [])] as const,
  refreshes: ['refresh'],
  /** A refresh that set off with an old token, or before its picker opened, is not good enough. */
  refresh: (token: string, name: ListName, picker?: string) =>
    ['refresh', token, name, picker] as const,

  account,
  report: (accountId: number) => [...account(accountId), 'report'] as const,
  defaults: (accountId: number) => [...account(accountId), 'defaults'] as const,
  formContext: (accountId: number) => [...account(accountId), 'formContext'] as const,
  drafts,
  draft: (accountId: number, id: string) => [...drafts(accountId), id] as const,
  recentClasses: (accountId: number) => [...account(accountId), 'recentClasses'] as const,
  list,
  version: (accountId: number, name: ListName) => [...list(accountId, name), 'version'] as const,
  classes: (accountId: number) => [...list(accountId, 'expense-classes'), 'all'] as const,
  elements: (accountId: number) => [...list(accountId, 'expense-classes'), 'elements'] as const,
  pick: (accountId: number, name: ListName, code: string | null) =>
    [...list(accountId, name), 'pick', code] as const,
  search: (accountId: number, name: ListName, search: object) =>
    [...list(accountId, name), 'search', search] as const,

  action: (runnerId: string, stage?: string) =>
    ['action', runnerId, ...(stage ? [stage] : [])] as const,
  receiptChanges: (expenseId: string) => ['receiptChange', expenseId] as const,
};
