/** The lasting ways in which one company's server differs from another's. */
export type Habits = {
  ignoresIdempotencyKey: boolean;
  answersRepeatsWith409: boolean;
  answersExpensesWith204: boolean;
  sendsEtags: boolean;
};

export const habitsFrom = (variables: Record<string, string | undefined>): Habits => ({
  ignoresIdempotencyKey: variables.IGNORE_IDEMPOTENCY_KEY === '1',
  answersRepeatsWith409: variables.ANSWER_REPEATS_WITH_409 === '1',
  answersExpensesWith204: variables.ANSWER_EXPENSES_WITH_204 === '1',
  sendsEtags: variables.SEND_ETAGS !== '0',
});

export const USUAL_HABITS = habitsFrom({});
