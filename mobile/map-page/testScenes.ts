// Scenes for the page's tests.
import { encodeCell, POSITION_DEPTH, type CellContents } from '@wildfire-map/core/cells/detectionCell';
import { DEGREE_UNITS, rankOf, type PackedDetection } from '@wildfire-map/core/cells/packedDetection';
import type { Piece } from '@wildfire-map/core/cells/piece';
import { BIN_DEPTH, cellAt, cellKey, type CellId } from '@wildfire-map/core/grid';
import type { DetectionCell } from '@wildfire-map/core/models/detectionCell';
import { SATELLITES } from '@wildfire-map/core/satellites';
import { toIso, toMinute } from '@wildfire-map/core/time';
import type { Scene } from './bridge/scene';

export const TEST_NOW = Date.parse('2026-08-14T00:00Z');

let made = 0;

/** A VIIRS detection of nominal confidence, seen just now. */
export const detectionAt = (lat: number, lon: number, more: Partial<PackedDetection> = {}): PackedDetection => ({
  id: (++made).toString(16).padStart(16, '0'),
  lat: Math.round(lat * DEGREE_UNITS),
  lon: Math.round(lon * DEGREE_UNITS),
  minute: toMinute(TEST_NOW),
  satellite: SATELLITES.findIndex(({ instrument }) => instrument === 'VIIRS'),
  confidence: 1,
  frp: 420,
  night: 0,
  scan: 40,
  track: 38,
  ...more,
});

const tileOf = ({ lat, lon }: PackedDetection, z: number): CellId => cellAt(lat / DEGREE_UNITS, lon / DEGREE_UNITS, z);

function byTile(detections: readonly PackedDetection[], z: number): PackedDetection[][] {
  const tiles = new Map<string, PackedDetection[]>();
  for (const detection of detections) {
    const key = cellKey(tileOf(detection, z));
    if (!tiles.get(key)?.push(detection)) tiles.set(key, [detection]);
  }
  return [...tiles.values()];
}

function summarise(detections: PackedDetection[], z: number): CellContents {
  const bins = byTile(detections, z + BIN_DEPTH);
  const summaries = bins
    .filter((bin) => bin.length > 1)
    .map((bin) => {
      const { x, y } = tileOf(bin[0], z + POSITION_DEPTH);
      const [low, nominal, high] = [0, 1, 2].map((rank) => bin.filter((row) => rankOf(row) === rank).length);
      return { x: x % 2 ** POSITION_DEPTH, y: y % 2 ** POSITION_DEPTH, low, nominal, high, newest: bin[0].minute };
    });
  return { detections: bins.filter((bin) => bin.length === 1).flat(), summaries };
}

/** The cells at zoom `z` that hold these detections. Those with more than `crowded` are summarised. */
export const piecesAt = (all: readonly PackedDetection[], z = 0, crowded = Infinity): Piece<DetectionCell>[] =>
  byTile(all, z).map((detections) => {
    const cell = tileOf(detections[0], z);
    const contents = detections.length > crowded ? summarise(detections, z) : { detections, summaries: [] };
    return { cell, area: cell, data: encodeCell(contents, { fetchedAt: toIso(TEST_NOW), incomplete: false }) };
  });

export const sceneOf = (pieces: Piece<DetectionCell>[], more: Partial<Scene> = {}): Scene => ({
  look: { backendUrl: '', style: 'standard', theme: 'light', language: 'en', basemap: null },
  detections: { pieces, withoutLowConfidence: false, now: TEST_NOW, windowHours: 24 },
  selection: null,
  incident: null,
  user: null,
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  reducedMotion: false,
  online: true,
  ...more,
});
