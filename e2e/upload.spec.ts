import { expect, test } from './support/fixtures';

const callCount = (standIn, name) => standIn.calls.filter(({ call }) => call === name).length;
const amountsAt = ({ ledger }) => ledger.expenses.map(({ amount }) => amount);
const expectAllSent = (app) => expect(app.heading('All sent')).toBeVisible();

async function addExpenses(app, ...amounts) {
  for (const amount of amounts) await app.addExpense({ amount });
}

test('a lost reply locks the expense, and Retry leaves one copy', async ({ app, standIn }) => {
  await addExpenses(app, '45');
  standIn.faults.add({ call: 'expense', effect: 'loseReply' });
  await app.upload();
  await app.shown('upload-row').filter({ hasText: 'server unavailable' }).click();
  await expect(app.text('The server may already have this expense')).toBeVisible();
  await expect(app.field('Amount')).not.toBeEditable();
  await expect(app.picker('Expense class')).toBeDisabled();
  await app.tap('Delete');
  await expect(app.text('could be paid twice')).toBeVisible();
  await app.answer('Keep');
  await app.tap('Cancel');

  await app.tap('Retry failed');
  await expectAllSent(app);
  expect(amountsAt(standIn)).toEqual(['45.00']);
});

test('after a 500 on receipt 2 of 3, Retry sends that one photo', async ({ app, standIn }) => {
  await app.addExpense({ amount: '45', photos: 3 });
  standIn.faults.add({ call: 'receipt', skip: 1, effect: 'refuse', status: 500 });
  await app.upload();
  await expect(app.shown('upload-row')).toContainText('Failed: server unavailable');
  expect(await app.storedFileCount()).toBe(3);
  await app.tap('Retry failed');
  await expectAllSent(app);
  expect([callCount(standIn, 'expense'), callCount(standIn, 'receipt')]).toEqual([1, 4]);
  expect(standIn.ledger.receipts).toHaveLength(3);
});

test('killed in mid-upload, it finishes into the same document', async ({ app, page, standIn }) => {
  await addExpenses(app, '10', '20', '30');
  standIn.faults.add({ call: 'expense', skip: 1, effect: 'timeOut' });
  await app.upload();
  await expect(app.shown('upload-row')).toHaveText([/Uploaded/, /Sending/, /Waiting/]);
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '33');
  await page.reload();
  await app.expectTotals('50.00', '50.00');
  await app.tap('Upload');
  await expectAllSent(app);
  expect(amountsAt(standIn)).toEqual(['10.00', '20.00', '30.00']);
  expect(standIn.ledger.documents).toHaveLength(1);
});

test('a proxy’s page never counts as stored', async ({ app, standIn }) => {
  await app.addExpense({ amount: '45', photos: 1 });
  for (const call of ['report', 'expense', 'receipt'])
    standIn.faults.add({ call, effect: 'proxyPage' });
  await app.upload();
  await expect(app.text('The report could not be created: server unavailable')).toBeVisible();
  for (const call of ['expense', 'receipt']) {
    await app.tap('Retry failed');
    await expect.poll(() => callCount(standIn, call)).toBe(1);
    await expect(app.heading('Not finished')).toBeVisible();
  }
  await app.tap('Back to report');
  await app.expectTotals('45.00', '45.00');
  expect(await app.storedFileCount()).toBe(1);
});

test('one expense of three times out, and only that one fails', async ({
  newApp: app,
  page,
  standIn,
}) => {
  await page.clock.install();
  await app.start();
  await addExpenses(app, '10', '20', '30');
  standIn.faults.add({ call: 'expense', skip: 1, effect: 'timeOut' });
  await app.upload();
  await expect.poll(() => callCount(standIn, 'expense')).toBe(2);
  await page.clock.fastForward(30_000);
  await app.tap('Back to report');
  await expect(app.rows()).toHaveText([/20\.00.*Failed: server unavailable/]);
  expect(amountsAt(standIn)).toEqual(['10.00', '30.00']);
});

test('a 401 pauses the upload, and it resumes after Sign-in', async ({ app, standIn }) => {
  await addExpenses(app, '10', '20');
  standIn.faults.add({ call: 'expense', skip: 1, effect: 'refuse', status: 401 });
  await app.upload();
  await expect(app.field('Server URL')).toHaveValue(standIn.url);
  await app.tap('Cancel');
  await expect(app.shown('upload-row')).toHaveText([/Uploaded/, /Pending/]);
  await app.tap('Sign in to continue');
  await app.submitSignIn();
  await expectAllSent(app);
  await expect(app.text('2 of 2 expenses sent')).toBeVisible();
  expect(standIn.ledger.documents).toHaveLength(1);
});

test('a server that always answers 401 causes no loop', async ({ app, standIn }) => {
  await addExpenses(app, '10');
  standIn.faults.add({ call: 'report', effect: 'refuse', status: 401, times: 1000 });
  await app.upload();
  await app.submitSignIn();
  await expect(app.text('even after a fresh sign-in')).toBeVisible();
  await app.tap('Back to report');
  await app.expectTotals('10.00', '10.00');
  expect(callCount(standIn, 'report')).toBe(2);
});

