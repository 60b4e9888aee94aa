import { asFailure } from '@/libs/scan/worker/failure';
import type { OnLost } from '@/libs/scan/worker/protocol';

import { usefulSize } from '../picture-size';
import { freeCanvas, whiteCanvas } from './canvas';
import {
  flawed,
  type DrawAnswer,
  type DrawEngine,
  type DrawTask,
  type OpenPdf,
  type PdfKit,
} from './tasks';

export type DrawingHost<Drawing> = {
  readPdfKit(): Promise<ArrayBuffer>;
  readFile(uri: string): Promise<ArrayBuffer>;
  /** Takes what is on the canvas, which is freed afterwards. */
  keep(canvas: HTMLCanvasElement): Promise<Drawing>;
};

declare const pdfKit: PdfKit | undefined;

/** A page on `file://` cannot load a script by its address. */
async function runScript(source: ArrayBuffer): Promise<void> {
  const src = URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
  const script = Object.assign(document.createElement('script'), { src });
  await new Promise((resolve) => {
    script.onload = script.onerror = resolve;
    document.head.append(script);
  });
  script.remove();
  URL.revokeObjectURL(src);
}

async function loadPdfKit(read: () => Promise<ArrayBuffer>): Promise<PdfKit> {
  if (typeof pdfKit === 'undefined') await runScript(await read());
  if (typeof pdfKit === 'undefined') throw new Error('The PDF kit did not start');
  return pdfKit;
}

/** The decoder applies the EXIF orientation. */
function drawImage(bytes: ArrayBuffer): Promise<DrawAnswer<HTMLCanvasElement>> {
  return createImageBitmap(new Blob([bytes])).then(
    (bitmap) => {
      try {
        const size = usefulSize(bitmap);
        const context = whiteCanvas(size);
        context.imageSmoothingQuality = 'high';
        context.drawImage(bitmap, 0, 0, size.width, size.height);
        return { drawing: context.canvas };
      } finally {
        bitmap.close();
      }
    },
    (error: unknown) => flawed('damaged', error),
  );
}

/** Runs in a page: the browser's, or a phone's web view. The last PDF stays open for its next page. */
export function startDrawing<Drawing>(
  host: DrawingHost<Drawing>,
  onLost: OnLost,
): DrawEngine<Drawing> {
  let last: { file: string; pdf: OpenPdf } | undefined;
  let isStopped = false;

  function closePdf(): void {
    last?.pdf.close();
    last = undefined;
  }

  async function pdfAt(file: string): Promise<OpenPdf> {
    if (last?.file === file) return last.pdf;
    closePdf();
    const [kit, bytes] = await Promise.all([loadPdfKit(host.readPdfKit), host.readFile(file)]);
    if (isStopped) throw new Error('The drawing was stopped');
    last = { file, pdf: kit.openPdf(bytes, (error) => onLost(asFailure(error))) };
    return last.pdf;
  }

  async function perform(task: DrawTask): Promise<DrawAnswer<HTMLCanvasElement>> {
    if (task.name === 'image') return drawImage(await host.readFile(task.file));
    const pdf = await pdfAt(task.file);
    return task.name === 'count' ? pdf.count() : pdf.draw(task.index);
  }

  return {
    ready: Promise.resolve(),
    async run(_files, task) {
      const answer = await perform(task);
      if (!('drawing' in answer)) return answer;
      const canvas = answer.drawing;
      return { drawing: await host.keep(canvas).finally(() => freeCanvas(canvas)) };
    },
    stop() {
      isStopped = true;
      closePdf();
    },
  };
}
