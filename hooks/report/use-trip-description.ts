import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { keys } from '@/hooks/app/query-keys';
import { useWorkspace } from '@/hooks/app/use-workspace';
import { explainFailure, Refusal } from '@/libs/rules/refusal';
import { describeTrip } from '@/services/report';
import type { ReportView } from '@/services/report-view';

export type TripDescriptionField = {
  text: string;
  failure: string | undefined;
  change: (text: string) => void;
  /** Resolves once the database has what the field shows. */
  flush: () => Promise<void>;
};

type Keystroke = { reportId: string; text: string };

/** The database owns the description. The field is ahead of it only until a write has landed. */
export function useTripDescription(report: ReportView): TripDescriptionField {
  const workspace = useWorkspace();
  const queries = useQueryClient();
  const [ahead, setAhead] = useState<Keystroke | null>(null);
  const catchUp = (keystroke: Keystroke): void =>
    setAhead((latest) => (latest === keystroke ? null : latest));

  const { mutate, mutateAsync, error } = useMutation({
    mutationFn: ({ reportId, text }: Keystroke) => describeTrip(workspace, reportId, text),
    meta: { stage: 'report.describe' },
    onSuccess(_result, keystroke) {
      // Cheaper than reading every expense again on each keystroke.
      queries.setQueryData<ReportView>(keys.report(workspace.accountId), (old) =>
        old?.id === keystroke.reportId ? { ...old, tripDescription: keystroke.text } : old,
      );
      catchUp(keystroke);
    },
    // A keystroke that came too late for the upload is dropped. One that met a full disk is kept.
    onError: (thrown, keystroke) => thrown instanceof Refusal && catchUp(keystroke),
  });

  const unsaved = ahead?.reportId === report.id ? ahead : null;
  return {
    text: unsaved?.text ?? report.tripDescription,
    failure: unsaved && error ? explainFailure(error, 'The description was not saved.') : undefined,
    change(text) {
      const keystroke = { reportId: report.id, text };
      setAhead(keystroke);
      mutate(keystroke);
    },
    flush: async () => void (unsaved && (await mutateAsync(unsaved))),
  };
}
