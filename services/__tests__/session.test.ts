import { add, app, standIn, storedAmounts } from '@/test-kit/with-stand-in';

import { findOpenDraft } from '../drafts';
import { isServerInReach, readLastSignIn, restoreSession, signIn, signOut } from '../session';

const signInAgain = () =>
  signIn(app, { serverUrl: standIn.url, username: 'demo', password: 'demo' });

test.each([
  [{ status: 400, body: { message: 'Account locked' } }, 'Sign-in was refused: Account locked'],
  [{ status: 423, body: { detail: 'Account locked' } }, 'Sign-in was refused: Account locked'],
  [{ status: 429, body: { title: 'Too many tries' } }, 'Sign-in was refused: Too many tries'],
  [{ status: 423 }, /the account is locked/],
  [{ effect: 'proxyPage' }, /Check the server URL/],
  [{ effect: 'loseReply' }, "Can't reach server"],
])('a sign-in that meets %j says why, and can be tried again', async (fault, message) => {
  standIn.faults.add({ call: 'login', effect: 'reply', ...fault });
  await expect(signInAgain()).rejects.toThrow(message);
  expect(await signInAgain()).toMatchObject({ accountId: app.accountId });
});

test('signing in waits for no list', async () => {
  standIn.faults.add({ call: 'list', effect: 'timeOut', times: 99 });
  expect(await signInAgain()).toMatchObject({ userId: 'u-100' });
});

test('an optional field that cannot be read does not refuse the sign-in', async () => {
  const body = { userId: 7, token: 't', expiresAt: {}, baseCurrency: '' };
  standIn.faults.add({ call: 'login', effect: 'reply', body });
  expect(await signInAgain()).toMatchObject({ userId: '7', expiresAt: null });
});

test('a session outlives a restart, and signing out keeps the expenses', async () => {
  await add();
  await app.openDraft();
  await app.start();
  expect(await restoreSession(app)).toMatchObject({ accountId: app.accountId, token: app.token });
  await signOut(app);
  expect(await restoreSession(app)).toBeNull();
  expect(await readLastSignIn(app)).toEqual({
    serverUrl: standIn.url,
    username: 'demo',
    unsentCount: 2,
  });
  await app.signIn();
  expect(await app.report()).toMatchObject({ totalCents: 4500 });
});

test('a keychain that cannot be read counts as signed out', async () => {
  const read = () => Promise.reject(new Error('Could not decrypt'));
  await app.start({ secrets: { ...app.ownDevice.secrets, read } });
  expect(await restoreSession(app)).toBeNull();
});

test('another user at the 401 neither sees nor sends the first user’s expenses', async () => {
  await add(1);
  await app.describe('Denver');
  standIn.sessions.clear();
  expect(await app.upload()).toEqual({ kind: 'signInNeeded', wasTokenAccepted: false });
  const { expenseId } = await app.openDraft();

  await app.signIn(app, 'colleague');
  expect(await app.report()).toMatchObject({ tripDescription: '', expenses: [] });
  expect(await findOpenDraft(app)).toBeNull();
  await add(0, { amount: '7' });
  await app.describe('Boulder');
  await app.upload();
  expect(storedAmounts()).toEqual(['7.00']);

  await app.signIn(app, 'demo');
  expect(await app.report()).toMatchObject({
    ...{ tripDescription: 'Denver', deliveries: [] },
    expenses: [{ amountCents: 4500, receiptCount: 1 }],
  });
  expect([(await findOpenDraft(app)).expenseId, (await app.files()).length]).toEqual([
    expenseId,
    1,
  ]);
});

test('any reply shows that the server is in reach, and silence does not', async () => {
  standIn.sessions.clear();
  expect(await isServerInReach(app)).toBe(true);
  standIn.faults.add({ effect: 'goDown' });
  expect(await isServerInReach(app)).toBe(false);
});
