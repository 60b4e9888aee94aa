import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import BetterSqlite from 'better-sqlite3';
import { shareAsync } from 'expo-sharing';

import { demoCompany } from '@/stand-in/company';
import { databasePath, device } from '@/test-kit/phone/device';
import * as user from '@/test-kit/phone/drive';

const { tap, see, button, server } = user;
const LIST_COUNT = 6;
const expectUpload = (state) =>
  waitFor(() => screen.getByRole('button', { name: 'Upload', disabled: state === 'disabled' }));

test('a stale offline state recovers by itself, at a return and with the app in front', async () => {
  await user.start();
  user.setConnected(false);
  await expectUpload('disabled');
  await user.switchAway();
  await user.comeToFront();
  await user.idle();
  await expectUpload('disabled');

  await user.switchAway();
  user.setConnected(true);
  await user.comeToFront();
  await expectUpload('enabled');

  user.setConnected(true);
  user.setConnected(false);
  await expectUpload('disabled');
  device.isConnected = true;
  await expectUpload('enabled');
  expect(device.isReportedConnected).toBe(false);
});

test('a keystroke just after Upload blocks no retry, and misses the next trip', async () => {
  async function uploadWithKeystroke(text) {
    const field = await screen.findByLabelText('Trip description');
    await user.upload();
    fireEvent.changeText(field, text);
  }
  await user.start();
  await user.addExpense('45');
  await user.type('Trip description', 'Denver');
  await server.change({ fault: { call: 'expense', effect: 'refuse' } });
  await uploadWithKeystroke('Denverx');
  await button('Retry failed');
  await tap('Back to report');
  await user.expectDescription('Denver');
  await user.upload();
  await see('All sent');
  await tap('Back to report');

  await user.addExpense('5');
  await user.type('Trip description', 'Paris');
  await uploadWithKeystroke('Parisx');
  await see('All sent');
  await tap('Back to report');
  await user.expectDescription('');
  await user.addExpense('6');
  await tap('Upload');
  await see(/Enter a trip description/);
  const trips = server.ledger().documents.map(({ tripDescription }) => tripDescription);
  expect(trips).toEqual(['Denver', 'Paris']);
});

test('the photos can be shared after a crash, from a database that cannot open, and from one cut to nothing', async () => {
  await user.start();
  await user.fillExpense('45');
  await user.takePhoto(1);
  await user.save();
  const [fileName] = user.filesIn('documents/receipts');
  async function expectToShare() {
    shareAsync.mockClear();
    await tap('Show photos');
    await tap('Share');
    const uri = `file://${join(device.container, 'documents/receipts', fileName)}`;
    await waitFor(() =>
      expect(shareAsync.mock.lastCall).toMatchObject([uri, { mimeType: 'image/jpeg' }]),
    );
    await tap('Close');
  }

  user.kill();
  const unreadableRegion = jest.replaceProperty(device, 'locale', undefined);
  const reactsReport = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  user.launch();
  await see(/Something went wrong in the app/);
  await expectToShare();
  unreadableRegion.restore();
  reactsReport.mockRestore();

  user.kill();
  writeFileSync(databasePath(), readFileSync(databasePath()).fill(7, 0, 16));
  user.launch();
  await see(/can’t open/);
  await expectToShare();

  user.kill();
  truncateSync(databasePath());
  user.launch();
  await see(/Found 1 receipt photo/);
  await expectToShare();
  await user.signIn();
  await user.listsLoaded();
  user.relaunch();
  await button('Add expense');
  await see(/Found 1 receipt photo/);
  await expectToShare();
  expect(user.filesIn('documents/receipts')).toEqual([fileName]);
});

test('a damaged page of the lists still opens the expenses, and the lists come back', async () => {
  await user.start();
  await user.addExpense('45');
  user.kill();
  const sqlite = new BetterSqlite(databasePath());
  const { start, size } = sqlite
    .prepare("select pgoffset as start, pgsize as size from dbstat where name = 'list_values'")
    .get();
  sqlite.close();
  writeFileSync(databasePath(), readFileSync(databasePath()).fill(0, start, start + size));

  user.setConnected(false);
  user.launch();
  await user.expectTotals('45.00', '45.00');
  await see(/Loading lists/);
  user.setConnected(true);
  await user.listsLoaded();
  await user.fillExpense('5');
  await user.pick('Expense class', 'Meals');
  await user.pick('CC', 'Engineering');
  expect(readFileSync(join(device.container, 'documents/log.txt'), 'utf8')).toMatch(/listsRebuilt/);
});

test('odd element codes get through the picker, and a return downloads no list again', async () => {
  const elements = ['Cost centre', 'R/D', '50%25'];
  const [meals] = demoCompany().classes;
  const classes = [{ ...meals, glMask: '6100', variableElements: elements }];
  const lookups = Object.fromEntries(
    elements.map((element, index) => [
      element,
      [{ code: `${element}/1`, label: `Value ${index}` }],
    ]),
  );
  await server.change({ company: { classes, lookups } });
  await user.start();

  await user.switchAway();
  device.calls.length = 0;
  await user.comeToFront();
  const unchanged = Array(LIST_COUNT).fill({ status: 304, receivedBytes: 0 });
  await waitFor(() => expect(device.calls).toMatchObject(unchanged));

  await tap('Add expense');
  await user.type('Amount', '45');
  await user.pick('Expense class', 'Meals');
  for (const [index, element] of elements.entries()) await user.pick(element, `Value ${index}`);
  await user.save();
  await user.type('Trip description', 'Denver');
  await user.upload();
  await see('All sent');
  expect(server.ledger().expenses[0].glValues).toEqual({
    'Cost centre': 'Cost centre/1',
    'R/D': 'R/D/1',
    '50%25': '50%25/1',
  });
});
