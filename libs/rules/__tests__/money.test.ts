import * as fc from 'fast-check';

import { US } from '@/test-kit/node-device';

import { decimalsOf } from '../currency';
import {
  centsAtRate,
  centsToDecimal,
  decimalIn,
  formatAmount,
  normaliseRate,
  sumTotals,
} from '../money';
import { asTyped } from '../region';
import { parseHundredths } from '../typed-number';

const SEEDED = { seed: 2027, numRuns: 2000 };
const DOLLARS = { region: US, decimals: 2 };
const cents = fc.integer({ min: 1, max: 99_999_999 });
const decimalOf = (units, places) => {
  const digits = String(units).padStart(places + 1, '0');
  return `${digits.slice(0, -places)}.${digits.slice(-places)}`;
};

test.each([
  ['45', 4500],
  [' 45.5 ', 4550],
  ['2,55', 255],
  [',5', 50],
  ['45.', 4500],
  ['007', 700],
  ['1,659', 165900],
  ['45.5000', 4550],
  ['1,659.84', 165984],
  ['1.659,84', 165984],
  ['1 659,84', 165984],
  ['1\u202f659,84', 165984],
  ['1’659.84', 165984],
  ['1 659', 165900],
  ['1,23,456.78', 12345678],
  ['1,000,000', 100000000],
  ['٤٥٫٥٠', 4550],
  ['４５．５', 4550],
])('%j reads as %i hundredths', (typed, value) => {
  expect(parseHundredths(typed, DOLLARS)).toEqual({ value });
});

test.each([
  ['1.659', /ambiguous/],
  ['12.345', /ambiguous/],
  ['0.125', /two decimals/],
  ['1234.567', /two decimals/],
  ['1,659.845', /two decimals/],
  ['0', /greater than 0/],
  ['0,00', /greater than 0/],
  ['-5', /greater than 0/],
  ...[
    '1e3',
    '0x10',
    '4 5',
    '1.2.3',
    '1,65,9',
    '1.659.84',
    '12,34.5',
    '1,0000',
    '1234,500',
    '2²',
    '.',
    '9'.repeat(99),
  ].map((typed) => [typed, /not a number/]),
])('%j is refused with its cause', (typed, cause) => {
  expect(parseHundredths(typed, DOLLARS)).toEqual({ error: expect.stringMatching(cause) });
});

test('an amount reads back to the cent as each region writes it', () => {
  const locales = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'sv-SE', 'ar-EG', 'fa-IR'];
  const formats = locales.map(
    (locale) => new Intl.NumberFormat(locale, { minimumFractionDigits: 2 }),
  );
  fc.assert(
    fc.property(cents, (value) => {
      expect(centsToDecimal(value)).toBe(decimalOf(value, 2));
      const written = formats.map((format) => format.format(decimalOf(value, 2)));
      for (const typed of [formatAmount(value, 'USD', US), ...written]) {
        expect(parseHundredths(typed, DOLLARS).value).toBe(value);
      }
    }),
    { ...SEEDED, numRuns: 500 },
  );
});

test('in its own region, an amount reads back as the app, the field and the region write it', () => {
  const locales = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'es-ES', 'pt-BR', 'ja-JP', 'sv-SE'];
  const settings = locales.flatMap((locale) => {
    const parts = new Intl.NumberFormat(locale).formatToParts(1_000_000.5);
    const markOf = (wanted) => parts.find(({ type }) => type === wanted).value;
    const region = { ...US, locale, decimalMark: markOf('decimal'), groupMark: markOf('group') };
    return ['USD', 'JPY', 'KWD'].map((currency) => {
      const decimals = decimalsOf(currency);
      const format = new Intl.NumberFormat(locale, { minimumFractionDigits: decimals });
      return { region, currency, decimals, format };
    });
  });
  // Small amounts have one mark, and so are the doubtful ones.
  const anySize = fc.oneof(cents, fc.integer({ min: 1, max: 999_999 }));
  fc.assert(
    fc.property(anySize, fc.constantFrom(...settings), (drawn, setting) => {
      const { region, currency, decimals, format } = setting;
      const value = decimals === 0 ? Math.ceil(drawn / 100) * 100 : drawn;
      const written = [
        formatAmount(value, currency, region),
        asTyped(decimalIn(value, currency), region),
        format.format(decimalOf(value, 2)),
      ];
      expect(written.map((typed) => parseHundredths(typed, setting).value)).toEqual(
        Array(3).fill(value),
      );
    }),
    SEEDED,
  );
});

test('quantity × rate equals integer arithmetic, rounded half up', () => {
  const hundredths = fc.integer({ min: 1, max: 500_000 });
  fc.assert(
    fc.property(hundredths, fc.nat(9_999_999), fc.integer({ min: 1, max: 6 }), (q, r, places) => {
      const unit = 10n ** BigInt(places);
      const exact = (BigInt(q) * BigInt(r) * 2n + unit) / (2n * unit);
      expect(BigInt(centsAtRate(decimalOf(q, 2), decimalOf(r, places)))).toBe(exact);
    }),
    SEEDED,
  );
  expect([centsAtRate('13', '0.725'), centsAtRate('1', '1.005')]).toEqual([943, 101]);
});

test('a rate keeps all its decimals', () => {
  const rates = [0.5, '0.725', 68, 1e-7, '0.123456789012345678901234'];
  expect(rates.map(normaliseRate)).toEqual(['0.50', '0.725', '68.00', '0.0000001', rates[4]]);
});

test('totals equal integer arithmetic, and what a card paid is not due', () => {
  const expense = fc.record({
    amountCents: cents,
    cardId: fc.constantFrom(null, 'card'),
    currency: fc.constant('USD'),
  });
  const sum = (list) => list.reduce((total, each) => total + BigInt(each.amountCents), 0n);
  fc.assert(
    fc.property(fc.array(expense, { maxLength: 1000, size: 'max' }), (list) => {
      const { totalCents, dueCents } = sumTotals(list, 'USD');
      expect(centsToDecimal(totalCents)).toBe(decimalOf(sum(list), 2));
      expect(BigInt(dueCents)).toBe(sum(list.filter(({ cardId }) => !cardId)));
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

test('an amount in another currency is not added to the totals', () => {
  const euros = { amountCents: 500, cardId: null, currency: 'EUR' };
  expect(sumTotals([euros], 'USD')).toEqual({ totalCents: 0, dueCents: 0 });
});
