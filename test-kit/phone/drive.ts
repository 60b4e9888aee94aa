import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { createStore, Provider } from 'jotai';
import { createElement } from 'react';
import { Alert, Platform, Share } from 'react-native';

import { Ledger } from '@/stand-in/ledger';

import { scratchFolder } from '../disk-folder';
import { device } from './device';
import { cutOffCalls, netInfo } from './fake-network';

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
  cutOffCalls();
}

export function relaunch() {
  kill();
  launch();
}

export const button = (name) => screen.findByRole('button', { name });
export const see = (text) => screen.findByText(text);
// Counted, since Jest takes seconds to print an element at each failed try.
export const gone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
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

/** Sign-in does not wait for the lists, and Report says so until all are there. */
export async function listsLoaded() {
  await button('Add expense');
  await gone(/Loading lists/);
}

export async function start() {
  launch();
  await signIn();
  await listsLoaded();
}

export async function fillExpense(amount = '45') {
  await tap('Add expense');
  await type('Amount', amount);
  await pick('Expense class', 'Office supplies');
}

/** A photo's full-size copy is on disk until the scanner is done with it. */
export const scansEnded = () =>
  waitFor(() => {
    const scanning = 'select id from photos where source_file is not null';
    expect(device.openDatabases[0].prepare(scanning).all()).toEqual([]);
    expect(filesIn('documents/receipts').join()).not.toContain('.source');
  });

export async function takePhoto(number) {
  await tap('Add photo');
  await tap('Take photo');
  await button(`Receipt ${number}`);
  await scansEnded();
}

export async function save() {
  await tap('Save');
  await button('Add expense');
}

export async function addExpense(amount) {
  await fillExpense(amount);
  await save();
}

export const expectTotals = (total, due) =>
  waitFor(() => {
    expect(screen.getByTestId('total-expenses')).toHaveTextContent(total);
    expect(screen.getByTestId('amount-due-you')).toHaveTextContent(due);
  });

export const expectDescription = (text) =>
  waitFor(() => expect(screen.getByLabelText('Trip description')).toHaveDisplayValue(text));

export const openExpense = async () => fireEvent.press(await screen.findByTestId('expense-row'));

/** Returns the question that Upload asked first. */
export async function upload() {
  await tap('Upload');
  return answer('Upload now');
}

export function filesIn(folder) {
  const path = join(device.container, folder);
  return existsSync(path) ? readdirSync(path) : [];
}

/** The clock runs on from this instant. */
export const setClock = (instant) => void (device.clockShiftMs += Date.parse(instant) - Date.now());

const setAppState = (state) =>
  act(async () => {
    device.appState = state;
    device.appStateListeners.forEach((listener) => listener(state));
  });

export const comeToFront = () => setAppState('active');

/** Both systems soon end a hidden app's calls, and NetInfo says nothing of that. */
export async function switchAway() {
  if (Platform.OS === 'ios') await setAppState('inactive');
  await setAppState('background');
  await act(async () => cutOffCalls());
}

/** NetInfo misses a change that is made while the app is hidden. */
export function setConnected(isConnected) {
  device.isConnected = isConnected;
  if (!isConnected) act(cutOffCalls);
  if (device.appState === 'background') return;
  device.isReportedConnected = isConnected;
  act(() => void netInfo.tell());
}

/** Gives the app time to do what it should not. */
export const idle = () => act(() => sleep(400));

/** React Native on iOS never answers when the user picks an app and then cancels there. */
export function backOutOfNextShare() {
  if (Platform.OS === 'ios') Share.share.mockReturnValueOnce(new Promise(() => undefined));
}
