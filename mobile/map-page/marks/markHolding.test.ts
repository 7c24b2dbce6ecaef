import { expect, it } from 'vitest';
import { detectionAt, piecesAt, sceneOf } from '../testScenes';
import { clusterPoints } from './clusterPoints';
import { markHolding } from './markHolding';
import { MarkPoints } from './MarkPoints';

const rows = [detectionAt(37.5, -6.5), detectionAt(37.5, -6.5), detectionAt(50, 20)];

it.each([Infinity, 1])('finds the badge of a selected detection when cells of over %d are summarised', (crowded) => {
  const marks = clusterPoints(new MarkPoints().read(sceneOf(piecesAt(rows, 0, crowded)).detections), 4);
  expect(markHolding(marks, { id: rows[1].id, lat: 37.5, lon: -6.5 }).count).toBe(2);
  expect(markHolding(marks, { id: 'gone', lat: 0, lon: 0 })).toBeUndefined();
});
