import { randomUUID } from 'node:crypto';

import { passed, warning, type Checks } from './findings';
import { expectAccepted, faultOf } from './judge';
import type { TestReport } from './test-report';

/** Returns the new document's id, if there is one. */
export async function* checkDocument(report: TestReport, reportId: string): Checks<string | null> {
  const created = await report.sendDocument(reportId);
  yield expectAccepted(report.connection, 'Report', created, {
    harm: 'They cannot upload anything.',
    fix: 'Take {"tripDescription"} at POST /expense-reports, and answer with {"serverDocId"}.',
  });
  return created.kind === 'accepted' ? created.value : null;
}

/** Returns the id of a second document, which stays empty. */
export async function* checkSecondDocument(
  report: TestReport,
  reportId: string,
  serverDocId: string,
): Checks<string | null> {
  const { connection } = report;
  const check = 'Idempotency-Key, report';
  const fix = 'Rule 6: for a key that you know, return the same `serverDocId`.';
  const again = await report.sendDocument(reportId);
  if (again.kind !== 'accepted') {
    const harm = 'After a lost reply, the upload fails at its first step, at every retry.';
    yield faultOf(connection, check, again.exchange, { harm, fix });
  } else if (again.value === serverDocId) yield passed(check, 'the same serverDocId');
  else {
    yield warning(check, 'it made a second document', {
      harm: 'A lost reply can leave an empty document.',
      fix,
    });
    return again.value;
  }

  const other = await report.sendDocument(randomUUID());
  if (other.kind === 'accepted' && other.value !== serverDocId) return other.value;
  const advice = {
    harm: 'Start a new report may not get them a new document. A repeat for another document was not tried.',
    fix: 'Make a new document for each new `Idempotency-Key`.',
  };
  yield other.kind === 'accepted'
    ? warning('Second report', 'it got the same document', advice)
    : faultOf(connection, 'Second report', other.exchange, advice, warning);
  return null;
}
