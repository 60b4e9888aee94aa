import type { Size } from '@/libs/device/contracts';
import { RECEIPT_LONG_SIDE } from '@/libs/rules/limits';

/** Both sides are whole numbers, because each platform would round a derived side its own way. */
export function receiptSizeFor({ width, height }: Size): Size {
  const scale = Math.min(1, RECEIPT_LONG_SIDE / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
