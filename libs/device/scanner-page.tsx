'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useState } from 'react';

import { reportOf } from '@/libs/scan/worker/failure';
import type { OnLost } from '@/libs/scan/worker/protocol';
import { replyWith } from '@/libs/scan/worker/replies';
import { startWorker } from '@/libs/scan/worker/start-worker';
import type { Task } from '@/libs/scan/worker/tasks';

import { startDrawing } from './drawing/start-drawing';
import type { DrawTask } from './drawing/tasks';
import { pullFile, START_JOB } from './scanner-bridge';
import type { PageActions, PageFile, PageJob, PageRole } from './scanner-bridge';

type Props = PageActions & { role: PageRole; job: PageJob | null; dom?: DOMProps };

type Pull = (file: PageFile) => Promise<ArrayBuffer>;
type PageEngine = { ready: Promise<unknown>; run(job: PageJob): Promise<unknown> };

/** High, since a receipt is made from it by encoding it again. */
const DRAWING_QUALITY = 0.92;

async function base64JpegOf(canvas: HTMLCanvasElement): Promise<string> {
  const [, base64] = canvas.toDataURL('image/jpeg', DRAWING_QUALITY).split(',');
  if (!base64) throw new Error('The canvas could not be encoded');
  return base64;
}

const ENGINES: Record<PageRole, (pull: Pull, onLost: OnLost) => PageEngine> = {
  scanning(pull, onLost) {
    const { ready, run } = startWorker(pull, onLost);
    const jpegsOf = ({ jpegCount }: PageJob): Promise<ArrayBuffer[]> =>
      Promise.all(Array.from({ length: jpegCount }, (_, nth) => pull(nth)));
    return { ready, run: async (job) => run(await jpegsOf(job), job.task as Task) };
  },
  drawing(pull, onLost) {
    const host = { readPdfKit: () => pull('pdfKit'), readFile: () => pull(0), keep: base64JpegOf };
    const { ready, run } = startDrawing(host, onLost);
    return { ready, run: ({ task }) => run([], task as DrawTask) };
  },
};

/**
 * Runs inside a phone's web view, and shows nothing. The job is a prop, so a page that loads late
 * or reloads still finds it. The engine lives as long as the page.
 */
export default function ScannerPage({ role, job, readPart, onReply, onLost }: Props): null {
  const [engine] = useState(() =>
    ENGINES[role](
      (file) => pullFile(readPart, file),
      (failure) => void onLost(reportOf(failure)),
    ),
  );

  const answer = useEffectEvent(async (jobId: number) => {
    const work = engine.ready.then(() => job && engine.run(job));
    await onReply(jobId, await replyWith(work));
  });
  // Every render on the phone sends the props anew, so only the number tells a new job.
  const jobId = job?.id ?? START_JOB;
  useEffect(() => void answer(jobId), [jobId]);
  return null;
}
