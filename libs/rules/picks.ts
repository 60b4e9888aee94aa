import { withGlValue } from './gl-values';
import { elementList, elementOf, showsCodes, type ListName } from './lists';
import type { GlValues } from './model';

/** A value that was picked from one of the server's lists. */
export type ListPick = { list: ListName; code: string };

/** `label` is its name in the list or, once it has left the list, when it was picked. */
export type NamedPick = ListPick & { label: string | null; isStale: boolean };

type Picker = {
  classId?: string | null;
  cardId: string | null;
  customerId: string | null;
  glValues: GlValues;
};

/** What an expense, a form or Defaults has picked. */
export function picksOf({ classId, cardId, customerId, glValues }: Picker): ListPick[] {
  const picks: [ListName, string | null | undefined][] = [
    ['expense-classes', classId],
    ['cards', cardId],
    ['customers', customerId],
    ...Object.entries(glValues).map(([element, code]): [ListName, string] => [
      elementList(element),
      code,
    ]),
  ];
  return picks.flatMap(([list, code]) => (typeof code === 'string' ? [{ list, code }] : []));
}

export const keyOfPick = ({ list, code }: ListPick): string => `${list} ${code}`;

export function nameOf({ list, code, label }: NamedPick, lastKnownLabel?: string): string {
  if (label === null) return lastKnownLabel ?? code;
  return showsCodes(list) ? `${code} · ${label}` : label;
}

export const codeIn = (picker: Picker, list: ListName): string | null =>
  picksOf(picker).find((pick) => pick.list === list)?.code ?? null;

/** Sets the card, the customer or an element's value. */
export function withPick<Fields extends Picker>(fields: Fields, { list, code }: ListPick): Fields {
  if (list === 'cards') return { ...fields, cardId: code };
  if (list === 'customers') return { ...fields, customerId: code };
  return withGlValue(fields, elementOf(list), code);
}
