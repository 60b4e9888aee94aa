import type { Size } from '../contracts';

export function whiteCanvas({ width, height }: Size): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  // `willReadFrequently` keeps it off the graphics card, whose textures may end at 4,096 px.
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('There is no memory for a canvas');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  return context;
}

/** WebKit limits the memory of all canvases together, and is slow to collect them. */
export function freeCanvas(canvas: HTMLCanvasElement): void {
  canvas.width = 0;
}
