import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { createStore, Provider } from 'jotai';
import { createElement } from 'react';
import { Alert } from 'react-native';

import { Ledger } from '@/stand-in/ledger';

import { scratchFolder } from '../disk-folder';
import { device } from './device';

configure({ asyncUtilTimeout: 20_000 });

let serverProcess, serverFolder;

export const server = {
  url: '',
  ledger: () => new Ledger(serverFolder),
  async change(message) {
    serverProcess.send(message);
    await act(() => once(serverProcess, 'message'));
  },
};

beforeAll(() => {
  serverProcess = fork('test-kit/phone/stand-in-process.ts', { execArgv: ['--import', 'tsx'] });
});

beforeEach(async () => {
  serverFolder = scratchFolder();
  serverProcess.send({ startIn: serverFolder });
  [server.url] = await once(serverProcess, 'message');
});

afterEach(kill);

afterAll(() => serverProcess.disconnect());

let unmount;

let store;

/** Builds the screens anew, as Android does when it recreates the activity of a living app. */
export function rebuildScreens() {
  unmount?.();
  // Not through renderRouter, which fakes timers: the database and the network here are real.
  const root = createElement(ExpoRoot, { context: getMockContext('./app'), location: '/' });
  ({ unmount } = render(createElement(Provider, { store }, root)));
}

export function launch() {
  store = createStore();
  rebuildScreens();
}

export function kill() {
  for (const database of device.openDatabases.splice(0)) database.close();
  unmount?.();
  unmount = null;
}

export function relaunch() {
  kill();
  launch();
}

export const button = (name) => screen.findByRole('button', { name });
export const see = (text) => screen.findByText(text);
export const type = async (name, text) =>
  fireEvent.changeText(await screen.findByLabelText(name), text);

export async function tap(name) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  fireEvent.press(screen.getByRole('button', { name }));
}

export async function pick(field, row) {
  await tap(new RegExp(`^${field},`));
  await screen.findByLabelText('Search');
  fireEvent.press(await see(row));
  await button(new RegExp(`^${field},.*${row}`));
}

/** Taps a button of the system's alert, and returns the alert's message. */
export async function answer(text) {
  await waitFor(() => expect(Alert.alert).toHaveBeenCalled());
  const [, message, buttons] = Alert.alert.mock.lastCall;
  Alert.alert.mockClear();
  await act(async () => buttons.find((each) => each.text === text).onPress());
  return message;
}

export async function signIn(password = 'demo') {
  await type('Server URL', server.url);
  await type('Username', 'demo');
  await type('Password', password);
  await tap('Sign in');
}

export async function start() {
  launch();
  await signIn();
  await button('Add expense');
}

export async function fillExpense(amount = '45') {
  await tap('Add expense');
  await type('Amount', amount);
  await pick('Expense class', 'Office supplies');
}

export async function takePhoto(number) {
  await tap('Add photo');
  await tap('Take photo');
  await button(`Receipt ${number}`);
}

export async function save() {
  await tap('Save');
  await button('Add expense');
}

export function filesIn(folder) {
  const path = join(device.container, folder);
  return existsSync(path) ? readdirSync(path) : [];
}

export const comeToFront = () =>
  act(async () => device.appStateListeners.forEach((listener) => listener('active')));

export function setConnected(isConnected) {
  device.isConnected = isConnected;
  act(() => device.connectionListeners.forEach((listener) => listener({ isConnected })));
}
