import { device } from '@/test-kit/phone/device';

import { connectToSqlite, MOST_KEPT_STATEMENTS } from '../sqlite';

test('a statement is prepared once, runs with each call’s values, and only so many are kept', async () => {
  const { query } = await connectToSqlite();
  expect(await query('select ?', ['first'])).toEqual([['first']]);
  const [prepared] = device.openStatements;

  for (let count = 0; count < 2 * MOST_KEPT_STATEMENTS; count++) {
    expect(await query(`select ${count}`, [])).toEqual([[count]]);
    expect(await query('select ?', ['again'])).toEqual([['again']]);
  }
  expect(device.openStatements.size).toBe(MOST_KEPT_STATEMENTS);
  expect(device.openStatements.has(prepared)).toBe(true);
});

test('two calls at once do not share a statement, and one that fails is not kept', async () => {
  const { query, execute } = await connectToSqlite();
  await execute('create table once (name text unique)');
  const insert = (name) => query('insert into once values (?) returning name', [name]);
  await insert('a');
  expect(await Promise.all([insert('b'), insert('c')])).toEqual([[['b']], [['c']]]);
  expect(device.openStatements.size).toBe(1);

  await expect(insert('a')).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_UNIQUE' });
  expect(device.openStatements.size).toBe(0);
  expect(await insert('d')).toEqual([['d']]);
});
