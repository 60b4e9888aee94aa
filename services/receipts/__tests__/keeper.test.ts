import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { commitDraft, deleteDraftedExpense, discardDraft, findDraft } from '@/db/drafts';
import { explainFailure } from '@/libs/rules/refusal';
import { jpegOfSize, pictureSavingAs } from '@/test-kit/disk-folder';
import { app } from '@/test-kit/with-stand-in';

import { receiptSizeFor } from '../shrink';

const open = (savedId) => app.openDraft(savedId);
const attach = (draft, bytes = jpegOfSize(1000)) =>
  app.keeper.attach(draft.expenseId, pictureSavingAs(bytes));
const drop = (write, ...rest) => app.keeper.drop((tx) => write(tx, app.accountId, ...rest));
const draftReceipts = async () => (await app.write(findDraft)).receipts;
const files = () => app.folder.list();

test.each([
  [3000, 4000, 1200, 1600],
  [4032, 3024, 1600, 1200],
  [3000, 3000, 1600, 1600],
  [1001, 9000, 178, 1600],
  [2, 9000, 1, 1600],
  [640, 480, 640, 480],
  [6144, 8160, 1205, 1600],
])('%i × %i becomes %i × %i', (fromWidth, fromHeight, width, height) => {
  expect(receiptSizeFor({ width: fromWidth, height: fromHeight })).toEqual({ width, height });
});

test('exactly 2,000,000 bytes are stored, and one more is refused', async () => {
  const draft = await open();
  await attach(draft, jpegOfSize(2_000_000));
  await expect(attach(draft, jpegOfSize(2_000_001))).rejects.toThrow(/over 2 MB/);
  expect(await draftReceipts()).toMatchObject([{ sizeBytes: 2_000_000 }]);
  expect(await files()).toHaveLength(1);
});

test('of twelve photos at once, ten are stored', async () => {
  const draft = await open();
  const results = await Promise.allSettled(Array.from({ length: 12 }, () => attach(draft)));
  const refusals = results.flatMap(({ reason }) => reason?.message ?? []);
  expect(refusals).toEqual(Array(2).fill('An expense can have at most 10 receipts.'));
  expect(await files()).toHaveLength(10);
});

test.each(['receipts', 'draft_receipts'])(
  'the table %s itself holds both limits',
  async (table) => {
    const expenseId = await app.saveExpense({ amount: '1' }, [jpegOfSize(10)]);
    await open(expenseId);
    const insert = (position, size) => () =>
      app.sqlite
        .prepare(`insert into ${table} values ('x', ?, ?, 'x.jpg', 1, 1, ?, 0, null)`)
        .run(expenseId, position, size);
    expect(insert(11, 10)).toThrow(/_count/);
    expect(insert(1, 10)).toThrow(/UNIQUE/);
    expect(insert(2, 2_000_001)).toThrow(/_size/);
  },
);

test('a JPEG that was cut short is not attached', async () => {
  const draft = await open();
  await expect(attach(draft, Buffer.alloc(500, 0xff))).rejects.toThrow(/end marker/);
  expect([await draftReceipts(), await files()]).toEqual([[], []]);
});

test('a full database says so, leaves no file, and works again once there is room', async () => {
  const draft = await open();
  app.sqlite.exec(`
    create table ballast (bytes);
    create trigger fill after insert on draft_receipts
      begin insert into ballast values (zeroblob(1000000)); end;
    pragma max_page_count = 1`);
  const error = await attach(draft).catch((thrown) => thrown);
  expect(explainFailure(error, 'The photo was not saved.')).toMatch(/storage is full/);
  expect([await draftReceipts(), await files()]).toEqual([[], []]);

  app.sqlite.exec('pragma max_page_count = 100000');
  expect(await attach(draft)).toHaveLength(1);
});

test('a start sweeps spare files, and keeps those of drafts and of other accounts', async () => {
  await app.saveExpense({ amount: '1' }, [jpegOfSize(10)]);
  await app.signIn(app.server, 'colleague');
  await attach(await open());
  const kept = await files();
  writeFileSync(join(app.root, 'receipts', 'spare.jpg'), 'x');
  await app.start();
  expect(await files()).toEqual(kept);
  expect(kept).toHaveLength(2);
});

test('a sweep spares a photo whose row is about to be written', async () => {
  let sweeping;
  const read = async (name) => {
    sweeping = app.keeper.sweep();
    await new Promise((resolve) => setTimeout(resolve, 20));
    return app.folder.read(name);
  };
  await app.start({ folder: { ...app.folder, read } });
  await attach(await open());
  await sweeping;
  expect(await files()).toHaveLength(1);
});

describe('on a saved expense', () => {
  const original = jpegOfSize(500);
  let draft, receipt;
  beforeEach(async () => {
    draft = await open(await app.saveExpense({ amount: '1' }, [original]));
    [receipt] = draft.receipts;
  });

  test('Rotate makes a new receipt, and the old file goes at Save', async () => {
    const [turned] = await app.keeper.rotate(draft.expenseId, receipt);
    expect(readFileSync(join(app.root, 'receipts', receipt.fileName))).toEqual(original);
    await drop(commitDraft, draft.form);
    expect(await files()).toEqual([turned.fileName]);
    expect((await app.expenses())[0].receipts).toEqual([turned]);
  });

  test('Cancel leaves it as it was', async () => {
    await app.keeper.detach(draft.expenseId, receipt);
    await attach(draft);
    await drop(discardDraft);
    expect(await files()).toEqual([receipt.fileName]);
    expect((await app.expenses())[0].receipts).toEqual([receipt]);
  });

  test('Delete leaves no file', async () => {
    await attach(draft);
    await drop(deleteDraftedExpense);
    expect([await app.expenses(), await files()]).toEqual([[], []]);
  });

  test('a receipt that the server may have is not rotated, and one that it has is not removed', async () => {
    const { expenseId } = draft;
    await expect(app.keeper.rotate(expenseId, { ...receipt, sendTried: true })).rejects.toThrow(
      /may/,
    );
    await expect(app.keeper.detach(expenseId, { ...receipt, remoteKey: 'k' })).rejects.toThrow(
      /has/,
    );
  });

  test('a missing file is reported', async () => {
    rmSync(join(app.root, 'receipts', receipt.fileName));
    await expect(app.keeper.display(receipt)).rejects.toThrow(/missing/);
  });
});
