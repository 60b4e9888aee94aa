import { expect, test } from './support/fixtures';

test('a report outlasts a sign-out and a failed sign-in, in the currency set in Defaults', async ({
  newApp: app,
  page,
  context,
  standIn,
}) => {
  delete standIn.company.baseCurrency;
  await app.start();
  await app.addExpense({ amount: '45' });

  await test.step('where the server names no currency, Defaults sets it', async () => {
    await app.tap('Defaults');
    await expect(app.field('Currency')).toHaveAccessibleDescription(/Nothing is converted/);
    await app.field('Currency').fill('yen');
    await app.tap('Save');
    await expect(app.field('Currency')).toHaveAttribute('aria-invalid', 'true');
    await app.field('Currency').fill('chf');
    await app.save();
    await expect(app.text('CHF')).toHaveCount(2);
  });

  await test.step('an unreachable server is tried again, under another spelling', async () => {
    await app.signOut();
    await expect(app.field('Server URL')).toHaveValue(standIn.url);
    standIn.faults.add({ call: 'login', effect: 'loseReply' });
    await app.submitSignIn();
    await expect(page.getByRole('alert')).toHaveText("Can't reach server");
    await app.field('Server URL').fill('http://ap.example.com');
    await expect(app.field('Server URL')).toHaveAccessibleDescription(/https/);
    await app.field('Server URL').fill(` 127.0.0.1:${standIn.port}/ `);
    await app.tap('Sign in');
    await app.expectTotals('45.00', '45.00');
  });

  await app.upload();
  await expect(app.heading('All sent')).toBeVisible();
  expect(standIn.ledger.expenses).toMatchObject([{ amount: '45.00', currency: 'CHF' }]);

  await test.step('a second tab says why it cannot open', async () => {
    const second = await context.newPage();
    await second.goto(app.serverUrl);
    await expect(second.getByText('open in another tab')).toBeVisible();
    await page.close();
    await second.getByRole('button', { name: 'Try again' }).click();
    await expect(second.getByRole('heading', { name: 'Report' })).toBeVisible();
  });
});

test('an expired token keeps the draft waiting, and another user gets none of it', async ({
  app,
  context,
  standIn,
}) => {
  async function expireAt(picker) {
    standIn.sessions.clear();
    await app.picker(picker).click();
    await app.tap('Sign in to refresh');
  }
  await app.fillExpense({ type: 'Company card', amount: '45' });

  await test.step('a refresh that set off with the old token does not fool it', async () => {
    await expireAt('Card');
    standIn.faults.add({ id: '/cards', effect: 'timeOut' });
    standIn.company.cards.push({ id: 'card-3', label: 'New card', last4: '1111' });
    standIn.calls.length = 0;
    await context.setOffline(true);
    await context.setOffline(false);
    await expect.poll(() => standIn.calls.map(({ id }) => id)).toContain('/cards');
    await app.submitSignIn();
    await app.shown('picker-row').filter({ hasText: 'New card' }).click();
    await expect(app.field('Amount')).toHaveValue('45');
  });

  await test.step('each user gets their own sheet back, and only that', async () => {
    await expireAt('Expense class');
    await app.submitSignIn('colleague');
    await app.tap('Defaults');
    await app.pick('CC', 'Sales');
    await expireAt('ENT');
    await app.submitSignIn('demo');
    await expect(app.field('Amount')).toHaveValue('45');
    await expect(app.dialog()).toHaveCount(0);
    await app.save();
    await app.tap('Defaults');
    await expect(app.picker('CC')).toHaveAccessibleName('CC, None');
    await app.tap('Cancel');
  });

  await test.step('another user at an upload’s 401 neither sees nor resumes it', async () => {
    standIn.sessions.clear();
    await app.upload('Denver');
    await app.submitSignIn('colleague');
    await app.expectReport();
    await app.expectTotals('0.00', '0.00');
    await expect(app.field('Trip description')).toHaveValue('');
    await app.signOut();
    await app.submitSignIn('demo');
    await app.expectTotals('45.00', '0.00');
    await expect(app.field('Trip description')).toHaveValue('Denver');
    expect(standIn.ledger.documents).toEqual([]);
  });

  await test.step('a resume that the gate stops does not blame the sign-in', async () => {
    standIn.sessions.clear();
    standIn.company.baseCurrency = 'EUR';
    await app.uploadAgain();
    await app.submitSignIn();
    await expect(app.button('Open expense')).toBeVisible();
    const buttons = ['Open expense', 'Send the rest', 'Back to report'];
    await app.expectResult('Ready to try again', buttons);
  });
});
