import sharp from 'sharp';

import { feedOf, USUAL_FRAME } from './support/browser';
import { drawCamera } from './support/drawn-camera';
import { expect, test } from './support/fixtures';

async function uploadedPhotos(app, { ledger }) {
  await app.save();
  await app.upload();
  await expect(app.heading('All sent')).toBeVisible();
  return ledger.receipts.map((receipt) => ledger.readPhoto(receipt));
}

async function pictureWorkerOf(page) {
  const isPainter = (worker) => /\/main-\w+\.js$/.test(worker.url());
  await expect.poll(() => page.workers().some(isPainter)).toBe(true);
  return page.workers().find(isPainter);
}

/** Runs in the page and in its picture worker. */
function trackWhatIsHeld() {
  const held = (self.held = new Set());
  const hold = (thing) => held.add(thing) && thing;
  const { createObjectURL, revokeObjectURL } = URL;
  URL.createObjectURL = (blob) => hold(createObjectURL(blob));
  URL.revokeObjectURL = (url) => held.delete(url) && revokeObjectURL(url);
  const { drawImage } = OffscreenCanvasRenderingContext2D.prototype;
  OffscreenCanvasRenderingContext2D.prototype.drawImage = function (source, ...place) {
    drawImage.call(this, hold(source), ...place);
  };
  for (const { prototype } of [ImageBitmap, VideoFrame]) {
    const { close } = prototype;
    prototype.close = function () {
      held.delete(this);
      close.call(this);
    };
  }
}

const SHAPES = [
  ['landscape', 2400, 1800, [1600, 1200]],
  ['square', 2000, 2000, [1600, 1600]],
  ['very long', 600, 6000, [160, 1600]],
  ['small', 640, 480, [640, 480]],
  ['50 MP', 6144, 8160, [1205, 1600]],
];

test('a frame of any shape arrives at 1,600 px, and a missing camera says so', async ({
  app,
  page,
  standIn,
}) => {
  await app.fillExpense({ amount: '1' });
  await drawCamera(page, null);
  await app.tap('Add photo');
  await expect(app.heading('No camera found')).toBeVisible();
  await app.tap('Close');

  for (const [, width, height] of SHAPES) {
    await drawCamera(page, { width, height });
    await app.takePhotos(1);
  }
  const photos = await uploadedPhotos(app, standIn);
  for (const [index, [shape, , , expected]] of SHAPES.entries()) {
    const { data, info } = await sharp(photos[index])
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect([info.width, info.height], shape).toEqual(expected);
    // The paper is a quarter of the frame, so a blank, cut or stretched photo shows.
    const paper = data.reduce((count, pixel) => count + (pixel > 128), 0);
    expect(paper / data.length, shape).toBeCloseTo(0.25, 2);
  }
});

test('the camera takes one photo, keeps none that it cannot store, and holds nothing after', async ({
  app,
  page,
  context,
  standIn,
}) => {
  const painter = await pictureWorkerOf(page);
  const inBoth = (work) => Promise.all([page, painter].map((each) => each.evaluate(work)));
  await inBoth(trackWhatIsHeld);
  const expectHeld = (counts) => expect.poll(() => inBoth(() => self.held.size)).toEqual(counts);
  const picks = { 'Expense class': 'Lodging', ENT: 'Canada', CC: 'Sales' };
  await app.fillExpense({ amount: '99', picks });
  await app.tap('Save');
  await expect(app.text('requires a receipt. Add a photo.')).toBeInViewport();

  await app.tap('Add photo');
  await expect(app.button('Take photo')).toBeEnabled();
  const video = page.locator('video');
  const guide = await app.shown('framing-guide').boundingBox();
  expect(guide.height / (await video.boundingBox()).height).toBeGreaterThan(0.9);

  await test.step('full storage gives a message', async () => {
    const browser = await context.newCDPSession(page);
    await browser.send('Storage.overrideQuotaForOrigin', { origin: standIn.url, quotaSize: 1 });
    await app.tap('Take photo');
    await expect(app.text('storage is full')).toBeVisible();
    expect(await app.storedFileCount()).toBe(0);
    await browser.send('Storage.overrideQuotaForOrigin', { origin: standIn.url });
  });

  await test.step('so does a JPEG of one byte over 2 MB', async () => {
    // No drawn frame comes near the limit, so the encoder is made wasteful.
    const restore = await painter.evaluateHandle(() => {
      const { convertToBlob } = OffscreenCanvas.prototype;
      OffscreenCanvas.prototype.convertToBlob = async function (options) {
        const jpeg = await convertToBlob.call(this, options);
        const padding = new Uint8Array(2_000_001 - jpeg.size);
        return new Blob([jpeg.slice(0, -2), padding, jpeg.slice(-2)], options);
      };
      return () => (OffscreenCanvas.prototype.convertToBlob = convertToBlob);
    });
    await app.tap('Take photo');
    await expect(app.text('This photo is over 2 MB')).toBeVisible();
    expect(await app.storedFileCount()).toBe(0);
    await restore.evaluate((call) => void call());
  });

  await test.step('a double tap takes one photo, and the camera is let go', async () => {
    await expect(app.button('Take photo')).toBeEnabled();
    const player = await video.elementHandle();
    const track = await video.evaluateHandle((element) => element.srcObject.getTracks()[0]);
    await app.button('Take photo').evaluate((shutter) => [shutter.click(), shutter.click()]);
    await expect(app.button('Receipt 1')).toBeVisible();
    await expect.poll(() => track.evaluate(({ readyState }) => readyState)).toBe('ended');
    expect(await player.evaluate(({ srcObject }) => srcObject)).toBeNull();
    await expect.poll(app.storedFileCount).toBe(1);
  });

  await test.step('no bitmap or blob outlives its use', async () => {
    await expectHeld([1, 0]);
    expect(await uploadedPhotos(app, standIn)).toHaveLength(1);
    await expectHeld([0, 0]);
  });
});

