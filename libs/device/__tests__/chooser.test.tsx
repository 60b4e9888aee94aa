import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { readLog } from '@/libs/log';
import { MAX_FILE_BYTES } from '@/libs/rules/limits';
import { Refusal } from '@/libs/rules/refusal';
import { TASK_SECONDS } from '@/libs/scan/worker/queue';
import { device } from '@/test-kit/phone/device';
import { pickedCopies, pickers } from '@/test-kit/phone/fake-pickers';
import { webViews } from '@/test-kit/phone/fake-scanner';
import * as samples from '@/test-kit/sample-files';

import { chooseFiles, choosePhotos, openChosenFile } from '../chooser';
import { DRAWER_IDLE_SECONDS } from '../drawing/drawer';
import { FILE_REFUSALS } from '../open-file';
import { scanner, ScannerHost } from '../scanner';

const { billPdf, opaqueImage, orientedJpeg, transparentImage, truncated, USUAL_SIZE } = samples;

const DRAWN = { width: 255, height: 330 };
const never = () => new Promise(() => undefined);
const mounted = () => screen.queryAllByTestId('scanner-web-view', { hidden: true });
const named = (...names) => names.map((name, nth) => ({ name, bytes: Buffer.alloc(nth + 1) }));
const listed = (files) => files.map(({ name, sizeBytes }) => `${name} ${sizeBytes}`);

async function until(isSo) {
  for (let turns = 0; !isSo(); turns++) {
    if (turns > 5000) throw new Error(`Never so: ${isSo}`);
    await new Promise(setImmediate);
  }
}

async function open(bytes, name = 'Bill (2).PDF') {
  pickers.next = [{ name, bytes }];
  return openChosenFile((await chooseFiles())[0]);
}

async function sizeOfPage(file, index = 0) {
  const { width, height, release } = await file.loadPage(index);
  release();
  return { width, height };
}

async function refusalOf(bytes) {
  const error = await open(bytes)
    .then(sizeOfPage)
    .catch((thrown) => thrown);
  expect(error).toBeInstanceOf(Refusal);
  return error.message;
}

/** Has the page draw, once `ahead` lets it, and returns the list of what it was asked. */
function drawPages(ahead = async (_nth) => undefined) {
  const asked = [];
  webViews.draw = async ({ name, index }, bytes) => {
    await ahead(asked.push({ name, index, bytes }));
    return name === 'count' ? { pageCount: 3 } : { drawing };
  };
  return asked;
}

let bill, drawing;
beforeAll(async () => {
  bill = await billPdf({ pages: 3 });
  drawing = (await opaqueImage('jpeg', DRAWN)).toString('base64');
});
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'],
  });
  render(<ScannerHost />);
});
afterEach(() => jest.useRealTimers());

test('photos come in the order picked, up to the limit, as untouched copies', async () => {
  pickers.next = named('b.heic', null, 'a.jpg', 'c.jpg');
  const photos = await choosePhotos(3);
  expect(listed(photos)).toEqual(['b.heic 1', 'Photo 2 2', 'a.jpg 3']);
  expect(pickers.opened).toMatchObject([
    { quality: 1, preferredAssetRepresentationMode: 'current' },
  ]);

  for (const photo of [...photos, ...photos]) photo.release();
  expect(pickedCopies()).toEqual([]);
});

test('a limit that the pickers would misread is kept within theirs', async () => {
  pickers.next = named('a.jpg', 'b.jpg');
  expect(await choosePhotos(0)).toHaveLength(1);
  pickers.next = named('a.jpg', 'b.jpg');
  expect(await choosePhotos(1000)).toHaveLength(2);
});

test('files include one without an extension, and a cancel gives none', async () => {
  pickers.next = named('Bill (2).PDF', 'scan', 'shot.png');
  expect(listed(await chooseFiles())).toEqual(['Bill (2).PDF 1', 'scan 2', 'shot.png 3']);
  expect(await chooseFiles()).toEqual([]);
  expect(await choosePhotos(10)).toEqual([]);
});

test("a photo that is the user's own, and no copy, is never removed", async () => {
  const exists = jest.spyOn(Object.getPrototypeOf(File.prototype), 'exists', 'get');
  pickers.next = [{ name: 'a', uri: 'content://media/picker/1' }];
  const [photo] = await choosePhotos(1);
  exists.mockClear();
  photo.release();
  expect(exists).not.toHaveBeenCalled();
  exists.mockRestore();
});

