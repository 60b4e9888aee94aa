import { Big } from 'big.js';

import type { ExpenseFields } from './model';
import { groupThousands } from './text';

/** `165984` as `1659.84`: the form that the server and the Amount field take. */
export const centsToDecimal = (cents: number): string => new Big(cents).div(100).toFixed(2);

/** `165984` as `1,659.84`. */
export const formatCents = (cents: number): string =>
  centsToDecimal(cents).replace(/^\d+/, groupThousands);

export const hundredthsToQuantity = (hundredths: number): string =>
  new Big(hundredths).div(100).toFixed();

export const centsAtRate = (quantity: string, rate: string): number =>
  new Big(quantity).times(rate).times(100).round(0, Big.roundHalfUp).toNumber();

/** Keeps every decimal of a rate, and shows at least two. */
export function normaliseRate(rate: string | number): string {
  const exact = new Big(rate);
  return exact.eq(exact.round(2)) ? exact.toFixed(2) : exact.toFixed();
}

export type Totals = { totalCents: number; dueCents: number };

/**
 * An expense carries a card only when a company card paid for it. One in another currency, which
 * only a server that changes its base currency can cause, counts once it has been corrected.
 */
export function sumTotals(
  expenses: Pick<ExpenseFields, 'amountCents' | 'cardId' | 'currency'>[],
  baseCurrency: string,
): Totals {
  const totals = { totalCents: 0, dueCents: 0 };
  for (const { amountCents, cardId, currency } of expenses) {
    if (currency !== baseCurrency) continue;
    totals.totalCents += amountCents;
    if (cardId === null) totals.dueCents += amountCents;
  }
  return totals;
}