test('another user at the 401 neither sees nor sends the first user’s expenses', async ({
  app,
  standIn,
}) => {
  await app.addExpense({ amount: '45', photos: 1 });
  standIn.sessions.clear();
  await app.upload('Denver');
  await app.submitSignIn('colleague');
  await app.expectTotals('0.00', '0.00');
  await expect(app.field('Trip description')).toHaveValue('');
  await addExpenses(app, '7');
  await app.upload('Boulder');
  await app.tap('Back to report');
  expect(amountsAt(standIn)).toEqual(['7.00']);

  await app.tap('Defaults');
  await app.tap('Sign out');
  await app.answer('Sign out');
  await app.submitSignIn('demo');
  await expect(app.rows()).toHaveText([/45\.00.*1 receipt/]);
  await expect(app.field('Trip description')).toHaveValue('Denver');
});

test('after the last failed expense is deleted, the next trip gets a new document', async ({
  app,
  standIn,
}) => {
  await addExpenses(app, '10', '20');
  standIn.faults.add({ call: 'expense', skip: 1, effect: 'refuse', reason: 'personal' });
  await app.upload('Denver');
  await app.shown('upload-row').filter({ hasText: 'Failed' }).click();
  await app.tap('Delete');
  await app.answer('Delete');
  await app.answer('Start a new report');
  await expect(app.field('Trip description')).toHaveValue('');
  await addExpenses(app, '30');
  await app.upload('Boulder');
  await expectAllSent(app);
  expect(standIn.ledger.expenses.map(({ serverDocId }) => serverDocId)).toEqual([
    'ER-1001',
    'ER-1002',
  ]);
});

test('when the server has closed the document, a new report takes what is left', async ({
  app,
  standIn,
}) => {
  await addExpenses(app, '10');
  standIn.closedDocuments.add('ER-1001');
  await app.upload('Denver');
  await app.tap('Back to report');
  await expect(app.rows()).toContainText('the document is closed');
  await expect(app.text('document ER-1001')).toBeVisible();
  await app.tap('Start a new report');
  await app.answer('Start a new report');
  await app.upload('Denver, part two');
  await expectAllSent(app);
  expect(standIn.ledger.expenses).toMatchObject([{ serverDocId: 'ER-1002' }]);
});

test('a stale value fails, and the editor shows which one to pick again', async ({
  app,
  standIn,
}) => {
  await app.addExpense({
    amount: '45',
    picks: { 'Expense class': 'Meals', ENT: 'Canada', CC: 'Sales' },
  });
  standIn.company.lookups.CC.shift();
  await app.upload();
  await app.shown('upload-row').filter({ hasText: 'Failed: value no longer valid' }).click();
  await expect(app.picker('CC')).toHaveAccessibleDescription(/no longer valid/);
  await expect(app.picker('ENT')).toHaveAccessibleDescription('');
  await app.pick('CC', 'Finance');
  await app.tap('Save');
  await app.tap('Retry failed');
  await expectAllSent(app);
  expect(standIn.ledger.expenses[0].glValues).toEqual({ ENT: '02', CC: '500' });
});

test('the gate leads to its cause, and a double tap starts one upload', async ({
  app,
  standIn,
}) => {
  await app.upload();
  await expect(app.text('There is nothing to upload')).toBeVisible();
  await addExpenses(app, '45');
  standIn.company.classes.find(({ id }) => id === 'supplies').variableElements = ['JOB'];
  await app.tap('Defaults');
  await app.tap('Cancel');
  // Elements are fetched once the classes are stored.
  await expect.poll(() => standIn.calls.filter(({ id }) => id === '/lookups/JOB').length).toBe(2);
  await app.tap('Upload');
  await app.tap('Open expense');
  await expect(app.picker('JOB')).toHaveAttribute('aria-invalid', 'true');
  await app.pick('JOB', 'Denver');
  await app.save();

  await app.button('Upload').evaluate((upload) => [upload.click(), upload.click()]);
  await app.tap('Back to report');
  await app.expectTotals('0.00', '0.00');
  expect([callCount(standIn, 'report'), callCount(standIn, 'expense')]).toEqual([1, 1]);
});

test('going offline ends it, with the unsent expenses pending', async ({
  app,
  context,
  standIn,
}) => {
  await addExpenses(app, '10', '20');
  standIn.faults.add({ call: 'expense', effect: 'timeOut' });
  await app.upload();
  await expect.poll(() => callCount(standIn, 'expense')).toBe(1);
  await context.setOffline(true);
  await expect(app.shown('upload-row')).toHaveText([/Unfinished/, /Pending/]);
  await expect(app.button('Retry failed')).toBeDisabled();
  await context.setOffline(false);
  await app.tap('Retry failed');
  await expectAllSent(app);
});

test('the browser’s Back does not leave a running upload', async ({ app, page, standIn }) => {
  await addExpenses(app, '10');
  standIn.faults.add({ call: 'expense', effect: 'timeOut' });
  await app.upload();
  await expect(app.heading('Uploading')).toBeVisible();
  await page.goBack();
  await app.tap('Stop');
  await expect(app.heading('Interrupted')).toBeVisible();
});

test('a double click does not also press what appears under it', async ({ app, page }) => {
  await app.fillExpense({ amount: '10' });
  await app.tap('Save');
  await app.expectReport();
  // Defaults is now where Save was.
  await app.button('Defaults').hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await app.upload();
  await expectAllSent(app);
});

test('a finished upload’s rows are not carried into the next trip', async ({ app, standIn }) => {
  await app.addExpense({ amount: '10', photos: 1 });
  standIn.faults.add({ call: 'receipt', effect: 'refuse', status: 500 });
  await app.upload();
  await app.tap('Back to report');
  await app.tap('Start a new report');
  await app.answer('Start a new report');
  await app.upload();
  await app.tap('Back to report');
  await addExpenses(app, '20');
  await app.upload();
  await expect(app.text('1 of 1 expense sent')).toBeVisible();
});
