import { buildWebApp } from '@/scripts/build-web';
import { requireChromium } from '@/scripts/chromium';

export default function globalSetup(): void {
  requireChromium();
  buildWebApp();
}
