/** Calls and the database run as ever, but the app's timers wait for the test. */
export const holdTheClock = () =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'hrtime'] });
