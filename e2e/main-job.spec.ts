import { createHash } from 'node:crypto';

import sharp from 'sharp';

import { expect, test } from './support/fixtures';
import { scannerAddresses } from './support/scanner-twins';

test.use({ hasScanner: true, serviceWorkers: 'allow' });

test('the whole job: from a cold start offline with an expired token, to one host', async ({
  newApp: app,
  page,
  context,
  standIn,
}) => {
  const scannerFiles = Object.values(scannerAddresses());
  const [origins, askedByPage, errors] = [new Set(), [], []];
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('request', (request) => askedByPage.push(new URL(request.url()).pathname));
  context.on('console', (message) => {
    const isExpected = /ERR_INTERNET_DISCONNECTED|status of 401/.test(message.text());
    if (message.type() === 'error' && !isExpected) errors.push(message.text());
  });

  await test.step('the start loads none of the scanner, which is kept behind it', async () => {
    await app.start();
    const missing = () =>
      page.evaluate(async (paths) => {
        await navigator.serviceWorker.ready;
        const kept = await Promise.all(paths.map((it) => caches.match(it, { ignoreSearch: true })));
        return paths.filter((_, index) => !kept[index]);
      }, scannerFiles);
    await expect.poll(missing, { timeout: 90_000 }).toEqual([]);
    expect(askedByPage.filter((path) => scannerFiles.includes(path))).toEqual([]);
  });

  await test.step('everything but upload works offline', async () => {
    standIn.sessions.clear();
    await context.setOffline(true);
    await page.reload();
    await app.setDefaults({ ENT: 'Canada' });
    await app.tap('Scan receipt');
    await app.tap('Take photo');
    await app.expectScanned();
    await expect(app.field('Amount')).toHaveValue('45.00');
    await app.tap('Today');
    await app.suggested('Meals').click();
    await app.picker('CC').click();
    await expect(app.text(/Offline\. Last refreshed \w+ \d+, \d{4}/)).toBeVisible();
    await app.shown('picker-row').first().click();
    await app.save();
    await app.addExpense({ type: 'Per diem', quantity: '2,5', picks: { CC: 'Sales' } });
    await app.expectTotals('215.00', '215.00');
  });

  const stored = await app.storedFiles();
  await context.setOffline(false);
  await app.upload('Denver site visit');
  await app.submitSignIn();
  await expect(app.heading('All sent')).toBeVisible();
  expect(await app.storedFiles()).toEqual({});

  const { ledger } = standIn;
  expect(ledger.expenses).toMatchObject([
    { amount: '45.00' },
    { amount: '170.00', quantity: '2.5' },
  ]);
  expect(ledger.receipts).toHaveLength(1);
  const jpeg = ledger.readPhoto(ledger.receipts[0]);
  const { format, width, height, exif, xmp } = await sharp(jpeg).metadata();
  expect({ format, exif, xmp }).toEqual({ format: 'jpeg' });
  expect(height).toBeLessThanOrEqual(1600);
  // Narrower than the frame, so it is the crop.
  expect(width / height).toBeLessThan(0.7);
  expect(createHash('sha256').update(jpeg).digest('base64')).toBe(
    stored[ledger.receipts[0].fileName],
  );
  // Quality 70 scales the first entry of the standard quantisation table from 16 to 10.
  expect(jpeg[jpeg.indexOf(Buffer.of(0xff, 0xdb)) + 5]).toBe(10);

  await page.goto(`${standIn.url}/received`);
  await expect(app.heading('ER-1001: Denver site visit')).toBeVisible();
  await expect(page.getByRole('img').first()).toHaveJSProperty('naturalHeight', height);
  expect([...origins]).toEqual([standIn.url]);
  expect(errors).toEqual([]);
});
