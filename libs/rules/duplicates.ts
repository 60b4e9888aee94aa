/** An expense, finished or not, as far as it can be mistaken for another. */
export type Likeness = {
  id: string;
  date: string;
  amountCents: number | null;
  fingerprints: string[];
};

export type DuplicateCause = 'dayAndAmount' | 'receipt';

const marksOf = ({ date, amountCents, fingerprints }: Likeness): [string, DuplicateCause][] => [
  ...fingerprints.map((fingerprint): [string, DuplicateCause] => [fingerprint, 'receipt']),
  ...(amountCents === null
    ? []
    : [[`${date} ${amountCents}`, 'dayAndAmount'] as [string, DuplicateCause]]),
];

/** Returns the test of whether an expense looks like another of these. */
export function duplicatesAmong(all: Likeness[]): (one: Likeness) => DuplicateCause | null {
  const owners = new Map<string, Set<string>>();
  for (const each of all) {
    for (const [mark] of marksOf(each))
      owners.set(mark, (owners.get(mark) ?? new Set<string>()).add(each.id));
  }
  return (one) => {
    const isShared = (ids?: Set<string>): boolean => !!ids && ids.size > (ids.has(one.id) ? 1 : 0);
    return marksOf(one).find(([mark]) => isShared(owners.get(mark)))?.[1] ?? null;
  };
}
