import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { DAY_MINUTES } from '@wildfire-map/core/time';
import { hasSharedData, sharedData } from '@wildfire-map/testing/sharedData';
import { temporaryFolder } from '@wildfire-map/testing/temporaryFolder';
import { describe, expect, it, onTestFinished } from 'vitest';
import { spanOfDays } from '../detections/days';
import { emptyRows } from '../detections/detectionRows';
import { emptyRecord } from '../detections/sourceRecord';
import { readFirmsCsv } from '../providers/firms/readFirmsCsv';
import { DetectionStore } from './DetectionStore';

const ALL_TIME = spanOfDays(0, 30_000);

function openStore() {
  const store = new DetectionStore(temporaryFolder());
  onTestFinished(() => store.close());
  const save = (rows, firstDay = 0, span = ALL_TIME) =>
    store.save({ ...emptyRecord('MODIS'), skipped: rows.count, covered: [span] }, firstDay, { rows, span });
  return { store, save };
}

function rowsOnDays(days: number[], changes = {}) {
  const rows = emptyRows(days.length);
  days.forEach((day, row) => ([rows.lat[row], rows.minute[row]] = [row, day * DAY_MINUTES]));
  for (const [column, value] of Object.entries(changes)) rows[column].fill(value);
  return rows;
}

const storedDays = (store) => Array.from(store.allRows().minute, (minute) => minute / DAY_MINUTES);

describe('DetectionStore', () => {
  it('reports no change for rows that it already has', () => {
    const { save } = openStore();
    expect([save(rowsOnDays([1, 2, 2])), save(rowsOnDays([1, 2, 2])), save(rowsOnDays([1]))]).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('takes a correction, but never a provisional row over a final one', () => {
    const { store, save } = openStore();
    save(rowsOnDays([1], { frp: 1 }));
    save(rowsOnDays([1], { frp: 2 }));
    save(rowsOnDays([1], { frp: 3, provisional: 1 }));
    expect([...store.allRows().frp]).toEqual([2]);
  });

  it('drops days that are too old or far in the future', () => {
    const { store, save } = openStore();
    save(rowsOnDays([1, 2, 3]));
    save(rowsOnDays([1, 4, 900]), 3, spanOfDays(0, 5));
    expect(storedDays(store)).toEqual([3, 4]);
    expect(store.record('MODIS').covered).toEqual([spanOfDays(3, 2)]);
  });

  it('stores nothing of a reply that fills the disk, and all of it once there is room', () => {
    const { store, save } = openStore();
    save(rowsOnDays([1]));
    const large = rowsOnDays([1, 2, ...Array(50_000).fill(3)]);
    store['database'].pragma('max_page_count = 50');
    expect(() => save(large)).toThrow('disk is full');
    expect([storedDays(store), store.record('MODIS').skipped]).toEqual([[1], 1]);
    store['database'].pragma('max_page_count = 5000');
    save(large);
    expect(store.allRows().count).toBe(50_002);
  });

  it('holds one whole reply, whenever the process is killed', async () => {
    const folder = temporaryFolder();
    // Each reply sets the power of every row, on eight days, to the number that its record carries.
    const writer = `
      import { DetectionStore } from '${new URL('DetectionStore.ts', import.meta.url)}';
      import { emptyRows } from '${new URL('../detections/detectionRows.ts', import.meta.url)}';
      const store = new DetectionStore(process.argv[1]);
      const rows = emptyRows(80_000);
      rows.lat.forEach((_, row) => ([rows.lat[row], rows.minute[row]] = [row, (row % 8) * 1440]));
      for (;;) {
        const record = store.record('MODIS');
        rows.frp.fill(++record.skipped);
        store.save(record, 0, { rows, span: { first: 0, last: 20_000 } });
        console.log('saved');
      }`;
    for (let round = 0; round < 5; round++) {
      const child = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', writer, folder]);
      onTestFinished(() => void child.kill('SIGKILL'));
      await once(child.stdout, 'data');
      await setTimeout((round * 37) % 100);
      child.kill('SIGKILL');
      await once(child, 'exit');

      const store = new DetectionStore(folder);
      const { count, frp } = store.allRows();
      expect([count, ...new Set(frp)]).toEqual([80_000, store.record('MODIS').skipped]);
      store.close();
    }
  });
});

describe.skipIf(!hasSharedData)('recorded replies', () => {
  const recorded = (...path) => readFirmsCsv(gunzipSync(readFileSync(sharedData(...path))).toString()).rows;

  it('stores duplicate rows once', () => {
    const { store, save } = openStore();
    save(recorded('firms-layouts', 'MODIS_C6_1_Global_7d_2022-06-04.csv.gz'));
    expect(store.allRows().count).toBe(52_377 - 4);
  });

  it('loses and doubles nothing across the daily roll-over', () => {
    const { store, save } = openStore();
    const totals = readdirSync(sharedData('firms-polls')).map((name) => {
      save(recorded('firms-polls', name));
      return store.allRows().count;
    });
    expect(totals).toEqual([0, 430, 1340, 1448, 2537].map((lastDay) => 2445 + 3385 + lastDay));
  });
});
