import { expect, test } from './support/fixtures';

const BACK = 'Back to report';
const RETRY = ['Retry failed', BACK];
const NEW_REPORT = 'Start a new report';

const callCount = (standIn, name) => standIn.calls.filter(({ call }) => call === name).length;
const amountsAt = ({ ledger }) => ledger.expenses.map(({ amount }) => amount);
const expectAllSent = (app) => app.expectResult('All sent', ['Share summary', BACK]);
const rowWith = (app, text) => app.shown('upload-row').filter({ hasText: text });
const expectRows = (app, ...rows) =>
  expect
    .poll(() => app.topToBottom('upload-row'))
    .toEqual(rows.map((row) => expect.stringMatching(row)));

test('one upload outlasts a wait, Back, Stop, a lost connection and a kill', async ({
  app,
  page,
  context,
  standIn,
}) => {
  const hangOn = (skip) => standIn.faults.add({ call: 'expense', skip, effect: 'timeOut' });
  await app.addExpenses('10', '20', '30');

  await test.step('Retry-After is waited for in sight, and Back does not leave', async () => {
    const headers = { 'Retry-After': '50' };
    standIn.faults.add({ call: 'expense', effect: 'reply', status: 429, headers });
    await app.upload();
    await app.expectResult('Waiting', ['Stop']);
    await page.goBack();
    await app.tap('Stop');
    await app.expectResult('Interrupted', ['Send the rest', BACK]);
    await expectRows(app, /Pending/, /Pending/, /Pending/);
  });

  await test.step('going offline ends it, with the unsent expenses pending', async () => {
    hangOn(0);
    await app.tap('Send the rest');
    await expect.poll(() => callCount(standIn, 'expense')).toBe(2);
    await context.setOffline(true);
    await expectRows(app, /Interrupted/, /Pending/, /Pending/);
    await expect(app.button('Send the rest')).toBeDisabled();
    await context.setOffline(false);
  });

  await test.step('after a kill, Report says what is in which document', async () => {
    hangOn(1);
    await app.tap('Send the rest');
    await expectRows(app, /Uploaded/, /Sending/, /Waiting/);
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '33');
    await page.reload();
    await app.expectTotals('50.00', '50.00');
    await expect(app.text('1 expense is already in document ER-1001')).toBeVisible();
  });

  await app.uploadAgain();
  await expectAllSent(app);
  await expect(app.text('These totals leave out what was sent before')).toBeVisible();
  expect(amountsAt(standIn)).toEqual(['10.00', '20.00', '30.00']);
  expect(standIn.ledger.documents).toHaveLength(1);
});

test('an unclear answer locks the expense, and Already on the server ends it', async ({
  app,
  context,
  standIn,
}) => {
  standIn.answersRepeatsWith409 = true;
  await app.addExpense({ amount: '45', photos: 1 });
  standIn.faults.add({ call: 'expense', effect: 'loseReply' });
  await app.upload();
  await app.expectResult('Not finished', RETRY);
  await rowWith(app, 'server unavailable').click();
  await expect(app.text('The server may already have this expense')).toBeVisible();
  await expect(app.field('Amount')).not.toBeEditable();
  await expect(app.picker('Expense class')).toBeDisabled();
  await app.tap('Delete');
  await expect(app.dialog()).toContainText('could be paid twice');
  await app.answer('Keep');
  await app.tap('Cancel');

  await app.tap('Retry failed');
  await expect(rowWith(app, 'an expense with this id already exists')).toBeVisible();
  await context.setOffline(true);
  await expect(app.button('Already on the server')).toBeDisabled();
  await context.setOffline(false);
  await app.tap('Already on the server');
  await expect(app.dialog()).toContainText('for exactly 45.00 USD');
  await app.answer('Not sure');
  expect(callCount(standIn, 'receipt')).toBe(0);
  await app.tap('Already on the server');
  await app.answer('It is there');
  await expectAllSent(app);
  expect([callCount(standIn, 'expense'), standIn.ledger.receipts.length]).toEqual([2, 1]);
  expect(amountsAt(standIn)).toEqual(['45.00']);
});

