import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { TextField } from '@/components/ui/text-field';
import { useDescribeTrip } from '@/hooks/use-report';
import { useBlocker } from '@/hooks/use-upload';
import type { Report } from '@/libs/rules/model';
import { explainFailure } from '@/libs/rules/refusal';
import { overlongDescriptionError } from '@/libs/rules/upload-gate';

export function TripDescription({ report }: { report: Report }): ReactElement {
  const describeTrip = useDescribeTrip();
  const blocker = useBlocker();
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState(report.tripDescription);
  const [failure, setFailure] = useState<string>();

  useEffect(() => {
    if (blocker?.cause === 'description') input.current?.focus();
  }, [blocker]);

  function change(text: string): void {
    setTyped(text);
    describeTrip(text).then(
      () => setFailure(undefined),
      (error) => setFailure(explainFailure(error, 'The description was not saved.')),
    );
  }

  const blocked = blocker?.cause === 'description' ? blocker.message : undefined;
  const isFixed = report.serverDocId !== null;
  return (
    <TextField
      ref={input}
      label="Trip description"
      placeholder="Where and why (required)"
      enterKeyHint="done"
      readOnly={isFixed}
      value={isFixed ? report.tripDescription : typed}
      error={failure ?? blocked ?? overlongDescriptionError(typed)}
      onChangeText={change}
    />
  );
}
