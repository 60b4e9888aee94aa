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
