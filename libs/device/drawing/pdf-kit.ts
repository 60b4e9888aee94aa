// pdf.js with all that it may ask for. `build.js` makes one script of this, which only a page loads.
import { getDocument, PDFWorker, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { PICTURE_PIXELS } from '@/libs/rules/limits';

import { usefulSize } from '../picture-size';
import { freeCanvas, whiteCanvas } from './canvas';
import { decodeFor } from './page-decoder';
import { flawed, type DrawAnswer, type OpenPdf } from './tasks';

declare const PDF_WORKER_SCRIPT: string;
/** The fonts, character maps and image decoders by file name, as base64. */
declare const PDF_RESOURCES: Record<string, string>;

const PIXELS_A_POINT = 300 / 72;
const ERRORS_ONLY = 0;

function resource(name: string): Uint8Array {
  const base64 = PDF_RESOURCES[name];
  if (!base64) throw new Error('The PDF asks for a resource that is not bundled');
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

class BundledFiles {
  fetch = async ({ filename }: { filename: string }): Promise<Uint8Array> => resource(filename);
}

class BundledCMaps {
  fetch = async ({ name }: { name: string }): Promise<object> => ({
    cMapData: resource(`${name}.bcmap`),
    isCompressed: true,
  });
}

const OPTIONS = {
  CMapReaderFactory: BundledCMaps,
  StandardFontDataFactory: BundledFiles,
  WasmFactory: BundledFiles,
  useWorkerFetch: false,
  // A PDF's own scripts need pdf.js's sandbox, which is not bundled.
  isEvalSupported: false,
  // Glyphs are drawn as outlines, so a page is the same on every device.
  disableFontFace: true,
  isImageDecoderSupported: false,
  canvasMaxAreaInBytes: PICTURE_PIXELS * 4,
  // Warnings quote the file.
  verbosity: ERRORS_ONLY,
};

/** Unlike a timer or a frame, a message is not held back in a page that is out of sight. */
function afterOtherWork(work: () => void): void {
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = () => {
    port1.close();
    work();
  };
  port2.postMessage(null);
}

async function drawPage(page: PDFPageProxy): Promise<DrawAnswer<HTMLCanvasElement>> {
  const wanted = page.getViewport({ scale: PIXELS_A_POINT });
  const size = usefulSize(wanted);
  const { canvas } = whiteCanvas(size);
  const rendering = page.render({
    canvas,
    viewport: wanted,
    transform: [size.width / wanted.width, 0, 0, size.height / wanted.height, 0, 0],
    // For the screen, pdf.js waits for animation frames.
    intent: 'print',
  });
  rendering.onContinue = (goOn: () => void) =>
    afterOtherWork(() => {
      // pdf.js leaves out an image that it cannot decode, which would turn a scan into a blank page.
      const isImageLost = [...page.objs].some(([, image]) => image === null);
      if (isImageLost) rendering.cancel();
      else goOn();
    });
  try {
    await rendering.promise;
    return { drawing: canvas };
  } catch (error) {
    freeCanvas(canvas);
    return flawed('undrawable', error);
  }
}

const unreadable = (error: Error): DrawAnswer<never> =>
  flawed(error.name === 'PasswordException' ? 'locked' : 'damaged', error);

/** Each PDF has a worker of its own, so that closing it frees everything, even in mid-spin. */
export function openPdf(bytes: ArrayBuffer, onBroken: (error: Error) => void): OpenPdf {
  const address = URL.createObjectURL(new Blob([PDF_WORKER_SCRIPT], { type: 'text/javascript' }));
  const port = new Worker(address);
  port.onerror = (event) => {
    event.preventDefault();
    onBroken(new Error('The PDF worker broke'));
  };
  decodeFor(port);
  const worker = PDFWorker.create({ port, verbosity: ERRORS_ONLY });
  const opening = getDocument({ ...OPTIONS, data: bytes, worker }).promise;
  return {
    count: () => opening.then(({ numPages }) => ({ pageCount: numPages }), unreadable),
    draw: (index) => opening.then((pdf) => pdf.getPage(index + 1)).then(drawPage, unreadable),
    close() {
      worker.destroy();
      port.terminate();
      URL.revokeObjectURL(address);
    },
  };
}
