// A device whose pictures are their own descriptions, and whose every step a test can hold or cut off.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { setImmediate as nextTurn } from 'node:timers/promises';

import type { ChosenFile, Device, Picture } from '@/libs/device/contracts';
import { linesOf } from '@/libs/scan/__tests__/pages';
import type { Crop, Scan } from '@/libs/scan/types';

import { pictureSavingAs } from './disk-folder';

export type Paper = {
  name: string;
  /** What the scanner reads, as `linesOf` takes it. */
  text?: string;
  /** How many parts the crop would have. Without any, there is no crop. */
  parts?: number;
  isBlurred?: boolean;
  hasSmallPrint?: boolean;
  breaksScanner?: boolean;
};

/** A PDF's pages, or what opening it throws. A page can throw too. */
export type ScriptedFile = ChosenFile & { content: (Paper | Error)[] | Error };

const FULL_SIZE = { width: 3000, height: 4000 };
const never = new Promise<never>(() => undefined);

export const paperIn = (bytes: Uint8Array): Paper & { width: number } =>
  JSON.parse(Buffer.from(bytes).subarray(2, -2).toString());

const paperAt = (path: string) => paperIn(readFileSync(path));

function scanOf({ text, isBlurred, breaksScanner }: Paper, crop: Crop | null): Scan {
  if (breaksScanner) throw new Error('The model ran out of memory');
  return { crop, isLegible: !isBlurred, lines: text ? linesOf(text) : [], needsCloserLook: false };
}

function cropInto(count: number): Crop | null {
  const part = (index: number) => ({ x: 0, y: index / count, width: 1, height: 1 / count });
  return count > 0 ? { degrees: 0, parts: Array.from({ length: count }, (_, n) => part(n)) } : null;
}

/** One run of the app. Once it is killed, no call of its device ever returns. */
export class Life {
  readonly killed: Promise<void>;
  /** Counts down with each call of the device. The app is killed at zero. */
  stepsLeft = Infinity;
  isAlive = true;
  picturesInMemory = 0;
  private announceKill!: () => void;
  private readonly holds = new Map<string, { onReached(): void; released: Promise<void> }>();

  constructor() {
    this.killed = new Promise((resolve) => (this.announceKill = resolve));
  }

  kill(): void {
    this.isAlive = false;
    this.announceKill();
  }

  /** Steps of this name wait until `release`. */
  hold(name: 'scan' | 'cut' | 'load' | 'writeSource') {
    let onReached!: () => void, letGo!: () => void;
    const reached = new Promise<void>((resolve) => (onReached = resolve));
    this.holds.set(name, { onReached, released: new Promise((resolve) => (letGo = resolve)) });
    const release = (): void => {
      this.holds.delete(name);
      letGo();
    };
    return { reached, release };
  }

  picture(paper: Paper, size = FULL_SIZE): Picture {
    this.picturesInMemory++;
    return {
      ...size,
      saveJpeg: async ({ width }) => {
        await this.step(width === FULL_SIZE.width ? 'writeSource' : 'write');
        const content = Buffer.from(JSON.stringify({ ...paper, width }));
        const bytes = Buffer.concat([Buffer.of(0xff, 0xd8), content, Buffer.of(0xff, 0xd9)]);
        return pictureSavingAs(bytes).saveJpeg(size, 1);
      },
      cut: async (_degrees, { y, height }) => {
        await this.step('cut');
        const quality = size.width === FULL_SIZE.width ? '' : ' coarse';
        const name = `${paper.name} ${Math.round(y / height) + 1}/${Math.round(1 / height)}${quality}`;
        return this.picture({ ...paper, name }, size);
      },
      release: () => void this.picturesInMemory--,
    };
  }

  deviceOn(own: Device): Device {
    return {
      ...own,
      connectToSqlite: async () => this.stepping(await own.connectToSqlite()),
      folder: this.stepping(own.folder),
      loadPicture: async (uri) => {
        const paper = paperAt(uri);
        return this.picture(paper, { width: paper.width, height: (paper.width * 4) / 3 });
      },
      loadTurnedPicture: async (uri) => {
        const paper = paperAt(uri);
        return this.picture({ ...paper, name: `${paper.name} turned` });
      },
      openChosenFile: async (file) => this.open(file as ScriptedFile),
      scanner: {
        warmUp: async () => undefined,
        scan: async (uri, { maxParts }) => {
          const paper = paperAt(uri);
          await this.step('scan');
          const crop = cropInto(Math.min(paper.parts ?? 0, maxParts));
          if (!paper.hasSmallPrint) return scanOf(paper, crop);
          return { crop, isLegible: true, lines: [], needsCloserLook: true };
        },
        scanParts: async ([first = ''], crop) => scanOf(paperAt(first), crop),
      },
    };
  }

  private open({ content }: ScriptedFile) {
    if (content instanceof Error) throw content;
    const loadPage = async (index: number): Promise<Picture> => {
      const page = content[index]!;
      if (index > 0) await this.step('load');
      if (page instanceof Error) throw page;
      return this.picture(page);
    };
    return { pageCount: content.length, loadPage, close: () => undefined };
  }

  private async step(name: string): Promise<void> {
    const hold = this.holds.get(name);
    hold?.onReached();
    await hold?.released;
    await nextTurn();
    if (--this.stepsLeft <= 0) this.kill();
    if (!this.isAlive) await never;
  }

  private stepping<Service extends object>(service: Service): Service {
    const calls = Object.entries(service).map(([name, call]) => [
      name,
      (...values: unknown[]) => this.step(name).then(() => call(...values)),
    ]);
    return Object.fromEntries(calls);
  }
}

export const fileOf = (name: string, content: ScriptedFile['content']): ScriptedFile => ({
  ...{ name, content, uri: randomUUID(), sizeBytes: 1 },
  release: jest.fn(),
});
