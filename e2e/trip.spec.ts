import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';

import { addDays } from '@/libs/rules/days';
import { APP_FOLDER } from '@/scripts/build-web';
import { drawPaper } from '@/test-kit/drawn-receipts/paper';

import { photoOf } from './support/paper-camera';
import { scannerFilesIn } from './support/scanner-files';
import { expect, test } from './support/traveller';

// Where it is about noon, so that the day cannot change during the trip.
const hoursBehind = new Date().getUTCHours() - 12;
const timezoneId = `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
test.use({ hasScanner: true, serviceWorkers: 'allow', timezoneId });

const friday = new Date().toISOString().slice(0, 10);
const WEEK = [-4, -3, -2, -1, 0].map((offset) => addDays(friday, offset));
const [MON, TUE, WED, THU, FRI] = WEEK;
const printed = (day) => day.replace(/(\d+)-(\d+)-(\d+)/, '$2/$3/$1');
const dollars = (cents) => (cents / 100).toFixed(2);

const CLASS_NAMES = {
  meals: 'Meals',
  taxi: 'Taxi and rideshare',
  airfare: 'Airfare',
  lodging: 'Lodging',
  materials: 'Job materials',
  supplies: 'Office supplies',
};

function sale(classId, merchant, date, items, more = {}) {
  const subtotal = Object.values(items).reduce((sum, cents) => sum + cents);
  const tax = Math.round(subtotal * 0.08);
  const amount = dollars(subtotal + tax);
  const rows = [
    ...[`#${merchant}`, 'Denver, CO 80202', `${printed(date)}|12:41`],
    ...Object.entries(items).map(([item, cents]) => `${item}|${dollars(cents)}`),
    ...[`Subtotal|${dollars(subtotal)}`, `Tax|${dollars(tax)}`, `Total|${amount}`],
  ];
  return { classId, date, amount, rows: [...rows, `VISA ****1111|${amount}`], ...more };
}

function taxi(merchant, date, fare, tip) {
  const amount = dollars(fare + tip);
  const rows = [`#${merchant}`, 'Denver, CO 80202', `${printed(date)}|21:47`, 'Distance|6.40 mi'];
  rows.push(`Fare|$${dollars(fare)}`, `Tip|$${dollars(tip)}`, `Total|$${amount}`);
  return { classId: 'taxi', date, amount, rows };
}

function flight(date, fare, fees) {
  const amount = dollars(fare + fees);
  const rows = ['#Northwind Airways', 'Passenger receipt|', `Date of issue: ${printed(date)}|`];
  rows.push('Flight NW 214|Economy', `Fare|USD ${dollars(fare)}`);
  rows.push(`Taxes and fees|USD ${dollars(fees)}`, `Total|USD ${amount}`);
  rows.push('Paid by Visa ending in 4417|');
  return { classId: 'airfare', date, amount, rows, type: 'companyCard', cardId: 'card-1' };
}

const [OUTBOUND, HOMEWARD] = [flight(MON, 31800, 6440), flight(THU, 27400, 5815)];
const FIRST_LUNCH = sale('meals', 'Juniper Cafe', MON, { 'Lentil soup': 950, Salad: 1700 });
const FIRST_TAXI = taxi('Summit Cab', MON, 5150, 900);

const hotelPage = (number, rows) => [
  ...['#Lakeview Hotel', 'Denver, CO 80202', `Arrival: ${printed(MON)}|`],
  ...[`Departure: ${printed(FRI)}|`, ...rows, `Page ${number} of 3`],
];
const night = (day) => [`${printed(day)} Room|189.00`, `${printed(day)} Room tax|27.41`];
const HOTEL = { classId: 'lodging', date: FRI, amount: '865.64', receiptCount: 3 };
const HOTEL_PAGES = [
  hotelPage(1, [...night(MON), ...night(TUE)]),
  hotelPage(2, [...night(WED), ...night(THU)]),
  hotelPage(3, ['Total|865.64', 'Visa ****1111|-865.64', 'Balance|0.00']),
];

