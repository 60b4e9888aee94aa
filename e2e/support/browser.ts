import { existsSync, mkdirSync, renameSync } from 'node:fs';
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

/** Chromium plays the JPEG as its camera. Without one, it has no camera at all. */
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

/** The path of a camera feed of this size, drawn on first use. */
export async function feedOf(size: Size): Promise<string> {
  const path = resolve(`.cache/feed-${size.width}x${size.height}.mjpeg`);
  if (!existsSync(path)) {
    mkdirSync('.cache', { recursive: true });
    await drawFrame(size).jpeg({ quality: 90 }).toFile(`${path}.${process.pid}`);
    renameSync(`${path}.${process.pid}`, path);
  }
  return path;
}
