import sharp from 'sharp';

import { MAX_FILE_BYTES } from '@/libs/rules/limits';
import {
  billPdf,
  opaqueImage,
  orientedJpeg,
  quartersOf,
  scannedPdf,
  transparentImage,
  truncated,
  UPRIGHT,
} from '@/test-kit/sample-files';

import { expect, test } from './support/traveller';

async function finishAndUpload(app, { ledger }) {
  await app.field('Amount').fill('1');
  await app.pick('Expense class', 'Office supplies');
  await app.save();
  await app.upload();
  await expect(app.heading('All sent')).toBeVisible();
  return ledger.receipts.map((receipt) => ledger.readPhoto(receipt));
}

const thumbnails = (app) => app.page.getByRole('button', { name: /^Receipt \d+$/ });

test('the editor refuses bad files whole, and good ones reach the server upright and bare', async ({
  traveller: app,
  standIn,
}) => {
  await app.start();
  await app.tap('Add expense');
  const good = ['good.png', await opaqueImage('png')];
  for (const [name, content, message] of [
    ['cut.jpg', truncated(await opaqueImage('jpeg')), 'cut.jpg: This file is damaged'],
    ['notes.txt', Buffer.from('Lunch, 12.50'), 'notes.txt: This type of file cannot be attached'],
    ['locked.pdf', await billPdf({ userPassword: 'x' }), 'locked.pdf: This PDF is locked'],
    ['long.pdf', await billPdf({ pages: 10 }), 'have 11 pages, and there is room for 10'],
    ['big.pdf', Buffer.alloc(MAX_FILE_BYTES + 1), 'big.pdf: This file is larger than 25 MB'],
  ]) {
    await app.choose('Choose file', good, [name, content]);
    await expect(app.text(message)).toBeVisible();
    expect([await thumbnails(app).count(), await app.storedFileCount()]).toEqual([0, 0]);
  }

  const turned = [2, 3, 4, 5, 6, 7, 8].map(async (way) => [`${way}.jpg`, await orientedJpeg(way)]);
  await app.choose(
    'Choose photo',
    ...(await Promise.all(turned)),
    ['clear.png', await transparentImage('png')],
    ['50 MP.jpg', await orientedJpeg(1, { width: 6144, height: 8160 })],
  );
  await expect(thumbnails(app)).toHaveCount(9, { timeout: 90_000 });
  await app.choose('Choose file', ['Bill (2).PDF', await scannedPdf('jpeg')]);
  await expect(app.button('Choose file')).toBeDisabled();
  await expect(thumbnails(app)).toHaveCount(10);

  const heights = [];
  for (const jpeg of await finishAndUpload(app, standIn)) {
    const { format, exif, height } = await sharp(jpeg).metadata();
    expect([format, exif, await quartersOf(jpeg)]).toEqual(['jpeg', undefined, UPRIGHT]);
    heights.push(height);
  }
  expect(heights.sort()).toEqual([1600, 1600, ...Array(8).fill(800)]);
});

test('with the camera refused, files become a pile or more pages', async ({
  traveller: app,
  context,
}) => {
  await app.start();
  await context.clearPermissions();
  await context.grantPermissions([]);
  await app.tap('Scan receipt');
  await expect(app.heading('Camera access is off')).toBeVisible();
  const cab = ['cab.png', await opaqueImage('png')];
  await app.choose('Choose file', cab, ['notes.txt', Buffer.from('Lunch')], cab);
  await expect(app.text('notes.txt: This type of file')).toBeVisible();
  await expect(app.heading('2 receipts added')).toBeVisible();
  await app.tap('Done');
  await expect(app.shown('unfinished-row')).toContainText(Array(2).fill('Possible duplicate'));

  await app.shown('unfinished-row').first().click();
  await expect(app.text('another expense has the same receipt')).toBeVisible();
  await app.tap('Add photo');
  await app.choose('Choose photo', ['back.webp', await opaqueImage('webp')]);
  await expect(thumbnails(app)).toHaveCount(2);
});
