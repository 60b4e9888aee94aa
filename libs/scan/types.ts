import type { Day } from '@/libs/rules/model';

export type Size = { width: number; height: number };
export type Rect = Size & { x: number; y: number };

/** RGBA, row by row, with a long side of at most about 1,600. Alpha is ignored. */
export type Pixels = Size & { data: Uint8Array | Uint8ClampedArray };

/**
 * Turn the whole picture clockwise by `degrees` (0 to 360) about its centre, onto a canvas just
 * large enough to hold it. Then cut out each part, in order. Parts are fractions of that canvas.
 */
export type Crop = { degrees: number; parts: Rect[] };

export type Line = {
  text: string;
  /** From 0 to 1: how sure the reader was of the line's weakest letter or digit. */
  confidence: number;
  /** In fractions of the crop's canvas, or of the picture when there is no crop. */
  box: Rect;
  /** How far the line falls for each step to the right, in the same fractions. Level if left out. */
  slope?: number;
};

/** Plain JSON. */
export type Scan = {
  /** Null leaves the photo alone. */
  crop: Crop | null;
  isLegible: boolean;
  /** Only the lines that a reading needs, not the receipt's whole text. */
  lines: Line[];
  /**
   * The print was too small in this picture, so nothing is read or judged yet. Cut the crop's parts
   * from the full-size picture, shrink them for upload, and hand them to `scanParts`.
   */
  needsCloserLook: boolean;
};

export type ScanOptions = {
  /** Of the picture that the crop will be applied to. */
  fullSize: Size;
  maxParts: number;
};

/** Both take planes of blue, green and red, scaled from -1 to 1. */
export type Models = {
  /** For each pixel, the chance that it is text. Both sides are multiples of 32. */
  detect(planes: Float32Array, size: Size): Promise<Float32Array>;
  /** For each step along a line up to 48 pixels high, the chance of each entry of the alphabet. */
  recognise(planes: Float32Array, size: Size): Promise<Float32Array>;
  /** Entry 0 is the blank. */
  alphabet: string[];
};

export type ReadOptions = {
  /** The report's base currency, as an ISO 4217 code. */
  currency: string;
  today: Day;
  /** Whether the device's region writes the month before the day. */
  monthFirst: boolean;
};

/** `box` holds the amount and its label, in the fractions of that page's lines. */
export type PrintedAmount = { cents: number; page: number; box: Rect };

export type Reading = {
  /** Only when the receipt supports it, and it is in the base currency. */
  total: PrintedAmount | null;
  /** Up to three, likeliest first, when there is no total. None in a foreign currency. */
  likelyAmounts: PrintedAmount[];
  /** An ISO 4217 code, or the printed sign (`$`, `¥`, `kr`) when several currencies share it. */
  foreignCurrency: string | null;
  day: Day | null;
  merchant: string | null;
  cardLastFour: string | null;
  /** Lower-cased, each once, in the order printed. */
  words: string[];
};
