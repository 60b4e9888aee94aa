import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { decodeThroughPage } from './page-decoder';

decodeThroughPage();

// On the graphics card WebKit draws late, when pdf.js has closed the bitmap, and a scan turns black.
const { getContext } = OffscreenCanvas.prototype;
Object.assign(OffscreenCanvas.prototype, {
  getContext(this: OffscreenCanvas, kind: '2d', options?: object) {
    return getContext.call(this, kind, { ...options, willReadFrequently: true });
  },
});
