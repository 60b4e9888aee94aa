import { readCommandLine } from '../command-line';

const read = (...args) => readCommandLine(args, { AP_USERNAME: ' demo ', AP_PASSWORD: ' pw ' });

test('it only reads unless told to write, and leaves the password as it is', () => {
  expect(read('AP.example.com/api/')).toEqual({
    serverUrl: 'https://ap.example.com/api',
    username: 'demo',
    password: ' pw ',
    mayWrite: false,
  });
  expect(read('--write', '--currency', 'eur', 'localhost:8080')).toMatchObject({
    mayWrite: true,
    currency: 'EUR',
  });
  expect(read('--help')).toBe('help');
});

test.each([
  [[], /one server URL/],
  [['ap.example.com', 'write'], /one server URL/],
  [['ap.example.com', '--writ'], /--writ/],
  [['ap.example.com', '--write=no'], /--write/],
  [['ap.example.com', '--currency', 'euro'], /three letters/],
  [['http://ap.example.com'], /must start with https/],
  [['https://demo:secret@ap.example.com'], /^Leave out any part with @, \? or #\.$/],
])('%j is refused', (args, message) => {
  expect(() => read(...args)).toThrow(message);
});
