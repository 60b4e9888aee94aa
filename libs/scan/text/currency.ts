import type { Decimals } from './amounts';
import type { Place } from './place';

/** A sign as printed, and the currencies that use it. */
type Sign = { name: string; currencies: string[] };

const DOLLARS =
  'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU DOP BND FJD JMD TTD BSD BBD XCD NAD';
// Codes that are also words are left out: ALL, TRY, PEN, and the BHD of Malaysian company names.
const CODES =
  'USD EUR GBP CHF CAD AUD NZD SGD HKD TWD MYR JPY CNY KRW INR IDR THB VND PHP SEK NOK DKK ISK ' +
  'PLN CZK HUF RON BRL MXN ARS CLP ZAR AED SAR QAR KWD OMR JOD ILS EGP';

const NUMBER = String.raw`\d[\d.,]*`;
const before = (sign: string): string => String.raw`(?<![A-Za-z])(?:${sign})\.? {0,2}-?\d`;
const after = (sign: string): string => String.raw`${NUMBER} {0,2}(?:${sign})(?![A-Za-z])`;
const beside = (sign: string): string => `${before(sign)}|${after(sign)}`;

/** Name, currencies, pattern. A longer sign comes before any that is part of it. */
const SIGN_TABLE: [string, string, string][] = [
  ['USD', 'USD', before('US ?\\$')],
  ['CAD', 'CAD', before('CA?\\$|CDN\\$')],
  ['AUD', 'AUD', before('AU?\\$')],
  ['NZD', 'NZD', before('NZ\\$')],
  ['HKD', 'HKD', before('HK\\$')],
  ['SGD', 'SGD', before('SG?\\$')],
  ['TWD', 'TWD', before('NT\\$')],
  ['MXN', 'MXN', before('MX\\$')],
  ['BRL', 'BRL', before('R\\$')],
  // The reader drops the space in "TOTAL USD", but a word such as "FLEUR" holds no code.
  ...CODES.split(' ').map((code): [string, string, string] => [
    code,
    code,
    `(?:(?<![A-Z])|(?<=TOTAL|SUMME|AMOUNT))${code}(?![A-Za-z])`,
  ]),
  ['EUR', 'EUR', `€|${beside('EURO|Euro')}`],
  // On a hotel's bill, the RM of DELUXE RM or KING RM is a room.
  [
    'MYR',
    'MYR',
    String.raw`(?<![A-Z]|(?:DELUXE|STANDARD|GUEST|KING|QUEEN|DOUBLE|SINGLE) ?)RM {0,2}-?[\dO]*\.\d\d|\(RM\)`,
  ],
  ['GBP', 'GBP EGP', '£'],
  ['INR', 'INR', '₹'],
  ['Rs', 'INR PKR LKR NPR MUR', before('Rs')],
  ['IDR', 'IDR', before('Rp')],
  ['KRW', 'KRW', '₩|\\d원'],
  ['THB', 'THB', `฿|${beside('Baht')}`],
  ['PHP', 'PHP', '₱'],
  ['PLN', 'PLN', after('z[lł]')],
  ['CZK', 'CZK', after('K[cč]')],
  ['HUF', 'HUF', after('Ft')],
  ['JPY', 'JPY', '\\d ?円'],
  ['CNY', 'CNY', '\\d ?元|RMB'],
  ['¥', 'JPY CNY', '¥ ?\\d'],
  ['kr', 'SEK NOK DKK ISK', beside('[Kk]r')],
  ['$', DOLLARS, '\\$(?![A-Za-z])'],
];

const SIGNS = SIGN_TABLE.map(([name, currencies, source]) => ({
  name,
  currencies: currencies.split(' '),
  pattern: new RegExp(source, 'g'),
}));

const WITHOUT_DECIMALS = /JPY|KRW|VND|IDR|CLP|COP|ISK|HUF|TWD|PYG|UGX|XOF|XAF|XPF/;
const WITH_THREE_DECIMALS = /KWD|BHD|OMR|JOD|TND|LYD|IQD/;

export function decimalsOf(currency: string): Decimals {
  if (WITHOUT_DECIMALS.test(currency)) return 0;
  return WITH_THREE_DECIMALS.test(currency) ? 3 : 2;
}

/** The most often printed first. */
export function signsIn(text: string): Sign[] {
  let rest = text;
  return SIGNS.map((sign) => {
    const count = rest.match(sign.pattern)?.length ?? 0;
    rest = rest.replace(sign.pattern, ' ');
    return { ...sign, count };
  })
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}

/**
 * The currencies that the total may be in, or null when nothing says. A sign beside the total
 * counts first, then those elsewhere. A shared sign is narrowed down by a code or by the place.
 */
export function currencyOf(totalText: string, allText: string, place: Place | null): Sign | null {
  const everywhere = signsIn(allText);
  const beside = signsIn(totalText);
  const sign =
    beside.find(({ currencies }) => currencies.length === 1) ?? beside[0] ?? everywhere[0];
  const local = place?.currencies ?? [];
  if (!sign) return local[0] ? { name: local[0], currencies: local } : null;
  if (sign.currencies.length === 1) return sign;

  const named = everywhere.flatMap(({ currencies }) => (currencies.length === 1 ? currencies : []));
  for (const hints of [named, local]) {
    const currencies = hints.filter((code) => sign.currencies.includes(code));
    if (currencies[0]) return { name: currencies[0], currencies };
  }
  // Tills print their maker's "$" in countries that have no dollar.
  return sign.name === '$' && local[0] === 'MYR' ? { name: 'MYR', currencies: local } : sign;
}
