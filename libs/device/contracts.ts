// What the phone's modules, their browser twins and the tests' fakes all provide.

import type { LogFile } from '@/libs/log';
import type { Region } from '@/libs/rules/region';
import type { Rect } from '@/libs/scan/types';
import type { ScanQueue } from '@/libs/scan/worker/queue';

export type SqlValue = string | number | null;

export type SqlConnection = {
  execute(script: string): Promise<void>;
  query(statement: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
};

export type Size = { width: number; height: number };

/** Upright pixels in memory. It holds a whole bitmap until released. */
export type Picture = Size & {
  /** Returns the URI of a temporary JPEG without metadata. */
  saveJpeg(size: Size, quality: number): Promise<string>;
  /**
   * Turns the picture clockwise about its centre, and returns a part of it at full resolution, as
   * a new picture. The part is in fractions of the box that bounds the turned picture.
   */
  cut(degrees: number, part: Rect): Promise<Picture>;
  release(): void;
};

/** A photo or a file from one of the system's pickers. */
export type ChosenFile = {
  name: string;
  uri: string;
  sizeBytes: number;
  /** Removes the picker's temporary copy, which an opened file needs until it is closed. */
  release(): void;
};

/** An image has one page. */
export type OpenedFile = {
  pageCount: number;
  /** An opaque picture of the page, counted from 0. Throws a `Refusal` for a damaged one. */
  loadPage(index: number): Promise<Picture>;
  close(): void;
};

export type DisplayedFile = { uri: string; release(): void };

/** Files are known by name alone, since the folder's path changes with app updates. */
export type ReceiptFolder = {
  /** Moves a temporary file in. The temporary one is gone afterwards, even on failure. */
  adopt(temporaryUri: string, fileName: string): Promise<void>;
  read(fileName: string): Promise<Uint8Array>;
  /** Null when the file is missing. */
  sizeOf(fileName: string): Promise<number | null>;
  display(fileName: string): Promise<DisplayedFile>;
  /** The file as a multipart part, which streams from disk. */
  formPart(fileName: string): Promise<Blob>;
  list(): Promise<string[]>;
  remove(fileName: string): Promise<void>;
};

/** `denied` can be asked again; `blocked` only changes in the settings. */
export type CameraAccess = 'granted' | 'denied' | 'blocked';

export type CameraFault = 'missing' | 'failed';

export type ReadyCamera = { hasTorch: boolean; takePicture(): Promise<Picture> };

export type CameraPreviewProps = {
  torch: boolean;
  /** May be called more than once. */
  onReady(camera: ReadyCamera): void;
  onFault(fault: CameraFault, cause?: unknown): void;
};

export type BackTarget = { canGoBack(): boolean; back(): void };

export type Secrets = {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
};

/** Whether the app is on the screen, and whether the device has a connection. */
export type Presence = {
  isInFront(): boolean;
  isOnline(): boolean;
  /** Calls back when either changes. Returns the function that stops that. */
  watch(onChange: () => void): () => void;
};

/** All that the services need of the device that they run on. */
export type Device = {
  connectToSqlite(): Promise<SqlConnection>;
  folder: ReceiptFolder;
  secrets: Secrets;
  logFile: LogFile;
  presence: Presence;
  /** As it is now: the traveller may have crossed time zones. */
  readRegion(): Region;
  newId(): string;
  digestOf(content: string | Uint8Array): Promise<string>;
  scanner: ScanQueue;
  openChosenFile(file: ChosenFile): Promise<OpenedFile>;
  loadPicture(uri: string): Promise<Picture>;
  loadTurnedPicture(uri: string): Promise<Picture>;
  /** Resolves once a new screen has had time to appear. For heavy work that can wait. */
  letScreenSettle(): Promise<void>;
  /** Returns the function that lets the screen sleep again. */
  keepAwake(): () => void;
};
