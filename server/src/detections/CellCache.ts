import { setImmediate as nextTurn } from 'node:timers/promises';
import { encodeCell } from '@wildfire-map/core/cells/detectionCell';
import { childrenOf, MAX_CELL_ZOOM, type CellId } from '@wildfire-map/core/grid';
import type { Freshness } from '@wildfire-map/core/models/freshness';
import { toMinute, WINDOW_HOURS, windowMinutes, type Clock, type WindowHours } from '@wildfire-map/core/time';
import { LRUCache } from 'lru-cache';
import { prepareJson, type PreparedReply } from '../http/preparedReply';
import { freshnessOf, type SourceRecord } from './sourceRecord';
import { readCell } from './readCell';
import { rowRange, type Snapshot } from './snapshot';

const MAX_BYTES = 64e6;
const ENTRY_OVERHEAD_BYTES = 600;

/** Cells with more stored rows than this take long enough to be worth preparing before anyone asks. */
const WARM_FROM_ROWS = 20_000;

interface Entry {
  reply: PreparedReply;
  incomplete: boolean;
  firstMinute: number;
  lastMinute: number;
}

/** The cells of one snapshot and one state of its sources. A reply is kept until a row enters or leaves its window. */
export class CellCache {
  private readonly entries = new LRUCache<number, Entry>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ reply }) => reply.body.length + ENTRY_OVERHEAD_BYTES,
  });
  private readonly freshness = new Map<WindowHours, { minute: number; value: Freshness }>();
  private retired = false;

  constructor(
    private readonly snapshot: Snapshot,
    private readonly records: readonly SourceRecord[],
    private readonly clock: Clock,
  ) {}

  reply(hours: WindowHours, cell: CellId): PreparedReply {
    const now = this.clock();
    const minute = toMinute(now);
    const freshness = this.freshnessAt(now, hours);
    const key = (((WINDOW_HOURS.indexOf(hours) << 4) | cell.z) << 20) | (cell.x << 10) | cell.y;
    const kept = this.entries.get(key);
    if (kept?.incomplete === freshness.incomplete && minute >= kept.firstMinute && minute <= kept.lastMinute) {
      return kept.reply;
    }
    const reading = readCell(this.snapshot, cell, windowMinutes(now, hours));
    const reply = prepareJson(encodeCell(reading, freshness));
    // A copy of its own: zlib's small results are views that would each keep a 16 KB block alive.
    reply.body = Buffer.from(new Uint8Array(reply.body).buffer);
    const { incomplete } = freshness;
    this.entries.set(key, { reply, incomplete, firstMinute: minute, lastMinute: minute + reading.stableMinutes });
    return reply;
  }

  /** Prepares the costly cells, coarsest first, and lets requests through between any two. */
  async warm(): Promise<void> {
    const cells: CellId[] = [{ z: 0, x: 0, y: 0 }];
    for (const cell of cells) {
      const { start, end } = rowRange(this.snapshot, cell);
      if (end - start < WARM_FROM_ROWS) continue;
      for (const hours of WINDOW_HOURS) {
        await nextTurn();
        if (this.retired) return;
        this.reply(hours, cell);
      }
      if (cell.z < MAX_CELL_ZOOM) cells.push(...childrenOf(cell));
    }
  }

  retire(): void {
    this.retired = true;
  }

  private freshnessAt(now: number, hours: WindowHours): Freshness {
    const minute = toMinute(now);
    const kept = this.freshness.get(hours);
    if (kept?.minute === minute) return kept.value;
    const value = freshnessOf(this.records, windowMinutes(now, hours));
    this.freshness.set(hours, { minute, value });
    return value;
  }
}
