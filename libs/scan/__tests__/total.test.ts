import { readReceipt } from '../read-receipt';
import { EUROPE, linesOf, MALAYSIA, read, US } from './pages';

const BILL = 'Soup|9.50; Trout|17.00; Subtotal|26.50; Tax|2.20';
const centsOf = (pages, options) => read(pages, options).total?.cents ?? null;

describe('the total is filled', () => {
  test.each([
    ['beside cash and change', `${BILL}; Total|28.70; Cash tendered|40.00; Change|11.30`, 2870],
    ['above suggested tips', `${BILL}; Total|28.70; Suggested tips; 18%|5.17|33.87`, 2870],
    ['above tips with totals', `${BILL}; Total|28.70; 18% Tip: 5.17 Total: 33.87`, 2870],
    [
      'above a table of tips',
      `${BILL}; Total|28.70; Tip|Total; 15%|4.31|33.01; 20%|5.74|34.44`,
      2870,
    ],
    ['above rated tips', `${BILL}; Total|28.70; 15% Gratuity|4.31; 20% Gratuity|5.74`, 2870],
    ['above one rated tip', `${BILL}; Total|28.70; A 20% gratuity would be|5.74`, 2870],
    ['above savings', `${BILL}; Total|28.70; Total savings|31.00; You saved|31.00`, 2870],
    ['above a count', `${BILL}; Total|28.70; Total items|2.00; Total Qty|2.00`, 2870],
    ['above an empty tip line', `${BILL}; Total|28.70; Tip`, 2870],
    ['above an included tip', `${BILL}; Total|28.70; Gratuity included|4.00`, 2870],
    ['after a printed tip', `${BILL}; Total|28.70; Tip|6.00; Total|34.70; Visa|34.70`, 3470],
    ['with a tip in the payment', `${BILL}; Total|28.70; Tip|6.00; Visa|34.70`, 3470],
    ['after a payment and a tip', `${BILL}; Total|28.70; Visa|28.70; Tip|6.00; Total|34.70`, 3470],
    ['after a service charge', `${BILL}; Total|28.70; Service 10%|2.87; Grand total|31.57`, 3157],
    ['after a discount', 'Total|40.00; Coupon|5.00; Amount due|35.00', 3500],
    ['when paid in two ways', `${BILL}; Total|28.70; Gift card|10.00; Visa|18.70`, 2870],
    [
      'when a gift card left a balance',
      `${BILL}; Total|28.70; Gift card|10.00; Balance due|18.70`,
      2870,
    ],
    [
      'beside a gift card’s own balance',
      `${BILL}; Total|28.70; Gift card|28.70; Card balance|71.30`,
      2870,
    ],
    [
      'beside totals of kinds',
      'Food total|20.00; Bar total|6.50; Total tax|2.20; Total|28.70',
      2870,
    ],
    [
      'below a bottle',
      'Bottle of water|40.00; Summer roll|9.00; Hot latte|4.00; Total|53.00',
      5300,
    ],
    ['above a total with a rated tip', 'Total|28.70; Total with 18% tip|33.87', 2870],
    ['when the change is called a balance', 'Total|22.65; Cash|50.00; Balance|27.35', 2265],
    ['under its label', `${BILL}; Total; |$28.70`, 2870],
    ['when its label is misread', `${BILL}; T0TA1|28.70`, 2870],
    ['when its label is unread', `${BILL}; |28.70`, 2870],
    ['when the tax is misread', 'Subtotal|26.50; Tax|2.80~; Total|28.70', 2870],
    ['when only the payment names it', `${BILL}; Visa|28.70`, 2870],
    ['from cash less change', 'Subtotal|28.70; Cash|100.00; Change|71.30', 2870],
    ['from a card slip', 'VISA ****4242; Amount|$28.70; Approved', 2870],
    ['from a parking stub', 'Entry 08:02; Exit 11:40; Amount paid|$12.00', 1200],
    ['from a parking fee', 'Parking fee|$12.00; Total fee|$12.00; Visa|$12.00', 1200],
    ['from a fuel pump', 'Gallons|12.406; Price/Gal|$3.459; Fuel sale|$42.91; Credit|$42.91', 4291],
    [
      'from the top of an email',
      'Total|$24.10; Trip fare|18.00; Subtotal|18.00; Booking fee|2.10; Tip|4.00',
      2410,
    ],
    [
      'of an air fare',
      'Air fare|318.00; Taxes|64.40; Total fare|382.40; Seat|25.00; Total charged|407.40',
      40740,
    ],
    ['in thousands', 'Subtotal|1,200.00; Tax|96.00; Total|$1,296.00', 129600],
    ['in whole dollars', 'City Taxi; Total|$45', 4500],
    ['with full-width marks', 'Total：|＄28．70', 2870],
  ])('%s', (_name, page, cents) => {
    expect(centsOf(page)).toBe(cents);
  });

  test.each([
    [
      'rounded',
      'Total|22.63; Rounding adj|0.02; Total rounded|22.65; Cash|50.00; Change|27.35',
      2265,
    ],
    ['rounded down', 'Total incl. GST|33.92; Rounding|-0.02; Total|RM 33.90', 3390],
    ['rounded only in the payment', 'Total|33.92; Rounding|0.02; Cash|33.90', 3390],
    [
      'excluding and including',
      'Total (excluding GST)|45.00; Total GST|2.70; Total (inclusive of GST)|47.70',
      4770,
    ],
    ['above a summary', 'Total|47.70; GST Summary; SR 6%|45.00|2.70; Total|2.70', 4770],
    ['above the tax it includes', 'Total|25.40; Cash|25.40; Total includes 6% GST|1.44', 2540],
    [
      'under a sum with tax',
      'Total Amount|10.00; GST @6%|0.60; Nett Total|10.60; Paid|20.00; Change|9.40',
      1060,
    ],
    [
      'with the supplies listed',
      'Total 0% supplies|4.00; Total 6% supplies (Inc. GST)|10.60; Total payable|14.60',
      1460,
    ],
  ])('with GST: %s', (_name, page, cents) => {
    expect(centsOf(page, MALAYSIA)).toBe(cents);
  });

  test.each([
    [
      'German',
      'Zwischensumme|25,00; Rabatt|-1,60; SUMME EUR|23,40; Geg. BAR|50,00; Rückgeld|26,60',
    ],
    ['German', 'zu zahlen|23,40; MwSt|Netto|Brutto; A 7%|1,53|21,87|23,40; Summe|1,53|21,87|23,40'],
    ['German', 'Nettobetrag|19,66; zzgl. 19% USt|3,74; Gesamtbetrag|23,40 €'],
    ['German', 'Summe|23,40; Kartenzahlung|23,40; Summe Netto|21,87; Summe MwSt|1,53'],
    ['French', 'Total HT|21,27; TVA 10%|2,13; Total TTC|23,40; Espèces|30,00; Rendu|6,60'],
    ['French', 'Sous-total|23,40; Net à payer|23,40 €; dont TVA|2,13'],
    [
      'Spanish',
      'Base imponible|21,27; IVA 10%|2,13; Total a pagar|23,40; Entregado|25,00; Cambio|1,60',
    ],
    ['Spanish', 'Importe total|23,40; Total IVA|2,13'],
    ['Spanish', 'Total IVA incluido|23,40'],
    [
      'Italian',
      'Subtotale|23,40; Totale complessivo|23,40; di cui IVA|2,13; Contanti|30,00; Resto|6,60',
    ],
    ['Italian', 'TOTALE EURO|23,40'],
    ['Dutch', 'Subtotaal|25,40; Korting|2,00; Te betalen|23,40; Pinnen|23,40'],
    ['Dutch', 'Totaal|23,40; BTW 9%|1,93'],
    [
      'Portuguese',
      'Total sem IVA|19,02; IVA 23%|4,38; Valor a pagar|23,40; Dinheiro|25,00; Troco|1,60',
    ],
    ['Portuguese', 'Valor total|23,40'],
  ])('in %s: %s', (_language, page) => {
    expect(centsOf(page, EUROPE)).toBe(2340);
  });

  test.each([
    ['1.234,56', 'EUR', 123456],
    ['1 234,56', 'EUR', 123456],
    ["1'234.55", 'CHF', 123455],
    ['¥1,500', 'JPY', 150000],
    ['Rp 125.000', 'IDR', 12500000],
    ['12.500', 'KWD', 1250],
    ['12.505', 'KWD', null],
  ])('as %s in %s', (amount, currency, cents) => {
    expect(centsOf(`Total|${amount}`, { ...EUROPE, currency })).toBe(cents);
  });

  test('on a tilted photo, where each amount is level with the next label', () => {
    const lines = linesOf(`${BILL}; Total|28.70; Cash|40.00`).map((line) => ({
      ...line,
      slope: 0.04,
      box: { ...line.box, y: line.box.y + 0.04 * line.box.x },
    }));
    expect(readReceipt([lines], US).total.cents).toBe(2870);
  });
});