test('a proxy’s page never counts as stored, and a photo in doubt says so', async ({
  app,
  standIn,
}) => {
  const { ledger, faults } = standIn;
  const stored = () => [ledger.documents.length, ledger.expenses.length, ledger.receipts.length];
  const openReceipt = async (number) => {
    await app.shown('upload-row').click();
    await app.tap(`Receipt ${number}`);
  };
  await app.addExpense({ amount: '45', photos: 2 });
  for (const call of ['report', 'expense', 'receipt']) faults.add({ call, effect: 'proxyPage' });

  // Each try ends in words of its own, so none is taken for the one before it.
  await app.upload();
  await expect(app.text(/report could not be created: .*a web page/)).toBeVisible();
  await app.expectResult('Not sent', ['Sign in again', ...RETRY]);
  expect(stored()).toEqual([0, 0, 0]);
  await app.tap('Retry failed');
  await expectRows(app, /Failed: the server’s answer was not understood/);
  expect(stored()).toEqual([1, 0, 0]);
  await app.tap('Retry failed');
  await expectRows(app, /Failed: Receipt 1: the server’s answer was not understood/);
  expect(stored()).toEqual([1, 1, 0]);
  expect(await app.storedFileCount()).toBe(2);

  await test.step('deleting a photo whose reply was lost warns first', async () => {
    faults.add({ call: 'receipt', skip: 1, effect: 'loseReply' });
    await app.tap('Retry failed');
    await expectRows(app, /Failed: Receipt 2: server unavailable/);
    await app.expectResult('Not finished', RETRY);
    await openReceipt(2);
    await app.tap('Delete');
    await expect(app.dialog()).toContainText('The server may already have this photo');
    await app.answer('Keep');
    await expect(app.button('Rotate')).toHaveCount(0);
    await app.tap('Close');
    await app.takePhotos(1);
    await app.tap('Save');
  });

  await test.step('a photo that was clearly refused can be rotated', async () => {
    faults.add({ call: 'receipt', skip: 1, effect: 'refuse', reason: 'it is sideways' });
    await app.tap('Retry failed');
    await expectRows(app, /Failed: Receipt 3: it is sideways/);
    await app.expectResult('Not finished', RETRY);
    await openReceipt(3);
    await app.tap('Rotate');
    await expect(app.shown('zoomed').locator('img')).toHaveJSProperty('naturalWidth', 1600);
    await app.tap('Close');
    await app.tap('Save');
    await app.expectResult('Ready to try again', RETRY);
  });

  await app.tap('Retry failed');
  await expectAllSent(app);
  expect(stored()).toEqual([1, 1, 3]);
});

test('a 401 pauses for Sign-in without a loop, and a 403 offers it', async ({ app, standIn }) => {
  const refuse = (status, rest?) =>
    standIn.faults.add({ call: 'expense', effect: 'refuse', status, ...rest });
  await app.addExpenses('10', '20');
  refuse(401, { skip: 1, times: 2 });
  await app.upload();

  await test.step('another server URL is warned about', async () => {
    await expect(app.field('Server URL')).toHaveValue(standIn.url);
    await app.field('Server URL').fill(`${standIn.url}/other`);
    await expect(app.text('This device holds 1 expense for demo')).toBeVisible();
    await app.field('Password').fill('demo');
    await app.tap('Sign in');
    await expect(app.dialog()).toContainText('Sign in to another server?');
    await app.answer('Go back');
    await app.tap('Cancel');
  });

  await app.expectResult('Paused', ['Sign in to continue', BACK]);
  await expectRows(app, /20\.00.*Pending/, /10\.00.*Uploaded/);
  await app.tap('Sign in to continue');
  await app.submitSignIn();
  await expect(app.text('even after a fresh sign-in')).toBeVisible();
  await app.expectResult('Paused', ['Sign in to continue', BACK]);
  expect(callCount(standIn, 'expense')).toBe(3);

  refuse(403);
  await app.tap('Sign in to continue');
  await app.submitSignIn();
  await app.tap('Sign in again');
  await app.submitSignIn();
  await expectAllSent(app);
  await expect(app.text('2 of 2 expenses sent')).toBeVisible();
  expect(standIn.ledger.documents).toHaveLength(1);
});

