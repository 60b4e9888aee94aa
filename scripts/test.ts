// Runs the stages side by side, and shows their output one after another. Name some to run only those.
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { delimiter, resolve } from 'node:path';

import { concurrently, type CloseEvent } from 'concurrently';

const RESULTS = '.cache/results';
// Tests poll while they wait, so a worker for every core would only add work.
const JEST_WORKERS = Math.max(2, Math.floor(availableParallelism() / 2));

type Counts = { passed: number; failed: number };
type Stage = { command: string; count?: (results: string) => Counts };

const STAGES: Record<string, Stage> = {
  prettier: {
    command: 'prettier --check --cache --cache-strategy content --cache-location .cache/prettier .',
  },
  eslint: {
    command:
      'eslint --max-warnings 0 --cache --cache-strategy content --cache-location .cache/eslint .',
  },
  tsc: { command: 'tsc --noEmit --incremental --tsBuildInfoFile .cache/tsc' },
  jest: {
    command: `node scripts/install.mjs --with-sqlite && jest --maxWorkers ${JEST_WORKERS} --json --outputFile ${RESULTS}/jest.json`,
    count(results) {
      const { numPassedTests, numFailedTests, numRuntimeErrorTestSuites } = JSON.parse(results);
      return { passed: numPassedTests, failed: numFailedTests + numRuntimeErrorTestSuites };
    },
  },
  // It builds the browser app first.
  playwright: {
    command: 'playwright test --reporter list,json',
    count(results) {
      const { expected, unexpected, flaky } = JSON.parse(results).stats;
      return { passed: expected, failed: unexpected + flaky };
    },
  },
};

/** A stage without tests counts as one, and so does a failure that no test accounts for. */
function countsOf({ command: { name }, exitCode }: CloseEvent): Counts {
  const file = `${RESULTS}/${name}.json`;
  const tests = existsSync(file) ? STAGES[name]?.count?.(readFileSync(file, 'utf8')) : undefined;
  if (exitCode === 0) return tests ?? { passed: 1, failed: 0 };
  return { passed: tests?.passed ?? 0, failed: tests?.failed || 1 };
}

async function runStages(names: string[]): Promise<void> {
  rmSync(RESULTS, { recursive: true, force: true });
  mkdirSync(RESULTS, { recursive: true });
  const env = {
    PATH: resolve('node_modules/.bin') + delimiter + process.env.PATH,
    PLAYWRIGHT_JSON_OUTPUT_FILE: `${RESULTS}/playwright.json`,
  };
  const commands = names.map((name) => {
    const stage = STAGES[name];
    if (!stage) throw new Error(`"${name}" is not one of ${Object.keys(STAGES).join(', ')}.`);
    return { name, command: stage.command, env };
  });
  const { result } = concurrently(commands, { group: true, prefix: 'name' });
  const endings = await result.catch((failures: CloseEvent[]) => failures);

  const total = { passed: 0, failed: 0 };
  console.log();
  for (const ending of endings.toSorted((one, other) => one.index - other.index)) {
    const { passed, failed } = countsOf(ending);
    total.passed += passed;
    total.failed += failed;
    const seconds = Math.round(ending.timings.durationSeconds);
    console.log(`${ending.command.name.padEnd(11)}${failed ? 'FAILED' : 'ok'}, ${seconds} s`);
  }
  console.log(`${total.passed} passed, ${total.failed} failed`);
  process.exitCode = total.failed > 0 ? 1 : 0;
}

const named = process.argv.slice(2);
void runStages(named.length > 0 ? named : Object.keys(STAGES));
