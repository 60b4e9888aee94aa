import { useRef, useState } from 'react';

import { haptics } from '@/libs/device/haptics';
import { explainFailure } from '@/libs/rules/refusal';

export type ActionRunner = {
  /** `failure` says what did not happen. A tap while an action runs is ignored. */
  run: (failure: string, action: () => Promise<unknown>) => void;
  isBusy: boolean;
  error: string | null;
};

/** Runs a screen's actions one at a time, and keeps the last failure in words for it to show. */
export function useAction(): ActionRunner {
  // State alone would let a second tap in before the next render.
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function run(failure: string, action: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setError(null);
    try {
      await action();
    } catch (thrown) {
      haptics.error();
      setError(explainFailure(thrown, failure));
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }
  return { run: (failure, action) => void run(failure, action), isBusy, error };
}
