import { settlesEarlierTries } from '@/libs/ap/answers';
import { isStaleValue, STALE_VALUE_REASON } from '@/libs/rules/failure';
import { EXPENSE_TYPES, TYPE_LABELS, type Expense } from '@/libs/rules/model';

import { describe } from './describe';
import { passed, warning, type Checks } from './findings';
import { expectAccepted, faultOf } from './judge';
import { withUnlistedClass, type MakeExpense } from './test-expenses';
import type { TestReport } from './test-report';

/** One expense of each other type that the lists allow. */
export async function* checkOtherTypes(
  report: TestReport,
  serverDocId: string,
  makeExpense: MakeExpense,
): Checks {
  for (const type of EXPENSE_TYPES.filter((each) => each !== 'regular')) {
    const expense = makeExpense(TYPE_LABELS[type].toLowerCase(), type);
    if (!expense) continue;
    const tried = await report.sendExpense(serverDocId, expense);
    const advice = {
      harm: 'Unless a policy of yours refused it, they cannot upload this type of expense.',
      fix: 'Take it as docs/openapi.json shows it. Amounts, quantities and rates are strings.',
    };
    const level = settlesEarlierTries(tried) ? warning : undefined;
    yield expectAccepted(report.connection, `${TYPE_LABELS[type]} expense`, tried, advice, level);
  }
}

/** Returns whether the server refuses a class that it does not list. */
export async function* checkRefusal(
  report: TestReport,
  serverDocId: string,
  expense: Expense,
): Checks<boolean> {
  const { connection } = report;
  const check = 'Unlisted class';
  const fix = `Answer 422 with {"reason": "${STALE_VALUE_REASON}"}.`;
  const refusal = await report.sendExpense(serverDocId, withUnlistedClass(expense));
  if (refusal.kind === 'accepted') {
    yield warning(check, 'it was stored, so rules 3 and 4 could not be tried', {
      harm: 'An expense with a dropped value leaves the phone, and they are never asked to correct it.',
      fix,
    });
    return false;
  }
  if (refusal.kind !== 'refused') {
    yield faultOf(connection, check, refusal.exchange, {
      harm: 'The app cannot tell that it was refused, so the expense is locked and cannot be corrected.',
      fix,
    });
    return false;
  }

  yield settlesEarlierTries(refusal) && isStaleValue(refusal.failure)
    ? passed(check, describe(connection, refusal.exchange))
    : warning(check, describe(connection, refusal.exchange), {
        harm: 'They are not shown which value to pick again. Without a 422, an expense whose first reply was lost stays locked.',
        fix,
      });
  yield expectAccepted(
    connection,
    'Refused id, corrected',
    await report.sendExpense(serverDocId, expense),
    {
      harm: 'Once refused, an expense can never be uploaded, however they correct it.',
      fix: 'Rule 4: forget a refused id. Do not replay a refusal for its `Idempotency-Key` either.',
    },
  );
  return true;
}
