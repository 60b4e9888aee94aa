import { readFileSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { jpegOfSize } from '@/test-kit/disk-folder';
import { device } from '@/test-kit/phone/device';
import * as user from '@/test-kit/phone/drive';

const { tap, see, button } = user;
const receiptFiles = () => user.filesIn('documents/receipts');
const cachedPhotos = () => user.filesIn('cache').filter((name) => name.endsWith('.jpg'));
const receiptEncodings = () => device.encodings.filter(({ compress }) => compress === 0.7);
const isShown = (name) => screen.queryByRole('button', { name }) !== null;

beforeEach(async () => {
  await user.start();
  await user.fillExpense('45');
});

describe('permission', () => {
  test('is asked at the first Add photo; denied, it can be asked again', async () => {
    device.permission = { granted: false, canAskAgain: true };
    expect(device.permissionRequests).toBe(0);
    await tap('Add photo');
    await see(/Access was denied/);
    expect([device.permissionRequests, isShown('Open settings')]).toEqual([1, true]);

    device.permission = { granted: true };
    await tap('Ask again');
    await tap('Take photo');
    await button('Receipt 1');
  });

  test('blocked, it leads to the settings, and the camera works on return', async () => {
    device.permission = { granted: false, canAskAgain: false };
    await tap('Add photo');
    await tap('Open settings');
    await user.comeToFront();
    await see(/device policy/);
    expect(openSettings).toHaveBeenCalledTimes(1);
    expect([isShown('Ask again'), isShown('Take photo')]).toEqual([false, false]);

    device.permission = { granted: true };
    await user.comeToFront();
    await tap('Take photo');
    await button('Receipt 1');
  });

  test('what was typed is there after the system kills the app in the settings', async () => {
    device.permission = { granted: false, canAskAgain: false };
    await tap('Add photo');
    await tap('Open settings');
    user.relaunch();
    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('45');
    await button('Expense class, Office supplies');
  });
});

describe('the camera', () => {
  test('that is missing or fails to start says which, and can be tried again', async () => {
    device.cameraState = 'missing';
    await tap('Add photo');
    await see('No camera found');
    device.cameraState = 'busy';
    await tap('Try again');
    await see('The camera did not start');
    device.cameraState = 'ready';
    await tap('Try again');
    await tap('Take photo');
    await button('Receipt 1');
  });

  test('that is never ready takes no photo, and is given up on', async () => {
    device.cameraState = 'silent';
    const timers = [];
    const { setTimeout } = globalThis;
    globalThis.setTimeout = (...timer) => timers.push(timer) && setTimeout(...timer);
    await tap('Add photo');
    fireEvent.press(await button('Take photo'));
    globalThis.setTimeout = setTimeout;
    const [giveUp] = timers.findLast(([, delay]) => delay === 15_000);
    act(giveUp);
    await see('The camera did not start');
    expect(device.shots).toEqual([]);
  });

  test('takes one photo on a double tap, by reference, and holds no bitmap afterwards', async () => {
    await user.takePhoto(1);
    await tap('Add photo');
    await tap('Torch');
    expect(screen.getByTestId('camera-view').props).toMatchObject({
      facing: 'back',
      enableTorch: true,
    });
    expect(screen.getByTestId('framing-guide')).toBeOnTheScreen();

    device.sensor = { width: 8160, height: 6144 };
    const shutter = await button('Take photo');
    act(() => {
      fireEvent.press(shutter);
      fireEvent.press(shutter);
    });
    await button('Receipt 2');
    await user.scansEnded();

    expect(device.shots).toEqual([{ pictureRef: true }, { pictureRef: true }]);
    expect(impactAsync).toHaveBeenCalledTimes(2);
    expect(receiptEncodings()).toMatchObject([
      { format: 'jpeg', compress: 0.7, width: 1200, height: 1600 },
      { format: 'jpeg', compress: 0.7, width: 1600, height: 1205 },
    ]);
    const widths = receiptEncodings()[1].resizes.map(({ width }) => width);
    expect(widths).toEqual(Platform.OS === 'android' ? [6400, 3200, 1600] : [1600]);
    expect([device.heldBitmaps.size, cachedPhotos()]).toEqual([0, []]);
    expect(screen.queryByTestId('camera-view', { includeHiddenElements: true })).toBeNull();
  });

  test('stays open after a photo that is too large or cannot be written, and keeps none of it', async () => {
    await tap('Add photo');
    device.nextJpeg = jpegOfSize(2_000_001);
    await tap('Take photo');
    await see(/over 2 MB/);
    Object.assign(device, { nextJpeg: null, isDiskFull: true });
    await tap('Take photo');
    await see(/The photo was not saved.*storage is full/);
    expect([receiptFiles(), cachedPhotos(), device.heldBitmaps.size]).toEqual([[], [], 0]);

    device.isDiskFull = false;
    await tap('Take photo');
    await button('Receipt 1');
    expect(isShown('Receipt 2')).toBe(false);
  });
});

describe('a photo', () => {
  test('survives a kill, a purged cache and a moved folder, and uploads byte for byte', async () => {
    await user.takePhoto(1);
    const [fileName] = receiptFiles();
    const stored = readFileSync(join(device.container, 'documents/receipts', fileName));
    user.kill();
    rmSync(join(device.container, 'cache'), { recursive: true });
    renameSync(device.container, (device.container += '-updated'));
    user.launch();

    await user.save();
    await user.type('Trip description', 'Denver');
    await user.upload();
    await see('All sent');
    const ledger = user.server.ledger();
    expect(ledger.receipts).toMatchObject([{ fileName }]);
    expect(ledger.readPhoto(ledger.receipts[0]).equals(stored)).toBe(true);
    expect(receiptFiles()).toEqual([]);
  });

  test('that has gone missing is reported in the editor and the viewer', async () => {
    await user.takePhoto(1);
    rmSync(join(device.container, 'documents/receipts', receiptFiles()[0]));
    user.relaunch();
    await see('Missing');
    await tap('Receipt 1');
    await see(/missing from this device/);
    expect([isShown('Rotate'), isShown('Delete')]).toEqual([false, true]);
  });

  test('is rotated, paged and deleted in the viewer, and a discarded draft leaves no file', async () => {
    await user.takePhoto(1);
    await user.takePhoto(2);
    await tap('Receipt 1');
    await tap('Next');
    await see('Receipt 2 of 2');
    const before = receiptFiles();
    await tap('Rotate');
    // The photo as taken stays beside the turned one while the draft is open.
    await waitFor(() => expect(receiptFiles()).toHaveLength(3));
    expect(receiptFiles()).toEqual(expect.arrayContaining(before));
    expect(device.encodings.at(-1)).toMatchObject({ width: 1600, height: 1200 });
    await waitFor(() => expect(device.heldBitmaps.size).toBe(0));

    await tap('Delete');
    await user.answer('Delete');
    await see('Receipt 1 of 1');
    expect(receiptFiles()).toHaveLength(1);
    await tap('Close');
    await tap('Cancel');
    await user.answer('Discard');
    await see('No expenses yet – tap Add expense');
    expect(receiptFiles()).toEqual([]);
  });
});
