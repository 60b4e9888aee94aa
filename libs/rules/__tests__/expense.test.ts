import { demoCompany } from '@/stand-in/company';
import { GERMANY, US } from '@/test-kit/node-device';

import { todayIn } from '../days';
import { checkExpense } from '../expense-check';
import { formOf, newForm, withClass, withPaidWithCard, withType } from '../expense-form';
import { glAccountOf } from '../gl-values';
import { formatAmount } from '../money';

const TODAY = '2027-01-06';
const { classes } = demoCompany();
const classNamed = (wanted) => classes.find(({ id }) => id === wanted);
const defaults = {
  cardId: 'card-1',
  customerId: 'cust-1',
  glValues: { ENT: '01', CC: '100', JOB: '4100' },
};
const prefill = { defaults, soleClasses: { perDiem: classNamed('per-diem') }, currency: 'USD' };

beforeEach(() => jest.useFakeTimers({ now: Date.parse(`${TODAY}T08:00Z`) }));

const formFor = (type, classId, changes = {}) => ({
  ...withClass(withType(newForm(TODAY, prefill), type, prefill), classNamed(classId), prefill),
  ...changes,
});
const meal = (changes = {}) => formFor('regular', 'meals', { amount: '45', ...changes });
const drive = (changes = {}) => formFor('mileage', 'van', { quantity: '13', ...changes });
const check = (form, context = {}) =>
  checkExpense(form, {
    expenseClass: classNamed(form.classId),
    baseCurrency: { code: 'USD', setByServer: false },
    receiptCount: 0,
    region: US,
    ...context,
  });

describe('limits', () => {
  test.each([
    meal({ amount: '999,999.99' }),
    meal({ amount: '0.01' }),
    meal({ note: '🧾'.repeat(500) }),
    meal({ currency: ' usd ' }),
    drive({ quantity: '5000' }),
    formFor('perDiem', 'per-diem', { quantity: '366' }),
  ])('a value at the limit is accepted (%#)', (form) => {
    expect(check(form).errors).toEqual({});
  });

  test.each([
    ['amount', /Enter the amount/, meal({ amount: ' ' })],
    ['amount', /at most 999,999.99/, meal({ amount: '1000000' })],
    ['amount', /Only USD/, meal({ amount: '45 €' })],
    ['amount', /Only USD/, meal({ amount: 'CAD 45' })],
    ['amount', /refund/, meal({ amount: '-45' })],
    ['amount', /refund/, meal({ amount: '($45.00)' })],
    ['amount', /not a number/, meal({ amount: '45 dollars' })],
    ['currency', /Only USD.*Defaults screen/, meal({ currency: 'EUR' })],
    ['quantity', /at most 5,000/, drive({ quantity: '5000.01' })],
    ['quantity', /at most 366/, formFor('perDiem', 'per-diem', { quantity: '367' })],
    ['quantity', /over the amount limit/, drive({ quantity: '5000', frozenRate: '250' })],
    ['quantity', /greater than 0/, drive({ quantity: '0.01', frozenRate: '0.10' })],
    ['class', /no rate/, drive({ classId: 'delisted' })],
    ['class', /Pick an expense class/, meal({ classId: null })],
    ['class', /no longer fits/, meal({ classId: 'mileage' })],
    ['date', /future/, meal({ date: '2027-01-07' })],
    ['date', /Enter the date/, meal({ date: '2026-02-30' })],
    ['note', /at most 500/, meal({ note: 'x'.repeat(501) })],
    ['card', /Pick the card/, formFor('companyCard', 'meals', { amount: '1', cardId: null })],
    ['customer', /customer/, formFor('rebilled', 'meals', { amount: '1', customerId: null })],
    ['element:CC', /CC/, meal({ glValues: { ENT: '01' } })],
    ['receipts', /requires a receipt/, formFor('regular', 'lodging', { amount: '1' })],
  ])('%s is refused: %s', (field, message, form) => {
    expect(check(form)).toEqual({
      fields: null,
      errors: { [field]: expect.stringMatching(message) },
    });
  });
});

test.each(['$45', '45 $', 'usd 45', '45,00 USD'])('%s is 45.00 in the base currency', (amount) => {
  expect(check(meal({ amount })).fields.amountCents).toBe(4500);
});

