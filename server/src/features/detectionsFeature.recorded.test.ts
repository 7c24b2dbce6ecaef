import { decodeCell } from '@wildfire-map/core/cells/detectionCell';
import { rankOf } from '@wildfire-map/core/cells/packedDetection';
import { detectionListSchema } from '@wildfire-map/core/models/detection';
import { detectionCellSchema } from '@wildfire-map/core/models/detectionCell';
import { incidentSchema } from '@wildfire-map/core/models/incident';
import { hasSharedData, sharedData } from '@wildfire-map/testing/sharedData';
import { startTestBackend, type TestBackend } from '@wildfire-map/testing/startTestBackend';
import { afterEach, describe, expect, it } from 'vitest';

let server: TestBackend;
afterEach(() => server.stop());

const list = async (hours) => detectionListSchema.parse(await server.json(`/detections?window=${hours}`));

async function worldByConfidence(hours) {
  const cell = detectionCellSchema.parse(await server.json(`/cells/detections/${hours}/0/0/0`));
  const { detections, summaries } = decodeCell(cell);
  return (['low', 'nominal', 'high'] as const).map(
    (level, rank) =>
      detections.filter((row) => rankOf(row) === rank).length + summaries.reduce((sum, bin) => sum + bin[level], 0),
  );
}

describe.skipIf(!hasSharedData)('recorded detections', () => {
  it('gives the windows and the largest incident of Iberia on 14 August 2026', async () => {
    server = await startTestBackend({ replay: [sharedData('iberia-2026')], now: '2026-08-14T00:00Z', keyed: true });
    expect(await worldByConfidence(24)).toEqual([100, 1143, 139]);
    expect(await worldByConfidence(48)).toEqual([269, 2640, 456]);
    expect(await worldByConfidence(168)).toEqual([831, 7380, 1210]);
    const lists = await Promise.all([24, 48, 168].map(list));
    expect(lists.map(({ total }) => total)).toEqual([1382, 3365, 9421]);
    expect(lists[2]).toMatchObject({ trimmed: false, incomplete: false, detections: { length: 9421 } });

    const inFire = lists[0].detections.find(({ lat, lon }) => Math.hypot(lat - 37.53, lon + 6.5) < 0.1)!;
    expect(inFire.countryCode).toBe('ES');
    expect(incidentSchema.parse(await server.json(`/detections/${inFire.id}/incident`))).toMatchObject({
      count: 5948,
      detectionIds: { length: 5948 },
      centroidLat: expect.closeTo(37.531, 3),
      centroidLon: expect.closeTo(-6.533, 3),
      firstSeen: '2026-08-07T01:28:00Z',
      lastSeen: '2026-08-13T14:18:00Z',
      historyDays: 14,
      incomplete: false,
    });
  });

  it('counts the whole world in its cell, and trims the list', async () => {
    server = await startTestBackend({ replay: [sharedData('world-2026')], now: '2026-07-29T12:30Z' });
    const totals = async (hours) => {
      const [low, nominal, high] = await worldByConfidence(hours);
      return [low + nominal + high, nominal + high];
    };
    expect(await totals(24)).toEqual([59_892, 56_076]);
    expect(await totals(48)).toEqual([117_513, 109_835]);

    server.setNow('2026-08-03T12:00Z');
    await server.poll();
    expect(await totals(168)).toEqual([288_791, 269_097]);
    expect(await list(168)).toMatchObject({ total: 288_791, trimmed: true, detections: { length: 50_000 } });
  });
});
