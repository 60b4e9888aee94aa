import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import BetterSqlite from 'better-sqlite3';

import { findClass, findCurrentVersion, findSoleClasses, listElements } from '@/db/lists';
import { readLog } from '@/libs/log';

import { CLASSES, classNamed, JOBS, numbered, startRig, storedFile, until } from './list-rig';

const PAGE_BYTES = 4096;
const FILLINGS = {
  zeroes: () => Buffer.alloc(PAGE_BYTES),
  garbage: (page) =>
    createHash('shake256', { outputLength: PAGE_BYTES }).update(`${page}`).digest(),
};

function pagesOf(file, tables) {
  const sqlite = new BetterSqlite(file);
  const pages = sqlite
    .prepare('select pageno from dbstat join sqlite_schema using (name) where tbl_name glob ?')
    .pluck()
    .all(tables);
  sqlite.close();
  return pages;
}

function spoiltCopy(file, page, filling = 'zeroes') {
  const bytes = readFileSync(file);
  FILLINGS[filling](page).copy(bytes, (page - 1) * PAGE_BYTES);
  const copy = storedFile();
  writeFileSync(copy, bytes);
  return copy;
}

const userRows = ({ sqlite }) =>
  ['accounts', 'reports', 'expenses', 'receipts', 'drafts'].map((table) =>
    sqlite.prepare(`select * from ${table} order by 1`).all(),
  );

async function presentFile() {
  const rig = await startRig();
  await rig.load(JOBS, numbered(600));
  return rig.sqlite.name;
}

describe.each([
  ['1.0.0', async () => storedFile()],
  ['this release', presentFile],
])('in a file of %s', (_release, makeFile) => {
  test.each(['zeroes', 'garbage'])('any list page of %s is survived', async (filling) => {
    const file = await makeFile();
    const pages = pagesOf(file, 'list_*');
    const rows = userRows(await startRig());
    expect(pages.length).toBeGreaterThan(6);

    for (const page of pages) {
      const rig = await startRig({ file: spoiltCopy(file, page, filling) });
      // Reading and replacing every list meets every page.
      for (const accountId of [1, 2]) {
        rig.session.accountId = accountId;
        await rig.read(findSoleClasses);
        await rig.read(listElements);
        for (const list of [CLASSES, JOBS, 'cards', 'customers', 'lookups/CC', 'lookups/ENT']) {
          await rig.search(list, '1');
          expect(await rig.load(list, [classNamed('new', { code: 'new', label: 'New' })])).toBe(
            'changed',
          );
          expect(await rig.search(list, 'new')).toEqual(['new']);
        }
      }
      expect(userRows(rig)).toEqual(rows);
      expect([page, rig.sqlite.pragma('integrity_check', { simple: true })]).toEqual([page, 'ok']);
      expect(rig.onListsRebuilt.mock.calls.length).toBeLessThan(2);
    }
  });
});

test.each([
  ['is not JSON', '{"id":', (rig) => rig.read(listElements), []],
  ['is not a class', '{"id":1}', (rig) => rig.read(findClass, 'taxi'), undefined],
])('a stored class that %s has the lists rebuilt', async (_name, json, read, result) => {
  const rig = await startRig();
  rig.sqlite.prepare("update list_values set expense_class = ? where code = 'taxi'").run(json);
  expect(await read(rig)).toEqual(result);
  expect(rig.onListsRebuilt).toHaveBeenCalledTimes(1);
  expect(readLog().split('\n').at(-1)).toContain('database.listsRebuilt');
  expect(await rig.read(findCurrentVersion, 'cards')).toBeUndefined();
});

test('a write that meets the damage is done once', async () => {
  const rig = await startRig();
  rig.sqlite.exec("create table marks (mark); update list_values set expense_class = '?'");
  await rig.database.write(async (tx) => {
    await tx.run('insert into marks values (1)');
    await findClass(tx, 1, 'taxi');
  });
  expect([rig.countOf('marks'), rig.countOf('list_values')]).toEqual([1, 0]);
});

test('a 304 for a list that was lost meanwhile has it downloaded again', async () => {
  const rig = await startRig();
  const whole = (response) => response.writeHead(200, { ETag: '"a"' }).end('[{"code":1}]');
  await rig.load(JOBS, whole);
  let pending;
  const outcome = rig.load(JOBS, (response) => (pending = response));
  await until(() => pending);

  rig.sqlite.exec("update list_values set expense_class = '?'");
  await rig.read(findClass, 'taxi');
  rig.replies[JOBS] = whole;
  pending.writeHead(304).end();
  expect(await outcome).toBe('changed');
  expect(await rig.search(JOBS)).toEqual(['1']);
});

test.each([
  ['alone', (file) => file],
  ['with the lists', (file) => spoiltCopy(file, pagesOf(file, 'list_values')[0])],
])('damage to the expenses %s is an error, and changes nothing', async (_name, spoilMore) => {
  const sound = await presentFile();
  const file = spoiltCopy(spoilMore(sound), pagesOf(sound, 'expenses')[0]);
  const before = readFileSync(file);
  const rig = await startRig({ file });
  const everyRow =
    'select * from expenses not indexed union all select * from expenses order by id';
  await expect(rig.database.write((tx) => tx.all(everyRow))).rejects.toMatchObject({
    cause: { code: 'SQLITE_CORRUPT' },
  });
  expect(rig.onListsRebuilt).not.toHaveBeenCalled();
  expect(readFileSync(file).equals(before)).toBe(true);
});

test("another query's bad JSON costs no list", async () => {
  const rig = await startRig();
  await expect(rig.database.read((tx) => tx.all("select json('?')"))).rejects.toBeDefined();
  expect(rig.onListsRebuilt).not.toHaveBeenCalled();
});

test.each([
  ['disk I/O error', true],
  ['cannot rollback - no transaction is active', false],
])('a rollback that fails with %j is logged: %j', async (message, isLogged) => {
  const wrap = (connection) => ({
    ...connection,
    async execute(script) {
      await connection.execute(script);
      if (script === 'rollback') throw new Error(message);
    },
  });
  const rig = await startRig({ wrap });
  await expect(rig.database.write(() => Promise.reject(new Error('Own')))).rejects.toThrow('Own');
  expect(readLog().includes(message)).toBe(isLogged);
});
