import { build, buildSync } from 'esbuild';
import { relative } from 'node:path';

import type { Page, Worker } from '@playwright/test';

import type { ScannerFile } from '@/libs/scan/worker/protocol';
import { APP_FOLDER } from '@/scripts/build-web';

import { scannerFilesIn } from './scanner-files';

/** Where the built app serves the scanner's files. */
export const scannerAddresses = (): Record<ScannerFile, string> =>
  Object.fromEntries(
    Object.entries(scannerFilesIn(APP_FOLDER)).map(([file, path]) => [
      file,
      `/${relative(APP_FOLDER, path).replaceAll('\\', '/')}`,
    ]),
  ) as Record<ScannerFile, string>;

/** Metro serves the picture worker apart. Here it comes with the script. */
function painterModule(): string {
  const entryPoints = ['libs/device/painter/main.ts'];
  const script = buildSync({ entryPoints, bundle: true, write: false }).outputFiles[0]?.text;
  return `export const newPainterWorker = () =>
    new Worker(URL.createObjectURL(new Blob([${JSON.stringify(script)}])) + '#painter');`;
}

/** The scanner's and pdf.js's, which start from a Blob. */
export const blobWorkers = (page: Page): Worker[] =>
  page.workers().filter((worker) => /^blob:[^#]*$/.test(worker.url()));

/** A script that puts the scanner's, the picture's and the chooser's twins into a page, as `twins`. */
export async function twinsScript(): Promise<string> {
  const assets = `export const scannerAssets = () => (${JSON.stringify(scannerAddresses())});`;
  const { outputFiles } = await build({
    stdin: {
      contents: `export * from './scanner.web'; export * from './picture.web'; export * from './chooser.web';`,
      resolveDir: 'libs/device',
    },
    bundle: true,
    write: false,
    globalName: 'twins',
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
    plugins: [
      {
        name: 'all that the document picker needs of Expo',
        setup: ({ onLoad }) =>
          onLoad({ filter: /expo-modules-core/ }, () => ({
            contents: 'export const Platform = { isDOMAvailable: true };',
          })),
      },
      {
        name: 'assets of the built app',
        setup: ({ onLoad }) =>
          onLoad({ filter: /scanner-assets\.ts$/ }, () => ({ contents: assets })),
      },
      {
        name: 'the picture worker',
        setup: ({ onLoad }) =>
          onLoad({ filter: /new-worker\.ts$/ }, () => ({ contents: painterModule() })),
      },
    ],
  });
  return outputFiles.map(({ text }) => text).join('');
}
