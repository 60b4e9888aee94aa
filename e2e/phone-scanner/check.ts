// Opens the scanner's page of the phones' release export from file://, and has it read a receipt
// and draw PDFs. `npm run check:native` makes that export.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { gzipSync } from 'node:zlib';

import { readReceipt } from '@/libs/scan/read-receipt';
import type { Scan } from '@/libs/scan/types';
import { ScannerFailure } from '@/libs/scan/worker/failure';
import type { OnLost } from '@/libs/scan/worker/protocol';
import { createScanQueue } from '@/libs/scan/worker/queue';

import { feedOf } from '../support/browser';
import { scannerFilesIn } from '../support/scanner-files';
import { checkDrawing } from './check-drawing';
import { openChromium, openWebKit } from './engines';
import { startOnPhone, type Phone } from './native-side';

const EXPORT = resolve('.cache/native-bundles');
const PHOTO = { width: 1200, height: 1600 };
const OPTIONS = { fullSize: PHOTO, maxParts: 10 };
const UNCROPPED = { degrees: 0, parts: [{ x: 0, y: 0, width: 1, height: 1 }] };
const TOTAL_CENTS = 4500;

const totalOf = ({ lines }: Scan): number | undefined =>
  readReceipt([lines], { currency: 'USD', today: '2027-01-06', monthFirst: true }).total?.cents;

const megabytes = (sizes: number[]): string =>
  `${(sizes.reduce((sum, size) => sum + size, 0) / 1e6).toFixed(1)} MB`;

/** Checks what the platform ships of the scanner, and returns the name of its page. */
function checkShipped(os: Phone['os'], files: Phone['files']): string {
  const { fileMetadata } = JSON.parse(readFileSync(join(EXPORT, 'metadata.json'), 'utf8'));
  const assets: { path: string; ext: string }[] = fileMetadata[os].assets;
  const shipped = assets.map(({ path }) => join(EXPORT, path));
  for (const [file, path] of Object.entries(files)) {
    assert.equal(shipped.filter((each) => each === path).length, 1, `${os} ships ${file} once`);
  }
  const heavy = assets.filter(({ ext }) => ext === 'onnx' || ext === 'wasm');
  assert.equal(heavy.length, 3, `${os} ships two models and one runtime`);

  const pageFiles = shipped.filter((path) => path.includes('www.bundle'));
  const added = [...Object.values(files), ...pageFiles];
  const size = megabytes(added.map((path) => statSync(path).size));
  const zipped = megabytes(added.map((path) => gzipSync(readFileSync(path)).length));
  console.log(`${os}: the scanner adds ${size}, or ${zipped} compressed`);

  const pages = assets.filter(({ ext }) => ext === 'html');
  assert.equal(pages.length, 1, `${os} ships one page`);
  const page = String(pages[0]?.path);
  const bundle = readFileSync(join(EXPORT, fileMetadata[os].bundle));
  assert.ok(bundle.includes(basename(page)), `${os}'s bundle names that page`);
  const hasPdfjs = (path: string): boolean => readFileSync(path).includes('GetDocRequest');
  const scripts = [join(EXPORT, fileMetadata[os].bundle), ...shipped];
  assert.deepEqual(scripts.filter(hasPdfjs), [files.pdfKit], `${os} has pdf.js only in its kit`);
  return page;
}

async function timed<Result>(work: () => Promise<Result>): Promise<[Result, string]> {
  const start = performance.now();
  return [await work(), `${((performance.now() - start) / 1000).toFixed(1)} s`];
}

async function checkReading(name: string, phone: Phone): Promise<void> {
  const photo = await feedOf(PHOTO);
  let lose: OnLost | undefined;
  const scannerOn = (changes: Partial<Phone>): ReturnType<typeof createScanQueue> =>
    createScanQueue((onLost) =>
      startOnPhone('scanning', { ...phone, ...changes }, (lose = onLost)),
    );

  // As in iOS's Lockdown Mode.
  const locked = scannerOn({ prelude: 'delete window.WebAssembly;' });
  await assert.rejects(locked.warmUp(), { kind: 'unavailable' });
  const broken = scannerOn({ files: { ...phone.files, worker: phone.files.alphabet } });
  await assert.rejects(broken.warmUp(), { kind: 'failed', message: /The worker broke/ });

  const scanner = scannerOn({});
  try {
    const [, start] = await timed(scanner.warmUp);
    const [scan, first] = await timed(() => scanner.scan(photo, OPTIONS));
    const [again, second] = await timed(() => scanner.scan(photo, OPTIONS));
    assert.equal(totalOf(scan), TOTAL_CENTS, JSON.stringify(scan));
    assert.deepEqual(again, scan);
    assert.equal(totalOf(await scanner.scanParts([photo], UNCROPPED)), TOTAL_CENTS);
    console.log(`${name} read the total: start ${start}, first scan ${first}, next ${second}`);
  } finally {
    lose?.(new ScannerFailure('moved', 'The check is over'));
  }
}

async function checkScanner(scratch: string): Promise<void> {
  const files = scannerFilesIn(EXPORT);
  cpSync(join(EXPORT, 'www.bundle'), join(scratch, 'www.bundle'), { recursive: true });
  for (const [os, name, openTab] of [
    ['android', 'Chromium', openChromium],
    ['ios', 'WebKitGTK', openWebKit],
  ] as const) {
    const page = join(scratch, checkShipped(os, files));
    const tab = await openTab();
    const phone = { os, tab, page, files };
    await checkReading(name, phone)
      .then(() => checkDrawing(name, phone, scratch))
      .finally(tab.close);
  }
}

const scratch = mkdtempSync(join(tmpdir(), 'expenses-scanner-'));
void checkScanner(scratch).finally(() => rmSync(scratch, { recursive: true }));
