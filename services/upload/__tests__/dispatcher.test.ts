import { Surroundings } from '@/test-kit/node-device';

import { Dispatcher } from '../dispatcher';

const ACCEPTED = { kind: 'accepted', value: true };
const SILENCE = { kind: 'unclear', failure: { code: 'unavailable' } };
const NOT_YET = { kind: 'notYet', waitMs: 1000, failure: { code: 'unavailable', status: 429 } };

/** A call that gives these answers in turn, each after so many milliseconds. */
const answering = (...answers) =>
  jest.fn(() => {
    const [afterMs, answer] = answers.shift();
    return new Promise((resolve) => setTimeout(resolve, afterMs, answer));
  });

const dispatcherWith = (probe) =>
  new Dispatcher({
    presence: new Surroundings(),
    controller: new AbortController(),
    probe,
    onWait: () => undefined,
  });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('calls that set off together use up one wait, however far apart they are answered', async () => {
  const dispatcher = dispatcherWith(answering());
  const sending = [1, 2, 3, 4, 5].map((lane) =>
    dispatcher.send(answering([lane * 2000, NOT_YET], [20_000, ACCEPTED])),
  );
  await jest.runAllTimersAsync();
  expect(await Promise.all(sending)).toEqual(Array(5).fill(ACCEPTED));
});

test('a probe that set off before an unclear answer does not clear it', async () => {
  const dispatcher = dispatcherWith(answering([300, ACCEPTED], [100, SILENCE]));
  const next = answering([100, SILENCE]);
  void dispatcher.send(answering([200, SILENCE]));
  void dispatcher.send(answering([100, SILENCE])).then(() => dispatcher.send(next));
  await jest.runAllTimersAsync();
  expect(next).not.toHaveBeenCalled();
  expect(dispatcher.halt).toMatchObject({ kind: 'serverGone' });
});
