import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findProgram, installDebianPackage } from './programs';

const findChromium = (): string | undefined =>
  findProgram('chromium', 'chromium-browser', 'google-chrome') ??
  [chromium.executablePath()].find(existsSync);

/** The Chromium on PATH. Without one, installs Debian's where that is allowed, or else Playwright's. */
export function requireChromium(): string {
  if (!findChromium() && !installDebianPackage('chromium')) {
    execSync('npx playwright install chromium', { stdio: 'inherit' });
  }
  const found = findChromium();
  if (!found) throw new Error('Chromium could not be installed. Put one on PATH.');
  return found;
}
