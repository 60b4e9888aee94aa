import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { StatusLine } from '@/components/ui/status-line';
import { useRegion } from '@/hooks/app/use-region';
import type { ReportView } from '@/hooks/report/use-report';
import { formatDay } from '@/libs/rules/days';
import type { Delivery } from '@/libs/rules/model';
import { countOf } from '@/libs/rules/text';

const placeOf = ({ serverDocId }: Delivery): string =>
  serverDocId === null ? 'on the server' : `in document ${serverDocId}`;

/** Release 1.0.0 kept no count. */
const subjectOf = ({ count }: Delivery): string =>
  count === null
    ? 'Whatever an upload has taken off this list is'
    : `${countOf(count, 'expense')} ${count === 1 ? 'is' : 'are'}`;

/** Why rows of this report have gone, so that no one enters them again. */
export function SentSoFar(props: {
  report: ReportView;
  onStartNew: (serverDocId: string) => void;
}): ReactElement {
  const { id, serverDocId, deliveries } = props.report;
  const counted = deliveries
    .filter(({ reportId, count }) => reportId === id && count !== 0)
    .map((delivery) => `${subjectOf(delivery)} already ${placeOf(delivery)}.`);
  const sentences = [
    ...counted,
    counted.length > 0 && 'Do not enter what was sent again.',
    serverDocId !== null &&
      `The rest goes into document ${serverDocId}, whose description is fixed.`,
  ];
  return (
    <Notice
      tone="info"
      message={sentences.filter(Boolean).join(' ')}
      action={
        serverDocId === null
          ? undefined
          : { label: 'Start a new report', onPress: () => props.onStartNew(serverDocId) }
      }
    />
  );
}

export function LastUpload({ report }: { report: ReportView }): ReactElement | null {
  const region = useRegion();
  const earlier = report.deliveries.filter(({ reportId }) => reportId !== report.id);
  const day = earlier
    .flatMap((delivery) => delivery.day ?? [])
    .sort()
    .at(-1);
  if (day === undefined) return null;
  const parts = earlier.flatMap(({ serverDocId, count }) => [
    serverDocId,
    count && countOf(count, 'expense'),
  ]);
  return (
    <StatusLine
      icon="check"
      colour="quietInk"
      status="Last upload"
      reason={[...parts, formatDay(day, region)].filter(Boolean).join(' · ')}
    />
  );
}
