import { GERMANY, US } from '@/test-kit/node-device';

import { dayOf, formatDay, instantOn, isLongAgo, nameDay } from '../days';

const ZONES = ['Etc/GMT+12', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Kiritimati'];

test.each(ZONES)('a day is shown and picked as itself in %s', (timeZone) => {
  expect(formatDay('2026-08-01', { ...US, timeZone })).toBe('Aug 1, 2026');
  expect(dayOf(instantOn('2026-08-01', timeZone), timeZone)).toBe('2026-08-01');
});

test('a day is shown as the region writes it', () => {
  expect(formatDay('2026-03-01', GERMANY)).toBe('1. März 2026');
});

test('a heading has the year when the day is long ago', () => {
  expect(nameDay('2026-12-30', '2027-01-06', US)).toBe('Wednesday, Dec 30');
  expect(nameDay('2025-12-30', '2027-01-06', US)).toBe('Dec 30, 2025');
});

test.each([
  ['1027-01-06', true],
  ['2026-01-04', true],
  ['2026-01-05', false],
  ['2027-01-06', false],
])('on 2027-01-06, %s is questioned: %s', (day, isQuestioned) => {
  expect(isLongAgo(day, '2027-01-06')).toBe(isQuestioned);
});
