import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { scratchFolder } from '@/test-kit/disk-folder';

import { readCompanySettings } from '../company-settings';

const example = JSON.parse(readFileSync('company.example.json', 'utf8'));

function projectWith(text) {
  const root = scratchFolder();
  writeFileSync(join(root, 'company.json'), text);
  return root;
}
const read = (changes) =>
  readCompanySettings(projectWith(JSON.stringify({ ...example, ...changes })), '');

test('the example is valid, also as a Windows editor saves it', () => {
  const root = projectWith(`\uFEFF${JSON.stringify(example)}\r\n`);
  expect(readCompanySettings(root, '')).toEqual(example);
});

test('the URL is spelled as Sign-in spells it, so that stored expenses keep their account', () => {
  expect(read({ serverUrl: ' AP.Example.com:443/api/ ' }).serverUrl).toBe(
    'https://ap.example.com/api',
  );
});

test('there are no settings without the file, or when told to take none', () => {
  expect(readCompanySettings(scratchFolder(), '')).toBeNull();
  expect(readCompanySettings(projectWith('{'), 'none')).toBeNull();
});

test('a named file that is missing, or broken JSON, stops the build', () => {
  expect(() => readCompanySettings(scratchFolder(), 'pilot.json')).toThrow(/pilot\.json cannot be/);
  expect(() => readCompanySettings(projectWith('{'), '')).toThrow(/company\.json cannot be used/);
});

test.each([
  [{ serverUrl: 'http://ap.example.com' }, /must start with https[^]*serverUrl/],
  [{ serverURL: 'https://ap.example.com' }, /serverURL/],
  [{ appName: '<b>Travel</b>' }, /appName/],
  [{ appName: ' ' }, /appName/],
  [{ iosBundleId: 'com.example.my_app' }, /iosBundleId/],
  [{ androidPackage: 'com.my-company.travel' }, /androidPackage/],
  [{ androidPackage: undefined }, /androidPackage/],
  [{ buildNumber: '3' }, /whole number/],
  [{ buildNumber: 0 }, /buildNumber/],
])('%j stops the build', (changes, message) => {
  expect(() => read(changes)).toThrow(message);
});
