import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readTime, wholeNumber } from './readOptions';

test.each([
  '2026-08-14T00:00Z',
  '2026-08-14t00:00:00.250z',
  '2026-08-14 00:00',
  '2026-08-14',
  '2026-08-14T02:00+02:00',
  '2026-08-13T17:00-0700',
])('%s is midnight in UTC', (text) => {
  expect(readTime(text)).toBe(Date.UTC(2026, 7, 14));
});

test.each(['', 'now', '1', '08/07/2026', '2026-02-30', '2026-08-14T25:00Z', '1900-01-01'])('%j is no time', (text) => {
  expect(() => readTime(text)).toThrow('such as 2026-08-14T00:00Z');
});

test('any ISO time reads back', () => {
  fc.assert(
    fc.property(fc.nat(), (seconds) => readTime(new Date(seconds * 1000).toISOString()) === seconds * 1000),
    { seed: 1 },
  );
});

test('a whole number must be one, and within its bounds', () => {
  const read = wholeNumber(10, 1e6);
  expect(['10', '1e6'].map(read)).toEqual([10, 1e6]);
  for (const text of ['', '9', '1e7', '10.5', '0x10', '1,000']) expect(() => read(text)).toThrow('from 10 to 1000000');
});
