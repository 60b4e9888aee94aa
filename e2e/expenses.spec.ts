import { expect, test } from './support/fixtures';

test('the editor shows each refusal at its field, and the server gets what it shows', async ({
  app,
  page,
  standIn,
}) => {
  const note = ' "Quoted" <b>bold</b> & 🧾\nsecond line ';
  const picks = { Customer: 'Prairie' };
  await app.fillExpense({ type: 'Re-billed', amount: '1e3', date: '2999-01-01', note, picks });
  await app.field('Currency').fill('eur');
  await app.tap('Save');
  await expect(app.field('Amount')).toHaveAccessibleDescription(/not a number/);
  await expect(app.field('Date')).toHaveAccessibleDescription(/future/);
  await app.field('Amount').fill('1.659,84');
  await expect(app.field('Currency')).toHaveAccessibleDescription(/Only USD/);
  await app.field('Currency').fill('usd');
  await page.getByRole('switch', { name: 'Paid with company card' }).click();
  await app.pick('Card', 'Fleet');

  await test.step('the year 1027 is questioned', async () => {
    await app.field('Date').fill('1027-01-02');
    await expect(app.field('Date')).toHaveAccessibleDescription(/Check the year/);
    await app.tap('Save');
    await expect(app.dialog()).toContainText('1027 is more than a year ago');
    await app.answer('Change it');
    await app.tap('Yesterday');
  });

  await app.button('Save').evaluate((save) => [save.click(), save.click(), save.click()]);
  await app.expectReport();
  await expect(app.rows()).toHaveText([/1,659\.84/]);
  await app.expectTotals('1,659.84', '0.00');

  await test.step('a saved rate stays until its class is picked again', async () => {
    const coding = { 'Expense class': 'Van', ENT: 'Canada', CC: 'Sales' };
    await app.addExpense({ type: 'Mileage', quantity: '13', picks: coding });
    standIn.company.classes.find(({ id }) => id === 'van').rate = '250';
    await app.rows().filter({ hasText: '9.43' }).click();
    await app.picker('Expense class').click();
    await expect(app.text('Rate 250')).toBeVisible();
    await app.tap('Close');
    await expect(app.text('rate of 0.725')).toBeVisible();
    await expect(app.shown('computed-amount')).toHaveText('9.43');

    await app.pick('Expense class', 'Van');
    await app.field('Distance').fill('5000');
    await expect(app.field('Distance')).toHaveAccessibleDescription(/over the amount limit/);
    await app.tap('Cancel');
    await app.answer('Discard');
  });

  await app.upload();
  await expect(app.heading('All sent')).toBeVisible();
  expect(standIn.ledger.expenses).toMatchObject([
    { type: 'rebilled', amount: '1659.84', cardId: 'card-2', customerId: 'cust-2', note },
    { type: 'mileage', amount: '9.43', rate: '0.725' },
  ]);
  await page.goto(`${standIn.url}/received`);
  expect(await page.getByText('Quoted').textContent()).toBe(note);
});

// At any moment, the day in at least one of these zones is not UTC's.
for (const { locale, timezoneId, currency, typed, shown, dayForm } of [
  {
    ...{ locale: 'de-DE', timezoneId: 'Pacific/Pago_Pago', currency: 'EUR' },
    ...{ typed: '1.500', shown: '1.500,00', dayForm: (y, m, d) => `${d}\\. \\p{L}+\\.? ${y}` },
  },
  {
    ...{ locale: 'ja-JP', timezoneId: 'Pacific/Kiritimati', currency: 'JPY' },
    ...{ typed: '￥1,500', shown: '1,500', dayForm: (y, m, d) => `${y}年${m}月${d}日` },
  },
]) {
  test(`in ${locale} and ${timezoneId}, amounts and days are the region’s`, async ({
    newApp: app,
    page,
    context,
    standIn,
  }) => {
    // `test.use` would start another Chromium.
    await (await context.newCDPSession(page)).send('Emulation.setTimezoneOverride', { timezoneId });
    await page.addInitScript((tag) => {
      Object.defineProperties(navigator, { language: { value: tag }, languages: { value: [tag] } });
    }, locale);
    const today = () => new Date().toLocaleDateString('sv', { timeZone: timezoneId });
    const dayAtStart = today();
    standIn.company.baseCurrency = currency;
    await app.start();

    await app.fillExpense({ amount: typed });
    const date = await app.field('Date').inputValue();
    expect([dayAtStart, today()]).toContain(date);
    await app.save();
    await app.expectTotals(shown, shown);
    await expect(app.rows()).toContainText(shown);
    await app.rows().click();
    await expect(app.field('Date')).toHaveValue(date);
    await app.save();

    await app.upload();
    await expect(app.shown('sent-total-expenses')).toHaveText(shown);
    const day = dayForm(...date.split('-').map(Number));
    expect(await app.share('Share summary')).toMatch(new RegExp(`^${day} ·`, 'mu'));
    expect(standIn.ledger.expenses).toMatchObject([{ amount: '1500.00', currency, date }]);
  });
}

test('the browser’s Back, a slow history, a double click and an address act as on a phone', async ({
  newApp: app,
  page,
}) => {
  await page.addInitScript(() => {
    const { go } = History.prototype;
    window.isMoving = false;
    addEventListener('popstate', ({ isTrusted }) => isTrusted && (window.isMoving = false));
    History.prototype.go = (steps) => {
      window.isMoving = true;
      setTimeout(() => go.call(history, steps), 400);
    };
  });
  const historyAtRest = () => page.waitForFunction(() => !window.isMoving);
  await app.start();

  await test.step('the description is saved as it is typed, up to 200 characters', async () => {
    await app.field('Trip description').fill('x'.repeat(201));
    await expect(app.field('Trip description')).toHaveAccessibleDescription(/at most 200/);
    await app.field('Trip description').clear();
    await app.field('Trip description').pressSequentially('Zürich & back');
  });

  await test.step('Back is Cancel', async () => {
    await app.tap('Add expense');
    await expect(app.button('Save')).toBeVisible();
    await page.goBack();
    await app.expectReport();
    await historyAtRest();

    await app.fillExpense({ amount: '45' });
    await page.goBack();
    await app.answer('Keep editing');
    await app.picker('Expense class').click();
    await historyAtRest();
    await expect(app.field('Search')).toBeVisible();
    await app.tap('Close');
    await app.save();
  });

  await test.step('a double click does not also press what appears under it', async () => {
    await app.button('Defaults').hover();
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
    // Had Defaults been pressed, it would now be in the editor’s place, or under it.
    await app.rows().evaluate((row) => row.click());
    await expect(app.heading('Expense')).toBeVisible();
    await app.tap('Cancel');
    await app.expectReport();
  });

  await page.goto(`${app.serverUrl}/camera`);
  await app.expectReport();
  await expect(app.field('Trip description')).toHaveValue('Zürich & back');
  await app.expectTotals('45.00', '45.00');
});
