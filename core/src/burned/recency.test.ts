import { expect, test } from 'vitest';
import { burnAgeStep, dateOfDay, dayOfDate, isRecentBurn } from './recency';

const TODAY = dayOfDate('2026-08-14');

test.each([
  [30, null, true],
  [31, null, false],
  [31, 30, true],
  [31, 31, false],
  [90, 30, true],
  [91, 0, false],
  [-1, null, true],
  [-2, null, false],
])('started %i days ago and updated %s days ago is recent: %s', (started, updated, recent) => {
  const burn = {
    burnDate: dateOfDay(TODAY - started),
    updatedDate: updated === null ? null : dateOfDay(TODAY - updated),
  };
  expect(isRecentBurn(burn, TODAY)).toBe(recent);
});

test('age steps include their last day', () => {
  expect([-1, 7, 8, 14, 15, 90].map((age) => burnAgeStep(TODAY - age, TODAY))).toEqual([0, 0, 1, 1, 2, 2]);
});
