import { data as iso4217 } from 'currency-codes';

import type { Checked } from './refusal';
import { toPlainCharacters } from './typed-number';

export type BaseCurrency = { code: string; setByServer: boolean };

const DECIMALS_BY_CODE = new Map(iso4217.map(({ code, digits }) => [code, digits]));
// Issued since the library's list was.
const NEWER_CODES = ['XCG'];

// What people write for a currency, in upper case, besides its code.
const SIGNS: [signs: string, codes: string][] = [
  ['$', 'USD CAD AUD NZD SGD HKD MXN TWD ARS CLP COP BRL'],
  ['US$', 'USD'],
  ['C$ CA$', 'CAD'],
  ['A$ AU$', 'AUD'],
  ['NZ$', 'NZD'],
  ['S$', 'SGD'],
  ['HK$', 'HKD'],
  ['NT$', 'TWD'],
  ['R$', 'BRL'],
  ['€', 'EUR'],
  ['£', 'GBP'],
  ['¥', 'JPY CNY'],
  ['円', 'JPY'],
  ['元', 'CNY TWD'],
  ['₩ 원', 'KRW'],
  ['₹ RS', 'INR'],
  ['₫', 'VND'],
  ['฿', 'THB'],
  ['₱', 'PHP'],
  ['₪', 'ILS'],
  ['₺ TL', 'TRY'],
  ['KR', 'SEK NOK DKK ISK'],
  ['FR', 'CHF'],
  ['ZŁ', 'PLN'],
  ['KČ', 'CZK'],
  ['FT', 'HUF'],
  ['RM', 'MYR'],
  ['RP', 'IDR'],
  ['R', 'ZAR'],
  ['KD', 'KWD'],
  ['BD', 'BHD'],
];
const CODES_BY_SIGN = new Map(
  SIGNS.flatMap(([signs, codes]) => signs.split(' ').map((sign) => [sign, codes.split(' ')])),
);

// What stands before or after the number. The full stop is that of `Fr.` and `Rs.`.
const MARK = /^(?:[a-z]{2}\.|[^\d\s.,'-]+)|[^\d\s.,'-]+\.?$/gi;

export const isCurrencyCode = (code: string): boolean =>
  DECIMALS_BY_CODE.has(code) || NEWER_CODES.includes(code);

export const decimalsOf = (code: string): number => DECIMALS_BY_CODE.get(code) ?? 2;

export const tidyCurrencyCode = (typed: string): string => toPlainCharacters(typed).toUpperCase();

export function parseCurrencyCode(typed: string): Checked<string> {
  const value = tidyCurrencyCode(typed);
  return isCurrencyCode(value)
    ? { value }
    : { error: 'This is not a currency code. Use its three ISO letters, such as USD, EUR or JPY.' };
}

export const otherCurrencyMessage = ({ code, setByServer }: BaseCurrency): string =>
  `Only ${code} is accepted: this report’s currency is set ${
    setByServer ? 'by your company’s server' : 'on the Defaults screen'
  }. Enter what it cost you in ${code}, as on your card statement, and put the original amount in the note.`;

/** An amount may bring its currency along: `$45`, `45,00 EUR`, `1500円`. Only the base one is dropped. */
export function stripCurrencyMarks(typed: string, base: BaseCurrency): Checked<string> {
  let foreign: string | undefined;
  const value = toPlainCharacters(typed).replace(MARK, (written) => {
    const mark = written.replace('.', '').toUpperCase();
    const codes = CODES_BY_SIGN.get(mark) ?? (isCurrencyCode(mark) ? [mark] : []);
    if (mark === base.code || codes.includes(base.code)) return '';
    if (codes.length > 0) foreign = written;
    return written;
  });
  return foreign ? { error: `Remove “${foreign}”. ${otherCurrencyMessage(base)}` } : { value };
}
