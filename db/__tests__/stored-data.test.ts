import { cpSync } from 'node:fs';
import { join } from 'node:path';

import BetterSqlite from 'better-sqlite3';
import sharp from 'sharp';

import { startStandIn } from '@/stand-in/server';
import { scratchFolder } from '@/test-kit/disk-folder';
import { NodeApp } from '@/test-kit/node-app';
import { connectionTo, readMigrations } from '@/test-kit/sqlite';

import { readAccount } from '../accounts';
import { openDatabase } from '../database';
import { findDraft } from '../drafts';
import { findListValue } from '../lists';

const [DEMO, COLLEAGUE] = [1, 2];

function copyOf(release) {
  const copy = scratchFolder();
  cpSync(join('db/__tests__/stored', release), copy, { recursive: true });
  return { device: join(copy, 'device'), server: join(copy, 'server') };
}

describe('what 1.0.0 stored', () => {
  let app, copy;
  beforeEach(async () => {
    copy = copyOf('1.0.0');
    app = new NodeApp(copy.device);
    await app.start();
    app.accountId = DEMO;
  });

  test('opens whole', async () => {
    expect(await app.report()).toMatchObject({
      tripDescription: 'Denver site visit',
      serverDocId: 'ER-1001',
      status: 'partiallyUploaded',
    });
    const expenses = await app.expenses();
    const coded = { date: '2027-01-04', currency: 'USD', glValues: { ENT: '01', CC: '400' } };
    expect(expenses).toMatchObject([
      { ...coded, note: 'receipt to go', amountCents: 2000, serverCopy: 'stored' },
      { ...coded, cardId: 'card-1', amountCents: 3000, uploadError: 'period is closed' },
      { ...coded, quantity: '13', rate: '0.725', amountCents: 943, serverCopy: 'maybe' },
      { ...coded, customerId: 'cust-2', amountCents: 165984, serverCopy: 'none' },
    ]);
    expect(expenses[0].receipts.filter(({ remoteKey }) => remoteKey)).toHaveLength(1);
    expect((await app.write(readAccount)).defaults).toEqual({
      cardId: 'card-1',
      customerId: 'cust-2',
      glValues: { CC: '400' },
    });
    const listed = await app.write((tx, id) => findListValue(tx, id, 'lookups/CC', '400'));
    expect(listed.label).toBe('Field service');

    const draft = await app.write((tx) => findDraft(tx, COLLEAGUE));
    expect(draft.form).toMatchObject({ amount: '1,6', note: 'Zürich 🧾' });
    const receipts = [...draft.receipts, ...expenses.flatMap((expense) => expense.receipts)];
    expect(receipts).toHaveLength(4);
    for (const { fileName, sizeBytes } of receipts) {
      expect(await sharp(await app.folder.read(fileName)).metadata()).toMatchObject({
        size: sizeBytes,
      });
    }
  });

  test('finishes its upload into the same document', async () => {
    const standIn = await startStandIn({ folder: copy.server });
    standIn.sessions.set('token', { userId: 'u-100', expiresAt: Infinity });
    const ending = await app
      .upload({ serverUrl: standIn.url, token: 'token' })
      .finally(standIn.close);
    expect(ending).toEqual({ kind: 'complete' });
    const { documents, expenses, receipts } = standIn.ledger;
    expect(expenses.map(({ amount }) => amount)).toEqual([
      '10.00',
      '20.00',
      '30.00',
      '9.43',
      '1659.84',
    ]);
    expect([documents.length, receipts.length]).toEqual([1, 3]);
  });
});

describe('a later migration', () => {
  let sqlite;
  const migrate = (script) => openDatabase(connectionTo(sqlite), [...readMigrations(), script]);
  const receiptCount = () => sqlite.prepare('select count(*) from receipts').pluck().get();
  beforeEach(() => (sqlite = new BetterSqlite(join(copyOf('1.0.0').device, 'expenses.db'))));

  test('that fails changes nothing', async () => {
    await expect(migrate('delete from receipts; nonsense')).rejects.toMatchObject({
      code: 'SQLITE_ERROR',
    });
    expect(receiptCount()).toBe(3);
  });

  test('that rebuilds the expenses keeps their receipts', async () => {
    await migrate(`create table rebuilt as select * from expenses;
      drop table expenses; alter table rebuilt rename to expenses`);
    expect(receiptCount()).toBe(3);
  });
});
