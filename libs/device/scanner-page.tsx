'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useState } from 'react';

import { reportOf } from '@/libs/scan/worker/failure';
import { replyWith } from '@/libs/scan/worker/replies';
import { startWorker } from '@/libs/scan/worker/start-worker';

import { pullFile, START_JOB, type PageActions, type PageJob } from './scanner-bridge';

type Props = PageActions & { job: PageJob | null; dom?: DOMProps };

/**
 * Runs inside a phone's web view, and shows nothing. The job is a prop, so a page that loads late
 * or reloads still finds it. The worker lives as long as the page.
 */
export default function ScannerPage({ job, readPart, onReply, onLost }: Props): null {
  const [engine] = useState(() =>
    startWorker(
      (file) => pullFile(readPart, file),
      (failure) => void onLost(reportOf(failure)),
    ),
  );

  const answer = useEffectEvent(async (jobId: number) => {
    const work = engine.ready.then(async () => {
      if (!job) return null;
      const jpegs = Array.from({ length: job.jpegCount }, (_, nth) => pullFile(readPart, nth));
      return engine.run(await Promise.all(jpegs), job.task);
    });
    await onReply(jobId, await replyWith(work));
  });
  // Every render on the phone sends the props anew, so only the number tells a new job.
  const jobId = job?.id ?? START_JOB;
  useEffect(() => void answer(jobId), [jobId]);
  return null;
}
