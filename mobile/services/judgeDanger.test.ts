import { ApiFailure } from './ApiFailure';
import { dangerCall } from './dangerCall';
import { judgeDanger } from './judgeDanger';

const today = { availability: 'issued', fetchedAt: '2026-08-14T06:00:00Z', stale: false };
const data = { today, tomorrow: { availability: 'notIssued' }, tomorrowAvailable: false };

it('shows today while tomorrow is not issued', () => {
  expect(judgeDanger({ data, failure: null }, 'tomorrow')).toMatchObject({ day: 'today', tomorrowNotIssued: true });
});

it('never takes a failed load for "not yet available"', () => {
  const load = { data, failure: new ApiFailure('offline') };
  expect(judgeDanger(load, 'tomorrow')).toMatchObject({ tomorrowNotIssued: false, tile: null, absence: 'offline' });
  expect(judgeDanger(load, 'today').staleSince).toBe(today.fetchedAt);
});

it("looks under another cache key from the phone's midnight on", () => {
  const midnight = new Date(2026, 7, 15).getTime();
  expect(dangerCall(midnight - 1).path).toBe('/danger/meta?date=2026-08-14');
  expect(dangerCall(midnight).path).toBe('/danger/meta?date=2026-08-15');
});
