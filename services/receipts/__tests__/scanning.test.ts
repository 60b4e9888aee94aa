import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readLog } from '@/libs/log';
import { canRestoreWhole } from '@/libs/rules/photo';
import { createScanQueue, TASK_SECONDS } from '@/libs/scan/worker/queue';
import { deleteExpense, discardDraft } from '@/services/drafts';
import { attachPictures } from '@/services/receipts/attach';
import { previewUpload } from '@/services/upload/gate';
import { holdTheClock } from '@/test-kit/hold-the-clock';
import { paperIn } from '@/test-kit/scripted-device';
import { app, standIn, until } from '@/test-kit/with-stand-in';
import {
  addPhoto,
  bill,
  draftOf,
  draftPhotos,
  formOnScreen,
  life,
  restart,
  save,
  savedPhotos,
  scan,
  scanned,
  shoot,
  storedPhotos,
} from '@/test-kit/with-scripted-device';

const LUNCH = bill('Lunch', '28.70');
const ROLL = { ...bill('Roll', '202.50'), parts: 3 };

const firstReceipt = async (id) => (await draftOf(id)).receipts[0];
const sentPhotos = ({ ledger } = standIn) =>
  ledger.receipts.map((receipt) => paperIn(ledger.readPhoto(receipt)).name);

beforeEach(() => app.describe('Denver'));
afterEach(() => jest.useRealTimers());

test('the photo is safe before the scan, and the amount comes before the crop', async () => {
  const [scanner, cutter] = [life.hold('scan'), life.hold('cut')];
  const id = await shoot(LUNCH);
  expect(await draftPhotos(id)).toEqual(['Lunch']);
  scanner.release();
  await cutter.reached;
  expect([(await formOnScreen(id)).amount, await draftPhotos(id)]).toEqual(['28.70', ['Lunch']]);
  cutter.release();
  await scanned();
  expect([await draftPhotos(id), life.picturesInMemory]).toEqual([['Lunch 1/1'], 0]);
});

test('a scan begins before its rows are written, and means nothing if they never are', async () => {
  const scanner = life.hold('scan');
  const begin = () => scanner.reached.then(() => Promise.reject(new Error('disk full')));
  const attaching = attachPictures(app, { expenseId: 'lost', begin }, [
    async () => life.picture(ROLL),
  ]);
  await expect(attaching).rejects.toThrow('disk full');
  scanner.release();
  expect((await formOnScreen(await scan(LUNCH))).amount).toBe('28.70');
  expect(await storedPhotos()).toEqual(['Lunch', 'Lunch 1/1']);
});

test('small print is read from the parts of its crop', async () => {
  const id = await scan({ ...LUNCH, hasSmallPrint: true });
  expect([(await formOnScreen(id)).amount, await draftPhotos(id)]).toEqual([
    '28.70',
    ['Lunch 1/1'],
  ]);
});

test('shots that outrun the disk wait with three in memory, and are all cropped at full size', async () => {
  const disk = life.hold('writeSource');
  const pile = [await shoot(LUNCH, true), await shoot(LUNCH, true)];
  const later = [shoot(LUNCH), shoot(LUNCH)];
  await until(async () => (await app.files()).length === 3);
  expect(life.picturesInMemory).toBe(3);
  disk.release();
  const ids = [...pile, ...(await Promise.all(later))];
  await scanned();
  expect(await Promise.all(ids.map(draftPhotos))).toEqual(Array(4).fill(['Lunch 1/1']));
});

test('the open editor’s photo is scanned before the rest of a pile', async () => {
  const scanner = life.hold('scan');
  const ids = [await shoot(LUNCH, true), await shoot(LUNCH, true), await shoot(LUNCH)];
  const order = new Set();
  app.scanning.watch(({ expenseId }) => order.add(expenseId));
  scanner.release();
  await scanned();
  expect([...order]).toEqual([ids[0], ids[2], ids[1]]);
});

