import { Big } from 'big.js';

import { decimalsOf } from './currency';
import type { ExpenseFields } from './model';
import { formatDecimal, type Region } from './region';

/** `165984` as `1659.84`: the form that the server takes. */
export const centsToDecimal = (cents: number): string => new Big(cents).div(100).toFixed(2);

/** Without `.00` in a currency that has no decimals. A rate can still give one some. */
export function decimalIn(cents: number, currency: string): string {
  const decimal = centsToDecimal(cents);
  return decimalsOf(currency) === 0 ? decimal.replace(/\.00$/, '') : decimal;
}

/** `165984` as `1,659.84`, or as the region writes it. */
export const formatAmount = (cents: number, currency: string, region: Region): string =>
  formatDecimal(decimalIn(cents, currency), region);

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
