import * as fc from 'fast-check';

import { EUROPE, MALAYSIA, read, US } from './pages';

describe('the currency', () => {
  test.each([
    ['Total|23,40 €', 'USD', 'EUR'],
    ['TOTALEUR|23,40', 'USD', 'EUR'],
    ['Summe|23,40; MwSt|3,74', 'USD', 'EUR'],
    ['Total|£23.40', 'EUR', 'GBP'],
    ['Total|$23.40', 'EUR', '$'],
    ['Austin, TX 78701; Total|$23.40', 'CAD', 'USD'],
    ['Toronto ON M5V 2T6; Total|$23.40', 'USD', 'CAD'],
    ['Total|S$23.40', 'USD', 'SGD'],
    ['Total|R$ 23,40', 'USD', 'BRL'],
    ['Total|RM 23.40', 'SGD', 'MYR'],
    ['Total|¥1,500', 'USD', '¥'],
    ['合計|1,500円', 'CNY', 'JPY'],
    ['Total|234,00 kr', 'EUR', 'kr'],
    ['Total CHF|23.40', 'EUR', 'CHF'],
  ])('of "%s" is foreign to %s', (page, currency, foreignCurrency) => {
    const reading = read(page, { ...US, currency });
    expect(reading).toMatchObject({ total: null, likelyAmounts: [], foreignCurrency });
  });

  test.each([
    ['Total|$23.40', 'CAD'],
    ['Total|$23.40', 'MXN'],
    ['Total|23.40', 'GBP'],
    ['Total|23.40; $AB12', 'EUR'],
    ['Summe|23.40; MwSt|1.75', 'CHF'],
    ['Total|23,40 kr', 'NOK'],
    ['Kedai Sdn Bhd; Total|$23.40', 'MYR'],
    ['FLEUR CAFE; FARM 12.00; Total|23.40', 'USD'],
    ['DELUXE RM 23.40; Total|23.40', 'USD'],
    ['Fare|EUR 20.00; Total|USD 23.40', 'USD'],
  ])('of "%s" can be %s', (page, currency) => {
    const reading = read(page, { ...US, currency });
    expect(reading).toMatchObject({ total: { cents: 2340 }, foreignCurrency: null });
  });
});

describe('the day, when today is 10 April 2026,', () => {
  const dayOf = (rows, options) => read(`${rows}; Total|9.00`, options).day;

  test.each([
    '03/14/26',
    '14/03/2026',
    '14.03.26',
    '14-03-26',
    '2026-03-14',
    '2026年3月14日',
    'Mar 14, 2026',
    'March 14th 2026',
    "MAR.14'26",
    '14MAR26',
    '14-Mar-20268:53:47P',
    '3/14/202612:53:10PM',
    '03/14/268:47 PM',
    '09:5114.03.2026',
    '14. März 2026',
    '14 mars 2026',
    '14 de marzo de 2026',
    '14 maart 2026',
    '14 de março de 2026',
    'Table 4 Mar 14, 2026',
  ])('is read from %s', (text) => {
    expect(dayOf(text)).toBe('2026-03-14');
  });

  test.each([
    ['the region', '03/04/26', US, '2026-03-04'],
    ['the region', '03/04/26', EUROPE, '2026-04-03'],
    ['an address', 'Austin, TX 78701; 03/04/26', EUROPE, '2026-03-04'],
    ['a tax', 'TVA 10%; 03/04/26', US, '2026-04-03'],
    ['a currency', 'RM 9.00; 03/04/26', US, '2026-04-03'],
    ['its points', '03.04.26', US, '2026-04-03'],
    ['another date', '03/04/26 12:00; Return by 17/04/26', US, '2026-04-03'],
    ['what is past', '04/09/26', MALAYSIA, '2026-04-09'],
    ['what is recent', '04/01/26', { ...EUROPE, today: '2026-05-10' }, '2026-04-01'],
  ])('is settled by %s', (_clue, rows, options, day) => {
    expect(dayOf(rows, options)).toBe(day);
  });

  test.each([
    'Return by 04/02/26; 03/14/26',
    'Returns accepted until; 04/02/26; 03/14/26',
    'Offer expires 03/30/26; Date: 03/14/26',
    'Flight NW 214|02 Apr 2026 07:15; Issued 14 Mar 2026',
    'Passenger; Departure|02 Apr 2026; Date of purchase|14 Mar 2026',
    'Hotel; Arrival 03/11/26|Departure 03/14/26; 03/11/26 Room|9.00',
    'Check-in|Check-out; 03/11/26|03/14/26',
    'Drive Thru 03/14/26',
    '03/14/26 19:02; Beer flight|9.00',
    'Invoice date 03/14/26; Due date 04/01/26',
    'Opened 03/13/26 23:10; Closed 03/14/26 00:20',
  ])('is the day of purchase in "%s"', (rows) => {
    expect(dayOf(rows)).toBe('2026-03-14');
  });

  test.each([
    '04/20/26',
    'Austin, TX 78701; 05/03/26',
    'Return by 04/02/26',
    'Flight NW 214; 02 Apr 2026 07:15',
    '03/14/26; 03/25/26',
    '02/30/26',
    'March 2026',
    'Tel 01.02.03.04.05',
  ])('is left alone by "%s"', (rows) => {
    expect(dayOf(rows)).toBeNull();
  });
});

