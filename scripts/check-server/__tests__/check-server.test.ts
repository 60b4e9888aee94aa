import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:https';
import { join } from 'node:path';

import { getRequestListener } from '@hono/node-server';
import sharp from 'sharp';

import { centsToDecimal } from '@/libs/rules/money';
import { makeCertificate } from '@/scripts/certificate';
import { HABIT_VARIABLES } from '@/stand-in/habits';
import { createRoutes } from '@/stand-in/routes';
import { startStandIn } from '@/stand-in/server';
import { scratchFolder } from '@/test-kit/disk-folder';

import { checkServer } from '../check-server';

const PASSWORD = 'corr"ect horse/βattery 9';

let standIn;
beforeEach(async () => {
  standIn = await startStandIn({ folder: scratchFolder() });
  standIn.company.users[0].password = PASSWORD;
});
afterEach(() => standIn.close());

async function check(changes = {}, patience = undefined) {
  const lines = [];
  const request = { serverUrl: standIn.url, username: 'demo', password: PASSWORD, mayWrite: true };
  const findings = await checkServer(
    { ...request, ...changes },
    (line) => lines.push(line),
    patience,
  );
  const at = (wanted) => findings.filter(({ level }) => level === wanted).map(({ check }) => check);
  return { output: lines.join('\n'), failed: at('failed'), warnings: at('warning') };
}
const read = (changes) => check({ mayWrite: false, ...changes });
const reply = (fault) => standIn.faults.add({ effect: 'reply', times: 99, ...fault });

/** The line that the output has for the first document, if the server holds what it should. */
function heldInFirstDocument() {
  const { expenses, receipts } = standIn.ledger;
  const cents = expenses.reduce((sum, { amount }) => sum + Math.round(amount * 100), 0);
  return `Document ER-1001: ${expenses.length} expenses, ${centsToDecimal(cents)} in all, ${receipts.length} photos`;
}

describe('a server that keeps the rules', () => {
  test('passes, and holds exactly what the check says', async () => {
    standIn.answersWithOwnIds = true;
    const { output, failed, warnings } = await check();
    expect([failed, warnings]).toEqual([[], ['HTTPS']]);
    expect(output).toContain(heldInFirstDocument());
    expect(output).toContain('Document ER-1002: empty');

    const { ledger } = standIn;
    expect(ledger.documents.map((each) => each.tripDescription.slice(0, 16))).toEqual(
      Array(2).fill('TEST, do not pay'),
    );
    expect(new Set(ledger.expenses.map(({ type }) => type)).size).toBe(5);
    const largest = ledger.receipts
      .map((each) => ledger.readPhoto(each))
      .find(({ length }) => length === 2_000_000);
    expect((await sharp(largest).raw().toBuffer({ resolveWithObject: true })).info.height).toBe(
      1600,
    );
  });

  test('passes with warnings when it does only what the spec says', async () => {
    Object.assign(standIn, {
      ignoresIdempotencyKey: true,
      sendsEtags: false,
      answersExpensesWith204: true,
    });
    Object.assign(standIn.company, { baseCurrency: undefined, cards: [], customers: [] });
    const { output, failed, warnings } = await check();
    expect(failed).toEqual([]);
    expect(warnings).toEqual([
      ...['HTTPS', 'Base currency', 'Unchanged lists'],
      ...['Idempotency-Key, receipt', 'Idempotency-Key, report', 'Stored only once'],
    ]);
    expect(output).toContain(heldInFirstDocument());
    expect(standIn.ledger.documents).toHaveLength(2);
  });

  test('is waited for when it limits the rate', async () => {
    reply({ call: 'expense', times: 1, status: 429, headers: { 'Retry-After': '0' } });
    expect((await check()).failed).toEqual([]);
  });

  test('gets the class and the currency that were asked for', async () => {
    standIn.company.baseCurrency = undefined;
    await check({ classId: 'taxi', currency: 'CHF' });
    expect(standIn.ledger.expenses[0]).toMatchObject({ classId: 'taxi', currency: 'CHF' });
  });
});

test('without --write, only logins and lists are called, even where any token is taken', async () => {
  standIn.takesBadTokens = true;
  const { output } = await read();
  expect(new Set(standIn.calls.map(({ call }) => call))).toEqual(new Set(['login', 'list']));
  expect(output).toContain('Nothing was written');
});

