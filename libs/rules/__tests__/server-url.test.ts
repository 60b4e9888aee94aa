import { normaliseServerUrl } from '../server-url';

test.each([
  ['ap.example.com', 'https://ap.example.com'],
  ['  HTTPS://AP.Example. com:443/ ', 'https://ap.example.com'],
  ['ap.example.com:8443/API/v1//', 'https://ap.example.com:8443/API/v1'],
  ['LocalHost:8080', 'http://localhost:8080'],
  ['http://[::1]:8080/', 'http://[::1]:8080'],
  ['192.168.1.20', 'https://192.168.1.20'],
])('%j is %s', (typed, value) => {
  expect(normaliseServerUrl(typed, false)).toEqual({ value });
});

test.each([
  ['', /Enter the server URL/],
  ['http://ap.example.com', /https/],
  ['http://localhost.example.com', /https/],
  ['http://192.168.1.20', /https/],
  ['ftp://ap.example.com', /not a server address/],
  ['https:/ap.example.com', /not a server address/],
  ['https://', /not a server address/],
  ['user@ap.example.com', /Leave out/],
])('%j is refused', (typed, cause) => {
  expect(normaliseServerUrl(typed, false).error).toMatch(cause);
});

test('a development build allows plain HTTP on the local network only', () => {
  expect(normaliseServerUrl('192.168.1.20:8080', true).value).toBe('http://192.168.1.20:8080');
  expect(normaliseServerUrl('http://ap.example.com', true).error).toMatch(/https/);
});
