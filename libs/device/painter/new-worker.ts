/** Metro sees this form, and bundles the worker apart. */
export const newPainterWorker = (): Worker => new Worker(new URL('./main', window.location.href));
