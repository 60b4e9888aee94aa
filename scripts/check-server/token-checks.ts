import { randomUUID } from 'node:crypto';

import { isMarkup } from '@/libs/ap/server-words';
import type { ListName } from '@/libs/rules/lists';

import type { Connection, Exchange } from './connection';
import { describe } from './describe';
import { failed, passed, warning, type Checks, type Finding } from './findings';
import { drawPhoto } from './test-photo';
import type { Filed, TestReport } from './test-report';

const BAD_TOKEN = `not-a-token-${randomUUID()}`;
const FIX =
  'Answer 401, and nothing else, to a missing, expired or unknown token, on every call but login.';

function judgeBadToken(connection: Connection, check: string, exchange: Exchange): Finding {
  const { status = 0, text } = exchange;
  const seen = describe(connection, exchange);
  if (status === 401) return passed(check, 'status 401');
  if (status === 403) {
    const harm =
      'When a session ends in mid-upload, expenses fail before they are offered a sign-in.';
    return warning(check, seen, { harm, fix: FIX });
  }
  const isTaken = status >= 200 && status < 300 && !isMarkup(text);
  const harm = isTaken
    ? 'Anyone can do this without signing in.'
    : 'When their session ends, lists stop refreshing and uploads fail, and they are not sent to Sign-in.';
  return failed(check, seen, { harm, fix: FIX });
}

const RANKS = ['failed', 'warning', 'passed'];

/** One line for all the lists: that of the first one which does worst. */
export async function* checkReadsWithBadToken(connection: Connection, lists: ListName[]): Checks {
  const findings: Finding[] = [];
  for (const list of lists) {
    const { exchange } = await connection.download(list, null, BAD_TOKEN);
    const finding = judgeBadToken(connection, 'Bad token, lists', exchange);
    const where = finding.level === 'passed' ? 'from each' : `from /${connection.quote(list)}`;
    findings.push({ ...finding, seen: `${finding.seen}, ${where}` });
  }
  yield* findings
    .sort((one, other) => RANKS.indexOf(one.level) - RANKS.indexOf(other.level))
    .slice(0, 1);
}

/** Repeats calls that were made with the good token, so that little is added if one is taken. */
export async function* checkWritesWithBadToken(report: TestReport, filed: Filed): Checks {
  const { reportId, serverDocId, expense } = filed;
  const calls = {
    report: () => report.sendDocument(reportId, BAD_TOKEN),
    expense: () => report.sendExpense(serverDocId, expense, BAD_TOKEN),
    receipt: async () => report.sendPhoto(expense, await drawPhoto(), BAD_TOKEN),
  };
  for (const [subject, send] of Object.entries(calls)) {
    yield judgeBadToken(report.connection, `Bad token, ${subject}`, (await send()).exchange);
  }
}
