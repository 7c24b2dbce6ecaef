import { expect, test } from 'vitest';
import { tally } from './tally';

test("reads each runner's report, and counts a flaky test as failed", () => {
  const expected = { passed: 5, failed: 2, skipped: 1 };
  expect(tally(false, { numPassedTests: 5, numFailedTests: 2, numPendingTests: 1 })).toEqual(expected);
  expect(tally(false, { stats: { expected: 5, unexpected: 1, flaky: 1, skipped: 1 } })).toEqual(expected);
});

test('a runner that fails without naming a test is a failure', () => {
  expect(tally(false, {}).failed).toBe(1);
  expect(tally(false, { numPassedTests: 5, numFailedTests: 0 }).failed).toBe(1);
  expect(tally(true, { numPassedTests: 5, numFailedTests: 0 }).failed).toBe(0);
});
