import { readJson } from '@/libs/ap/json';
import { expenseReply } from '@/libs/ap/schemas';
import type { Expense } from '@/libs/rules/model';

import type { Connection, Tried } from './connection';
import { failed, passed, warning, type Checks, type Finding } from './findings';
import { faultOf } from './judge';
import { withUnlistedClass } from './test-expenses';
import type { Filed, TestReport } from './test-report';

const CALLS_AT_ONCE = 4;
const PAID_TWICE = 'After a lost reply, the expense is filed twice, and may be paid twice.';
const STUCK =
  'After a lost reply, the expense fails at every retry, until they find out that you have it and choose “Already on the server”.';
const UNLOCKED =
  'After a lost reply, the app is told that you do not have the expense. They edit it or enter it again, and are paid a wrong amount, or twice.';

/** What the server calls the stored expense. Two names for one id are two expenses. */
const nameIn = ({ exchange }: Tried<true>): string =>
  readJson(exchange.text, expenseReply)?.id ?? exchange.location;

type Repeat = { check: string; fix: string; isDoubtAllowed?: boolean };

/** Judges all the answers that one expense got. */
function judgeRepeats(
  connection: Connection,
  { check, fix, isDoubtAllowed }: Repeat,
  tries: Tried<true>[],
): Finding {
  const stored = tries.filter(({ kind }) => kind === 'accepted');
  const names = [...new Set(stored.map(nameIn).filter(Boolean))];
  if (names.length > 1) {
    return failed(check, `stored as ${names.map(connection.quote).join(' and ')}`, {
      harm: PAID_TWICE,
      fix,
    });
  }
  const refusal = tries.find(({ kind }) => kind === 'refused');
  if (refusal) {
    const harm = refusal.exchange.status === 422 ? UNLOCKED : STUCK;
    return faultOf(connection, check, refusal.exchange, { harm, fix });
  }
  const doubt = tries.find(({ kind }) => kind !== 'accepted');
  if (!doubt) return passed(check, 'acknowledged each time, with no sign of a second copy');
  return isDoubtAllowed && stored.length > 0
    ? faultOf(
        connection,
        check,
        doubt.exchange,
        { harm: 'Now and then, they must retry once more.', fix },
        warning,
      )
    : faultOf(connection, check, doubt.exchange, { harm: STUCK, fix });
}

/** A server that knows the id does not look at the values, so a refusal shows that it does not. */
async function probeMemory(
  report: TestReport,
  serverDocId: string,
  expense: Expense,
  { check, fix }: Repeat,
): Promise<Finding> {
  const { kind, exchange } = await report.sendExpense(serverDocId, withUnlistedClass(expense));
  if (kind === 'accepted' || exchange.status === 409) {
    return passed(check, `status ${exchange.status}: the id was known, whatever its class`);
  }
  return faultOf(report.connection, check, exchange, {
    harm: `A stored id was judged as a new expense, so either repeats are stored, or the id is looked up too late. ${UNLOCKED}`,
    fix,
  });
}

type RepeatPlan = Filed & {
  firstTry: Tried<true>;
  /** Not sent yet. */
  racer: Expense;
  otherDocId: string | null;
  refusesUnlisted: boolean;
};

export async function* checkRepeats(report: TestReport, plan: RepeatPlan): Checks {
  const { connection } = report;
  const { serverDocId, otherDocId, expense, firstTry, racer, refusesUnlisted } = plan;

  yield judgeRepeats(
    connection,
    { check: 'Repeated id', fix: 'Rule 2: for an id that you have, answer 201 and store nothing.' },
    [firstTry, await report.sendExpense(serverDocId, expense)],
  );
  if (refusesUnlisted) {
    yield await probeMemory(report, serverDocId, expense, {
      check: 'Stored id, class since dropped',
      fix: 'Rules 2 and 3: look up the id before any other rule, and answer 201 if you have it.',
    });
  }

  yield judgeRepeats(
    connection,
    {
      check: 'Same id at the same moment',
      fix: 'Rule 2: put a unique index on the id, and answer 201 when an insert collides with it.',
      isDoubtAllowed: true,
    },
    await Promise.all(
      Array.from({ length: CALLS_AT_ONCE }, () => report.sendExpense(serverDocId, racer)),
    ),
  );

  if (otherDocId !== null) {
    const repeat = {
      check: 'Same id for another document',
      fix: 'Rule 2: make the id unique across all documents, and answer 201 wherever it is stored.',
    };
    // This comes first, since the true repeat would teach the id to a server that keys it by document.
    const probe = refusesUnlisted ? await probeMemory(report, otherDocId, expense, repeat) : null;
    yield probe?.level === 'failed'
      ? probe
      : judgeRepeats(connection, repeat, [firstTry, await report.sendExpense(otherDocId, expense)]);
  }

  if (['', expense.id].includes(nameIn(firstTry).toLowerCase())) {
    yield warning('Stored only once', 'not proved, since your replies name no record of your own', {
      harm: `A second copy would not show here. ${PAID_TWICE}`,
      fix: 'Count the expenses in your own system, as listed below.',
    });
  }
}
