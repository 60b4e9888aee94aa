import type { Size } from '../types';

/** The cells of a grid that can be reached from the seeds. Marks them in `seen`, and skips those. */
export function flood(
  { width, height }: Size,
  seeds: number[],
  seen: Uint8Array,
  canEnter: (cell: number) => boolean,
): number[] {
  const reached: number[] = [];
  const visit = (cell: number): void => {
    if (seen[cell] || !canEnter(cell)) return;
    seen[cell] = 1;
    reached.push(cell);
  };
  seeds.forEach(visit);
  for (const cell of reached) {
    if (cell % width > 0) visit(cell - 1);
    if (cell % width < width - 1) visit(cell + 1);
    if (cell >= width) visit(cell - width);
    if (cell < width * (height - 1)) visit(cell + width);
  }
  return reached;
}
