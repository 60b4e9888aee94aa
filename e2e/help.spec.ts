import { version } from '@/package.json';

import { expect, test } from './support/fixtures';

const PASSWORD = 'correct-horse-battery';
const [MERCHANT, NOTE, DESCRIPTION] = ['Blue Heron Diner', 'settlement talks', 'Project Kestrel'];
const ECHO = `${DESCRIPTION}: ${MERCHANT}, ${NOTE}, for 8642.97 (8,642.97; 864297) by ${PASSWORD}`;

test('Help opens from Sign-in and Defaults, and its diagnostics hold nothing private', async ({
  newApp: app,
  page,
  standIn,
}) => {
  const { faults } = standIn;
  const fact = (text) => expect(app.text(text).last()).toBeVisible();
  standIn.company.users[0].password = PASSWORD;

  await page.goto(standIn.url);
  await app.field('Server URL').fill('ap.example.com/api');
  await app.tap('Help');
  await fact('https://ap.example.com/api');
  await fact(`${version} (web)`);
  await app.tap('Close');
  await expect(app.field('Server URL')).toHaveValue('ap.example.com/api');

  await test.step('a trip in which every refusal quotes what it was sent', async () => {
    faults.add({ call: 'login', effect: 'refuse', status: 400, reason: ECHO });
    await app.submitSignIn('demo', PASSWORD);
    await expect(page.getByRole('alert')).toContainText(ECHO);
    faults.add({ id: '/cards', effect: 'reply', body: `{"${ECHO}`, times: 1000 });
    await app.tap('Sign in');
    await app.addExpense({ amount: '8642.97', note: `${MERCHANT}, ${NOTE}`, photos: 1 });

    const [token] = standIn.sessions.keys();
    const echo = `${ECHO} with ${token}`;
    const tries = [
      [{ call: 'report', effect: 'refuse', reason: echo }, /report could not be created/],
      [{ call: 'expense', effect: 'reply', status: 400, body: { detail: echo } }, /^Failed: Proj/],
      [{ call: 'expense', effect: 'reply', status: 500, body: echo }, /^Failed: server unav/],
      [{ call: 'expense', effect: 'reply', body: `<p>${echo}` }, /^Failed: .*not understood/],
      [{ call: 'receipt', effect: 'refuse', status: 413, reason: echo }, /^Failed: Receipt 1/],
    ];
    for (const [index, [fault, outcome]] of tries.entries()) {
      faults.add(fault);
      await (index === 0 ? app.upload(DESCRIPTION) : app.tap('Retry failed'));
      await expect(app.text(outcome).last()).toBeVisible();
    }
    await app.tap('Back to report');
  });

  await app.tap('Defaults');
  await app.tap('Help');
  await fact(standIn.url);
  await fact(/^10 as of /);
  await fact(/list could not be read\. Not loaded/);

  await app.tap('Share diagnostics');
  // A list that is tried again can add a line between the two readings.
  let shared;
  await expect(async () => {
    shared = await app.share('Share');
    expect(await app.shown('diagnostics').textContent()).toBe(shared);
  }).toPass();

  for (const cause of [
    ...['session.signIn: refused 400', 'upload.end: reportFailed refused 422'],
    ...['upload.expense: unavailable 500', 'upload.receipt: refused 413'],
  ]) {
    expect(shared).toContain(cause);
  }
  const secrets = [...standIn.sessions.keys(), PASSWORD, MERCHANT, NOTE, DESCRIPTION];
  expect([...secrets, '8642', '8,642'].filter((each) => shared.includes(each))).toEqual([]);
});
