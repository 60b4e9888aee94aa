import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { buildSync } from 'esbuild';

import { runExpo } from './expo';
import { filesAt } from './files';

export const APP_FOLDER = 'dist';

const STAMP = join(APP_FOLDER, '.sources');
const SERVICE_WORKER = 'libs/device/service-worker.web.ts';
const SOURCES = [
  ...['app', 'assets', 'components', 'db', 'hooks', 'libs', 'public', 'services'],
  ...[
    'app.json',
    'app.config.js',
    'babel.config.js',
    'index.ts',
    'metro.config.js',
    'npm-shrinkwrap.json',
  ],
];

function digestOfSources(): string {
  const hash = createHash('sha256');
  for (const file of SOURCES.filter(existsSync).flatMap(filesAt)) {
    if (!file.includes('__tests__')) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds the browser app, unless the last build came from the same sources. */
export function buildWebApp(): void {
  const digest = digestOfSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === digest) return;

  console.log('Building the browser app. This takes about a minute.');
  runExpo(['export', '--platform', 'web', '--output-dir', APP_FOLDER]);
  const paths = filesAt(APP_FOLDER).map(
    (file) => `/${relative(APP_FOLDER, file).replaceAll('\\', '/')}`,
  );
  buildSync({
    entryPoints: [SERVICE_WORKER],
    outfile: join(APP_FOLDER, 'service-worker.js'),
    bundle: true,
    define: { BUILD: JSON.stringify({ digest, paths }) },
  });
  writeFileSync(STAMP, digest);
}
