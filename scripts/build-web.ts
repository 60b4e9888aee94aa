import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { readCompanySettings } from './company-settings';
import { runExpo } from './expo';
import { digestOf, filesAt } from './files';
import { writeServiceWorker } from './write-service-worker';

export const APP_FOLDER = 'dist';

const STAMP = join(APP_FOLDER, '.sources');
// Whatever is not named here counts as a source, so a new folder cannot be forgotten.
const NOT_SOURCES = [
  ...[APP_FOLDER, 'node_modules', 'generated', 'android', 'ios', 'test-results'],
  ...['bench', 'docs', 'e2e', 'stand-in', 'test-kit'],
];

const sourceFiles = (): string[] =>
  readdirSync('.')
    .filter((name) => !NOT_SOURCES.includes(name) && !/^\.|\.(md|log)$/.test(name))
    .sort()
    .flatMap(filesAt)
    .filter((file) => !file.includes('__tests__'));

/**
 * Builds the browser app, unless the last build came from the same sources and settings.
 * `settingsFile` is as in COMPANY_SETTINGS. Tests take none, since they must call only the stand-in.
 */
export function buildWebApp(settingsFile = 'none'): void {
  const digest = digestOf(sourceFiles()) + JSON.stringify(readCompanySettings('.', settingsFile));
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === digest) return;

  console.log('Building the browser app. This takes about a minute.');
  runExpo(['export', '--platform', 'web', '--output-dir', APP_FOLDER], '.', {
    COMPANY_SETTINGS: settingsFile,
  });
  writeServiceWorker(APP_FOLDER);
  writeFileSync(STAMP, digest);
}
