import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { hasSharedData, sharedData } from '@wildfire-map/testing/sharedData';
import { expect, it } from 'vitest';
import { readFirmsCsv } from '../providers/firms/readFirmsCsv';
import { historySpan } from './detectionLookup';
import { joinRows } from './detectionRows';
import { Incidents } from './Incidents';
import { buildSnapshot } from './snapshot';

it.skipIf(!hasSharedData)('finds the 679 incidents of Iberia on 14 August 2026', () => {
  const now = Date.parse('2026-08-14T00:00Z');
  const days = readdirSync(sharedData('iberia-2026')).map(
    (name) => readFirmsCsv(gunzipSync(readFileSync(sharedData('iberia-2026', name))).toString()).rows,
  );
  const total = days.reduce((sum, { count }) => sum + count, 0);
  const snapshot = buildSnapshot(joinRows(days, total));
  const span = historySpan(now);
  const incidents = new Incidents(snapshot, span, new Int32Array());

  const sizes = new Map<string, number>();
  snapshot.rows.minute.forEach((minute, row) => {
    if (minute < span.first || minute > span.last) return;
    const { id, count } = incidents.describe(row, false, now);
    sizes.set(id, count);
  });
  const largestFirst = [...sizes.values()].sort((a, b) => b - a);
  expect(sizes.size).toBe(679);
  expect(largestFirst.reduce((a, b) => a + b)).toBe(12_188);
  expect(largestFirst.slice(0, 3)).toEqual([5948, 1268, 412]);
});