const tipped = sale('meals', 'Copper Grill', THU, { Burger: 1658, Beer: 999 });
const REBILLED = { type: 'rebilled', customerId: 'cust-1' };
const PILE = [
  sale('meals', 'Canyon Kitchen', MON, { Chicken: 2195, Tea: 350 }),
  sale('meals', 'Early Bird Bakery', TUE, { Latte: 525, Scone: 410 }),
  taxi('Summit Cab', TUE, 1425, 300),
  sale('meals', 'Aspen Pizzeria', TUE, { Pizza: 1890, Soda: 325 }),
  sale('materials', 'Depot Hardware', TUE, { Screws: 1249, Cable: 6480 }, REBILLED),
  sale('meals', 'Juniper Cafe', WED, { Sandwich: 1375, Coffee: 400 }),
  taxi('Mile High Taxi', WED, 1860, 375),
  sale('meals', 'Blue Spruce Bistro', WED, { Trout: 3100, Wine: 1200 }),
  sale('supplies', 'Paper Trail', THU, { Toner: 5499, Printing: 1820 }, REBILLED),
  {
    ...tipped,
    rows: [...tipped.rows.slice(0, -1), 'Tip|~6.00', 'Total|~34.70', '@signature'],
    amount: '34.70',
  },
  sale('meals', 'Union Diner', FRI, { Breakfast: 1450, Coffee: 375 }),
  taxi('Summit Cab', FRI, 4975, 1000),
];

async function pdfOf(rows) {
  const pdf = await PDFDocument.create();
  const [page, font] = [pdf.addPage(), await pdf.embedFont(StandardFonts.Helvetica)];
  rows.forEach((row, index) =>
    row.split('|').forEach((text, column) => {
      const place = { x: 60 + 340 * column, y: 760 - 26 * index, size: index === 0 ? 20 : 12 };
      page.drawText(text.replace('#', ''), { font, ...place });
    }),
  );
  return Buffer.from(await pdf.save());
}

/** Waits until the browser has kept the scanner, and starts the app again without a connection. */
async function restartOffline({ page, button }) {
  const isKept = (path) =>
    page.evaluate(async (url) => !!(await caches.match(url, { ignoreSearch: true })), path);
  for (const file of Object.values(scannerFilesIn(APP_FOLDER))) {
    await expect.poll(() => isKept(file.slice(APP_FOLDER.length))).toBe(true);
  }
  await page.context().setOffline(true);
  await page.reload();
  await expect(button('Upload')).toBeDisabled();
}

