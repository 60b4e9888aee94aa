import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { logEvent, logFault, readLog } from '@/libs/log';
import { explainFailure } from '@/libs/rules/refusal';
import { add, app, standIn, until } from '@/test-kit/with-stand-in';

import { signIn } from '../session';
import { createUploadStorage } from '../upload/storage';

const contentOf = (fileName) => readFileSync(join(app.root, fileName), 'latin1');

test('a TypeError is logged with its stage, and not blamed on storage', async () => {
  await add();
  await app.describe('Denver');
  const markDocument = async () => {
    throw new TypeError('undefined is not a function');
  };
  const { message } = await app.upload({ storage: { ...createUploadStorage(app), markDocument } });
  expect(message).toMatch(/Something went wrong in the app/);
  expect(message).not.toMatch(/storage|space/);
  expect(readLog()).toContain('upload.device: TypeError: undefined is not a function');
});

test.each([
  [new Error('database or disk is full'), /storage is full/],
  [new Error('Failed query', { cause: new Error('ENOSPC: write') }), /storage is full/],
  [new Error('database disk image is malformed'), /damaged/],
  [new Error('file is not a database'), /damaged/],
  [new URIError('URI malformed'), /went wrong in the app/],
  [new Error('params: no space on the train', { cause: new TypeError() }), /went wrong in the app/],
])('%s gets the advice %s', (error, advice) => {
  expect(explainFailure(error, 'It was not saved.')).toMatch(advice);
});

test('a trip full of failures leaves stages and causes in the log, and nothing private anywhere', async () => {
  const [note, description, password] = ['private-note', 'private-trip', 'private-password'];
  const secrets = new RegExp(`private-|4321[.,]?87|${app.token}`);
  const credentials = { serverUrl: standIn.url, username: 'demo', password };
  await expect(signIn(app, credentials)).rejects.toThrow(/refused/);
  await app.describe(description);
  const ids = [];
  for (let count = 0; count < 4; count++) ids.push(await add(1, { amount: '4321.87', note }));

  const reason = `${description}: ${note} for 4321.87 is refused`;
  standIn.faults.add({ call: 'report', effect: 'refuse', reason });
  standIn.faults.add({ id: ids[0], effect: 'refuse', reason });
  standIn.faults.add({ id: ids[1], effect: 'reset' });
  standIn.faults.add({ id: ids[2], call: 'receipt', effect: 'refuse', status: 413, reason });
  await app.upload();
  // Drizzle's error quotes the statement's values, and a parser's quotes its input.
  app.sqlite.exec(`create trigger refuse before update of trip_description on reports
    begin select raise(abort, 'disk I/O error'); end`);
  await app.describe(`${description}!`).catch((error) => logFault('report.describe', error));
  app.sqlite.exec(`drop trigger refuse; update accounts set defaults = '${note}'`);
  await app.upload();
  app.sqlite.exec("update accounts set defaults = '{}'");
  expect(await app.upload()).toEqual({ kind: 'complete' });

  await until(() => contentOf('log.txt').includes('upload.end: complete'));
  for (const line of [
    'session.signIn: refused 401',
    'upload.end: reportFailed refused 422',
    'report.describe: SqliteError: disk I/O error',
    'database.defaults: SyntaxError',
    'upload.expense: refused 422',
    'ap.call: Error: read ECONNRESET',
    'upload.expense: unavailable',
    'upload.receipt: refused 413',
  ]) {
    expect(readLog()).toContain(line);
  }
  for (const file of ['log.txt', 'expenses.db', 'expenses.db-journal']) {
    expect(secrets.exec(contentOf(file))?.[0]).toBeUndefined();
  }
});

test('the log outlives a restart, and keeps its last 200 lines', async () => {
  const write = jest.fn(app.ownDevice.logFile.write);
  await app.start({ logFile: { ...app.ownDevice.logFile, write } });
  for (let count = 1; count <= 250; count++) logEvent('stage', `line\n${count}`);
  await until(() => write.mock.lastCall?.[0].endsWith('line 250'));
  expect(write).toHaveBeenCalledTimes(1);
  await app.start();
  const lines = readLog().split('\n');
  expect([lines.length, lines[0]]).toEqual([200, expect.stringMatching(/stage: line 51$/)]);
});