describe('after a quick Save', () => {
  let scanner, id;
  beforeEach(async () => {
    scanner = life.hold('scan');
    id = await shoot(ROLL);
    await save(id, { amount: '5' });
  });

  test('the crop follows, the values stay, and only the parts are kept', async () => {
    scanner.release();
    await scanned();
    const parts = ['Roll 1/3', 'Roll 2/3', 'Roll 3/3'];
    expect([await savedPhotos(), await storedPhotos()]).toEqual([[parts], parts]);
    expect(await app.expenses()).toMatchObject([{ amountCents: 500, note: '' }]);
  });

  test('an editor opened meanwhile gets the crop too, and Cancel keeps it', async () => {
    await app.openDraft(id);
    scanner.release();
    await scanned();
    const { receipts, saved } = await draftOf(id);
    expect([receipts.length, receipts]).toEqual([3, saved.receipts]);
    await discardDraft(app, id);
    expect(await storedPhotos()).toEqual((await savedPhotos())[0]);
  });

  test('Upload waits for the crop, and counts what was added meanwhile', async () => {
    const preview = previewUpload(app);
    await save(await shoot(LUNCH), { amount: '2' });
    scanner.release();
    expect(await preview).toMatchObject({ count: 2, totalCents: 700 });
    expect(await app.upload()).toEqual({ kind: 'complete' });
    expect(sentPhotos().sort()).toEqual(['Lunch 1/1', 'Roll 1/3', 'Roll 2/3', 'Roll 3/3']);
  });

  test('Upload gives up on a scanner that hangs, and sends the whole photo', async () => {
    holdTheClock();
    let preview;
    void previewUpload(app).then((answer) => (preview = answer));
    await until(() => (jest.advanceTimersByTime(1000), preview));
    jest.useRealTimers();
    expect(await app.upload()).toEqual({ kind: 'complete' });
    scanner.release();
    await scanned();
    expect([sentPhotos(), await app.files()]).toEqual([['Roll'], []]);
  });

  test('nothing changes under a running upload', async () => {
    standIn.faults.add({ call: 'expense', effect: 'timeOut' });
    const uploading = app.upload();
    await until(() => standIn.calls.some(({ call }) => call === 'expense'));
    await expect(shoot(LUNCH)).rejects.toThrow('until the upload has ended');
    scanner.release();
    await scanned();
    expect([await savedPhotos(), await storedPhotos()]).toEqual([[['Roll']], ['Roll']]);
    app.uploads.stop();
    await uploading;
  });

  test('a photo that the server may have is not cropped afterwards', async () => {
    standIn.faults.add({ call: 'receipt', effect: 'timeOut' });
    const uploading = app.upload();
    await until(() => standIn.calls.some(({ call }) => call === 'receipt'));
    app.uploads.stop();
    await uploading;
    scanner.release();
    await scanned();
    expect(await savedPhotos()).toEqual([['Roll']]);
  });
});

describe('parts', () => {
  test('take their photo’s place, in order', async () => {
    const scanner = life.hold('scan');
    const id = await shoot({ name: 'A' });
    for (const paper of [{ name: 'B', parts: 2 }, { name: 'C' }]) await addPhoto(id, paper);
    scanner.release();
    await scanned();
    expect(await draftPhotos(id)).toEqual(['A', 'B 1/2', 'B 2/2', 'C']);
  });

  test('are as many as there is room for', async () => {
    const id = await scan({ name: 'A', parts: 8 });
    await addPhoto(id, ROLL);
    await scanned();
    expect((await draftPhotos(id)).slice(7)).toEqual(['A 8/8', 'Roll 1/2', 'Roll 2/2']);
  });

  test('never push out a page that was added during the scan', async () => {
    const scanner = life.hold('scan');
    const id = await shoot({ name: 'A', parts: 10 });
    await scanner.reached;
    await addPhoto(id, { name: 'B' });
    scanner.release();
    await scanned();
    const names = await draftPhotos(id);
    expect([names.length, names[0], names[9]]).toEqual([10, 'A 1/9', 'B']);
    expect(await storedPhotos()).toHaveLength(11);
  });
});

describe('Whole photo', () => {
  test('undoes the crop, keeps the amount, and is what is sent', async () => {
    const id = await scan(ROLL);
    await app.keeper.restoreWhole(id, (await draftOf(id)).receipts[1].id);
    await restart();
    await scanned();
    await save(id);
    expect(await storedPhotos()).toEqual(['Roll']);
    await app.upload();
    expect([sentPhotos(), standIn.ledger.expenses[0].amount]).toEqual([['Roll'], '202.50']);
  });

  test('is offered across a restart, and no longer after Save', async () => {
    const isOffered = ({ receipts, photos }) => canRestoreWhole(receipts[0], photos);
    const id = await scan(LUNCH);
    await restart();
    expect(isOffered(await draftOf(id))).toBe(true);
    await save(id);
    const reopened = await app.openDraft(id);
    expect([isOffered(reopened), await storedPhotos()]).toEqual([false, ['Lunch 1/1']]);
    await expect(app.keeper.restoreWhole(id, reopened.receipts[0].id)).rejects.toThrow(/no longer/);
  });
});

