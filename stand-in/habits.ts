/** Each is off until its variable is 1. */
export const HABIT_VARIABLES = {
  ignoresIdempotencyKey: 'IGNORE_IDEMPOTENCY_KEY',
  answersExpensesWith204: 'ANSWER_EXPENSES_WITH_204',
  answersWithOwnIds: 'ANSWER_WITH_OWN_IDS',

  // Each of these breaks a rule of docs/ap-api.md.
  acknowledgesWithoutStoring: 'ACKNOWLEDGE_WITHOUT_STORING',
  storesRepeats: 'STORE_REPEATS',
  racesOnRepeats: 'RACE_ON_REPEATS',
  keysIdsByDocument: 'KEY_IDS_BY_DOCUMENT',
  answersRepeatsWith409: 'ANSWER_REPEATS_WITH_409',
  answersRepeatsWith422: 'ANSWER_REPEATS_WITH_422',
  judgesBeforeLookingUp: 'JUDGE_BEFORE_LOOKING_UP',
  remembersRefusals: 'REMEMBER_REFUSALS',
  refusesLateReceipts: 'REFUSE_LATE_RECEIPTS',
  refusesLargeReceipts: 'REFUSE_LARGE_RECEIPTS',
  takesBadTokens: 'TAKE_BAD_TOKENS',
  redirectsBadTokens: 'REDIRECT_BAD_TOKENS',
  changesUserIds: 'CHANGE_USER_IDS',
};

/** The lasting ways in which one company's server differs from another's. */
export type Habits = Record<keyof typeof HABIT_VARIABLES | 'sendsEtags', boolean>;

export const habitsFrom = (variables: Record<string, string | undefined>): Habits =>
  ({
    ...Object.fromEntries(
      Object.entries(HABIT_VARIABLES).map(([habit, name]) => [habit, variables[name] === '1']),
    ),
    sendsEtags: variables.SEND_ETAGS !== '0',
  }) as Habits;

export const USUAL_HABITS = habitsFrom({});
