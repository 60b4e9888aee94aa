// The browser's chooser, called directly in the built app's page.
import sharp from 'sharp';

import { FILE_REFUSALS } from '@/libs/device/open-file';
import { MAX_FILE_BYTES } from '@/libs/rules/limits';
import * as samples from '@/test-kit/sample-files';

import { expect, test } from './support/fixtures';
import { blobWorkers, scannerAddresses, twinsScript } from './support/scanner-twins';

const { billPdf, opaqueImage, orientedJpeg, scannedPdf, transparentImage, truncated } = samples;
const { quartersOf, BILL_TOTAL, UPRIGHT, UPRIGHT_INK, USUAL_SIZE } = samples;

test.use({ hasScanner: true });

const addTwins = async (page) => page.addScriptTag({ content: await twinsScript() });

/** Leaves what was chosen in the page, as `chosen`. */
async function choose(page, files, call = 'twins.chooseFiles()') {
  const dialog = page.waitForEvent('filechooser');
  const choosing = page.evaluate(`${call}.then((files) => void (window.chosen = files))`);
  const given = files.map(([name, buffer]) => ({ name, buffer, mimeType: '' }));
  await (await dialog).setFiles(given);
  await choosing;
}

/** Each page's size with its JPEG at 1,600 px, or the words of the failure. */
async function pagesOf(page, bytes, name = 'file') {
  await choose(page, [[name, await bytes]]);
  const outcome = await page.evaluate(async () => {
    try {
      const file = await twins.openChosenFile(chosen[0]);
      const pages = [];
      for (let index = 0; index < file.pageCount; index++) {
        const { width, height, saveJpeg, release } = await file.loadPage(index);
        const scale = Math.min(1, 1600 / Math.max(width, height));
        const small = { width: Math.round(width * scale), height: Math.round(height * scale) };
        const saved = await fetch(await saveJpeg(small, 0.7).finally(release));
        pages.push({ width, height, base64: (await saved.bytes()).toBase64() });
      }
      file.close();
      return pages;
    } catch ({ message }) {
      return message;
    } finally {
      chosen[0].release();
    }
  });
  if (typeof outcome === 'string') return outcome;
  return outcome.map(({ base64, ...size }) => ({ ...size, jpeg: Buffer.from(base64, 'base64') }));
}

async function lookOf(page, bytes) {
  const pages = await pagesOf(page, bytes);
  expect(pages).toEqual([expect.anything()]);
  const [{ jpeg, ...size }] = pages;
  expect((await sharp(jpeg).metadata()).exif).toBeUndefined();
  return { ...size, quarters: await quartersOf(jpeg) };
}

const textOf = (page, { jpeg, ...fullSize }) =>
  page.evaluate(
    async ([uri, fullSize]) => {
      const { lines } = await twins.scanner.scan(uri, { fullSize, maxParts: 10 });
      return lines.map(({ text }) => text).join(' ');
    },
    [`data:image/jpeg;base64,${jpeg.toString('base64')}`, fullSize],
  );

