import { readReceipt } from '../read-receipt';

export const US = { currency: 'USD', today: '2026-04-10', monthFirst: true };
export const EUROPE = { currency: 'EUR', today: '2026-04-10', monthFirst: false };
export const MALAYSIA = { ...EUROPE, currency: 'MYR' };

/** Rows are parted by `;`, and a row's lines by `|`. A line that ends in `~` was barely read. */
export function linesOf(page) {
  return page.split(/\s*;\s*/).flatMap((row, rowIndex) =>
    row.split('|').flatMap((text, column, all) => {
      const width = 0.8 / Math.max(2, all.length);
      const box = { x: column / all.length, y: rowIndex * 0.02, width, height: 0.018 };
      const confidence = text.endsWith('~') ? 0.5 : 0.98;
      return text ? [{ text: text.replace(/~$/, ''), confidence, box }] : [];
    }),
  );
}

export const read = (pages, options = US) => readReceipt([pages].flat().map(linesOf), options);
