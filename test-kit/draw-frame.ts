import sharp, { type Sharp } from 'sharp';

import type { Size } from '@/libs/device/contracts';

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