test('quick photos leave the camera its frames, and a broken picture worker is replaced', async ({
  app,
  page,
}) => {
  const painter = await pictureWorkerOf(page);
  await painter.evaluate(trackWhatIsHeld);
  await painter.evaluate(() => {
    const { convertToBlob } = OffscreenCanvas.prototype;
    self.mostFrames = 0;
    OffscreenCanvas.prototype.convertToBlob = function (options) {
      const frames = [...self.held].filter((thing) => thing instanceof VideoFrame);
      self.mostFrames = Math.max(self.mostFrames, frames.length);
      return convertToBlob.call(this, options);
    };
  });
  await app.tap('Scan receipt');
  await app.tap('Several');
  for (const count of [1, 2, 3]) {
    await app.tap('Take photo');
    await expect(app.text(`${count} receipt`)).toBeVisible();
  }
  await expect.poll(() => painter.evaluate(() => self.held.size)).toBe(0);
  expect(await painter.evaluate(() => self.mostFrames)).toBe(1);

  await painter.evaluate(() => {
    OffscreenCanvas.prototype.convertToBlob = () =>
      new Promise(() => reportError(new Error('Out of memory')));
  });
  await app.tap('Take photo');
  await expect(app.text('The photo was not saved')).toBeVisible();
  await app.tap('Take photo');
  await expect(app.text('4 receipts')).toBeVisible();
});

test('a draft and its photos come back after a kill, and the viewer zooms and pages', async ({
  app,
  page,
  context,
}) => {
  await app.fillExpense({ amount: '12,5', photos: 2 });
  await app.tap('Add photo');
  await page.reload();
  await expect(app.field('Amount')).toHaveValue('12,5');
  await expect(app.button('Receipt 1').locator('img')).toHaveJSProperty('naturalHeight', 1600);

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

  await app.tap('Close');
  await app.tap('Cancel');
  await app.answer('Discard');
  await app.expectReport();
  await expect.poll(app.storedFileCount).toBe(0);
});

test('every Rotate counts, also just before Close, and an error stays with its photo', async ({
  app,
  page,
  standIn,
}) => {
  const failure = 'The receipt was not rotated';
  await app.fillExpense({ amount: '1', photos: 2 });
  await app.tap('Receipt 1');
  await (
    await pictureWorkerOf(page)
  ).evaluate(() => {
    const { convertToBlob } = OffscreenCanvas.prototype;
    OffscreenCanvas.prototype.convertToBlob = async function (options) {
      // The last photo's full-size copy may still be on its way.
      if (options.quality > 0.7) return convertToBlob.call(this, options);
      OffscreenCanvas.prototype.convertToBlob = convertToBlob;
      throw new DOMException('Encoding failed', 'EncodingError');
    };
  });
  await app.tap('Rotate');
  await expect(page.getByRole('alert')).toContainText(failure);
  await app.tap('Next');
  await expect(app.heading('Receipt 2 of 2')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);

  const close = await app.button('Close').elementHandle();
  await app
    .button('Rotate')
    .evaluate((rotate, then) => [rotate, rotate, then].map((each) => each.click()), close);
  await expect(app.text(`Receipt 1: ${failure}`)).toBeVisible();
  await app.tap('Receipt 1');
  await app.tap('Rotate');
  await expect(app.text(failure)).toHaveCount(0);
  await app.tap('Close');

  const pixelsOf = (image) => image.resize(80, 80, { fit: 'fill' }).greyscale().raw().toBuffer();
  const feed = await feedOf(USUAL_FRAME);
  const turns = await Promise.all([0, 90, 180, 270].map((by) => pixelsOf(sharp(feed).rotate(by))));
  async function degreesOf(jpeg) {
    const arrived = await pixelsOf(sharp(jpeg));
    const distances = turns.map((turned) =>
      turned.reduce((sum, pixel, index) => sum + (pixel - arrived[index]) ** 2, 0),
    );
    return 90 * distances.indexOf(Math.min(...distances));
  }
  expect(await Promise.all((await uploadedPhotos(app, standIn)).map(degreesOf))).toEqual([90, 180]);
});
