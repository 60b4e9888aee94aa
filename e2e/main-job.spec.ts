import { createHash } from 'node:crypto';

import sharp from 'sharp';

import { expect, test } from './support/fixtures';

test.use({ hasScanner: true, serviceWorkers: 'allow' });

test('the whole job runs against one host, with no console error', async ({
  newApp: app,
  page,
  context,
  standIn,
}) => {
  const origins = new Set();
  const errors = [];
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  await app.start();
  await app.setDefaults({ ENT: 'Canada', CC: 'Sales' });
  await app.addExpense({ amount: '45', picks: { 'Expense class': 'Lodging' }, photos: 2 });
  await app.addExpense({ type: 'Per diem', quantity: '2,5' });
  const stored = await app.storedFiles();
  await app.upload('Denver site visit');
  await expect(app.heading('All sent')).toBeVisible();
  expect(await app.storedFiles()).toEqual({});

  const { ledger } = standIn;
  expect(ledger.expenses).toMatchObject([
    { amount: '45.00' },
    { amount: '170.00', quantity: '2.5' },
  ]);
  expect(ledger.receipts).toHaveLength(2);
  for (const receipt of ledger.receipts) {
    const jpeg = ledger.readPhoto(receipt);
    const { format, width, height, exif, xmp } = await sharp(jpeg).metadata();
    expect({ format, width, height, exif, xmp }).toEqual({
      format: 'jpeg',
      width: 1200,
      height: 1600,
    });
    expect(createHash('sha256').update(jpeg).digest('base64')).toBe(stored[receipt.fileName]);
    expect(jpeg.length).toBeLessThanOrEqual(2_000_000);
    // Quality 70 scales the first entry of the standard quantisation table from 16 to 10.
    expect(jpeg[jpeg.indexOf(Buffer.of(0xff, 0xdb)) + 5]).toBe(10);
  }

  await page.goto(`${standIn.url}/received`);
  await expect(app.heading('ER-1001: Denver site visit')).toBeVisible();
  await expect(page.getByRole('img').first()).toHaveJSProperty('naturalHeight', 1600);
  expect([...origins]).toEqual([standIn.url]);
  expect(errors).toEqual([]);
});

test('everything but upload works from a cold start, offline, with an expired token', async ({
  app,
  page,
  context,
  standIn,
}) => {
  await page.evaluate(() => navigator.serviceWorker.ready);
  standIn.sessions.clear();
  await context.setOffline(true);
  await page.reload();

  await app.setDefaults({ ENT: 'Canada' });
  await app.fillExpense({ amount: '45', picks: { 'Expense class': 'Job materials' }, photos: 1 });
  await app.picker('JOB').click();
  await expect(app.text(/Last refreshed \w+ \d+, \d{4}/)).toBeVisible();
  await app.shown('picker-row').first().click();
  await app.save();
  await app.expectTotals('45.00', '45.00');
});
