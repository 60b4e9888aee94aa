import type { Page } from '@playwright/test';

import type { Size } from '@/libs/device/contracts';

/**
 * Swaps the page's camera for one of this size, or for none. It shows white paper on black.
 * Chromium's own fake camera can change its size only with a new launch.
 */
export const drawCamera = (page: Page, size: Size | null): Promise<void> =>
  page.evaluate((frame) => {
    navigator.mediaDevices.getUserMedia = async () => {
      if (!frame) throw new DOMException('Requested device not found', 'NotFoundError');
      const canvas = Object.assign(document.createElement('canvas'), frame);
      const stream = canvas.captureStream();
      const context = canvas.getContext('2d', { alpha: false }) as CanvasRenderingContext2D;
      context.fillStyle = 'white';
      context.fillRect(frame.width / 4, frame.height / 4, frame.width / 2, frame.height / 2);
      return stream;
    };
  }, size);
