// The spec's twelve acceptance checks, each as the step with its number.
import { expect, test } from './support/fixtures';

const EMPTY = 'No expenses yet – tap Add expense';

test('checks 1 to 8: from an empty start to a full success', async ({ app, standIn }) => {
  await test.step('1. Empty start', async () => {
    await expect(app.text(EMPTY)).toBeVisible();
    await app.expectTotals('0.00', '0.00');
  });

  await test.step('2. Regular expense', async () => {
    await app.addExpense({ amount: '45.00', note: 'Toner' });
    await app.expectTotals('45.00', '45.00');
  });

  await test.step('3. Company card', async () => {
    await app.addExpense({ type: 'Company card', amount: '30.00', picks: { Card: 'Visa' } });
    await app.expectTotals('75.00', '45.00');
  });

  await test.step('4. Mileage', async () => {
    const picks = { 'Expense class': 'Mileage', ENT: 'Canada' };
    await app.fillExpense({ type: 'Mileage', quantity: '120', picks });
    await expect(app.shown('computed-amount')).toHaveText('60.00');
    await expect(app.field('Amount')).toHaveCount(0);
  });

  await test.step('5. Required GL elements', async () => {
    await app.tap('Save');
    await expect(app.picker('CC')).toHaveAttribute('aria-invalid', 'true');
    await expect(app.picker('ENT')).not.toHaveAttribute('aria-invalid');
    await expect(app.text('Pick a value for CC.')).toBeInViewport();

    await app.pick('CC', 'Sales');
    await expect(app.text('GL account 6300-02-100')).toBeVisible();
    await app.save();
    await expect(app.rows()).toHaveCount(3);
  });

  await test.step('6. Defaults', async () => {
    await app.setDefaults({ CC: 'Marketing' });
    await app.fillExpense({ picks: { 'Expense class': 'Meals' } });
    await expect(app.picker('CC')).toHaveAccessibleName('CC, 200 · Marketing');
    await app.tap('Cancel');
    await app.answer('Discard');
  });

  await test.step('7. Missing trip description', async () => {
    await app.tap('Upload');
    await expect(app.text('Enter a trip description before you upload.')).toBeVisible();
    await expect(app.field('Trip description')).toBeFocused();
  });

  await test.step('Upload asks first, and Not yet sends nothing', async () => {
    await app.field('Trip description').fill('Denver site visit');
    await app.tap('Upload');
    await expect(app.dialog()).toContainText(
      /Upload 3 expenses\?\s*Total Expenses: 135\.00 USD\s*Amount Due You: 105\.00 USD/,
    );
    await app.answer('Not yet');
    await expect(app.button('Upload')).not.toHaveAttribute('aria-busy', 'true');
    expect(standIn.calls.filter(({ call }) => call === 'report')).toEqual([]);
  });

  await test.step('8. Full success', async () => {
    await app.uploadAgain();
    await app.expectResult('All sent', ['Share summary', 'Back to report']);
    await expect(app.text(/^Document ER-1001$/)).toBeVisible();
    await expect(app.shown('sent-total-expenses')).toHaveText('135.00');
    await expect(app.shown('sent-amount-due-you')).toHaveText('105.00');
    expect((await app.share('Share summary')).split('\n').filter(Boolean)).toEqual([
      'Denver site visit',
      'Document ER-1001',
      expect.stringContaining('Office supplies · Regular · 45.00 USD · Toner'),
      expect.stringContaining('Office supplies · Company card · 30.00 USD'),
      expect.stringContaining('Mileage · 60.00 USD'),
      'Total Expenses: 135.00 USD',
      'Amount Due You: 105.00 USD',
    ]);
    await app.tap('Back to report');

    await expect(app.text(EMPTY)).toBeVisible();
    await expect(app.field('Trip description')).toHaveValue('');
    await expect(app.text(/^Last upload: ER-1001 · 3 expenses · \w+ \d+, \d{4}$/)).toBeVisible();
    await app.tap('Defaults');
    await expect(app.picker('CC')).toContainText('Marketing');
    expect(standIn.ledger.documents).toMatchObject([{ tripDescription: 'Denver site visit' }]);
  });
});