describe.each(['scan', 'cut', 'writeSource'])('during the step %s', (step) => {
  let id, shown, held;
  beforeEach(async () => {
    held = life.hold(step);
    id = await shoot(ROLL);
    shown = await firstReceipt(id);
    await held.reached;
  });
  const goOn = async () => (held.release(), scanned(), until(() => life.picturesInMemory === 0));

  test.each([
    ['Delete in the viewer', () => app.keeper.detach(id, shown.id)],
    ['Discard', () => discardDraft(app, id)],
    ['Delete in the editor', () => deleteExpense(app, id)],
  ])('%s leaves no file and no reading', async (_name, remove) => {
    await remove();
    await goOn();
    await scanned();
    await until(async () => (await app.files()).length === 0);
    expect((await draftOf(id))?.reading ?? null).toBeNull();
  });

  test('Rotate gives way to the upright crop', async () => {
    const turning = app.keeper.rotate(id, shown.id);
    await (step === 'writeSource' ? goOn() : turning.then(goOn));
    await turning;
    await scanned();
    expect(await storedPhotos()).toEqual(['Roll', 'Roll 1/3', 'Roll 2/3', 'Roll 3/3']);
  });

  test('Retake replaces the photo and its reading', async () => {
    await addPhoto(id, LUNCH, shown.photoId);
    await goOn();
    await scanned();
    expect(await storedPhotos()).toEqual(['Lunch', 'Lunch 1/1']);
    expect(await formOnScreen(id)).toMatchObject({ amount: '28.70', note: 'Lunch' });
  });

  test('a kill loses nothing, and the next start finishes the crop', async () => {
    await restart();
    await scanned();
    const quality = step === 'writeSource' ? ' coarse' : '';
    const names = await draftPhotos(id);
    expect([names.length, (await formOnScreen(id)).amount]).toEqual([3, '202.50']);
    if (step !== 'scan') expect(names[0]).toBe(`Roll 1/3${quality}`);
    expect([(await app.files()).length, await app.keeper.listStrays()]).toEqual([4, []]);
  });
});

describe('when the crop lands between a tap and its work', () => {
  let id, shown;
  beforeEach(async () => {
    id = await shoot(ROLL);
    shown = await firstReceipt(id);
    await scanned();
  });

  test('Delete takes all of the photo that was on show', async () => {
    await app.keeper.detach(id, shown.id);
    expect([await draftPhotos(id), await app.files()]).toEqual([[], []]);
  });

  test('Retake still replaces it', async () => {
    await addPhoto(id, { name: 'Sharp' }, shown.photoId);
    expect(await draftPhotos(id)).toEqual(['Sharp']);
  });
});

test('Retake keeps the parts that the server has', async () => {
  const id = await scan({ ...ROLL, isBlurred: true });
  await save(id);
  standIn.faults.add({ call: 'receipt', skip: 1, times: 2, effect: 'refuse', status: 422 });
  await app.upload();
  const { receipts, photos } = await app.openDraft(id);
  expect(photos).toMatchObject([{ isHardToRead: true }]);
  await addPhoto(id, { name: 'Sharp' }, receipts[0].photoId);
  expect((await draftPhotos(id)).sort()).toEqual([sentPhotos()[0], 'Sharp']);
});

describe('the photo stays as it was taken, with a line in the log,', () => {
  async function expectPlainPhoto(id, logged) {
    expect(await draftOf(id)).toMatchObject({ reading: null, photos: [{ isScanning: false }] });
    expect(readLog()).toMatch(logged);
    await save(id, { amount: '1' });
    expect(await storedPhotos()).toEqual(['Lunch']);
  }

  test('when the scanner fails', async () => {
    await expectPlainPhoto(await scan({ ...LUNCH, breaksScanner: true }), /scan.photo: .*memory/);
    expect((await formOnScreen(await scan(LUNCH))).amount).toBe('28.70');
  });

  test('when the scanner hangs', async () => {
    const frozen = { ready: Promise.resolve(), run: () => new Promise(() => {}), stop: jest.fn() };
    await restart(undefined, { scanner: createScanQueue(() => frozen) });
    holdTheClock();
    const id = await shoot(LUNCH);
    await until(() => (jest.advanceTimersByTime(10_000), frozen.stop.mock.calls.length > 0));
    await scanned();
    await expectPlainPhoto(id, new RegExp(`did not answer in ${TASK_SECONDS} s`));
  });

  test('when each try kills the app', async () => {
    let scanner = life.hold('scan');
    const id = await shoot(LUNCH);
    for (let tries = 1; tries <= 3; tries++) {
      await scanner.reached;
      await draftOf(id);
      await restart((next) => (scanner = next.hold('scan')));
    }
    await scanned();
    await expectPlainPhoto(id, /The app ended during each try/);
  });
});

test('a wipe leaves nothing of the receipt in the database, its journal or the log', async () => {
  const id = await scan(bill('Juniper Cafe', '6428.73', 'Lentil soup'));
  const everything = () =>
    ['expenses.db', 'expenses.db-journal']
      .map((name) => readFileSync(join(app.root, name), 'latin1'))
      .join(readLog());
  const secrets = /juniper|lentil|6428\.?73/i;
  expect(everything()).toMatch(secrets);
  await save(id);
  await discardDraft(app, await scan(bill('Juniper Bar', '1.00')));
  expect(await app.upload()).toEqual({ kind: 'complete' });
  expect([secrets.exec(everything())?.[0], await app.files()]).toEqual([undefined, []]);
});
