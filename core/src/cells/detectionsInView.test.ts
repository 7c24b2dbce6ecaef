import { expect, it } from 'vitest';
import { WORLD } from '../geo';
import { encodeCell } from './detectionCell';
import { detectionsInView } from './detectionsInView';

const ROOT = { z: 0, x: 0, y: 0 };
const world = (contents) => [
  { cell: ROOT, area: ROOT, data: encodeCell({ detections: [], summaries: [], ...contents }, {}) },
];
const summary = (low, nominal) => ({ x: 2050, y: 2050, low, nominal, high: 0, newest: 1 });
const dot = (lat, lon) => ({ id: '0'.repeat(16), lat: lat * 1e5, lon: lon * 1e5, satellite: 0, confidence: 0 });

it('drops low confidence from a 7 d view of more than 50,000, and from no other', () => {
  const crowded = world({ summaries: [summary(3000, 47_000)], detections: [dot(40, 40)] });
  expect(detectionsInView(crowded, WORLD, 168)).toMatchObject({ trimmed: true, total: 47_000, detections: [] });
  expect(detectionsInView(crowded, WORLD, 48)).toMatchObject({ trimmed: false, total: 50_001 });
  expect(detectionsInView(crowded, [-10, -10, 10, 10], 168)).toMatchObject({ trimmed: false, total: 50_000 });
});

it('sees both sides of the antimeridian', () => {
  const fiji = world({ detections: [dot(-17, 178), dot(-17, -179), dot(-17, 0)] });
  expect(detectionsInView(fiji, [170, -25, -170, -10], 24).total).toBe(2);
});

it('does not call a view empty while a summary may have detections in it', () => {
  expect(detectionsInView(world({ summaries: [summary(0, 5)] }), [4, -5, 5, -4], 24).total).toBe(5);
});
