import { createApClient } from '@/libs/ap/client';
import { jpegOfSize, scratchFolder } from '@/test-kit/disk-folder';
import { app, standIn } from '@/test-kit/with-stand-in';

import { startStandIn } from '../server';

const post = (path, body, token = app.token) =>
  fetch(standIn.url + path, {
    method: 'POST',
    body: JSON.stringify(body),
    headers: { Authorization: `Bearer ${token}` },
  });

test('what it accepted survives a restart', async () => {
  const folder = scratchFolder();
  const first = await startStandIn({ folder });
  await app.signIn({ serverUrl: first.url });
  const photo = jpegOfSize(100);
  await app.saveExpense({ amount: '45' }, [photo]);
  await app.describe('Denver');
  await app.upload();
  await first.close();

  const second = await startStandIn({ folder });
  const page = await (await fetch(`${second.url}/received`)).text();
  const served = await (await fetch(`${second.url}/received/photo-1`)).arrayBuffer();
  await second.close();
  expect(page).toMatch(/ER-1001: Denver[^]*45\.00 USD/);
  expect(Buffer.from(served)).toEqual(photo);
});

test('it checks the token, the owner and the schema', async () => {
  expect((await post('/expense-reports', { tripDescription: 'x' }, 'wrong')).status).toBe(401);
  expect((await post('/expense-reports', { tripDescription: '' })).status).toBe(422);
  expect((await post('/expense-reports', { tripDescription: 'x' })).status).toBe(201);
  expect((await post('/expense-reports/ER-1001/expenses', { amount: 45 })).status).toBe(422);
  await app.signIn(app, 'colleague');
  expect((await post('/expense-reports/ER-1001/expenses', {})).status).toBe(404);
});

test('it can ignore the Idempotency-Key header', async () => {
  const send = async () => (await createApClient(app).sendReport('same key', 'Denver')).value;
  expect([await send(), await send()]).toEqual(['ER-1001', 'ER-1001']);
  standIn.ignoresIdempotencyKey = true;
  expect(await send()).toBe('ER-1002');
});

test('faults can be set and cleared over HTTP', async () => {
  expect((await post('/faults', { effect: 'explode' })).status).toBe(400);
  await post('/faults', { call: 'list', effect: 'refuse', status: 401, times: 5 });
  expect(await app.refresh('cards')).toBe('signInNeeded');
  await fetch(`${standIn.url}/faults`, { method: 'DELETE' });
  expect(await app.refresh('cards')).toBe('changed');
});
