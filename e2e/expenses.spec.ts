import { expect, test } from './support/fixtures';

const CODING = { ENT: 'Canada', CC: 'Sales' };

async function uploaded(app, standIn) {
  await app.upload();
  await expect(app.heading('All sent')).toBeVisible();
  return standIn.ledger.expenses;
}

test('amounts are read as people type them, or refused with the cause', async ({ app }) => {
  await app.addExpense({ amount: '2,55' });
  await app.fillExpense({});
  for (const [typed, cause] of [
    ['1,659', /ambiguous/],
    ['12.345', /three decimals/],
    ['1e3', /not a number/],
    ['0', /greater than 0/],
    ['1000000', /at most 999,999\.99/],
  ]) {
    await app.field('Amount').fill(typed);
    await app.tap('Save');
    await expect(app.field('Amount')).toHaveAccessibleDescription(cause);
  }
  await app.field('Amount').fill('1.659,84');
  await app.field('Currency').fill('eur');
  await app.field('Date').fill('2999-01-01');
  await expect(app.field('Currency')).toHaveAccessibleDescription(/Only USD.*server/);
  await expect(app.field('Date')).toHaveAccessibleDescription(/future/);
  await app.field('Currency').fill('usd');
  await app.field('Date').fill('2026-01-01');

  await app.button('Save').evaluate((save) => [save.click(), save.click(), save.click()]);
  await expect(app.rows()).toHaveText([/2\.55/, /1,659\.84/]);
  await app.expectTotals('1,662.39', '1,662.39');
});

test('a rate is exact, frozen when saved, and held to the amount limit', async ({
  app,
  standIn,
}) => {
  await app.fillExpense({
    type: 'Mileage',
    quantity: '13',
    picks: { 'Expense class': 'Van', ...CODING },
  });
  await expect(app.shown('computed-amount')).toHaveText('9.43');
  await expect(app.text('rate of 0.725')).toBeVisible();
  await app.save();

  standIn.company.classes.find(({ id }) => id === 'van').rate = '250';
  await app.rows().click();
  await app.picker('Expense class').click();
  await expect(app.text('Rate 250.00')).toBeVisible();
  await app.tap('Close');
  await expect(app.shown('computed-amount')).toHaveText('9.43');

  await app.pick('Expense class', 'Van');
  await app.field('Distance').fill('5000');
  await app.tap('Save');
  await expect(app.field('Distance')).toHaveAccessibleDescription(/over the amount limit/);
  await app.tap('Cancel');
  await app.answer('Discard');
  await app.expectTotals('9.43', '9.43');
});

for (const [timezoneId, now, picked, day, shown] of [
  ['America/Los_Angeles', '2026-08-20T20:00-07:00', '2026-08-01', '2026-08-01', 'Aug 1, 2026'],
  ['Asia/Kolkata', '2026-08-20T00:30+05:30', undefined, '2026-08-20', 'Aug 20, 2026'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('the day is the same in the list, the editor and the upload', async ({
      newApp: app,
      page,
      standIn,
    }) => {
      await page.clock.install({ time: now });
      await app.start();
      await app.addExpense({ amount: '1', date: picked });
      await app.rows().filter({ hasText: shown }).click();
      await expect(app.field('Date')).toHaveValue(day);
      await app.save();
      expect(await uploaded(app, standIn)).toMatchObject([{ date: day }]);
    });
  });
}

test('the server gets what the form shows, and no default that does not apply', async ({
  app,
  page,
  standIn,
}) => {
  await app.setDefaults({ Card: 'Visa', Customer: 'Prairie', ...CODING });
  await app.addExpense({ type: 'Mileage', quantity: '10', picks: { 'Expense class': 'Mileage' } });
  await app.rows().click();
  await app.chooseType('Regular');
  await app.field('Amount').fill('1');
  await app.pick('Expense class', 'Meals');
  await app.pick('CC', 'Marketing');
  await app.save();

  const note = ' "Quoted" <b>bold</b> & 🧾\nsecond line ';
  await app.addExpense({ type: 'Re-billed', amount: '20', note });
  await app.fillExpense({ type: 'Re-billed', amount: '300' });
  await page.getByRole('switch', { name: 'Paid with company card' }).click();
  await app.save();
  await app.expectTotals('321.00', '21.00');

  expect(await uploaded(app, standIn)).toMatchObject([
    { type: 'regular', quantity: null, rate: null, cardId: null, glValues: { CC: '200' } },
    { type: 'rebilled', cardId: null, customerId: 'cust-2', note },
    { type: 'rebilled', cardId: 'card-1', customerId: 'cust-2' },
  ]);
  await page.goto(`${standIn.url}/received`);
  expect(await page.getByText('Quoted').textContent()).toBe(note);
});

test('the browser’s Back is Cancel', async ({ app, page }) => {
  await app.tap('Add expense');
  await expect(app.button('Save')).toBeVisible();
  await page.goBack();
  await app.expectReport();

  await app.fillExpense({ amount: '45' });
  await page.goBack();
  await app.answer('Keep editing');
  await expect(app.field('Amount')).toHaveValue('45');
  await app.save();
  await app.expectTotals('45.00', '45.00');
});

test('the trip description is saved as it is typed, and held to 200 characters', async ({
  app,
  page,
}) => {
  await app.field('Trip description').fill('x'.repeat(201));
  await expect(app.field('Trip description')).toHaveAccessibleDescription(/at most 200/);
  await app.field('Trip description').clear();
  await app.field('Trip description').pressSequentially('Zürich & back');
  await app.tap('Defaults');
  await app.tap('Cancel');
  await page.reload();
  await expect(app.field('Trip description')).toHaveValue('Zürich & back');
});

test('a browser that is slow to move through its history closes no screen', async ({
  newApp: app,
  page,
}) => {
  await page.addInitScript(() => {
    const { go } = History.prototype;
    History.prototype.go = (steps) => setTimeout(() => go.call(history, steps), 400);
  });
  await app.start();
  await app.fillExpense({ amount: '45' });
  await app.picker('Expense class').click();
  await page.waitForTimeout(1000);
  await expect(app.field('Search')).toBeVisible();
});

test('an inner screen’s address opens the Report screen', async ({ app, page }) => {
  await page.goto(`${app.serverUrl}/camera`);
  await app.expectReport();
});
