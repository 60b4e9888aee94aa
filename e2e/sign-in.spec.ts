import { expect, test } from './support/fixtures';

test('an unreachable server can be tried again, under another spelling of its URL', async ({
  app,
  page,
  standIn,
}) => {
  await app.addExpense({ amount: '45' });
  await app.tap('Defaults');
  await app.tap('Sign out');
  await app.answer('Sign out');
  await page.reload();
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

test('where the server names no currency, Defaults sets it', async ({ newApp: app, standIn }) => {
  delete standIn.company.baseCurrency;
  await app.start();
  await app.addExpense({ amount: '45' });
  await app.tap('Defaults');
  await expect(app.field('Currency')).toHaveAccessibleDescription(/Nothing is converted/);
  await app.field('Currency').fill('chf');
  await app.save();
  await expect(app.text('CHF')).toHaveCount(2);
  await app.upload();
  await expect(app.heading('All sent')).toBeVisible();
  expect(standIn.ledger.expenses).toMatchObject([{ amount: '45.00', currency: 'CHF' }]);
});

test('a second tab says why it cannot open', async ({ app, context }) => {
  const second = await context.newPage();
  await second.goto(app.serverUrl);
  await expect(second.getByText('open in another tab')).toBeVisible();
  await app.page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByRole('heading', { name: 'Report' })).toBeVisible();
});

test('another user who signs in over an open sheet gets none of it, and their own draft back', async ({
  app,
  page,
  standIn,
}) => {
  async function signInFromPicker(picker, username) {
    standIn.sessions.clear();
    await app.picker(picker).click();
    await app.tap('Sign in to refresh');
    await app.submitSignIn(username);
  }
  await app.fillExpense({ amount: '45' });
  await signInFromPicker('Expense class', 'colleague');
  await app.expectTotals('0.00', '0.00');

  await app.tap('Defaults');
  await app.pick('CC', 'Sales');
  await signInFromPicker('ENT', 'demo');
  await expect(app.field('Amount')).toHaveValue('45');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.save();
  await app.tap('Defaults');
  await expect(app.picker('CC')).toHaveAccessibleName('CC, None');
});

test('a sign-in is not fooled by a refresh that set off with the old token', async ({
  app,
  context,
  standIn,
}) => {
  standIn.sessions.clear();
  await app.tap('Defaults');
  await app.picker('Card').click();
  await app.tap('Sign in to refresh');
  standIn.faults.add({ id: '/cards', effect: 'delay', delayMs: 2000 });
  standIn.company.cards.push({ id: 'card-3', label: 'New card' });
  standIn.calls.length = 0;
  await context.setOffline(true);
  await context.setOffline(false);
  await expect.poll(() => standIn.calls.map(({ id }) => id)).toContain('/cards');
  await app.submitSignIn();
  await expect(app.text('New card')).toBeVisible();
});
