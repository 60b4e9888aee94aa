// The rules for a chosen file, which are the same on every platform.
import { logEvent, logFault } from '@/libs/log';
import { MAX_FILE_BYTES, MAX_IMAGE_PIXELS } from '@/libs/rules/limits';
import { Refusal } from '@/libs/rules/refusal';

import type { ChosenFile, OpenedFile, Picture } from './contracts';
import type { Drawer } from './drawing/drawer';
import type { DrawAnswer } from './drawing/tasks';
import { inspectFile, type FileFacts, type ImageFacts } from './file-format';

export type FileDevice = {
  readBytes(uri: string): Promise<Uint8Array>;
  decodeImage(uri: string, facts: ImageFacts): Promise<DrawAnswer<Picture>>;
  draw: Drawer;
};

export const FILE_REFUSALS = {
  tooLarge: `This file is larger than ${MAX_FILE_BYTES / 1e6} MB. Choose a smaller one, or take a screenshot of it.`,
  tooManyPixels: `This image has more than ${MAX_IMAGE_PIXELS / 1e6} megapixels. Choose a smaller one, or take a screenshot of it.`,
  wrongType: 'This type of file cannot be attached. Choose a PDF, JPEG, PNG, WebP or HEIC file.',
  damaged: 'This file is damaged or incomplete. Download or save it again.',
  locked: 'This PDF is locked with a password. Open it, and choose a screenshot of it instead.',
  undrawable: 'Part of this PDF cannot be shown. Open it, and choose a screenshot of it instead.',
  heic: 'This HEIC photo cannot be opened here. Save it as a JPEG, or take a screenshot of it.',
};

function refuse(reason: keyof typeof FILE_REFUSALS): never {
  logEvent('file.refused', reason);
  throw new Refusal(FILE_REFUSALS[reason]);
}

function factsOf(bytes: Uint8Array): FileFacts {
  if (bytes.length === 0) refuse('damaged');
  let facts;
  try {
    facts = inspectFile(bytes);
  } catch (error) {
    logFault('file.inspect', error);
    refuse('damaged');
  }
  return facts ?? refuse('wrongType');
}

function accepted(answer: DrawAnswer<Picture>, { format }: FileFacts): DrawAnswer<Picture> {
  if (!('flaw' in answer)) return answer;
  logEvent('file.decode', `${format}: ${answer.causeName}`);
  // Most browsers and Android before 9 have no decoder, and fail as they do for a damaged file.
  return refuse(format === 'heif' ? 'heic' : answer.flaw);
}

function pagesOf(
  pageCount: number,
  facts: FileFacts,
  draw: (index: number) => Promise<DrawAnswer<Picture>>,
): OpenedFile {
  let openPages = pageCount;
  return {
    pageCount,
    async loadPage(index) {
      if (!(index >= 0 && index < openPages)) throw new Error(`There is no open page ${index}`);
      const answer = accepted(await draw(index), facts);
      if (!('drawing' in answer)) throw new Error('Nothing was drawn');
      return answer.drawing;
    },
    // The drawer lets go of a PDF by itself, at the next one or when idle.
    close: () => void (openPages = 0),
  };
}

export async function openFile(
  { readBytes, decodeImage, draw }: FileDevice,
  { uri: file, sizeBytes }: ChosenFile,
): Promise<OpenedFile> {
  if (sizeBytes > MAX_FILE_BYTES) refuse('tooLarge');
  const facts = factsOf(await readBytes(file));
  if (facts.format !== 'pdf') {
    if (facts.width * facts.height > MAX_IMAGE_PIXELS) refuse('tooManyPixels');
    return pagesOf(1, facts, () => decodeImage(file, facts));
  }
  const answer = accepted(await draw({ name: 'count', file }), facts);
  if (!('pageCount' in answer && answer.pageCount > 0)) refuse('damaged');
  return pagesOf(answer.pageCount, facts, (index) => draw({ name: 'page', file, index }));
}
