import { setTimeout as sleep } from 'node:timers/promises';

import { describeFailure } from '@/libs/rules/failure';
import { startStandIn } from '@/stand-in/server';

import { jpegOfSize, scratchFolder } from '../disk-folder';
import { BODY_LIMIT_BYTES, startNginx } from '../nginx';
import { NodeApp } from '../node-app';

let standIn, nginx, app;

beforeEach(async () => {
  standIn = await startStandIn({ folder: scratchFolder() });
  nginx = await startNginx(standIn.port, process.env.PROXY_CERTIFICATE_FOLDER);
  app = await NodeApp.signedIn({ serverUrl: nginx.url });
  await app.describe('Denver site visit');
});

afterEach(() => Promise.all([nginx?.stop(), standIn.close()]));

const storedAmounts = () => standIn.ledger.expenses.map(({ amount }) => amount);
const storedPhotosOf = (id) =>
  standIn.ledger.receipts
    .filter(({ expenseId }) => expenseId === id)
    .map((receipt) => standIn.ledger.readPhoto(receipt).toString('base64'));
const asText = (...photos) => photos.map((photo) => photo.toString('base64'));

/** nginx logs a call just after it has answered. */
async function proxiedCalls(pathEnd) {
  await sleep(200);
  return nginx.calls().filter(({ path }) => path.endsWith(pathEnd));
}

async function replacePhoto(expenseId, receipt, photo) {
  await app.openDraft(expenseId);
  await app.keeper.detach(expenseId, receipt.id);
  await app.saveExpense({}, [photo], expenseId);
}

test('a whole report arrives byte for byte, and the device is wiped', async () => {
  const photos = [jpegOfSize(400_000), jpegOfSize(300_000), jpegOfSize(200_000)];
  const first = await app.saveExpense({ amount: '45', note: 'Zürich 🧾' }, photos.slice(0, 2));
  const second = await app.saveExpense({ amount: '1659.84' }, photos.slice(2));
  await app.upload();

  expect(standIn.ledger.documents).toMatchObject([{ tripDescription: 'Denver site visit' }]);
  expect(standIn.ledger.expenses).toMatchObject([
    { amount: '45.00', note: 'Zürich 🧾' },
    { amount: '1659.84' },
  ]);
  expect(storedPhotosOf(first)).toEqual(asText(...photos.slice(0, 2)));
  expect(storedPhotosOf(second)).toEqual(asText(photos[2]));
  expect(await app.expenses()).toEqual([]);
});

test('a gzipped list is read to its end', async () => {
  const { classes } = standIn.company;
  const supplies = classes.find(({ id }) => id === 'supplies');
  for (let n = 1; n <= 2_000; n++) classes.push({ ...supplies, id: `class-${n}`, name: `${n}` });
  await app.refresh('expense-classes');

  const sent = (await proxiedCalls('/expense-classes')).findLast(({ status }) => status === 200);
  expect(sent.encoding).toBe('gzip');
  expect(sent.bodyBytes).toBeLessThan(JSON.stringify(classes).length / 5);
  await app.saveExpense({ amount: '45', classId: 'class-2000' });
  await app.upload();
  expect(standIn.ledger.expenses).toMatchObject([{ classId: 'class-2000' }]);
});

test('a photo over the body limit fails its expense alone, until it is replaced', async () => {
  const [fitting, tooLarge, retaken] = [1_000, 3 * BODY_LIMIT_BYTES, 2_000].map(jpegOfSize);
  const id = await app.saveExpense({ amount: '45' }, [fitting, tooLarge]);
  await app.saveExpense({ amount: '12' }, [jpegOfSize(1_000)]);
  await app.upload();

  const statuses = (await proxiedCalls(`${id}/receipts`)).map(({ status }) => status);
  expect(statuses).toEqual([201, 413]);
  const [failed, ...others] = await app.expenses();
  expect(others).toEqual([]);
  expect(failed).toMatchObject({
    id,
    uploadStatus: 'failed',
    serverCopy: 'stored',
    receipts: [{ remoteKey: expect.any(String) }, { remoteKey: null }],
  });
  expect(describeFailure(failed.failure)).toBe(
    'Receipt 2: it is too large for the server (status 413)',
  );
  expect(tooLarge.equals(await app.device.folder.read(failed.receipts[1].fileName))).toBe(true);

  await replacePhoto(id, failed.receipts[1], retaken);
  await app.upload();
  expect(storedAmounts()).toEqual(['45.00', '12.00']);
  expect(storedPhotosOf(id)).toEqual(asText(fitting, retaken));
  expect(await app.expenses()).toEqual([]);
});

test('a proxy timeout after storing locks the expense, and a retry stores it once', async () => {
  const photo = jpegOfSize(1_000);
  const id = await app.saveExpense({ amount: '45' }, [photo]);
  standIn.faults.add({ call: 'expense', effect: 'timeOut', afterStoring: true });
  await app.upload();

  expect(await proxiedCalls('/expenses')).toMatchObject([{ status: 504 }]);
  expect(storedAmounts()).toEqual(['45.00']);
  const left = await app.expenses();
  expect(left).toMatchObject([{ id, uploadStatus: 'failed', serverCopy: 'maybe' }]);
  expect(describeFailure(left[0].failure)).toBe('server unavailable');

  await app.upload();
  expect(await proxiedCalls('/expenses')).toMatchObject([{ status: 504 }, { status: 201 }]);
  expect(storedAmounts()).toEqual(['45.00']);
  expect(storedPhotosOf(id)).toEqual(asText(photo));
  expect(await app.expenses()).toEqual([]);
});

test('the server’s own words pass through the proxy', async () => {
  await app.saveExpense({ amount: '45' });
  standIn.faults.add({ call: 'expense', effect: 'refuse', reason: 'période clôturée' });
  await app.upload();
  const [{ failure, serverCopy }] = await app.expenses();
  expect([describeFailure(failure), serverCopy]).toEqual(['période clôturée', 'none']);
});

test('when the server behind the proxy goes down, the rest stay editable', async () => {
  for (const amount of ['1', '2', '3']) await app.saveExpense({ amount });
  standIn.faults.add({ call: 'expense', effect: 'goDown' });
  const { kind, failure } = await app.upload();
  expect([kind, failure.status, describeFailure(failure)]).toEqual([
    'serverGone',
    502,
    'server unavailable',
  ]);
  expect((await app.expenses()).map(({ serverCopy }) => serverCopy)).toEqual([
    'maybe',
    'none',
    'none',
  ]);
});
