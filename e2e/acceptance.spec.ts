import { expect, test } from './support/fixtures';

test('1. Empty start', async ({ app }) => {
  await expect(app.text('No expenses yet – tap Add expense')).toBeVisible();
  await app.expectTotals('0.00', '0.00');
});

test('2. Regular expense', async ({ app }) => {
  await app.addExpense({ amount: '45.00' });
  await app.expectTotals('45.00', '45.00');
});

test('3. Company card', async ({ app }) => {
  await app.addExpense({ amount: '45.00' });
  await app.addExpense({ type: 'Company card', amount: '30.00', picks: { Card: 'Visa' } });
  await app.expectTotals('75.00', '45.00');
});

test('4. Mileage', async ({ app }) => {
  await app.fillExpense({
    type: 'Mileage',
    quantity: '120',
    picks: { 'Expense class': 'Mileage' },
  });
  await expect(app.shown('computed-amount')).toHaveText('60.00');
  await expect(app.field('Amount')).toHaveCount(0);
});

test('5. Required GL elements', async ({ app }) => {
  await app.fillExpense({ amount: '45', picks: { 'Expense class': 'Meals', ENT: 'Canada' } });
  await app.tap('Save');
  await expect(app.picker('CC')).toHaveAttribute('aria-invalid', 'true');
  await expect(app.picker('ENT')).not.toHaveAttribute('aria-invalid');
  await expect(app.text('Pick a value for CC.')).toBeInViewport();

  await app.pick('CC', 'Sales');
  await expect(app.text('GL account 6100-02-100')).toBeVisible();
  await app.save();
  await expect(app.rows()).toHaveCount(1);
});

test('6. Defaults', async ({ app }) => {
  await app.setDefaults({ CC: 'Marketing' });
  await app.fillExpense({ picks: { 'Expense class': 'Meals' } });
  await expect(app.picker('CC')).toHaveAccessibleName('CC, 200 · Marketing');
});

test('7. Missing trip description', async ({ app, standIn }) => {
  await app.addExpense({ amount: '45' });
  await app.tap('Upload');
  await expect(app.text('Enter a trip description before you upload.')).toBeVisible();
  await expect(app.field('Trip description')).toBeFocused();
  expect(standIn.ledger.documents).toEqual([]);
});

test('8. Full success', async ({ app, standIn }) => {
  await app.setDefaults({ CC: 'Marketing' });
  await app.addExpense({ amount: '45' });
  await app.upload('Denver site visit');
  await expect(app.heading('All sent')).toBeVisible();
  await expect(app.text('Document ER-1001')).toBeVisible();
  await app.tap('Back to report');

  await expect(app.text('No expenses yet – tap Add expense')).toBeVisible();
  await expect(app.field('Trip description')).toHaveValue('');
  await app.tap('Defaults');
  await expect(app.picker('CC')).toContainText('Marketing');
  expect(standIn.ledger.documents).toMatchObject([{ tripDescription: 'Denver site visit' }]);
});

test('9. Partial failure', async ({ app, standIn }) => {
  for (const amount of ['10', '200', '30']) await app.addExpense({ amount });
  standIn.faults.add({ call: 'expense', skip: 1, effect: 'refuse', reason: 'over the limit' });
  await app.upload('Denver site visit');
  await app.tap('Back to report');
  await expect(app.rows()).toHaveText([/200\.00.*Failed: over the limit/]);
  await expect(app.field('Trip description')).toHaveValue('Denver site visit');
  await expect(app.field('Trip description')).not.toBeEditable();

  await app.rows().click();
  await app.field('Amount').fill('20');
  await app.save();
  await app.uploadAgain();
  await expect(app.heading('All sent')).toBeVisible();
  await app.tap('Back to report');
  await app.expectTotals('0.00', '0.00');
  await expect(app.field('Trip description')).toHaveValue('');
  expect(standIn.ledger.expenses.map(({ amount }) => amount)).toEqual(['10.00', '30.00', '20.00']);
  expect(standIn.ledger.documents).toHaveLength(1);
});

test('10. Offline', async ({ app, context }) => {
  await context.setOffline(true);
  await app.addExpense({ amount: '45', photos: 1 });
  await expect(app.rows()).toHaveText([/45\.00.*1 receipt/]);
  await expect(app.button('Upload')).toBeDisabled();
  await context.setOffline(false);
  await expect(app.button('Upload')).toBeEnabled();
});

test('11. Camera permission', async ({ app, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await app.fillExpense({ amount: '45' });
  await app.tap('Add photo');
  await expect(app.text('uses the camera only to photograph your receipts')).toBeVisible();
  await app.tap('Open settings');
  await expect(app.text('set Camera to Allow')).toBeVisible();

  await context.grantPermissions(['camera']);
  await app.tap('Take photo');
  await expect(app.button('Receipt 1')).toBeVisible();
  await expect(app.field('Amount')).toHaveValue('45');
});

test('12. Receipt limit', async ({ app }) => {
  await app.fillExpense({ photos: 10 });
  await expect(app.button('Add photo')).toBeDisabled();
  await expect(app.text('An expense can have 10 receipts. Delete one')).toBeVisible();

  await app.tap('Receipt 10');
  await app.tap('Delete');
  await app.answer('Delete');
  await expect(app.heading('Receipt 9 of 9')).toBeVisible();
  await app.tap('Close');
  await expect(app.button('Add photo')).toBeEnabled();
});
