import { statSync } from 'node:fs';
import { join, relative } from 'node:path';

import { buildSync } from 'esbuild';

import { digestOf, filesAt } from './files';

const LARGE_BYTES = 2_000_000;

/** Adds to an exported browser app the service worker that keeps its files. */
export function writeServiceWorker(folder: string): void {
  const urlOf = (file: string): string => `/${relative(folder, file).replaceAll('\\', '/')}`;
  const isLarge = (file: string): boolean =>
    urlOf(file).startsWith('/assets/') && statSync(file).size > LARGE_BYTES;
  const files = filesAt(folder);
  const build = {
    appFiles: files
      .filter((file) => !isLarge(file))
      .map((file) => ({ url: urlOf(file), revision: digestOf([file]) })),
    largeAssets: files.filter(isLarge).map(urlOf),
  };
  buildSync({
    entryPoints: ['libs/device/service-worker.web.ts'],
    outfile: join(folder, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { BUILD: JSON.stringify(build), 'process.env.NODE_ENV': '"production"' },
  });
}
