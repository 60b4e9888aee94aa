// Retakes the README's pictures from the real app, and draws its sample receipt.
import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { APP_FOLDER, buildWebApp } from '@/scripts/build-web';
import { startStandIn } from '@/stand-in/server';
import { scratchFolder } from '@/test-kit/disk-folder';
import { drawFrame } from '@/test-kit/draw-frame';
import makeScratchRoot from '@/test-kit/scratch-root';

import { App } from './support/app';
import { feedOf, launchOptionsFor, PHONE, USUAL_FRAME } from './support/browser';
import { tourScreens } from './support/tour';

const WANTED = ['report', 'editor', 'camera', 'upload-complete'];
const SETTLE_MS = 500;

async function takeScreenshots(): Promise<void> {
  makeScratchRoot();
  buildWebApp();
  const standIn = await startStandIn({ folder: scratchFolder(), appFolder: APP_FOLDER });
  const browser = await chromium.launch(launchOptionsFor(await feedOf(USUAL_FRAME)));
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5 });
  await tourScreens(new App(page, standIn.url), standIn, async (name) => {
    if (!WANTED.includes(name)) return;
    await page.waitForTimeout(SETTLE_MS);
    await sharp(await page.screenshot())
      .extend({ top: 2, bottom: 2, left: 2, right: 2, background: 'silver' })
      .png({ palette: true })
      .toFile(`docs/screenshots/${name}.png`);
  });
  await Promise.all([browser.close(), standIn.close()]);
  await drawFrame({ width: 900, height: 1200 })
    .jpeg({ quality: 60 })
    .toFile('docs/sample-receipt.jpg');
}

void takeScreenshots();
