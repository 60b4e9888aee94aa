import sharp from 'sharp';

import { drawPaper } from '@/test-kit/drawn-receipts/paper';

import { FRAME, photoOf } from './support/paper-camera';
import { expect, test } from './support/traveller';

test.use({ hasScanner: true });

const MODELS = '**/*.onnx';
const lastWeek = new Date(Date.now() - 7 * 86_400_000).toISOString().slice(0, 10);
const HEAD = ['#Juniper Cafe', `${lastWeek}|12:41`];
const LUNCH = [...HEAD, 'Soup|9.50', 'Salad|17.00', 'Subtotal|26.50', 'Tax|2.20', 'Total|28.70'];
const MARK = 'Read from the receipt';

async function diagnosticsOf(app) {
  await app.tap('Defaults');
  await app.tap('Help');
  await app.tap('Share diagnostics');
  return app.shown('diagnostics');
}

test('the editor shows what was read and from where, and what it is not sure of', async ({
  traveller: app,
  page,
  standIn: { ledger },
}) => {
  test.slow();
  await app.start();

  await test.step('a blurred photo is marked, and its retake is read', async () => {
    await app.scan(await photoOf(LUNCH, { blur: 9 }));
    await expect(app.shown('thumbnail')).toHaveText('Hard to read');
    await expect(app.field('Amount')).toHaveValue('');
    await app.field('Note').fill('With the site manager');
    await app.tap('Retake');
    await app.shoot(await photoOf([...LUNCH, 'VISA ****0932|28.70']));
    await expect(app.field('Amount')).toHaveValue('28.70', { timeout: 90_000 });
    await app.expectScanned();
    await expect(app.text('Hard to read').or(app.button('Receipt 2'))).toHaveCount(0);
    await expect(app.field('Date')).toHaveValue(lastWeek);
    await expect(app.field('Note')).toHaveValue('With the site manager');
    for (const field of ['Amount', 'Date']) {
      await expect(app.field(field)).toHaveAccessibleDescription(MARK);
    }
    await expect(app.field('Note')).not.toHaveAccessibleDescription(MARK);
    await expect(app.shown('amount-strip').locator('img')).toBeVisible();
    await expect(app.picker('Card')).toContainText('Fleet card');
    await expect(app.text('The receipt shows this company card')).toBeVisible();
  });

  await test.step('a typed amount loses the mark, and the receipt’s is a tap away', async () => {
    await app.field('Amount').fill('30');
    await expect(app.field('Amount')).not.toHaveAccessibleDescription(MARK);
    await app.shown('amount-suggestion').click();
    await expect(app.field('Amount')).toHaveValue('28.70');
    await app.pick('Expense class', 'Office supplies');
    await app.save();
  });

  await test.step('claiming what the card paid is marked, on the row and in the editor', async () => {
    const warning = app.text('The receipt shows a company card');
    for (const [type, count] of [
      ['Regular', 1],
      ['Company card', 0],
    ]) {
      await app.rows().click();
      await app.chooseType(type);
      if (count === 0) await app.pick('Card', 'Fleet card');
      await expect(warning).toHaveCount(count);
      await app.save();
      await expect(warning).toHaveCount(count);
    }
  });

  await test.step('a tip by hand leaves chips, and a chip can make a duplicate', async () => {
    await app.scan(await photoOf([...LUNCH, 'Tip|~6.00', '@signature']));
    await expect(app.field('Amount')).toHaveValue('');
    await expect(page.getByRole('img', { name: 'The end of the receipt' })).toBeVisible();
    await app.shown('amount-suggestion').filter({ hasText: '28.70' }).click();
    await expect(app.text('Possible duplicate')).toBeVisible();
    await app.field('Amount').fill('34.70');
    await expect(app.text('Possible duplicate')).toBeHidden();
  });

  await test.step('Whole photo undoes the crop', async () => {
    await app.tap('Receipt 1');
    await app.tap('Whole photo');
    await expect(app.button('Whole photo')).toBeHidden();
    await app.tap('Close');
    await app.suggested('Office supplies').click();
    await app.save();
  });

  await test.step('a worker that breaks leaves a plain photo, and is replaced', async () => {
    const worker = page.workers().find((each) => each.url().startsWith('blob:'));
    await worker.evaluate(
      `void (self.postMessage = () => setTimeout(() => { throw new Error('out of memory') }))`,
    );
    await app.scan(await photoOf(LUNCH));
    await expect(app.field('Amount')).toHaveValue('');
    await app.discard();
  });

  await test.step('another currency is not filled', async () => {
    await app.scan(await photoOf([...HEAD, 'Suppe|18,50 EUR', 'Summe|18,50 EUR']));
    await expect(app.text('This receipt is in EUR')).toBeVisible();
    await expect(app.field('Amount')).toHaveValue('');
    await app.discard();
  });

  await test.step('a very long screenshot is read, and cut into parts', async () => {
    const items = Array.from({ length: 80 }, (_, index) => `Toner ${index + 1}|1.25`);
    const roll = await drawPaper([...HEAD, ...items, 'Subtotal|100.00', 'Total|100.00']);
    await app.tap('Scan receipt');
    await app.choose('Choose photo', ['Screenshot.png', roll]);
    await app.expectScanned();
    await expect(app.button('Receipt 2')).toBeVisible();
    await app.suggested('Office supplies').click();
    await app.save();
  });

  await app.expectTotals('163.40', '134.70');
  await app.upload();
  await expect(app.heading('All sent')).toBeVisible();
  const sizeOf = (receipt) => sharp(ledger.readPhoto(receipt)).metadata();
  const [[cropped], [whole], parts] = await Promise.all(
    ledger.expenses.map(({ id }) =>
      Promise.all(ledger.receipts.filter(({ expenseId }) => expenseId === id).map(sizeOf)),
    ),
  );
  // In one piece it would be under 300 px wide.
  expect(Math.min(...parts.map(({ width }) => width))).toBeGreaterThan(400);
  expect(whole).toMatchObject(FRAME);
  expect(cropped.height).toBeLessThan(FRAME.height * 0.8);
  await app.tap('Back to report');
  await expect(await diagnosticsOf(app)).toContainText(/scan\.photo: .*out of memory/);
});

