import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { resolve } from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';

import type { Size } from '@/libs/device/contracts';
import { requireChromium } from '@/scripts/chromium';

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

const TILL_ROLL = [
  ['DEPOT STREET DINER', ''],
  ['Table 12', 'Guests 2'],
  ['', ''],
  ['Green chile stew', '12.50'],
  ['Trout sandwich', '16.00'],
  ['Side salad', '4.50'],
  ['Coffee x2', '5.00'],
  ['', ''],
  ['Subtotal', '38.00'],
  ['Tax', '3.04'],
  ['Tip', '3.96'],
  ['TOTAL', '45.00'],
  ['', ''],
  ['VISA **** 1111', 'APPROVED'],
  ['Thank you', ''],
];

/** A made-up receipt on a table, with sensor noise so that it compresses like a photo. */
export function drawFrame({ width, height }: Size): Sharp {
  const lines = TILL_ROLL.map(([left, right], row) => {
    const y = 150 + row * 52;
    return `<text x="185" y="${y}">${left}</text><text x="565" y="${y}" text-anchor="end">${right}</text>`;
  });
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 750 1000">
    <g transform="rotate(-1 375 500)" font-family="monospace" font-size="24" fill="#26262B">
      <rect x="160" y="62" width="430" height="876" fill="#F7F5EF"/>${lines.join('')}
    </g></svg>`;
  const noise = { type: 'gaussian', mean: 128, sigma: 12 } as const;
  return sharp({ create: { width, height, channels: 3, background: '#6B5440' } }).composite([
    { input: Buffer.from(drawing) },
    {
      input: { create: { width, height, channels: 3, background: 'grey', noise } },
      blend: 'soft-light',
    },
  ]);
}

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
