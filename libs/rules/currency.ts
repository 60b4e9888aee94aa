import type { Checked } from './refusal';

export type BaseCurrency = { code: string; setByServer: boolean };

const CURRENCIES_BY_SYMBOL: Record<string, string[]> = {
  $: ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN'],
  '€': ['EUR'],
  '£': ['GBP'],
  '¥': ['JPY', 'CNY'],
  '₹': ['INR'],
};
const CURRENCY_MARK = /^\s*([$€£¥₹]|[a-z]{3}(?=\s*\d))|([$€£¥₹]|(?<![a-z])[a-z]{3})\s*$/i;

export function parseCurrencyCode(typed: string): Checked<string> {
  const value = typed.trim().toUpperCase();
  return /^[A-Z]{3}$/.test(value)
    ? { value }
    : { error: 'Use a three-letter currency code, such as USD.' };
}

export const otherCurrencyMessage = (base: BaseCurrency): string =>
  `Only ${base.code} is accepted: this report’s currency is set ${
    base.setByServer ? 'by your company’s server' : 'on the Defaults screen'
  }.`;

/** A pasted amount may bring its currency along: `$45`, `45,00 EUR`. Only the base one is dropped. */
export function stripCurrencyMark(typed: string, base: BaseCurrency): Checked<string> {
  const match = /\d/.test(typed) ? CURRENCY_MARK.exec(typed) : null;
  const mark = (match?.[1] ?? match?.[2])?.toUpperCase();
  if (!mark) return { value: typed };
  return mark === base.code || CURRENCIES_BY_SYMBOL[mark]?.includes(base.code)
    ? { value: typed.replace(CURRENCY_MARK, '') }
    : { error: `Remove “${mark}”. ${otherCurrencyMessage(base)}` };
}
