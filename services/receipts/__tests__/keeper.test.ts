import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { explainFailure } from '@/libs/rules/refusal';
import { deleteExpense, discardDraft, findOpenDraft, saveDraft } from '@/services/drafts';
import { jpegOfSize, pictureSavingAs } from '@/test-kit/disk-folder';
import { NodeApp } from '@/test-kit/node-app';
import { app, standIn } from '@/test-kit/with-stand-in';

import { receiptSizeFor } from '../shrink';

const open = (savedId) => app.openDraft(savedId);
const attach = (draft, bytes = jpegOfSize(1000)) =>
  app.attach(draft.expenseId, pictureSavingAs(bytes));
const draftReceipts = async () => (await findOpenDraft(app)).receipts;
const files = () => app.files();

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
        .prepare(
          `insert into ${table} (id, expense_id, position, file_name, width, height, size_bytes, send_tried)
          values ('x', ?, ?, 'x.jpg', 1, 1, ?, 0)`,
        )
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
  await app.signIn(app, 'colleague');
  await attach(await open());
  const kept = await files();
  const dropped = await open();
  await attach(dropped);
  // As a kill leaves it between the row's removal and the file's.
  for (const table of ['drafts', 'photos']) {
    app.sqlite.prepare(`delete from ${table} where expense_id = ?`).run(dropped.expenseId);
  }
  expect(await files()).toHaveLength(3);
  await app.start();
  expect(await files()).toEqual(kept);
  expect(kept).toHaveLength(2);
});

test('a sweep spares a photo whose row is about to be written', async () => {
  let sweeping;
  const read = async (name) => {
    sweeping = app.keeper.sweep();
    await new Promise((resolve) => setTimeout(resolve, 20));
    return app.ownDevice.folder.read(name);
  };
  await app.start({ folder: { ...app.ownDevice.folder, read } });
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
    await app.keeper.rotate(draft.expenseId, receipt.id);
    const [turned] = await draftReceipts();
    expect(readFileSync(join(app.root, 'receipts', receipt.fileName))).toEqual(original);
    await saveDraft(app, draft.expenseId, draft.form);
    expect(await files()).toEqual([turned.fileName]);
    expect((await app.expenses())[0].receipts).toEqual([turned]);
  });

  test('Cancel leaves it as it was', async () => {
    await app.keeper.detach(draft.expenseId, receipt.id);
    await attach(draft);
    await discardDraft(app, draft.expenseId);
    expect(await files()).toEqual([receipt.fileName]);
    expect((await app.expenses())[0].receipts).toEqual([receipt]);
  });

  test('Delete leaves no file', async () => {
    await attach(draft);
    await deleteExpense(app, draft.expenseId);
    expect([await app.expenses(), await files()]).toEqual([[], []]);
  });

  test('a receipt that the server may have is not rotated, and one that it has is not removed', async () => {
    const { expenseId } = draft;
    app.sqlite.exec('update draft_receipts set send_tried = 1');
    await expect(app.keeper.rotate(expenseId, receipt.id)).rejects.toThrow(/may already have/);
    app.sqlite.exec("update draft_receipts set remote_key = 'k'");
    await expect(app.keeper.detach(expenseId, receipt.id)).rejects.toThrow(/already has/);
  });

  test('a missing file is reported', async () => {
    rmSync(join(app.root, 'receipts', receipt.fileName));
    expect(await app.keeper.inspect(receipt)).toBe('missing');
    await expect(app.keeper.rotate(draft.expenseId, receipt.id)).rejects.toThrow(/missing/);
  });

  test('two quick turns both count, and Save just after them keeps the second', async () => {
    const [once, twice] = [jpegOfSize(600), jpegOfSize(700)];
    const turnOf = (bytes) => (bytes.equals(original) ? once : twice);
    await app.start({
      loadTurnedPicture: async (uri) => pictureSavingAs(turnOf(readFileSync(uri))),
    });
    await Promise.all([
      app.keeper.rotate(draft.expenseId, receipt.id),
      app.keeper.rotate(draft.expenseId, receipt.id),
      saveDraft(app, draft.expenseId, draft.form),
    ]);
    const [saved, ...others] = (await app.expenses())[0].receipts;
    expect([others, await files()]).toEqual([[], [saved.fileName]]);
    expect(readFileSync(join(app.root, 'receipts', saved.fileName))).toEqual(twice);
  });

  test('a turn that fails leaves its photo, and the next photo still turns', async () => {
    const [, second] = await attach(draft);
    writeFileSync(join(app.root, 'receipts', receipt.fileName), Buffer.alloc(receipt.sizeBytes));
    const turns = await Promise.allSettled(
      [receipt, second].map(({ id }) => app.keeper.rotate(draft.expenseId, id)),
    );
    expect(turns[0].reason.message).toMatch(/damaged/);
    const ids = (await draftReceipts()).map(({ id }) => id);
    expect(ids).toEqual([receipt.id, app.keeper.latestIdOf(second.id)]);
    expect(ids[1]).not.toBe(second.id);
  });
});

describe('after the database was cut to zero bytes', () => {
  let reopened, before;
  beforeEach(async () => {
    await app.saveExpense({ amount: '1' }, [jpegOfSize(10), jpegOfSize(20)]);
    before = await files();
    app.sqlite.close();
    truncateSync(join(app.root, 'expenses.db'));
    reopened = await NodeApp.signedIn({ serverUrl: standIn.url }, new NodeApp(app.root));
  });
  afterEach(() => reopened.sqlite.close());

  test('the photos outlive starts and uploads, and are listed as strays', async () => {
    await reopened.saveExpense({ amount: '2' }, [jpegOfSize(30)]);
    expect(await reopened.keeper.listStrays()).toEqual(before);
    await reopened.describe('Denver');
    expect(await reopened.upload()).toEqual({ kind: 'complete' });
    await reopened.start();
    expect([await files(), await reopened.keeper.listStrays()]).toEqual([before, before]);
  });

  test('only the strays that the user names are removed, and never a receipt', async () => {
    await reopened.saveExpense({ amount: '2' }, [jpegOfSize(30)]);
    const [{ receipts }] = await reopened.expenses();
    await reopened.keeper.removeStrays([before[0], receipts[0].fileName]);
    expect(await files()).toEqual([before[1], receipts[0].fileName].sort());
  });
});
