import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import type { DrawAnswer, DrawTask } from '@/libs/device/drawing/tasks';
import { ScannerFailure } from '@/libs/scan/worker/failure';
import type { OnLost } from '@/libs/scan/worker/protocol';
import { createJobQueue } from '@/libs/scan/worker/queue';
import * as samples from '@/test-kit/sample-files';

import { startOnPhone, type Phone } from './native-side';

const { billPdf, quartersOf, scannedPdf, transparentImage, UPRIGHT, UPRIGHT_INK } = samples;

/** Letter at 600 dpi, which is more than iOS's largest canvas. */
const FINE_SCAN = { width: 5100, height: 6600 };
const IDLE_SECONDS = 60;

type Drawing = {
  ask(file: Buffer, task: object): Promise<DrawAnswer<string>>;
  jpegOf(file: Buffer, task?: object): Promise<Buffer>;
};

async function withDrawing(
  phone: Phone,
  scratch: string,
  check: (drawing: Drawing) => Promise<void>,
): Promise<void> {
  let lose: OnLost | undefined;
  const enqueue = createJobQueue(
    (onLost) => startOnPhone<DrawTask, DrawAnswer<string>>('drawing', phone, (lose = onLost)),
    IDLE_SECONDS,
  );
  const ask: Drawing['ask'] = (bytes, task) => {
    const file = join(scratch, randomUUID());
    writeFileSync(file, bytes);
    return enqueue((engine) => engine.run([file], { ...task, file } as DrawTask));
  };
  const jpegOf: Drawing['jpegOf'] = async (bytes, task = { name: 'page', index: 0 }) => {
    const answer = await ask(bytes, task);
    assert.ok('drawing' in answer, JSON.stringify(answer));
    return Buffer.from(answer.drawing, 'base64');
  };
  await check({ ask, jpegOf }).finally(() =>
    lose?.(new ScannerFailure('moved', 'The check is over')),
  );
}

async function checkText({ jpegOf }: Drawing): Promise<void> {
  const page = sharp(await jpegOf(await billPdf()));
  const { width, height } = await page.metadata();
  assert.deepEqual([width, height], [2550, 3300]);
  const { info } = await page.trim({ threshold: 100 }).toBuffer({ resolveWithObject: true });
  // From the hotel's name to the end of the total, at 300 dpi.
  assert.ok(Math.abs(info.width - 1702) < 8, `The text is ${info.width} px wide`);
  assert.ok(Math.abs(info.height - 510) < 8, `The text is ${info.height} px high`);
}

export async function checkDrawing(name: string, phone: Phone, scratch: string): Promise<void> {
  // Drawing must not touch the scanner's files.
  const files = { pdfKit: phone.files.pdfKit } as Phone['files'];

  await withDrawing({ ...phone, files }, scratch, async (drawing) => {
    const { ask, jpegOf } = drawing;
    const start = performance.now();
    await checkText(drawing);
    const seconds = ((performance.now() - start) / 1000).toFixed(1);

    assert.deepEqual(await ask(await billPdf({ pages: 3 }), { name: 'count' }), { pageCount: 3 });
    assert.deepEqual(await ask(await billPdf({ userPassword: 'secret' }), { name: 'count' }), {
      flaw: 'locked',
      causeName: 'PasswordException',
    });
    for (const [file, expected] of [
      [await scannedPdf('jpeg'), UPRIGHT],
      [await scannedPdf('jpeg2000'), UPRIGHT],
      [await scannedPdf('jbig2'), UPRIGHT_INK],
      [await scannedPdf('ccitt', { pixels: FINE_SCAN }), UPRIGHT_INK],
    ] as const) {
      assert.deepEqual(await quartersOf(await jpegOf(file)), expected);
    }
    const screenshot = await transparentImage('png', { width: 1080, height: 20_000 });
    assert.deepEqual(await quartersOf(await jpegOf(screenshot, { name: 'image' })), UPRIGHT);
    console.log(`${name} drew the PDFs: the first page in ${seconds} s from a cold start`);
  });

  const locked = { ...phone, files, prelude: 'delete window.WebAssembly;' };
  await withDrawing(locked, scratch, checkText);
}
