import { expenseClassItem } from '@/libs/ap/list-items';
import { elementsOfMask, type ListName } from '@/libs/rules/lists';

import { failed, warning, type Advice, type Finding } from './findings';
import type { ReadList } from './read-list';

const MOST_NAMED = 5;

type ItemRule = Advice & {
  level: typeof failed | typeof warning;
  fault: string;
  /** Names the items that break it. */
  find: (read: ReadList) => string[];
};

function repeatedCodes({ values }: ReadList): string[] {
  const seen = new Set<string>();
  return values.map(({ code }) => code).filter((code) => seen.size === seen.add(code).size);
}

/** The app takes an optional field that it cannot read for an absent one. */
const ignoredFields = ({ items }: ReadList): string[] =>
  items.flatMap((item, index) =>
    Object.entries(expenseClassItem.in.safeParse(item).data ?? {})
      .filter(([field, value]) => value === undefined && Object(item)[field])
      .map(([field]) => `#${index + 1} (${field})`),
  );

const EVERY_LIST: ItemRule[] = [
  {
    level: failed,
    fault: 'cannot be read',
    find: ({ unreadable }) => unreadable,
    harm: 'These items are left out, so nobody can pick them.',
    fix: 'Give each item the fields that docs/openapi.json requires.',
  },
  {
    level: warning,
    fault: 'with an id or code that came before',
    find: repeatedCodes,
    harm: 'Only one of the items that share a code can be picked.',
    fix: 'List each id or code once.',
  },
];

const CLASSES: ItemRule[] = [
  {
    level: warning,
    fault: 'with an optional field that cannot be read',
    find: ignoredFields,
    harm: 'The field counts as absent, so a receipt or a GL value may not be asked for.',
    fix: 'Send true or false for a flag, 0.725 for a rate, and an array for `variableElements`.',
  },
  {
    level: warning,
    fault: 'for mileage or per diem, without a rate',
    find: ({ values }) =>
      values
        .filter(({ expenseClass: each }) => each?.kind !== 'monetary' && !Number(each?.rate))
        .map(({ code }) => code),
    harm: 'No expense can be saved in these classes.',
    fix: 'Give each a `rate` above 0, with a decimal point and no currency sign.',
  },
  {
    level: warning,
    fault: 'whose mask has an element that `variableElements` lacks',
    find: ({ values }) =>
      values
        .filter(({ expenseClass: each }) =>
          elementsOfMask(each?.glMask ?? '').some((name) => !each?.variableElements.includes(name)),
        )
        .map(({ code }) => code),
    harm: 'They are not asked for that element, so the expense arrives without its value.',
    fix: 'Name every {ELEMENT} of `glMask` in `variableElements`.',
  },
];

/** A finding for each rule that some of the list's items break. */
export function* checkItems(
  check: string,
  list: ListName,
  read: ReadList,
  quote: (text: string) => string,
): Generator<Finding> {
  const rules = list === 'expense-classes' ? [...EVERY_LIST, ...CLASSES] : EVERY_LIST;
  for (const { level, fault, find, harm, fix } of rules) {
    const names = find(read);
    if (names.length === 0) continue;
    const named = names.slice(0, MOST_NAMED).map(quote).join(', ');
    const more = names.length > MOST_NAMED ? ', …' : '';
    yield level(check, `${names.length} of ${read.items.length} ${fault}: ${named}${more}`, {
      harm,
      fix,
    });
  }
}
