import { screen } from '@testing-library/react-native';

import * as build from '@/libs/device/build';
import { device } from '@/test-kit/phone/device';
import {
  answer,
  button,
  fillExpense,
  launch,
  relaunch,
  save,
  see,
  server,
  start,
  tap,
  type,
} from '@/test-kit/phone/drive';

jest.mock('@/libs/device/build', () => ({
  __esModule: true,
  appName: 'Example Travel',
  appVersion: '2.0.0 (2)',
  presetServerUrl: null,
}));

const preset = (presetServerUrl) => Object.assign(build, { presetServerUrl });
beforeEach(() => preset(null));

function startSignedOutWith(serverUrl) {
  preset(serverUrl);
  device.keychain.clear();
  relaunch();
}

async function enterPassword() {
  await type('Password', 'demo');
  await tap('Sign in');
}

// The stand-in under a second spelling, which is another server to the app.
const movedUrl = () => server.url.replace('127.0.0.1', 'localhost');

test('with a preset server, an employee gives only a username and a password', async () => {
  preset(server.url);
  launch();
  await type('Username', 'demo');
  expect(screen.getByText('Example Travel')).toBeTruthy();
  expect(screen.queryByLabelText('Server URL')).toBeNull();
  await enterPassword();
  await button('Add expense');
});

test('a new preset replaces the remembered server when nothing is waiting for it', async () => {
  await start();
  startSignedOutWith(movedUrl());
  await screen.findByLabelText('Password');
  expect(screen.queryByLabelText('Server URL')).toBeNull();
});

test('expenses for an earlier server stay in reach, even after a sign-in to the new one', async () => {
  await start();
  await fillExpense('45');
  await save();

  startSignedOutWith(movedUrl());
  await see(/still holds expenses for http:\/\/127\.0\.0\.1/);
  expect(screen.getByLabelText('Server URL').props.value).toBe(server.url);
  await type('Server URL', movedUrl());
  await enterPassword();
  await answer('Sign in there');
  await see(/No expenses yet/);

  startSignedOutWith(movedUrl());
  await see(/still holds expenses for http:\/\/127\.0\.0\.1/);
  await type('Server URL', server.url);
  await enterPassword();
  expect(await screen.findAllByTestId('expense-row')).toHaveLength(1);
});