test.describe('in the page', () => {
  test.beforeEach(async ({ standIn, page }) => {
    await page.goto(standIn.url);
    await addTwins(page);
  });

  test('files come in the order picked, a cancel gives none, and release frees', async ({
    page,
  }) => {
    const files = ['b.jpg', 'a'].map((name, nth) => [name, Buffer.alloc(nth + 5)]);
    await choose(page, files, 'twins.choosePhotos(10)');
    expect(await page.evaluate('chosen.map((it) => [it.name, it.sizeBytes])')).toEqual([
      ['b.jpg', 5],
      ['a', 6],
    ]);
    await page.evaluate('chosen[0].release()');
    await expect(page.evaluate('fetch(chosen[0].uri)')).rejects.toThrow('Failed to fetch');

    const dialog = page.waitForEvent('filechooser');
    const cancelled = page.evaluate('twins.chooseFiles()');
    await (await dialog).element().dispatchEvent('cancel');
    expect(await cancelled).toEqual([]);
  });

  test('images come out upright, on white and without their location', async ({ page }) => {
    const motionPhoto = Buffer.concat([await orientedJpeg(6), Buffer.alloc(5000, 'video')]);
    for (const file of [
      ...[1, 2, 3, 4, 5, 6, 7, 8].map((orientation) => orientedJpeg(orientation)),
      ...['png', 'webp', 'avif'].map((format) => opaqueImage(format)),
      ...['png', 'webp'].map((format) => transparentImage(format)),
      samples.palettePng(),
      motionPhoto,
    ]) {
      expect(await lookOf(page, file)).toEqual({ ...USUAL_SIZE, quarters: UPRIGHT });
    }
  });

  test('50 MP and a very long screenshot are shrunk to what is of use', async ({ page }) => {
    const photo = orientedJpeg(6, { width: 6144, height: 8192 });
    expect(await lookOf(page, photo)).toEqual({ width: 3464, height: 4619, quarters: UPRIGHT });
    const long = transparentImage('png', { width: 1080, height: 20_000 });
    expect(await lookOf(page, long)).toEqual({ width: 864, height: 16_000, quarters: UPRIGHT });
  });

  test('a bill is drawn page by page, legibly, whatever its name and font', async ({ page }) => {
    const pages = await pagesOf(page, billPdf({ pages: 3 }), 'Bill (2).PDF');
    expect(pages).toMatchObject(Array(3).fill({ width: 2550, height: 3300 }));
    expect(await textOf(page, pages[1])).toMatch(/Page ?2 ?of ?3/);
    expect(await textOf(page, pages[2])).toContain(BILL_TOTAL);

    for (const options of [{ font: 'TimesRoman' }, { font: 'Courier', ownerPassword: 'secret' }]) {
      const [only] = await pagesOf(page, billPdf(options), 'photo.jpg');
      expect(await textOf(page, only)).toContain(BILL_TOTAL);
    }
  });

  test('scans are drawn in every encoding, turned as their page says', async ({ page }) => {
    const letter = { width: 2550, height: 3300 };
    for (const [file, look] of [
      [scannedPdf('jpeg'), { ...letter, quarters: UPRIGHT }],
      [scannedPdf('jpeg2000'), { ...letter, quarters: UPRIGHT }],
      [scannedPdf('ccitt'), { ...letter, quarters: UPRIGHT_INK }],
      [scannedPdf('jbig2'), { ...letter, quarters: UPRIGHT_INK }],
      [
        scannedPdf('jpeg', { turn: 90 }),
        { width: 3300, height: 2550, quarters: ['blue', 'red', 'white', 'green'] },
      ],
      [
        scannedPdf('jpeg', { page: { width: 227, height: 6000 } }),
        { width: 605, height: 16_000, quarters: UPRIGHT },
      ],
    ]) {
      expect(await lookOf(page, file)).toEqual(look);
    }
  });

  test('a file that cannot be used is refused in words, and the next one works', async ({
    page,
  }) => {
    const png = await opaqueImage('png');
    const scrambled = Buffer.from(png).fill(7, png.indexOf('IDAT') + 4, png.length - 16);
    for (const [reason, files] of Object.entries({
      damaged: [
        Buffer.alloc(0),
        truncated(await orientedJpeg(1)),
        truncated(png),
        scrambled,
        truncated(await billPdf()),
        Buffer.from('%PDF-1.7\nnothing\n%%EOF'),
      ],
      wrongType: [Buffer.from('<html>Your receipt</html>'), opaqueImage('gif')],
      locked: [billPdf({ userPassword: 'secret' })],
      undrawable: [scannedPdf('damaged')],
      heic: [samples.undecodableHeic()],
      tooLarge: [Buffer.alloc(MAX_FILE_BYTES + 1)],
    })) {
      for (const file of files) {
        expect(await pagesOf(page, file, 'receipt.pdf')).toBe(FILE_REFUSALS[reason]);
      }
    }
    expect(await pagesOf(page, billPdf())).toHaveLength(1);
  });

  test('a kit that does not load fails the job, and is tried again', async ({ page }) => {
    const once = (reply) =>
      page.route(`**${scannerAddresses().pdfKit}`, (route) => route.fulfill(reply), { times: 1 });
    await once({ status: 404 });
    expect(await pagesOf(page, billPdf())).toContain('was answered with 404');
    await once({ body: '' });
    expect(await pagesOf(page, billPdf())).toBe('The PDF kit did not start');
    expect(await pagesOf(page, billPdf())).toHaveLength(1);
  });
});

test('a PDF worker ends when idle, and one that never answers at the deadline', async ({
  standIn,
  page,
}) => {
  await page.clock.install();
  await page.goto(standIn.url);
  await addTwins(page);
  await pagesOf(page, billPdf());
  await pagesOf(page, billPdf());
  await expect.poll(() => blobWorkers(page)).toHaveLength(1);
  await page.clock.runFor(15_000);
  await expect.poll(() => blobWorkers(page)).toHaveLength(0);

  await page.evaluate(() => void (Worker.prototype.postMessage = () => undefined));
  const outcome = pagesOf(page, billPdf());
  await expect.poll(() => blobWorkers(page)).toHaveLength(1);
  await page.clock.runFor(60_000);
  expect(await outcome).toContain('did not answer in 60 s');
  await expect.poll(() => blobWorkers(page)).toHaveLength(0);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the start loads none of pdf.js, which later draws offline and runs no script', async ({
    newApp,
    page,
    context,
    standIn,
  }) => {
    const { pdfKit } = scannerAddresses();
    const [byPage, byAnyone] = [[], []];
    page.on('request', (request) => byPage.push(new URL(request.url()).pathname));
    context.on('request', (request) => byAnyone.push(request.url()));
    await newApp.start();
    await expect
      .poll(() => page.evaluate(async (path) => Boolean(await caches.match(path)), pdfKit), {
        timeout: 45_000,
      })
      .toBe(true);
    expect(byPage).not.toContain(pdfKit);
    expect(await page.evaluate('typeof pdfKit + typeof pdfjsLib')).toBe('undefinedundefined');

    await context.setOffline(true);
    await page.reload();
    await addTwins(page);
    const scripted = billPdf({ script: 'globalThis.hasRun = true' });
    expect(await pagesOf(page, scripted)).toHaveLength(1);
    for (const scope of [page, ...blobWorkers(page)]) {
      expect(await scope.evaluate('typeof hasRun')).toBe('undefined');
    }
    expect((await lookOf(page, scannedPdf('jpeg2000'))).quarters).toEqual(UPRIGHT);
    const origins = new Set(byAnyone.map((url) => new URL(url).origin));
    expect([...origins]).toEqual([new URL(standIn.url).origin]);
  });
});