test.each([
  ['Juniper Cafe; 12 Elm Street', 'Juniper Cafe'],
  ['Welcome to Juniper Cafe!', 'Juniper Cafe'],
  ['*** RECEIPT ***; #118; Juniper Cafe', 'Juniper Cafe'],
  ['American Express; Juniper Cafe', 'Juniper Cafe'],
  ['Lakeview Hotel|Invoice', 'Lakeview Hotel'],
  ['KEDAI MAJU; SDN BHD', 'KEDAI MAJU SDN BHD'],
  ['8030 Lake Parkway; Durham, NC 27713; Soup|9.00; Extra bread', null],
])('the merchant of "%s" is %s', (head, merchant) => {
  expect(read(`${head}; Total|9.00`).merchant).toBe(merchant);
});

test.each([
  ['VISA ************4242', '4242'],
  ['Card #: XXXX XXXX XXXX 4242', '4242'],
  ['Mastercard; 510000xxxxxx4242', '4242'],
  ['Paid with Amex ending in 4242', '4242'],
  ['Kartennr. ######4242', '4242'],
  ['Visa 4242|9.00', '4242'],
  ['Rewards card ********7781; Visa ****4242', '4242'],
  ['Visa ****4242; Visa ****5100', null],
  ['Visa; Terminal ****7781', null],
  ['Visa|1200.00', null],
  ['Karte; Kto. ######7781', null],
  ['********|1537', null],
])('the card of "%s" ends in %s', (rows, lastFour) => {
  expect(read(`Total|9.00; ${rows}`).cardLastFour).toBe(lastFour);
});

test('the words are lower-cased, and each comes once', () => {
  expect(read('Harbor TAXI; Taxi fare|9.00').words).toEqual(['harbor', 'taxi', 'fare']);
});

test.each([[[]], [['']], ['Quiet please; Meeting on 03/14/26; Room 12']])(
  'no receipt fills nothing: %j',
  (pages) => {
    expect(read(pages)).toMatchObject({
      total: null,
      likelyAmounts: [],
      day: null,
      merchant: null,
    });
  },
);

test('whatever the text, a total was printed and a day is not in the future', () => {
  const label = fc.constantFrom('Total', 'Subtotal', 'Tax', 'Tip', 'Cash', 'Change', 'Visa', '');
  const amount = fc.integer({ min: 0, max: 40 }).map((value) => (value / 4).toFixed(2));
  const date = fc.tuple(fc.nat(31), fc.nat(31), fc.nat(40)).map((parts) => parts.join('/'));
  const row = fc.tuple(label, fc.oneof(amount, date)).map((cells) => cells.join('|'));
  fc.assert(
    fc.property(fc.array(row, { maxLength: 12 }), (rows) => {
      const { total, day } = read(rows.join(';'));
      if (total) expect(rows.join(';')).toContain((total.cents / 100).toFixed(2));
      expect((day ?? '') <= US.today).toBe(true);
    }),
  );
});