describe('a server that breaks a rule', () => {
  const [REPEAT, STALE, RACE, OTHER] = [
    ...['Repeated id', 'Stored id, class since dropped'],
    ...['Same id at the same moment', 'Same id for another document'],
  ];
  const BAD_TOKEN = ['lists', 'report', 'expense', 'receipt'].map((each) => `Bad token, ${each}`);
  const CAUGHT_BY = [
    [['acknowledgesWithoutStoring'], ['Receipt', STALE, OTHER]],
    [['storesRepeats'], [STALE, OTHER]],
    [
      ['storesRepeats', 'answersWithOwnIds'],
      [REPEAT, STALE, RACE, OTHER],
    ],
    [['racesOnRepeats', 'answersWithOwnIds'], [RACE]],
    [['keysIdsByDocument'], [OTHER]],
    [['answersRepeatsWith409'], [REPEAT, OTHER]],
    [['answersRepeatsWith422'], [REPEAT, STALE, RACE, OTHER]],
    [['judgesBeforeLookingUp'], [STALE, OTHER]],
    [['remembersRefusals'], ['Refused id, corrected']],
    [['refusesLateReceipts'], ['Late receipts, side by side']],
    [['refusesLargeReceipts'], ['2 MB receipt']],
    [['takesBadTokens'], BAD_TOKEN],
    [['redirectsBadTokens'], BAD_TOKEN],
    [['changesUserIds'], ['Stable userId']],
  ];

  test.each(CAUGHT_BY)('%j fails %j', async (habits, checks) => {
    for (const habit of habits) standIn[habit] = true;
    expect((await check()).failed).toEqual(checks);
  });

  test('every habit but the harmless ones is in that table', () => {
    const caught = CAUGHT_BY.map(([[habit]]) => habit);
    expect(Object.keys(HABIT_VARIABLES).filter((habit) => !caught.includes(habit))).toEqual([
      ...['ignoresIdempotencyKey', 'answersExpensesWith204', 'answersWithOwnIds'],
    ]);
  });

  test('a race that no reply shows is not called proved, and the count gives it away', async () => {
    standIn.racesOnRepeats = true;
    const { output, warnings } = await check();
    expect(warnings).toContain('Stored only once');
    expect(output).toContain('Document ER-1001: 7 expenses');
    expect(standIn.ledger.expenses.length).toBeGreaterThan(7);
  });

  test('one that answers 202 fails, and what it may hold is counted', async () => {
    reply({ call: 'expense', status: 202 });
    const { output, failed } = await check();
    expect(failed).toEqual(['Expense']);
    expect(output).toMatch(/1 more thing got no clear answer[^]*did not run/);
  });
});

describe('lists', () => {
  test.each([
    [{ body: { items: [] } }, 'wrapped in an object'],
    [{ body: { items: [], nextPage: 2 } }, 'one page of several'],
    [{ body: [], headers: { 'X-Total-Count': '40' } }, 'one page of several'],
    [{ body: '[{"id":1,]' }, 'not a JSON array'],
    [{ status: 500, body: { message: 'no such table' } }, 'status 500, “no such table”'],
    [{ status: 301, headers: { Location: '/cards/?ticket=1' } }, 'a redirect (301) to /cards/\n'],
    [{ effect: 'flood' }, 'over 20 MB'],
  ])('%j fails: %s', async (fault, words) => {
    reply({ id: '/cards', ...fault });
    const { output, failed } = await read();
    expect(failed).toEqual(['GET /cards']);
    expect(output).toContain(words);
  });

  test('every item is read, to the last of a long list', async () => {
    const { company } = standIn;
    company.customers = Array.from({ length: 5000 }, (_, id) => ({ id, name: `Customer ${id}` }));
    company.customers.push({ id: 7, name: 'Again' }, { id: 'last' });
    Object.assign(company.classes[0], { requiresReceipt: 'Y', variableElements: ['ENT'] });
    company.classes[7].rate = '0,50';
    company.lookups.JOB = [];
    const { output, failed, warnings } = await read();
    expect(failed).toEqual(['Items of /customers']);
    expect(warnings).toContain('GET /lookups/JOB');
    for (const words of [
      '1 of 5002 cannot be read: #5002 (name)',
      'code that came before: 7',
      'cannot be read: #1 (requiresReceipt), #8 (rate)',
      'without a rate: mileage',
      'lacks: meals',
    ]) {
      expect(output).toContain(words);
    }
  });
});

