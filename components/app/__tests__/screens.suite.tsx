import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { openCalendar } from '@/test-kit/phone/calendar';
import { databasePath, device } from '@/test-kit/phone/device';
import * as user from '@/test-kit/phone/drive';
import { netInfo } from '@/test-kit/phone/fake-network';

const { tap, see, button, expectTotals } = user;

test('Sign-in refuses inline, keeps the token in the keychain alone, and remembers the URL', async () => {
  user.launch();
  await user.signIn('wrong password');
  await see(/Sign-in was refused/);
  await user.signIn();
  await button('Add expense');
  const { token } = JSON.parse(device.keychain.get('session'));
  expect(readFileSync(databasePath(), 'latin1')).not.toContain(token);
  expect(netInfo.settings.reachabilityShouldRun()).toBe(false);

  await tap('Defaults');
  await tap('Sign out');
  expect(await user.answer('Sign out')).toMatch(/stay on this device.*needs a connection/);
  expect(await screen.findByLabelText('Server URL')).toHaveDisplayValue(user.server.url);
  expect(device.keychain.size).toBe(0);
});

test('a keychain that cannot be read, or that outlived its install, means signed out', async () => {
  await user.start();
  await user.fillExpense('45');
  await user.save();
  device.isKeychainBroken = true;
  user.relaunch();
  await user.signIn();
  await expectTotals('45.00', '45.00');

  user.kill();
  device.isKeychainBroken = false;
  rmSync(databasePath());
  user.launch();
  expect(await screen.findByLabelText('Server URL')).toHaveDisplayValue('');
});

test('the editor takes a decimal comma and the calendar’s day, and Report shows them', async () => {
  user.setClock('2026-08-20T23:30Z');
  await user.start();
  await see('No expenses yet – tap Add expense');
  await user.fillExpense('2,55');
  (await openCalendar()).choose('2026-08-01');
  await user.save();
  await expectTotals('2.55', '2.55');
  expect(screen.getByTestId('expense-row')).toHaveTextContent(
    /Office supplies.*2\.55.*Aug 1, 2026.*Regular.*No receipt/,
  );

  fireEvent.press(screen.getByTestId('expense-row'));
  await user.type('Amount', '1e3');
  await tap('Save');
  await see(/not a number/);
  act(() => router.back());
  await user.answer('Keep editing');
  await tap('Delete');
  await user.answer('Delete');
  await expectTotals('0.00', '0.00');
});

test('Defaults and the picker fill a new expense, from a cold start offline', async () => {
  await user.server.change({ company: { baseCurrency: null } });
  await user.start();
  await tap('Defaults');
  expect(await screen.findByLabelText('Currency')).toHaveDisplayValue('EUR');
  await user.pick('CC', 'Engineering');
  await user.save();

  user.kill();
  user.setConnected(false);
  user.launch();
  expect(await button('Upload')).toBeDisabled();
  await tap('Add expense');
  await button('CC, 300 · Engineering');
  await tap(/^Expense class,/);
  await see(/Offline\. Last refreshed/);
  await user.type('Search', 'no such class');
  await see(/Nothing matches/);
  await user.type('Search', 'MEALS');
  expect(await screen.findAllByTestId('picker-row')).toHaveLength(1);
});

test('Upload result pauses for a sign-in, shows a failure, and retries it', async () => {
  await user.start();
  await user.fillExpense('45');
  await user.save();
  await user.type('Trip description', 'Denver');
  await user.server.change({ fault: { call: 'expense', effect: 'refuse', status: 401 } });
  await user.server.change({ fault: { call: 'expense', effect: 'refuse', reason: 'over budget' } });
  await user.upload();
  await user.signIn();
  await see('over budget');

  user.setConnected(false);
  expect(await button('Retry failed')).toBeDisabled();
  user.setConnected(true);
  await tap('Retry failed');
  await see('All sent');
  await see('Document ER-1001');
  await tap('Back to report');
  expect(await screen.findByLabelText('Trip description')).toHaveDisplayValue('');
  expect(user.server.ledger().expenses).toMatchObject([{ amount: '45.00' }]);
});

test('a connection lost before the system reports it leaves the expenses pending', async () => {
  await user.start();
  await user.fillExpense('45');
  await user.save();
  await user.type('Trip description', 'Denver');
  device.isConnected = false;
  await user.upload();
  await see('Not sent');
  expect(screen.getByTestId('upload-row')).toHaveTextContent(/Pending/);
});

test.each([
  ['from a newer release', /newer version/, (file) => file.fill(9, 63, 64)],
  ['that is damaged', /could not be opened/, (file) => file.fill(7, 0, 16)],
])('a database %s gives a message, and nothing is replaced', async (_kind, message, spoil) => {
  await user.start();
  await user.fillExpense('45');
  await user.takePhoto(1);
  user.kill();
  // Bytes 0 to 15 are SQLite's signature, and 60 to 63 its user_version.
  const spoiled = spoil(readFileSync(databasePath()));
  writeFileSync(databasePath(), spoiled);
  user.launch();
  await see(message);
  expect(readFileSync(databasePath()).equals(spoiled)).toBe(true);
  expect(user.filesIn('documents/receipts')).toHaveLength(1);
});

test('screens that Android rebuilds use the database that is already open', async () => {
  await user.start();
  await user.fillExpense('45');
  user.rebuildScreens();
  await user.save();
  await expectTotals('45.00', '45.00');
  expect(device.openDatabases).toHaveLength(1);
});

test('Back on an untouched editor drops its draft', async () => {
  await user.start();
  await tap('Add expense');
  await button('Save');
  act(() => router.back());
  await tap('Upload');
  await see(/Enter a trip description/);
});

test('after a full disk, the description on screen is the one sent, and nothing is stuck', async () => {
  await user.start();
  await user.fillExpense('45');
  await user.save();
  await user.type('Trip description', 'Den');
  device.failingSql = /^update "reports"/;
  await user.type('Trip description', 'Denver');
  await see(/The description was not saved.*storage is full/);

  // The upload can now begin, but not wipe what it has sent.
  device.failingSql = /^delete from "expenses"/;
  await user.upload();
  await see(/could not save its progress.*storage is full/);
  expect(user.server.ledger().documents).toMatchObject([{ tripDescription: 'Denver' }]);

  device.failingSql = null;
  await tap('Back to report');
  await user.fillExpense('5');
  await user.save();
  await expectTotals('50.00', '50.00');
});
