import { existsSync, mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import type { Size } from '@/libs/device/contracts';
import { requireChromium } from '@/scripts/chromium';
import { drawFrame } from '@/test-kit/draw-frame';

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  permissions: ['camera'],
  serviceWorkers: 'block',
};

export const USUAL_FRAME: Size = { width: 1350, height: 1800 };

const UNWANTED_FEATURES = [
  // Chromium would render its address bar's pop-ups for every test, at a second of CPU each.
  ...[
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    'InitialWebUI',
    'WebUIReloadButton',
    'PreloadTopChromeWebUI',
  ],
  // This list replaces Playwright's, so it repeats those that use the network or delay a page.
  ...['AimEnabled', 'HttpsUpgrades', 'LensOverlay', 'MediaRouter', 'NetworkTimeServiceQuerying'],
  ...['OptimizationHints', 'PaintHolding', 'PreconnectToSearch', 'DestroyProfileOnBrowserClose'],
];

/** Chromium plays the feed as its camera. Without one, it has no camera at all. */
export const launchOptionsFor = (feed: string | null): LaunchOptions => ({
  executablePath: requireChromium(),
  args: [
    '--disable-quic',
    `--disable-features=${UNWANTED_FEATURES}`,
    ...(feed
      ? ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${feed}`]
      : ['--use-fake-device-for-media-stream=device-count=0']),
  ],
});

async function drawnOnce(name: string, draw: () => Promise<Buffer>): Promise<string> {
  const path = resolve('.cache', name);
  if (!existsSync(path)) {
    mkdirSync('.cache', { recursive: true });
    writeFileSync(`${path}.${process.pid}`, await draw());
    renameSync(`${path}.${process.pid}`, path);
  }
  return path;
}

/** The path of a JPEG of this size, which Chromium plays at 30 frames a second. */
export const feedOf = (size: Size): Promise<string> =>
  drawnOnce(`feed-${size.width}x${size.height}.mjpeg`, () =>
    drawFrame(size).jpeg({ quality: 90 }).toBuffer(),
  );

/** The same picture in grey at 8 frames a second, which leaves the CPU to the tests. */
export const slowFeedOf = ({ width, height }: Size): Promise<string> =>
  drawnOnce(`feed-${width}x${height}.y4m`, async () =>
    Buffer.concat([
      Buffer.from(`YUV4MPEG2 W${width} H${height} F8:1 Ip A1:1 C420jpeg\nFRAME\n`),
      await drawFrame({ width, height }).removeAlpha().greyscale().raw().toBuffer(),
      Buffer.alloc((width * height) / 2, 128),
    ]),
  );
