import type { OnLost } from '@/libs/scan/worker/protocol';
import { createJobQueue } from '@/libs/scan/worker/queue';

import type { Picture } from '../contracts';
import type { DrawAnswer, DrawEngine, DrawTask } from './tasks';

/** Short, since the scanner wants the memory next. */
export const DRAWER_IDLE_SECONDS = 15;

/** Rejects with a `ScannerFailure` when the engine fails, hangs or is killed. */
export type Drawer = (task: DrawTask) => Promise<DrawAnswer<Picture>>;

/** It has its own engine and queue, so it neither needs the scanner nor waits for it. */
export function createDrawer<Drawing>(
  startEngine: (onLost: OnLost) => DrawEngine<Drawing>,
  pictureFrom: (drawing: Drawing) => Picture | Promise<Picture>,
): Drawer {
  const enqueue = createJobQueue(startEngine, DRAWER_IDLE_SECONDS);
  return async (task) => {
    const answer = await enqueue((engine) => engine.run([task.file], task));
    return 'drawing' in answer ? { drawing: await pictureFrom(answer.drawing) } : answer;
  };
}