test('twenty shots wait for no scanner, and a kill in the middle loses none', async ({
  traveller: app,
  page,
}) => {
  await page.route(MODELS, () => undefined);
  // Each shot is told from the others by its width.
  const widths = Array.from({ length: 20 }, (_, index) => 300 + 2 * index);
  async function shootSeveral(some) {
    await app.tap('Scan receipt');
    await app.tap('Several');
    for (const [index, width] of some.entries()) {
      const create = { width, height: 400, channels: 3, background: 'white' };
      await app.shoot(await sharp({ create }).jpeg().toBuffer());
      await expect(app.text(new RegExp(`^${index + 1} receipts? added`))).toBeVisible();
    }
  }
  await app.start();
  await shootSeveral(widths.slice(0, 10));
  await page.reload();
  await shootSeveral(widths.slice(10));
  await app.tap('Done');
  await expect(app.text('20, in no total')).toBeVisible();
  await expect(app.shown('unfinished-row').first()).toContainText('Reading the receipt');

  const stored = await page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('receipts');
    const found = [];
    for await (const [name, handle] of folder.entries()) {
      if (!name.includes('source')) found.push(await createImageBitmap(await handle.getFile()));
    }
    return found.map(({ width }) => width);
  });
  expect(stored.sort()).toEqual(widths);

  await app.shown('unfinished-row').first().click();
  await app.field('Amount').fill('12');
  await app.pick('Expense class', 'Office supplies');
  await app.tap('Save');
  await expect(app.heading('Unfinished, 18 more')).toBeVisible();
});