test('a five-day trip, entered offline, takes at most 118 taps and 60 keys, and arrives to the cent', async ({
  traveller: app,
  page,
  standIn,
}) => {
  test.slow();
  const origins = new Set();
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  await app.start();
  await restartOffline(app);
  // The page counts what reaches it. The system's calendar and pickers are added by their rules.
  await page.evaluate(`window.seen = { pointerdown: 0, keydown: 0 };
    for (const type in seen) addEventListener(type, () => seen[type]++, true)`);
  let systemTaps = 0;
  async function effort() {
    const { pointerdown, keydown } = await page.evaluate('seen');
    return { taps: pointerdown + systemTaps, keys: keydown };
  }

  async function type(field, text) {
    await app.field(field).click();
    await page.keyboard.type(text);
  }
  async function pickDate(date) {
    await app.field('Date').fill(date);
    systemTaps += 3;
  }
  async function chooseOne(picker, file) {
    await app.tap('Scan receipt');
    await app.choose(picker, file);
    // The file, and the picker's own Open or Add.
    systemTaps += 2;
  }
  let shots = 0;
  async function shoot(rows) {
    shots++;
    const setting = { degrees: ((shots * 5) % 17) - 8, table: shots % 3 ? 'dark' : 'pale' };
    await app.shoot(await photoOf(rows, setting));
  }

  /** Looks the editor over, enters what the receipt has not filled, and saves. */
  async function finish({ classId, amount, date, customerId }) {
    await app.expectScanned();
    const filled = await app.field('Amount').inputValue();
    expect([amount, ''], 'a wrong amount is worse than none').toContain(filled);
    if (filled === '') {
      console.log(`Not filled: the amount ${amount}`);
      const chip = app.shown('amount-suggestion').filter({ hasText: amount });
      await ((await chip.count()) > 0 ? chip.click() : type('Amount', amount));
    }
    if ((await app.field('Date').inputValue()) !== date) {
      console.log(`Not filled: the date of ${amount}`);
      await pickDate(date);
    }
    await app.suggested(CLASS_NAMES[classId]).click();
    if (classId === 'materials') await app.pick('JOB', 'Denver warehouse');
    if (customerId) {
      await app.chooseType('Re-billed');
      await app.pick('Customer', 'Harborline');
    }
    await app.tap('Save');
  }

  await app.setDefaults({ Card: 'Corporate Visa', ENT: 'United States', CC: 'Field service' });
  await chooseOne('Choose file', ['Ticket (2).PDF', await pdfOf(OUTBOUND.rows)]);
  await finish(OUTBOUND);
  await chooseOne('Choose photo', ['Screenshot.png', await drawPaper(HOMEWARD.rows)]);
  await finish(HOMEWARD);

  await app.tap('Scan receipt');
  await shoot(FIRST_TAXI.rows);
  await app.tap('Finish later');

  const beforeLunch = await effort();
  await app.tap('Scan receipt');
  await shoot(FIRST_LUNCH.rows);
  await finish(FIRST_LUNCH);
  await app.expectReport();
  expect(await effort()).toEqual({ ...beforeLunch, taps: beforeLunch.taps + 4 });

  await app.tap('Scan receipt');
  await shoot(HOTEL_PAGES[0]);
  await app.tap('Add photo');
  await app.tap('Several');
  for (const rows of HOTEL_PAGES.slice(1)) await shoot(rows);
  await expect(app.heading('2 pages added')).toBeVisible();
  await app.tap('Done');
  await finish(HOTEL);

  await app.tap('Scan receipt');
  await app.tap('Several');
  for (const [index, { rows }] of PILE.entries()) {
    await shoot(rows);
    await expect(app.text(new RegExp(`^${index + 1} receipts? added`))).toBeVisible();
  }
  await app.tap('Done');
  await app.shown('unfinished-row').first().click();
  for (const [index, expense] of [FIRST_TAXI, ...PILE].entries()) {
    const left = PILE.length - index;
    await expect(app.heading(left > 0 ? `Unfinished, ${left} more` : 'Unfinished')).toBeVisible();
    await finish(expense);
  }

  async function repeatAllWeek() {
    await pickDate(MON);
    for (const day of WEEK.slice(1)) {
      await app.tap('Repeat');
      await expect(app.field('Date')).toHaveValue(day);
    }
    await app.save();
  }
  await app.tap('Add expense');
  await app.chooseType('Mileage');
  await type('Distance', '13');
  await app.suggested('Van or pickup').click();
  await repeatAllWeek();

  await app.tap('Add expense');
  await app.chooseType('Per diem');
  await type('Days', '5');
  await pickDate(MON);
  await app.save();

  const expected = [
    ...[OUTBOUND, HOMEWARD, FIRST_LUNCH, HOTEL, FIRST_TAXI, ...PILE],
    ...WEEK.map((date) => ({ type: 'mileage', classId: 'van', date, amount: '9.43' })),
    { type: 'perDiem', classId: 'per-diem', date: MON, amount: '340.00' },
  ];
  await page.context().setOffline(false);
  await app.upload();
  await expect(app.heading('All sent')).toBeVisible();
  const { expenses, receipts } = standIn.ledger;
  const received = expenses.map((expense) => ({
    ...expense,
    receiptCount: receipts.filter(({ expenseId }) => expenseId === expense.id).length,
  }));
  const usual = { type: 'regular', currency: 'USD', cardId: null, customerId: null };
  expect(received).toMatchObject(
    expected.map(({ rows, ...fields }) => ({ ...usual, receiptCount: rows ? 1 : 0, ...fields })),
  );
  expect(await app.storedFileCount()).toBe(0);
  // A data: address has no origin.
  origins.delete('null');
  expect([...origins]).toEqual([new URL(app.serverUrl).origin]);

  const { taps, keys } = await effort();
  console.log(`The trip: ${expected.length} expenses in ${taps} taps and ${keys} keystrokes`);
  expect(taps).toBeLessThanOrEqual(118);
  expect(keys).toBeLessThanOrEqual(60);
});