test('an opaque image is decoded natively, and 50 MP is let go once shrunk', async () => {
  expect(await sizeOfPage(await open(await orientedJpeg(6)))).toEqual(USUAL_SIZE);
  expect(await sizeOfPage(await open(await opaqueImage('png')))).toEqual(USUAL_SIZE);
  const heic = await open(await samples.undecodableHeic());
  expect(await sizeOfPage(heic)).toEqual({ width: 64, height: 64 });

  const large = await open(await orientedJpeg(8, { width: 6144, height: 8192 }));
  const picture = await large.loadPage(0);
  expect([...device.heldBitmaps]).toMatchObject([{ width: 3464, height: 4619 }]);
  picture.release();
  expect(webViews.all).toEqual([]);
});

test('an image that may be transparent is put on white by the page', async () => {
  const asked = drawPages();
  const images = [transparentImage('png'), transparentImage('webp'), samples.palettePng()];
  for (const bytes of await Promise.all(images)) {
    expect(await sizeOfPage(await open(bytes))).toEqual(DRAWN);
    expect(asked.pop()).toEqual({ name: 'image', bytes });
  }
});

test('a PDF is drawn without the scanner, and leaves no file, bitmap or web view', async () => {
  if (Platform.OS === 'ios') jest.spyOn(Platform, 'Version', 'get').mockReturnValue('16.4');
  const asked = drawPages();
  const file = await open(bill);
  expect(file.pageCount).toBe(3);
  expect(await sizeOfPage(file, 2)).toEqual(DRAWN);
  expect(asked).toEqual([
    { name: 'count', bytes: bill },
    { name: 'page', index: 2, bytes: bill },
  ]);
  await expect(file.loadPage(3)).rejects.toThrow('no open page 3');
  file.close();
  await expect(file.loadPage(0)).rejects.toThrow('no open page 0');

  expect(webViews.all.map(({ pulled }) => pulled)).toEqual([{}]);
  expect(readdirSync(join(device.container, 'cache'))).toEqual(['DocumentPicker']);
  expect(device.heldBitmaps.size).toBe(0);
  await jest.advanceTimersByTimeAsync(DRAWER_IDLE_SECONDS * 1000);
  await until(() => mounted().length === 0);
});

test('a PDF does not wait for a busy scanner', async () => {
  webViews.start = never;
  const warming = scanner.warmUp().catch(({ kind }) => kind);
  drawPages();
  expect(await sizeOfPage(await open(bill))).toEqual(DRAWN);
  expect(mounted()).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await warming).toBe('hung');
});

test('a page survives one kill, and is rejected at a second or when it hangs', async () => {
  drawPages();
  const file = await open(bill);
  drawPages(async (nth) => nth === 1 && webViews.all.at(-1).kill());
  expect(await sizeOfPage(file)).toEqual(DRAWN);

  drawPages(async () => webViews.all.at(-1).kill());
  await expect(file.loadPage(0)).rejects.toMatchObject({ kind: 'killed' });

  const asked = drawPages(never);
  const hung = file.loadPage(0).catch(({ kind }) => kind);
  await until(() => asked.length === 1);
  await jest.advanceTimersByTimeAsync(TASK_SECONDS * 1000);
  expect(await hung).toBe('hung');
});

test('each refusal has its words, and the log has no name', async () => {
  expect(await refusalOf(Buffer.alloc(0))).toBe(FILE_REFUSALS.damaged);
  expect(await refusalOf(truncated(await orientedJpeg(1)))).toBe(FILE_REFUSALS.damaged);
  expect(await refusalOf(Buffer.from('Dear guest'))).toBe(FILE_REFUSALS.wrongType);
  const vast = await opaqueImage('png');
  vast.writeUInt32BE(200_000, 16);
  expect(await refusalOf(vast)).toBe(FILE_REFUSALS.tooManyPixels);
  expect(webViews.all).toEqual([]);

  for (const flaw of ['locked', 'damaged']) {
    webViews.draw = async () => ({ flaw, causeName: 'Error' });
    expect(await refusalOf(bill)).toBe(FILE_REFUSALS[flaw]);
  }
  expect(readLog()).toContain('file.refused: locked');
  expect(readLog()).not.toMatch(/Bill|Dear/);
});

test('a file past the size is refused without being read', async () => {
  const gone = { name: 'a.pdf', uri: 'file:///gone', sizeBytes: MAX_FILE_BYTES + 1 };
  await expect(openChosenFile(gone)).rejects.toEqual(new Refusal(FILE_REFUSALS.tooLarge));
  await expect(openChosenFile({ ...gone, sizeBytes: MAX_FILE_BYTES })).rejects.toThrow('ENOENT');
});
