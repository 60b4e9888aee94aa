import type { Patience } from '@/libs/ap/deadlines';
import { countOf } from '@/libs/rules/text';

import type { Request } from './command-line';
import { Connection } from './connection';
import { failed, type Checks, type Finding } from './findings';
import { checkLists } from './list-checks';
import { checkSignIn } from './sign-in-checks';
import { createExpenseMaker } from './test-expenses';
import { TestReport } from './test-report';
import { checkReadsWithBadToken } from './token-checks';
import { checkWrites } from './write-checks';

const USUAL_CURRENCY = 'USD';

/** Returns false when a failure kept later checks from running. */
async function* everyCheck(report: TestReport, request: Request): Checks<boolean> {
  const { connection } = report;
  try {
    const login = yield* checkSignIn(connection, request);
    if (!login) return false;
    const lists = yield* checkLists(connection);
    yield* checkReadsWithBadToken(connection, [...lists.keys()]);
    if (!request.mayWrite) return true;
    const currency = request.currency ?? login.baseCurrency ?? USUAL_CURRENCY;
    return yield* checkWrites(report, createExpenseMaker(lists, { ...request, currency }));
  } catch (error) {
    // Node would print the whole error, and with it the request's password or token.
    yield failed('The check itself', connection.quote(String(error)), {
      harm: 'The app runs the same code, and may stop at the same reply.',
      fix: 'Look at your reply to the call after the line above.',
    });
    return false;
  }
}

function linesOf(finding: Finding): string[] {
  const line = `${finding.level.padEnd(8)} ${finding.check}: ${finding.seen}`;
  if (finding.level === 'passed') return [line];
  return [line, `           Employees: ${finding.harm}`, `           Fix: ${finding.fix}`];
}

function closingWords(report: TestReport, mayWrite: boolean): string[] {
  if (!mayWrite) {
    return ['Nothing was written, so “never twice” is not checked yet. --write does that.'];
  }
  const contents = report.expectedContents();
  if (contents.length === 0) return ['Nothing was stored.'];
  return [
    `The API cannot read back what it stored. In your own system, look for “${report.description}”. You should find exactly this:`,
    '',
    ...contents.map((line) => `  ${line}`),
    '',
    'An expense more means that you store repeats. One less, or a photo less, means that you acknowledge what you do not keep. Then delete these documents.',
    'Not tried: a repeat or a receipt that comes days later, after a restart, or for a closed document.',
  ];
}

/** Prints each finding as it comes, and returns them all. */
export async function checkServer(
  request: Request,
  print: (line: string) => void,
  patience?: Patience,
): Promise<Finding[]> {
  const { serverUrl, password, mayWrite } = request;
  const report = new TestReport(new Connection(serverUrl, password, patience));
  print(`Checking ${serverUrl}, ${mayWrite ? 'with a test report' : 'reading only'}.\n`);

  const findings: Finding[] = [];
  const checks = everyCheck(report, request);
  let step = await checks.next();
  for (; !step.done; step = await checks.next()) {
    findings.push(step.value);
    print(linesOf(step.value).join('\n'));
  }

  const count = (wanted: Finding['level']): number =>
    findings.filter(({ level }) => level === wanted).length;
  const summary = `${count('passed')} passed, ${countOf(count('warning'), 'warning')}, ${count('failed')} failed.`;
  const cutShort = step.value ? '' : ' Checks that depend on a failed one did not run.';
  print(['', ...closingWords(report, mayWrite), '', summary + cutShort].join('\n'));
  return findings;
}