describe('a hotel bill of three pages', () => {
  const nights = [
    'Room|189.00; Room tax|27.41; Carried forward|216.41',
    'Room|189.00; Room tax|27.41',
  ];

  test.each([
    'Total|432.82; Visa|-432.82; Balance|0.00',
    'Total charges|432.82; Total credits|432.82; Balance due|0.00',
    'Visa ****4242|432.82 CR; Total|432.82|432.82; Balance|0.00',
    'American Express|-432.82; Balance|0.00',
    'Visa|(432.82); Total|0.00',
    'Total|432.82; Deposit|-100.00; Balance due|332.82; Visa|332.82; Balance|0.00',
  ])('that ends "%s" gives the total charged', (last) => {
    expect(read([...nights, last]).total).toMatchObject({ cents: 43282, page: 2 });
  });

  test('gives no total when it was paid in parts that are never added up', () => {
    expect(centsOf([...nights, 'Deposit|-100.00; Visa|-332.82; Balance|0.00'])).toBeNull();
  });
});

describe('the total is left empty, and offered', () => {
  test.each([
    ['a tip and total that cannot be read', `${BILL}; Total|28.70; Tip|b.oo~; Total|3yio~`],
    ['a tip and total that were not seen', `${BILL}; Total|28.70; Tip; Total`],
    ['a card slip to be filled in', 'Amount|28.70; Tip; Total; Signature'],
    ['a total without its tip', `${BILL}; Total|28.70; Tip; Total|34.70~`],
    ['a tip without a total', `${BILL}; Total|28.70; Tip|6.00`],
    ['a larger amount noted below', `${BILL}; Total|28.70; |34.70~`],
    ['a note without its point', `${BILL}; Total|28.70; |3470~`],
    ['a note beside stars read as Chinese', `${BILL}; Total|28.70; 水水水水|3470~`],
    ['a larger charge to the card', `${BILL}; Total|28.70; Visa|34.70`],
    ['a split bill', `${BILL}; Total|28.70; Your total|14.35`],
    ['a second receipt', `${BILL}; Total|28.70; Coffee|4.00; Total|4.00`],
    ['a faint total alone', 'Total|28.70~'],
    ['a total that the change contradicts', 'Total|28.70; Cash|40.00; Change|13.30'],
    ['a total below its own items', 'Steak|44.00; Total|28.70'],
    ['a balance after a deposit', 'Room|128.70; Deposit|-100.00; Balance due|28.70'],
    ['a refund', 'Return|-28.70; Total|-28.70'],
    ['a cut after a service charge', `${BILL}; Total|28.70; Service charge|2.87`],
  ])('with %s', (_name, page) => {
    const { total, likelyAmounts } = read(page);
    expect(total).toBeNull();
    expect(likelyAmounts.map(({ cents }) => cents)).toContain(2870);
  });

  test('unless the handwriting adds up', () => {
    expect(centsOf(`${BILL}; Total|28.70; Tip|6.00~; Total|34:70~`)).toBe(3470);
  });
});

test('a total that was rounded afterwards is not sure', () => {
  expect(centsOf('Total|22.63; Rounding|0.02; Cash|50.00; Change|27.35', MALAYSIA)).toBeNull();
});

test.each([
  BILL,
  'Bottle of wine|26.50',
  `${BILL}; Total`,
  'Soup|9.50; Trout|17.00',
  'Amount|26.50; Tax|2.20',
])('a receipt cut off after "%s" gets no total, and no sum is offered', (page) => {
  const { total, likelyAmounts } = read(page);
  expect(total).toBeNull();
  expect(likelyAmounts.every(({ cents }) => page.includes((cents / 100).toFixed(2)))).toBe(true);
});

test('the total’s box holds its label and its amount', () => {
  const { box } = read(`${BILL}; Total|28.70`).total;
  expect(box).toEqual({ x: 0, y: 0.08, width: 0.9, height: expect.closeTo(0.018) });
});
