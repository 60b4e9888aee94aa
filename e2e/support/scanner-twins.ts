import { build } from 'esbuild';
import { relative } from 'node:path';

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
    ],
  });
  return outputFiles.map(({ text }) => text).join('');
}
