import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { App } from './support/app';
import { feedOf, launchOptionsFor, PHONE, USUAL_FRAME } from './support/browser';
import { expect, test } from './support/fixtures';

async function withCamera(feed, standIn, work) {
  const browser = await chromium.launch(launchOptionsFor(feed));
  try {
    const app = new App(await (await browser.newContext(PHONE)).newPage(), standIn.url);
    await app.start();
    await work(app);
  } finally {
    await browser.close();
  }
}

async function uploadedPhoto(app, { ledger }) {
  await app.save();
  await app.upload();
  await expect(app.heading('All sent')).toBeVisible();
  return sharp(ledger.readPhoto(ledger.receipts[0]));
}

for (const [shape, width, height, expected] of [
  ['landscape', 2400, 1800, [1600, 1200]],
  ['square', 2000, 2000, [1600, 1600]],
  ['very long', 600, 6000, [160, 1600]],
  ['small', 640, 480, [640, 480]],
  ['50 MP', 6144, 8160, [1205, 1600]],
]) {
  test(`a ${shape} frame arrives as ${expected.join(' × ')}`, async ({ standIn }) => {
    await withCamera(await feedOf({ width, height }), standIn, async (app) => {
      await app.fillExpense({ amount: '1', photos: 1 });
      const photo = await uploadedPhoto(app, standIn);
      const arrived = await photo.metadata();
      expect([arrived.width, arrived.height]).toEqual(expected);
      // The paper is in it, so it is not a blank frame.
      expect((await photo.stats()).channels[0].max).toBeGreaterThan(230);
    });
  });
}

test('without a camera, the screen says so', async ({ standIn }) => {
  await withCamera(null, standIn, async (app) => {
    await app.tap('Add expense');
    await app.tap('Add photo');
    await expect(app.heading('No camera found')).toBeVisible();
  });
});

test('the guide spans the frame, a double tap takes one photo, and the camera is let go', async ({
  app,
  page,
}) => {
  await app.fillExpense({ photos: 2 });
  await app.tap('Add photo');
  await expect(app.heading('3 of 10')).toBeVisible();
  await expect(app.button('Take photo')).toBeEnabled();
  const video = page.locator('video');
  const [guide, frame] = [
    await app.shown('framing-guide').boundingBox(),
    await video.boundingBox(),
  ];
  expect(guide.height / frame.height).toBeGreaterThan(0.9);

  const player = await video.elementHandle();
  const track = await video.evaluateHandle((element) => element.srcObject.getTracks()[0]);
  await app.button('Take photo').evaluate((shutter) => [shutter.click(), shutter.click()]);
  await expect(app.button('Receipt 3')).toBeVisible();
  expect(await app.storedFileCount()).toBe(3);
  await expect.poll(() => track.evaluate(({ readyState }) => readyState)).toBe('ended');
  expect(await player.evaluate(({ srcObject }) => srcObject)).toBeNull();
});

test('a class that requires a receipt is not saved without one', async ({ app }) => {
  const picks = { 'Expense class': 'Lodging', ENT: 'Canada', CC: 'Sales' };
  await app.fillExpense({ amount: '99', picks });
  await app.tap('Save');
  await expect(app.text('requires a receipt. Add a photo.')).toBeInViewport();
  await app.takePhotos(1);
  await app.save();
});

test('a draft and its photo come back after a kill, and Discard leaves no file', async ({
  app,
  page,
}) => {
  await app.fillExpense({ amount: '12,5', note: 'Taxi', photos: 1 });
  await app.tap('Add photo');
  await page.reload();
  await expect(app.field('Amount')).toHaveValue('12,5');
  await expect(app.button('Receipt 1').locator('img')).toHaveJSProperty('naturalHeight', 1600);
  await app.tap('Cancel');
  await app.answer('Discard');
  await app.expectTotals('0.00', '0.00');
  expect(await app.storedFileCount()).toBe(0);
});

test('full storage gives a message and attaches nothing', async ({
  app,
  page,
  context,
  standIn,
}) => {
  await app.fillExpense({ amount: '1' });
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: standIn.url, quotaSize: 1 });
  await app.tap('Add photo');
  await app.tap('Take photo');
  await expect(app.text('storage is full')).toBeVisible();
  expect(await app.storedFileCount()).toBe(0);

  await browser.send('Storage.overrideQuotaForOrigin', { origin: standIn.url });
  await app.tap('Take photo');
  await expect(app.button('Receipt 1')).toBeVisible();
});

test('the viewer zooms by double tap and by pinch, and pages by swipe', async ({
  app,
  page,
  context,
}) => {
  await app.fillExpense({ photos: 2 });
  await app.tap('Receipt 1');
  const scale = async () => (await app.shown('zoomed').boundingBox()).width / 390;
  await expect.poll(scale).toBe(1);
  await page.mouse.dblclick(195, 400, { delay: 20 });
  await expect.poll(scale).toBeCloseTo(3);
  await page.mouse.dblclick(195, 400, { delay: 20 });
  await expect.poll(scale).toBeCloseTo(1);

  const touch = await context.newCDPSession(page);
  async function slide(fingersAt) {
    for (let step = 0; step <= 10; step++) {
      const touchPoints = fingersAt(step).map((x, id) => ({ x, y: 400, id }));
      await touch.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints,
      });
    }
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  await slide((step) => [300 - 20 * step]);
  await expect(app.heading('Receipt 2 of 2')).toBeVisible();
  await expect.poll(scale).toBe(1);
  await slide((step) => [160 - 14 * step, 230 + 14 * step]);
  await expect.poll(scale).toBeGreaterThan(1.5);
  await app.tap('Previous');
  await expect(app.heading('Receipt 1 of 2')).toBeVisible();
});

test('Rotate turns the photo a quarter clockwise', async ({ app, standIn }) => {
  await app.fillExpense({ amount: '1', photos: 1 });
  await app.tap('Receipt 1');
  await app.tap('Rotate');
  await expect(app.shown('zoomed').locator('img')).toHaveJSProperty('naturalWidth', 1600);
  await app.tap('Close');

  const pixelsOf = (image) => image.resize(160, 120).greyscale().raw().toBuffer();
  const arrived = await pixelsOf(await uploadedPhoto(app, standIn));
  const feed = await feedOf(USUAL_FRAME);
  async function distanceFrom(degrees) {
    const turned = await pixelsOf(sharp(feed).rotate(degrees));
    return turned.reduce((sum, pixel, index) => sum + (pixel - arrived[index]) ** 2, 0);
  }
  expect(await distanceFrom(90)).toBeLessThan(await distanceFrom(270));
});

test('no bitmap or blob outlives its use', async ({ app, page }) => {
  await page.evaluate(() => {
    const held = (window.held = new Set());
    const { createObjectURL, revokeObjectURL } = URL;
    const [create, close] = [window.createImageBitmap, ImageBitmap.prototype.close];
    const hold = (thing) => held.add(thing) && thing;
    URL.createObjectURL = (blob) => hold(createObjectURL(blob));
    URL.revokeObjectURL = (url) => held.delete(url) && revokeObjectURL(url);
    window.createImageBitmap = async (source) => hold(await create(source));
    ImageBitmap.prototype.close = function () {
      held.delete(this);
      close.call(this);
    };
  });
  await app.fillExpense({ amount: '1', photos: 3 });
  await expect.poll(() => page.evaluate(() => window.held.size)).toBe(3);
  await app.save();
  await expect.poll(() => page.evaluate(() => window.held.size)).toBe(0);
});
