import { expect, test } from './support/fixtures';

test('a picker searches, refreshes on opening, and keeps its cache when that fails', async ({
  app,
  standIn,
}) => {
  await app.tap('Defaults');
  await app.picker('JOB').click();
  await app.field('Search').fill('MONTREAL');
  await expect(app.shown('picker-row')).toHaveText([/Montréal.*4110/]);
  await app.field('Search').fill('4100');
  await expect(app.shown('picker-row')).toHaveText([/Denver.*4100/]);
  await app.tap('Close');

  standIn.faults.add({ id: '/lookups/JOB', effect: 'proxyPage', times: 9 });
  await app.picker('JOB').click();
  await expect(app.text(/could not be read\. Last refreshed/)).toBeVisible();
  await expect(app.shown('picker-row')).toHaveCount(3);
  await app.tap('Close');

  standIn.faults.clear();
  standIn.company.lookups.JOB = [];
  await app.picker('JOB').click();
  await expect(app.text('No values available')).toBeVisible();
});

test('a long list loads more as it scrolls', async ({ app, page, standIn }) => {
  standIn.company.customers = Array.from({ length: 200 }, (_, id) => ({
    id,
    name: `Client ${id}`,
  }));
  await app.tap('Defaults');
  await app.picker('Customer').click();
  await app.text('Client 1').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.text('Client 199')).toBeInViewport({ timeout: 200 });
  }).toPass();

  await app.field('Search').click();
  await page.keyboard.type('client 42', { delay: 50 });
  await expect(app.shown('picker-row')).toHaveCount(2);
  await expect(app.field('Search')).toBeFocused();
});

test('with an expired token, a picker offers to sign in, and the draft waits', async ({
  app,
  standIn,
}) => {
  standIn.sessions.clear();
  await app.fillExpense({ type: 'Company card', amount: '45' });
  standIn.company.cards.push({ id: 'card-3', label: 'New card', last4: '1111' });
  await app.picker('Card').click();
  await app.tap('Sign in to refresh');
  await app.submitSignIn();
  await app.shown('picker-row').filter({ hasText: 'New card' }).click();
  await expect(app.field('Amount')).toHaveValue('45');
});

test('lists refresh when the connection returns', async ({ app, context, standIn }) => {
  await context.setOffline(true);
  await expect(app.button('Upload')).toBeDisabled();
  standIn.calls.length = 0;
  await context.setOffline(false);
  await expect.poll(() => standIn.calls.map(({ id }) => id)).toContain('/lookups/CC');
});

test('a default can be cleared, and a stale one is marked and fills nothing', async ({
  app,
  standIn,
}) => {
  await app.setDefaults({ ENT: 'Canada', CC: 'Sales' });
  standIn.company.lookups.CC.shift();
  await app.tap('Defaults');
  await expect(app.picker('CC')).toHaveAccessibleDescription(/no longer valid/);
  await app.tap('Clear ENT');
  await app.save();
  await app.fillExpense({ picks: { 'Expense class': 'Meals' } });
  await expect(app.picker('ENT')).toHaveAccessibleName('ENT, Choose');
  await expect(app.picker('CC')).toHaveAccessibleName('CC, Choose');
});
