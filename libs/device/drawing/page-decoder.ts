// pdf.js shrinks a large scan by decoding a Blob in its worker, which WebKit refuses on `file://`.
// So the page decodes it. pdf.js ignores these messages.

type Outcome = { bitmap: ImageBitmap } | { failure: string };

/** Call it in the worker. */
export function decodeThroughPage(): void {
  const waiting = new Map<number, (outcome: Outcome) => void>();
  let decodeCount = 0;
  addEventListener('message', ({ data }) => waiting.get(data.decodeId)?.(data));

  const createImageBitmap = (blob: Blob): Promise<ImageBitmap> =>
    new Promise((resolve, reject) => {
      const decodeId = ++decodeCount;
      waiting.set(decodeId, (outcome) => {
        waiting.delete(decodeId);
        if ('bitmap' in outcome) resolve(outcome.bitmap);
        else reject(new Error(outcome.failure));
      });
      postMessage({ decodeId, blob });
    });
  Object.assign(globalThis, { createImageBitmap });
}

/** Call it in the page. */
export function decodeFor(worker: Worker): void {
  worker.addEventListener('message', ({ data: { decodeId, blob } }) => {
    if (!decodeId) return;
    createImageBitmap(blob).then(
      (bitmap) => worker.postMessage({ decodeId, bitmap }, [bitmap]),
      (error: unknown) => worker.postMessage({ decodeId, failure: String(error) }),
    );
  });
}
