/** What an employee would suffer, and what the AP team can do about it. */
export type Advice = { harm: string; fix: string };

export type Finding = { check: string; seen: string } & (
  { level: 'passed' } | ({ level: 'warning' | 'failed' } & Advice)
);

/** Yields its findings as they come, and returns what later checks need. */
export type Checks<Result = void> = AsyncGenerator<Finding, Result>;

export const passed = (check: string, seen: string): Finding => ({ level: 'passed', check, seen });

export const warning = (check: string, seen: string, advice: Advice): Finding => ({
  level: 'warning',
  check,
  seen,
  ...advice,
});

export const failed = (check: string, seen: string, advice: Advice): Finding => ({
  level: 'failed',
  check,
  seen,
  ...advice,
});