describe('an amount typed', () => {
  const JAPAN = { ...US, locale: 'ja-JP', timeZone: 'Asia/Tokyo' };
  const typedIn = (code, region, amount) =>
    check(meal({ amount, currency: code }), { baseCurrency: { code, setByServer: true }, region });

  test.each([
    ...['1,500', '￥1500', '1500円', '１，５００', '1500.00', 'JPY 1,500'].map((typed) => [
      typed,
      ...['JPY', JAPAN, '1,500'],
    ]),
    ['¥12,800', 'JPY', JAPAN, '12,800'],
    ['1,500', 'JPY', GERMANY, '1.500'],
    ['1.500', 'EUR', GERMANY, '1.500,00'],
    ['45,-', 'EUR', GERMANY, '45,00'],
    ['1.500,– €', 'EUR', GERMANY, '1.500,00'],
    ['45.50', 'EUR', GERMANY, '45,50'],
    ['Fr. 45.-', 'CHF', US, '45.00'],
    ['1,500', 'USD', US, '1,500.00'],
    ['12.500', 'KWD', US, '12.50'],
    ['KD 1,200.250', 'KWD', US, '1,200.25'],
    ['12,500', 'TND', GERMANY, '12,50'],
  ])('as %s in %s is read as meant (%#)', (typed, code, region, shown) => {
    expect(formatAmount(typedIn(code, region, typed).fields.amountCents, code, region)).toBe(shown);
  });

  test.each([
    ['1500.55', 'JPY', JAPAN, /no decimals/],
    ['1,0000', 'JPY', JAPAN, /not a number/],
    ['1万', 'JPY', JAPAN, /not a number/],
    ['$15', 'JPY', JAPAN, /Only JPY/],
    ['12.505', 'KWD', US, /two decimals/],
    ['12,500', 'KWD', US, /ambiguous/],
    ['1.500', 'USD', US, /ambiguous.*Type 1500, or 1\.50\./],
    ['1,500', 'EUR', GERMANY, /ambiguous.*Type 1500, or 1,50\./],
    ['12.5000', 'EUR', GERMANY, /not a number/],
  ])('as %s in %s is refused (%#)', (typed, code, region, message) => {
    expect(typedIn(code, region, typed).errors).toEqual({ amount: expect.stringMatching(message) });
  });
});

test('a date stays valid after a flight west', () => {
  const yesterday = { region: { ...US, timeZone: 'Pacific/Honolulu' } };
  expect(todayIn(yesterday.region)).toBe('2027-01-05');
  expect(check(meal(), yesterday).errors).toEqual({});
  expect(check(formOf(check(meal()).fields, US), yesterday).errors).toEqual({});
});

test('a new class keeps the values it shares, drops the others and fills the rest from Defaults', () => {
  const form = meal({ glValues: { ENT: '02', CC: '200' } });
  const { glValues } = withClass(form, classNamed('materials'), prefill);
  expect(glValues).toEqual({ ENT: '02', JOB: '4100' });
  expect(glAccountOf('5400-{ENT}-{JOB}-{CC}', glValues)).toBe('5400-02-4100-…');
});

test('a rate follows its class until Save, and is then frozen until a class is picked', () => {
  const raised = { ...classNamed('van'), rate: '0.80' };
  expect(check(drive(), { expenseClass: raised }).fields.rate).toBe('0.80');
  const saved = formOf(check(drive()).fields, US);
  expect(check(saved, { expenseClass: raised }).fields).toMatchObject({
    rate: '0.725',
    amountCents: 943,
  });
  expect(check(withClass(saved, raised, prefill), { expenseClass: raised }).fields).toMatchObject({
    rate: '0.80',
    amountCents: 1040,
  });
});

test('a new type clears what it does not use', () => {
  expect(withType(drive({ frozenRate: '1' }), 'regular', prefill)).toMatchObject({
    quantity: '',
    frozenRate: null,
    classId: null,
  });
  expect(withType(drive(), 'perDiem', prefill)).toMatchObject({
    quantity: '',
    classId: 'per-diem',
  });
  expect(withType(meal(), 'companyCard', prefill)).toMatchObject({
    amount: '45',
    classId: 'meals',
  });
});

test('changing the type and back restores what was entered, and sends none of it meanwhile', () => {
  const entered = formFor('companyCard', 'taxi', { amount: '200', cardId: 'card-2' });
  const driven = withClass(withType(entered, 'mileage', prefill), classNamed('van'), prefill);
  const distance = { ...driven, quantity: '13' };
  expect(check(distance).fields).toMatchObject({ amountCents: 943, cardId: null });

  const back = withType(withType(distance, 'regular', prefill), 'companyCard', prefill);
  expect(check(back).fields).toEqual(check(entered).fields);
  expect(check(withType(back, 'mileage', prefill)).fields).toEqual(check(distance).fields);
});

test('the default card lands only on what a card paid', () => {
  const byCard = withType(meal(), 'companyCard', prefill);
  const rebilled = withType(meal(), 'rebilled', prefill);
  const rebilledByCard = withPaidWithCard(rebilled, true, prefill);
  const forms = [
    meal(),
    byCard,
    rebilled,
    rebilledByCard,
    withPaidWithCard(rebilledByCard, false, prefill),
  ];
  expect(forms.map((form) => check(form).fields.cardId)).toEqual([
    null,
    'card-1',
    null,
    'card-1',
    null,
  ]);
  expect(formOf(check(rebilledByCard).fields, US).paidWithCard).toBe(true);
});

test('a class that is no longer listed is left to the server', () => {
  const { fields } = check(meal(), { expenseClass: undefined });
  expect(fields).toMatchObject({ className: 'Meals', glValues: { ENT: '01', CC: '100' } });
});
