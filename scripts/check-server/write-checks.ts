import { randomUUID } from 'node:crypto';

import { checkDocument, checkSecondDocument } from './document-checks';
import { checkOtherTypes, checkRefusal } from './expense-checks';
import { failed, type Checks } from './findings';
import { expectAccepted } from './judge';
import { checkLateReceipts, checkReceipts } from './receipt-checks';
import { checkRepeats } from './repeat-checks';
import type { MakeExpense } from './test-expenses';
import type { TestReport } from './test-report';
import { checkWritesWithBadToken } from './token-checks';

/** Files the test report. Returns false when a failure kept later checks from running. */
export async function* checkWrites(report: TestReport, makeExpense: MakeExpense): Checks<boolean> {
  const expense = makeExpense('sent again and again');
  const corrected = makeExpense('sent with an unlisted class first');
  const racer = makeExpense('sent several times at once');
  if (!expense || !corrected || !racer) {
    yield failed('Expense', 'no monetary class has a value for each of its elements', {
      harm: 'They cannot save an expense with an amount.',
      fix: 'Correct the lists. If you gave --class, give the id of a monetary class.',
    });
    return false;
  }

  const reportId = randomUUID();
  const serverDocId = yield* checkDocument(report, reportId);
  if (serverDocId === null) return false;

  const firstTry = await report.sendExpense(serverDocId, expense);
  yield expectAccepted(report.connection, 'Expense', firstTry, {
    harm: 'They cannot upload an expense.',
    fix: `Store it and answer 201. If a policy of yours refuses class ${report.connection.quote(expense.classId)} or ${expense.currency}, pass --class or --currency.`,
  });
  if (firstTry.kind !== 'accepted') return false;

  const filed = { reportId, serverDocId, expense };
  const takesReceipts = yield* checkReceipts(report, expense);
  yield* checkOtherTypes(report, serverDocId, makeExpense);
  const refusesUnlisted = yield* checkRefusal(report, serverDocId, corrected);
  const otherDocId = yield* checkSecondDocument(report, reportId, serverDocId);
  yield* checkRepeats(report, { ...filed, firstTry, racer, otherDocId, refusesUnlisted });
  if (takesReceipts) yield* checkLateReceipts(report);
  yield* checkWritesWithBadToken(report, filed);
  return takesReceipts;
}