test('check 9: partial failure', async ({ app, standIn }) => {
  await app.addExpenses('10', '200', '30');
  standIn.faults.add({ call: 'expense', skip: 1, effect: 'refuse', reason: 'over the limit' });
  await app.upload('Denver site visit');
  await app.expectResult('Partly sent', ['Start a new report', 'Retry failed', 'Back to report']);
  await expect
    .poll(() => app.topToBottom('upload-row'))
    .toEqual([
      expect.stringMatching(/200\.00.*Failed: over the limit/),
      expect.stringMatching(/10\.00.*Uploaded/),
      expect.stringMatching(/30\.00.*Uploaded/),
    ]);

  await test.step('a second tap on Back to report that lands on Upload sends nothing', async () => {
    await app.tap('Back to report');
    await app.tap('Upload');
    await app.answer('Not yet');
    await expect(app.button('Upload')).not.toHaveAttribute('aria-busy', 'true');
    expect(standIn.calls.filter(({ call }) => call === 'expense')).toHaveLength(3);
  });

  await expect(app.rows()).toHaveText([/200\.00.*Failed: over the limit/]);
  await expect(app.field('Trip description')).toHaveValue('Denver site visit');
  await expect(app.field('Trip description')).not.toBeEditable();
  await expect(app.text('goes into document ER-1001, whose description is fixed')).toBeVisible();

  await app.rows().click();
  await app.field('Amount').fill('20');
  await app.save();
  await app.uploadAgain();
  await expect(app.heading('All sent')).toBeVisible();
  await expect(app.shown('sent-total-expenses')).toHaveText('60.00');
  await app.tap('Back to report');
  await app.expectTotals('0.00', '0.00');
  await expect(app.field('Trip description')).toHaveValue('');
  await expect(app.field('Trip description')).toBeEditable();
  expect(standIn.ledger.expenses.map(({ amount }) => amount)).toEqual(['10.00', '30.00', '20.00']);
  expect(standIn.ledger.documents).toHaveLength(1);
});

test('checks 10 to 12: offline, the camera’s permission and the receipt limit', async ({
  app,
  context,
}) => {
  await test.step('10. Offline', async () => {
    await context.setOffline(true);
    await app.addExpense({ amount: '45', photos: 1 });
    await expect(app.rows()).toHaveText([/45\.00.*1 receipt/]);
    await expect(app.button('Upload')).toBeDisabled();
    await context.setOffline(false);
    await expect(app.button('Upload')).toBeEnabled();
  });

  await test.step('11. Camera permission', async () => {
    await context.clearPermissions();
    await context.grantPermissions([]);
    await app.rows().click();
    await app.field('Amount').fill('46');
    await app.tap('Add photo');
    await expect(app.text('uses the camera only to photograph your receipts')).toBeVisible();
    await app.tap('Open settings');
    await expect(app.text('set Camera to Allow')).toBeVisible();

    await context.grantPermissions(['camera']);
    await app.tap('Take photo');
    await expect(app.button('Receipt 2')).toBeVisible();
    await expect(app.field('Amount')).toHaveValue('46');
  });

  await test.step('12. Receipt limit', async () => {
    await app.tap('Add photo');
    await app.tap('Several');
    for (let taken = 1; taken < 8; taken++) {
      await app.tap('Take photo');
      await expect(app.text(new RegExp(`^${taken} pages? added`))).toBeVisible();
    }
    await app.tap('Take photo');
    await expect(app.button('Add photo')).toBeDisabled();
    await expect(app.text('An expense can have 10 receipts. Delete one')).toBeVisible();

    await app.tap('Receipt 10');
    await app.tap('Delete');
    await app.answer('Delete');
    await expect(app.heading('Receipt 9 of 9')).toBeVisible();
    await app.tap('Close');
    await expect(app.button('Add photo')).toBeEnabled();
  });
});
