// The browser's scanner and canvas, called directly in the built app's page.
import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import { feedOf } from './support/browser';
import { expect, test } from './support/fixtures';
import { blobWorkers, scannerAddresses, twinsScript } from './support/scanner-twins';

test.use({ hasScanner: true });

const PHOTO = { width: 1200, height: 1600 };
const dataUri = (jpeg) => `data:image/jpeg;base64,${jpeg.toString('base64')}`;

const addTwins = async (page) => page.addScriptTag({ content: await twinsScript() });

/** The text that was read, or the failure. */
const scan = async (page, jpeg?) =>
  page.evaluate(
    ([uri, fullSize]) =>
      twins.scanner.scan(uri, { fullSize, maxParts: 10 }).then(
        ({ lines }) => lines.map(({ text }) => text).join('\n'),
        ({ kind, message }) => `${kind}: ${message}`,
      ),
    [dataUri(jpeg ?? readFileSync(await feedOf(PHOTO))), PHOTO],
  );

test('each way of failing ends with its cause, and the next job works', async ({
  standIn,
  page,
}) => {
  await page.goto(standIn.url);
  await addTwins(page);
  const { worker, detector } = scannerAddresses();
  const once = (path, reply) =>
    page.route(`**${path}`, (route) => route.fulfill(reply), { times: 1 });

  await once(detector, { status: 404 });
  expect(await scan(page)).toMatch(/^failed: .*onnx was answered with 404/);
  await once(worker, { body: 'throw new Error("at its start")' });
  expect(await scan(page)).toMatch(/^failed: The worker broke: .*at its start/);
  await once(detector, { body: 'not a model' });
  expect(await scan(page)).toMatch(/^failed: .*protobuf parsing failed/);
  expect(await scan(page, Buffer.from('not a JPEG'))).toMatch(/^failed: .*decoded/);

  expect(await scan(page)).toContain('45.00');
  await expect.poll(() => blobWorkers(page)).toHaveLength(1);
});

test('a worker that spins is ended at the deadline', async ({ standIn, page }) => {
  await page.clock.install();
  await page.goto(standIn.url);
  await addTwins(page);
  await page.route(`**${scannerAddresses().worker}`, (route) =>
    route.fulfill({ body: 'onmessage = () => { for (;;); }' }),
  );
  const started = page.waitForEvent('worker', (it) => blobWorkers(page).includes(it));
  const outcome = scan(page);
  const ended = (await started).waitForEvent('close');
  await page.clock.runFor(60_000);
  expect(await outcome).toBe('hung: The scanner did not start in 60 s');
  await ended;
});

test('a cut of a 12 MP photo is the same as turning all of it and cutting that', async ({
  standIn,
  page,
}) => {
  const photo = readFileSync(await feedOf({ width: 3024, height: 4032 }));
  await page.goto(standIn.url);
  await addTwins(page);
  const part = { x: 0.2, y: 0.25, width: 0.55, height: 0.6 };

  for (const degrees of [0, 12, 263]) {
    const { width, height, bytes } = await page.evaluate(
      async ([uri, degrees, part]) => {
        const picture = await twins.loadPicture(uri);
        const cut = await picture.cut(degrees, part).finally(picture.release);
        const saved = await cut.saveJpeg(cut, 0.7).finally(cut.release);
        const bytes = await (await fetch(saved)).bytes();
        return { width: cut.width, height: cut.height, bytes };
      },
      [dataUri(photo), degrees, part],
    );

    const { data, info } = await sharp(photo)
      .rotate(degrees)
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect(Math.abs(width - part.width * info.width)).toBeLessThan(2);
    expect(Math.abs(height - part.height * info.height)).toBeLessThan(2);
    const [left, top] = [Math.round(part.x * info.width), Math.round(part.y * info.height)];
    const expected = await sharp(data, { raw: info })
      .extract({ left, top, width, height })
      .blur(3)
      .raw()
      .toBuffer();
    const actual = await sharp(Buffer.from(bytes)).blur(3).raw().toBuffer();
    const farOff = actual.filter((value, at) => Math.abs(value - expected[at]) > 40);
    expect(farOff.length / actual.length).toBeLessThan(0.002);
  }
});
