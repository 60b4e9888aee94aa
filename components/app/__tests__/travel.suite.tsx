import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Share } from 'react-native';

import { openCalendar } from '@/test-kit/phone/calendar';
import { device } from '@/test-kit/phone/device';
import * as user from '@/test-kit/phone/drive';

const { tap, see, button, server } = user;
const statusesOf = (path) =>
  device.calls.filter((call) => path.test(call.path)).map(({ status }) => status);

async function whileAway(change) {
  await user.switchAway();
  await change();
  await user.comeToFront();
}

test('today and the calendar follow a flight and a midnight, without a restart', async () => {
  user.setClock('2026-11-10T05:00Z');
  device.timeZone = 'America/Los_Angeles';
  await user.start();
  await user.fillExpense('1');
  let calendar = await openCalendar();
  expect(calendar).toMatchObject({ shown: '2026-11-09', latest: '2026-11-09' });
  calendar.choose('2026-11-08');

  await whileAway(() => (device.timeZone = 'Pacific/Auckland'));
  calendar = await openCalendar();
  expect(calendar).toMatchObject({ shown: '2026-11-08', latest: '2026-11-10' });
  calendar.choose('2026-11-10');
  await user.save();

  await user.fillExpense('2');
  await whileAway(() => user.setClock('2026-11-10T11:30Z'));
  calendar = await openCalendar();
  expect(calendar).toMatchObject({ shown: '2026-11-10', latest: '2026-11-11' });
  calendar.choose('2026-11-11');
  await user.save();

  // The zone can also change with the app in front, as flight mode ends.
  device.timeZone = 'Pacific/Honolulu';
  await user.fillExpense('3');
  device.timeZone = 'Pacific/Auckland';
  calendar = await openCalendar();
  expect(calendar.shown).toBe('2026-11-10');
  calendar.choose('2026-11-05');
  await user.save();

  await user.type('Trip description', 'Auckland');
  await user.upload();
  await see('All sent');
  const days = server.ledger().expenses.map(({ amount, date }) => `${amount} ${date}`);
  expect(days.sort()).toEqual(['1.00 2026-11-10', '2.00 2026-11-11', '3.00 2026-11-05']);
});

test('switching apps in mid-upload fails and locks nothing, and it goes on at return', async () => {
  await user.start();
  await user.fillExpense('45');
  await user.takePhoto(1);
  await user.save();
  await user.addExpense('5');
  await user.type('Trip description', 'Denver');
  await server.change({ fault: { call: 'expense', effect: 'timeOut', afterStoring: true } });
  await server.change({ fault: { call: 'receipt', effect: 'timeOut', afterStoring: true } });
  await user.upload();

  await waitFor(() => expect(server.ledger().expenses).toHaveLength(1));
  await whileAway(async () => {
    await user.idle();
    expect(statusesOf(/\/expenses$/)).toEqual([null]);
    const rows = screen.getAllByTestId('upload-row');
    expect(rows[0]).toHaveTextContent(/Sending/);
    expect(rows[1]).toHaveTextContent(/Waiting/);
  });

  // The photo has gone out, and its answer has not come.
  await waitFor(() => expect(server.ledger().receipts).toHaveLength(1));
  await see('1 of 2 expenses sent');
  const progress = screen.getByRole('progressbar').props['aria-valuenow'];
  expect(progress).toBeGreaterThan(50);
  expect(progress).toBeLessThan(100);
  act(() => router.back());
  await button('Stop');
  await whileAway(user.idle);

  await see('All sent');
  expect(statusesOf(/\/expenses$/)).toEqual([null, 201, 201]);
  expect(statusesOf(/\/receipts$/)).toEqual([null, 201]);
  const { expenses, receipts } = server.ledger();
  expect([expenses.length, receipts.length]).toEqual([2, 1]);
});

test('a redirect leaves a stored expense locked, and an endless list is cut off', async () => {
  await user.start();
  await server.change({ fault: { id: '/expense-classes', effect: 'flood' } });
  await tap('Add expense');
  await tap(/^Expense class,/);
  await see(/over the limit of 20 MB/);
  expect(device.calls.at(-1).receivedBytes).toBeLessThan(21e6);
  await tap('Close');
  await tap('Cancel');

  await user.addExpense('45');
  await user.type('Trip description', 'Denver');
  const redirect = { effect: 'reply', status: 302, headers: { Location: '/received/nothing' } };
  await server.change({ fault: { call: 'expense', afterStoring: true, ...redirect } });
  await user.upload();
  await button('Retry failed');
  expect(statusesOf(/\/expenses$/)).toEqual([404]);
  await tap('Back to report');
  await user.openExpense();
  expect(await screen.findByLabelText('Amount')).toHaveProp('readOnly', true);
});

test('amounts go by the region, as far as the share sheet’s line an expense', async () => {
  user.setClock('2026-11-10T12:00Z');
  device.timeZone = 'Europe/Berlin';
  const marks = { decimalSeparator: ',', digitGroupingSeparator: '.' };
  const german = { languageCode: 'de', regionCode: 'DE', ...marks };
  device.locale = german;
  await user.start();
  await user.addExpense('1.500');
  await user.addExpense('45,-');
  await user.expectTotals('1.545,00', '1.545,00');

  const arabicMarks = { decimalSeparator: '٫', digitGroupingSeparator: '٬' };
  await whileAway(() => (device.locale = { languageCode: 'ar', regionCode: 'EG', ...arabicMarks }));
  await user.expectTotals('1,545.00', '1,545.00');
  await whileAway(() => (device.locale = german));
  await user.expectTotals('1.545,00', '1.545,00');

  await user.type('Trip description', 'Köln');
  expect(await user.upload()).toMatch(/Total Expenses: 1\.545,00 USD/);
  await see('All sent');
  const amounts = server.ledger().expenses.map(({ amount }) => amount);
  expect(amounts).toEqual(['1500.00', '45.00']);

  user.backOutOfNextShare();
  await tap('Share summary');
  await waitFor(() => expect(Share.share).toHaveBeenCalledTimes(1));
  const share = await button('Share summary');
  await waitFor(() => {
    fireEvent.press(share);
    expect(Share.share.mock.calls.length).toBeGreaterThan(1);
  });
  const [{ message }, { subject }] = Share.share.mock.lastCall;
  expect(subject).toBe('Köln');
  expect(message).toContain('Document ER-1001');
  expect(message.split('\n').filter((line) => line.includes('Office supplies'))).toEqual([
    '10. Nov. 2026 · Office supplies · Regular · 1.500,00 USD',
    '10. Nov. 2026 · Office supplies · Regular · 45,00 USD',
  ]);
});
