import { DAY_MS } from '@wildfire-map/core/time';
import { ApiFailure } from './ApiFailure';
import { judgeBurned } from './judgeBurned';

type Cover = Parameters<typeof judgeBurned>[0];

const fetchedAt = '2026-08-14T00:00:00Z';
const NOW = Date.parse(fetchedAt);
const SPAIN = [-9, 36, 3, 43] as const;
const WELL = { loading: false, problem: null, staleSince: null, trusted: true };
const NOTHING = { pieces: [], fetchedAt: null, detail: 'gaps' };

const withGaps = (...gaps: object[]) => ({ pieces: [{ data: { gaps } }] });
const gap = (region: string, state: string, bbox = [-30, 27, 60, 90]) => ({ region, state, bbox });

function judge(cover: object, now = NOW, status?: object) {
  const loaded = { ...withGaps(), failure: null, detail: 'full', isLoading: false, fetchedAt };
  return judgeBurned({ ...loaded, ...cover } as Cover, SPAIN, status as Parameters<typeof judgeBurned>[2], now);
}

test('an empty view is believed only when all is well', () => {
  expect(judge({})).toEqual(WELL);
  expect(judge({ detail: 'coarse' }).trusted).toBe(false);
});

test.each([
  [{ ...NOTHING, isLoading: true }, { loading: true }],
  [withGaps(gap('global', 'pending')), { loading: true }],
  [{ ...NOTHING, failure: new ApiFailure('offline') }, { problem: 'offline' }],
  [{ ...NOTHING, failure: new ApiFailure('timeout') }, { problem: 'failed' }],
  [{ ...NOTHING, failure: new ApiFailure('server', 503) }, { problem: 'down' }],
  [withGaps(gap('europe_med', 'behind')), { problem: 'effisDown' }],
  [withGaps(gap('global', 'behind')), { problem: 'gwisDown' }],
  [withGaps(gap('global', 'behind'), gap('europe_med', 'behind')), { problem: 'down' }],
  [{ failure: new ApiFailure('offline') }, { staleSince: fetchedAt }],
])('%j is told as %j', (cover, told) => {
  expect(judge(cover)).toEqual({ ...WELL, ...told, trusted: false });
});

test('a provider that is down elsewhere in the cell does not concern the view', () => {
  expect(judge(withGaps(gap('global', 'behind', [18, 0, 60, 27])))).toEqual(WELL);
});

test("the backend's own copy goes stale after a day", () => {
  expect([DAY_MS, DAY_MS + 1].map((age) => judge({}, NOW + age).staleSince)).toEqual([null, fetchedAt]);
});

test('a first poll under way is loading, not an outage', () => {
  const status = { sources: [{ layer: 'burned', state: 'pending' }] };
  const health = judge({ ...NOTHING, failure: new ApiFailure('server', 503) }, NOW, status);
  expect(health).toMatchObject({ loading: true, problem: null });
});
