import type { Page } from '@playwright/test';

import { drawPaper } from '@/test-kit/drawn-receipts/paper';
import { photograph, type Setting } from '@/test-kit/drawn-receipts/photograph';
import { shrunk } from '@/test-kit/node-pictures';

export const FRAME = { width: 900, height: 1200 };

/** A JPEG of these rows, printed and lying askew on a table. */
export async function photoOf(rows: string[], setting?: Partial<Setting>): Promise<Buffer> {
  const usual = { fill: 0.6, degrees: 4, table: 'dark', frame: FRAME } as const;
  return shrunk(await photograph(await drawPaper(rows), { ...usual, ...setting }));
}

// As text, since the test runner's helpers would be compiled into a function.
const CAMERA = `
  let scene = new OffscreenCanvas(${FRAME.width}, ${FRAME.height});
  scene.getContext('2d');
  function streamOfScene() {
    const { width, height } = scene;
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const stream = canvas.captureStream();
    const shown = scene;
    const draw = () => canvas.getContext('2d').drawImage(shown, 0, 0);
    // A canvas sends a frame only when it is drawn on.
    const drawing = setInterval(draw, 100);
    document.addEventListener('playing', () => clearInterval(drawing), { capture: true, once: true });
    draw();
    return stream;
  }
  if (navigator.mediaDevices) navigator.mediaDevices.getUserMedia = async () => streamOfScene();
  window.holdUp = async (base64) => {
    scene = await createImageBitmap(await (await fetch('data:image/jpeg;base64,' + base64)).blob());
    const video = document.querySelector('video');
    if (!video) return;
    video.srcObject = streamOfScene();
    await new Promise((resolve) => video.addEventListener('playing', resolve, { once: true }));
  };`;

/** Gives the page a camera that sees what `holdUp` shows it. Call it before the app loads. */
export const installPaperCamera = (page: Page): Promise<unknown> =>
  page.addInitScript(`(() => {${CAMERA}})()`);

export const holdUp = (page: Page, jpeg: Buffer): Promise<void> =>
  page.evaluate(`holdUp('${jpeg.toString('base64')}')`);