describe('signing in', () => {
  test('a wrong password is tried once', async () => {
    const { output, failed } = await check({ password: 'mistyped' });
    expect(failed).toEqual(['Sign-in']);
    expect(output).toContain('Check AP_USERNAME and AP_PASSWORD');
    expect(standIn.calls).toHaveLength(1);
  });

  test.each([
    [{ effect: 'proxyPage' }, 'with a web page'],
    [{ status: 404 }, 'with any path such as /api/v1'],
    [{ status: 307, headers: { Location: '/portal/sign-in' } }, 'a redirect (307)'],
    [{ effect: 'reset' }, 'the connection broke off'],
  ])('%j says: %s', async (fault, words) => {
    reply(fault);
    expect((await check()).output).toContain(words);
  });

  test('a server that is silent, down, or not on HTTPS is named as such', async () => {
    const asHttps = await check({ serverUrl: standIn.url.replace('http', 'https') });
    expect(asHttps.output).toContain('does not speak HTTPS');
    reply({ effect: 'timeOut' });
    expect((await check({}, { baseMs: 50, slowestBitsPerSecond: 1 })).output).toContain(
      'no reply came in time',
    );
    await standIn.close();
    expect((await check()).output).toContain('nothing listens at this address');
  });
});

describe('what a server says', () => {
  test.each([
    ['as it is', `no user has ${PASSWORD}!`],
    ['as JSON', `bad body ${JSON.stringify({ password: PASSWORD })}`],
    ['in a URL', `bad password=${encodeURIComponent(PASSWORD)}`],
    ['where the quote is cut', `${'x'.repeat(195)}${PASSWORD}`],
  ])('never shows the password, echoed %s', async (_, reason) => {
    reply({ status: 401, body: { reason } });
    const { output } = await check();
    expect(output).toContain('[hidden]');
    expect(output).not.toMatch(/corr|horse|attery/);
  });

  test('never shows a token, whole or cut short, or from a reply that cannot be read', async () => {
    const token = 'zq81-kkw0-7hhx-p2vv';
    reply({ call: 'login', times: 2, body: { userId: 1, token } });
    reply({ call: 'list', status: 500, body: { message: `${token} or ${token.slice(0, 10)}` } });
    expect((await check()).output).toContain('“[hidden] or [hidden]”');
    reply({ call: 'login', body: { message: token } });
    expect((await check()).output).not.toContain('zq81');
  });

  test('puts no control character on the terminal', async () => {
    const noise = 'a\u001b[2J\u009b\r\u202e\u0007\npassed';
    standIn.company.cards = Array(2).fill({ id: noise, label: noise });
    reply({ call: 'report', body: { serverDocId: noise } });
    reply({ call: 'expense', status: 422, body: { reason: noise } });
    const { output } = await check();
    expect(output.match(/a \[2J passed/g)).toHaveLength(3);
    expect(output.replaceAll('\n', '')).not.toMatch(/\p{C}/u);
  });
});

describe('the command', () => {
  const run = (args, variables) =>
    new Promise((resolve) => {
      const env = {
        PATH: process.env.PATH,
        AP_USERNAME: 'demo',
        AP_PASSWORD: PASSWORD,
        ...variables,
      };
      const command = ['--import', 'tsx', 'scripts/check-server/main.ts', ...args];
      execFile(process.execPath, command, { env }, (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, output: stdout + stderr }),
      );
    });

  test('takes a URL as people type it, and exits with 0', async () => {
    const { code, output } = await run([` 127.0.0.1:${standIn.port}/`, '--write']);
    expect([code, standIn.ledger.documents.length]).toEqual([0, 2]);
    expect(output).toMatch(/\d+ passed, 2 warnings, 0 failed\.\n$/);
  });

  test('exits with 2, and calls nothing, without credentials', async () => {
    const { code, output } = await run([standIn.url], { AP_PASSWORD: '' });
    expect([code, standIn.calls]).toEqual([2, []]);
    expect(output).toMatch(/^Set AP_USERNAME and AP_PASSWORD[^]*--write/);
  });

  test('fails an untrusted certificate, and warns when told to trust it', async () => {
    const folder = scratchFolder();
    const certificate = makeCertificate(folder);
    const server = createServer(
      { key: readFileSync(join(folder, 'key.pem')), cert: readFileSync(certificate) },
      getRequestListener(createRoutes(standIn).fetch, { overrideGlobalObjects: false }),
    ).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const url = `https://127.0.0.1:${server.address().port}`;
    const untrusted = await run([url]);
    const trusted = await run([url], { NODE_EXTRA_CA_CERTS: certificate });
    server.close().closeAllConnections();

    expect(untrusted).toEqual({
      code: 1,
      output: expect.stringContaining('certificate is not trusted'),
    });
    expect(trusted).toEqual({
      code: 0,
      output: expect.stringContaining('warning  HTTPS: not proved'),
    });
  });
});