test('the result stays true through a closed document, a Repeat and deletions', async ({
  app,
  standIn,
}) => {
  const remove = async (text) => {
    await rowWith(app, text).click();
    await app.tap('Delete');
    await app.answer('Delete');
  };
  await app.addExpenses('10', '20');

  await test.step('a new report is started right there, and the failures clear', async () => {
    standIn.closedDocuments.add('ER-1001');
    await app.upload('Denver');
    await expectRows(app, /the document is closed/, /the document is closed/);
    await app.expectResult('Not finished', [NEW_REPORT, ...RETRY]);
    await app.tap(NEW_REPORT);
    await app.answer(NEW_REPORT);
    await app.expectReport();
    await expect(app.rows()).toHaveCount(2);
    await expect(app.text('Failed')).toHaveCount(0);
  });

  standIn.faults.add({ call: 'expense', skip: 1, effect: 'refuse', reason: 'personal' });
  await app.upload('Denver, part two');
  await app.expectResult('Partly sent', [NEW_REPORT, ...RETRY]);

  await test.step('an expense that Repeat adds is shown, since a retry would send it', async () => {
    await rowWith(app, 'personal').click();
    await app.tap('Repeat');
    await expect(app.heading('New expense')).toBeVisible();
    await app.field('Amount').fill('21');
    await app.tap('Save');
    await remove('personal');
    await expectRows(app, /21\.00.*Pending/, /10\.00.*Uploaded/);
    await app.expectResult('Ready to try again', ['Send the rest', BACK]);
  });

  await remove('21.00');
  await app.answer('Keep this report');
  await app.expectResult('Nothing left to send', [NEW_REPORT, 'Share summary', BACK]);
  await expect(app.text(/^Document ER-1002$/)).toBeVisible();
  await app.tap(BACK);
  await app.tap(NEW_REPORT);
  await app.answer(NEW_REPORT);
  await expect(app.field('Trip description')).toHaveValue('');
  await expect(app.text(/^Last upload: ER-1002 · 1 expense ·/)).toBeVisible();
  expect(standIn.ledger.expenses).toMatchObject([{ amount: '10.00', serverDocId: 'ER-1002' }]);
});

test('the gate and a stale value each lead to their field, and a double tap uploads once', async ({
  app,
  standIn,
}) => {
  await app.field('Trip description').fill('Denver');
  await app.tap('Upload');
  await expect(app.text('There is nothing to upload')).toBeVisible();
  await app.addExpenses('45');
  standIn.company.classes.find(({ id }) => id === 'supplies').variableElements = ['ENT', 'CC'];
  await app.rows().click();
  await app.picker('Expense class').click();
  await app.tap('Close');
  await expect(app.picker('CC')).toBeVisible();
  await app.tap('Cancel');

  await app.tap('Upload');
  await app.tap('Open expense');
  await expect(app.picker('CC')).toHaveAttribute('aria-invalid', 'true');
  await app.pick('ENT', 'Canada');
  await app.pick('CC', 'Sales');
  await app.save();

  await expect.poll(() => standIn.calls.every(({ status }) => status)).toBe(true);
  standIn.company.lookups.CC.shift();
  await app.button('Upload').evaluate((upload) => [upload.click(), upload.click()]);
  await app.button('Upload now').evaluate((yes) => [yes.click(), yes.click()]);
  await rowWith(app, 'Failed: value no longer valid').click();
  await expect(app.picker('CC')).toHaveAccessibleDescription(/no longer valid/);
  await expect(app.picker('ENT')).toHaveAccessibleDescription('');
  expect([callCount(standIn, 'report'), callCount(standIn, 'expense')]).toEqual([1, 1]);
  await app.pick('CC', 'Finance');
  await app.tap('Save');
  await app.expectResult('Ready to try again', RETRY);
  await app.tap('Retry failed');
  await expectAllSent(app);
  expect(standIn.ledger.expenses[0].glValues).toEqual({ ENT: '02', CC: '500' });
});
