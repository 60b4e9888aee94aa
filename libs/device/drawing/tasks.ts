// Drawing is the work that needs a canvas: a PDF's pages, and images that go onto white.
import type { Engine } from '@/libs/scan/worker/protocol';

/** `file` is a URI. A task stands alone, so that it can start again in a fresh engine. */
export type DrawTask = { file: string } & (
  { name: 'image' } | { name: 'count' } | { name: 'page'; index: number }
);

/** What is wrong with the file. It is an answer, since the engine is fine. */
export type Flaw = 'damaged' | 'locked' | 'undrawable';

export type DrawAnswer<Drawing> =
  { drawing: Drawing } | { pageCount: number } | { flaw: Flaw; causeName: string };

export type DrawEngine<Drawing> = Engine<string, DrawTask, DrawAnswer<Drawing>>;

/** A decoder's message may quote the file, so only its name is kept. */
export const flawed = (flaw: Flaw, cause: unknown): DrawAnswer<never> => ({
  flaw,
  causeName: (cause as Error | undefined)?.name ?? typeof cause,
});

export type OpenPdf = {
  count(): Promise<DrawAnswer<never>>;
  draw(index: number): Promise<DrawAnswer<HTMLCanvasElement>>;
  close(): void;
};

/** What the script built from `pdf-kit.ts` leaves in the page, as `pdfKit`. */
export type PdfKit = { openPdf(bytes: ArrayBuffer, onBroken: (error: Error) => void): OpenPdf };
