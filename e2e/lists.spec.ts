import { expect, test } from './support/fixtures';

test('Report comes before the lists, and a picker says how its list stands', async ({
  newApp: app,
  page,
  context,
  standIn,
}) => {
  const { company, faults } = standIn;
  const rows = app.shown('picker-row');
  company.customers = Array.from({ length: 200 }, (_, id) => ({ id, name: `Client ${id}` }));

  await test.step('Report counts a missing list, and a reconnection refreshes all', async () => {
    faults.add({ id: '/customers', effect: 'refuse', status: 500, times: 1000 });
    await page.goto(standIn.url);
    await app.submitSignIn();
    await app.expectReport();
    await expect(app.text('Loading lists: 1 list to go')).toBeVisible();
    await context.setOffline(true);
    await expect(app.text('once you are online')).toBeVisible();
    faults.clear();
    standIn.calls.length = 0;
    await context.setOffline(false);
    await app.expectLists();
    await expect.poll(() => standIn.calls.map(({ id }) => id)).toContain('/lookups/CC');
  });

  await test.step('a search finds names and codes, or says that nothing matches', async () => {
    await app.tap('Defaults');
    await app.picker('JOB').click();
    await app.field('Search').fill('MONTREAL');
    await expect(rows).toHaveText([/Montréal.*4110/]);
    await app.field('Search').fill('4100');
    await expect(rows).toHaveText([/Denver.*4100/]);
    await app.field('Search').fill('Oslo');
    await expect(app.text('Nothing matches “Oslo”')).toBeVisible();
    await app.tap('Close');
  });

  await test.step('opening refreshes, and a failure keeps the cache', async () => {
    faults.add({ id: '/lookups/JOB', effect: 'proxyPage', times: 1000 });
    await app.picker('JOB').click();
    await expect(app.text(/could not be read\. Last refreshed/)).toBeVisible();
    await expect(rows).toHaveCount(3);
    await app.tap('Close');

    faults.clear();
    company.lookups.JOB = [];
    await app.picker('JOB').click();
    await expect(app.text('No values available')).toBeVisible();
    await app.tap('Close');
  });

  await test.step('values that were left out are counted', async () => {
    company.cards.push({ label: 'No id' }, { label: 'None either' });
    await app.picker('Card').click();
    await expect(app.text('Left out: 2 values that could not be read')).toBeVisible();
    await expect(rows).toHaveCount(2);
    await app.tap('Close');
  });

  await test.step('a long list loads more as it scrolls', async () => {
    await app.picker('Customer').click();
    await app.text('Client 1').first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(app.text('Client 199')).toBeInViewport({ timeout: 200 });
    }).toPass();

    await app.field('Search').click();
    await page.keyboard.type('client 42');
    await expect(rows).toHaveCount(2);
    await expect(app.field('Search')).toBeFocused();
  });
});

test('a withdrawn value is marked by its name, and as a default fills nothing', async ({
  app,
  page,
  standIn,
}) => {
  await app.setDefaults({ Card: 'Visa', ENT: 'Canada', CC: 'Sales' });
  await app.addExpense({ type: 'Company card', amount: '45', picks: { 'Expense class': 'Meals' } });
  standIn.company.cards.shift();
  standIn.company.lookups.CC.shift();
  await page.reload();
  await expect(app.rows()).toContainText('No longer valid: Corporate Visa •••• 4417, 100 · Sales');

  await app.rows().click();
  await expect(app.picker('Card')).toContainText('Corporate Visa');
  await expect(app.picker('Card')).toHaveAccessibleDescription(/no longer valid/);
  await expect(app.picker('CC')).toHaveAccessibleName('CC, 100 · Sales');
  await app.tap('Cancel');

  await app.tap('Defaults');
  await expect(app.picker('CC')).toHaveAccessibleDescription(/no longer valid/);
  await app.tap('Clear ENT');
  await app.save();
  await app.tap('Add expense');
  await app.suggested('Meals').click();
  await expect(app.picker('ENT')).toHaveAccessibleName('ENT, Choose');
  await expect(app.picker('CC')).toHaveAccessibleName('CC, Choose');
});

test('a pick becomes the default in one tap, and a changed default offers to follow', async ({
  app,
}) => {
  await app.fillExpense({
    amount: '45',
    picks: { 'Expense class': 'Meals', ENT: 'Canada', CC: 'Sales' },
  });
  await app.tap('Make default: CC');
  await expect(app.button('Make default: CC')).toBeHidden();
  await app.save();

  await app.tap('Defaults');
  await expect(app.picker('ENT')).toHaveAccessibleName('ENT, None');
  await app.picker('CC').click();
  await app.shown('picker-row').filter({ hasText: 'Finance' }).click();
  await app.tap('Save');
  await expect(app.heading('Update 1 expense?')).toBeVisible();
  await app.answer('Update');
  await app.rows().click();
  await expect(app.picker('CC')).toContainText('Finance');
  await app.picker('CC').click();
  await expect(app.shown('picker-row')).toHaveText([
    /Finance/,
    /Sales/,
    /Marketing/,
    /Engineering/,
    /Field/,
  ]);
});
