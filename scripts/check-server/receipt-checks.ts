import { MAX_RECEIPT_BYTES, RECEIPTS_AT_ONCE } from '@/libs/rules/limits';
import type { Expense } from '@/libs/rules/model';

import type { Tried } from './connection';
import { passed, warning, type Checks } from './findings';
import { expectAccepted, faultOf } from './judge';
import { drawPhoto } from './test-photo';
import type { TestReport } from './test-report';

const CANNOT_FINISH =
  'The expense is stored without its receipt, and they cannot finish the upload.';

/** For an expense that has just been acknowledged. Returns whether the server takes receipts. */
export async function* checkReceipts(report: TestReport, expense: Expense): Checks<boolean> {
  const { connection } = report;
  const photo = await drawPhoto();
  const first = await report.sendPhoto(expense, photo);
  yield expectAccepted(connection, 'Receipt', first, {
    harm: CANNOT_FINISH,
    fix:
      first.exchange.status === 404
        ? 'Rule 1: acknowledge an expense only once it is stored. Find it by the `id` that the app gave it.'
        : 'Take the JPEG in the multipart part `file`, and answer with {"remoteKey"}.',
  });
  if (first.kind !== 'accepted') return false;

  const check = 'Idempotency-Key, receipt';
  const fix = 'Rule 6: for a key that you know, return the same `remoteKey` and store nothing.';
  const again = await report.sendPhoto(expense, photo);
  if (again.kind !== 'accepted') {
    yield faultOf(connection, check, again.exchange, {
      harm: `After a lost reply: ${CANNOT_FINISH}`,
      fix,
    });
  } else if (again.value === first.value && again.value !== photo.receipt.id) {
    yield passed(check, 'the same remoteKey');
  } else {
    const seen =
      again.value === first.value
        ? 'not proved: the keys are the app’s own'
        : 'the photo was stored twice';
    yield warning(check, seen, { harm: 'A lost reply can leave a second copy of a photo.', fix });
  }

  const largest = await report.sendPhoto(expense, await drawPhoto(MAX_RECEIPT_BYTES));
  const advice = {
    harm: `With a large photo, or a second one: ${CANNOT_FINISH}`,
    fix: 'Take ten receipts an expense, and request bodies of 2.1 MB, at every proxy too. nginx’s default is 1 MB.',
  };
  yield expectAccepted(connection, '2 MB receipt', largest, advice);
  if (largest.kind === 'accepted' && largest.value === first.value) {
    yield warning('Second receipt', 'it got the remoteKey of the first', {
      harm: 'If it replaced the first, a receipt is lost: the phone deletes its copy.',
      fix: 'Keep every photo of an expense, each under a key of its own.',
    });
  }
  return true;
}

/** After newer expenses and a newer document, and side by side, as a retried upload sends them. */
export async function* checkLateReceipts(report: TestReport): Checks {
  const send = async (expense: Expense): Promise<Tried<string>> =>
    report.sendPhoto(expense, await drawPhoto());
  const tries = await Promise.all(report.storedExpenses.slice(0, RECEIPTS_AT_ONCE).map(send));
  const worst = tries.find(({ kind }) => kind !== 'accepted') ?? tries[0];
  if (!worst) return;
  yield expectAccepted(report.connection, 'Late receipts, side by side', worst, {
    harm: CANNOT_FINISH,
    fix: `Rule 5: take receipts for any stored expense, however late, and ${RECEIPTS_AT_ONCE} at once.`,
  });
}
