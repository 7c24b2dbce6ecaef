import type { Freshness } from '@wildfire-map/core/models/freshness';
import { transfer, type Remote } from 'comlink';
import type { Context } from '../feature';
import { HttpError } from '../http/HttpError';
import { RemoteThread } from '../RemoteThread';
import { CellCache } from './CellCache';
import type { ServedDetections } from './detectionLookup';
import type { DetectionQueries } from './DetectionQueries';
import type { Publication } from './FirmsIngest';
import { buffersOf, copySnapshot, type MinuteSpan, type Snapshot } from './snapshot';
import { freshnessOf, hasData } from './sourceRecord';

export interface Served extends ServedDetections {
  cells: CellCache;
  /** Changes with every publication. */
  version: number;
}

/** What is being served: cells from this thread, and anything slower from a thread with its own copy of the rows. */
export class DetectionIndex {
  /** Null until some source has answered. */
  current: Served | null = null;
  private readonly queries: RemoteThread<DetectionQueries>;
  private loadedThread: Remote<DetectionQueries> | undefined;
  private spareSnapshot: Snapshot | undefined;

  constructor(private readonly context: Context) {
    this.queries = new RemoteThread('detectionQueries', context.config.DATA_DIR);
  }

  accept({ records, snapshots }: Publication): void {
    const snapshot = snapshots?.[0] ?? this.current?.snapshot;
    if (!snapshot || !hasData(records)) return;
    this.current?.cells.retire();
    const cells = new CellCache(snapshot, records, this.context.clock);
    this.current = { snapshot, records, cells, version: (this.current?.version ?? 0) + 1 };
    if (snapshots) [this.spareSnapshot, this.loadedThread] = [snapshots[1], undefined];
    void cells.warm();
  }

  require(): Served {
    if (!this.current) throw new HttpError(503, 'No detections have been obtained yet. /status says why.');
    return this.current;
  }

  freshness(window: MinuteSpan): Freshness {
    return freshnessOf(this.require().records, window);
  }

  /** Runs on the queries' thread, after it has been given the rows now being served. */
  query<Result>(ask: (queries: Remote<DetectionQueries>) => Promise<Result>): Promise<Result> {
    const { snapshot } = this.require();
    return this.queries.call(async (queries) => {
      if (queries === this.loadedThread) return ask(queries);
      // There is no spare for a thread that has been restarted.
      const copy = this.spareSnapshot ?? copySnapshot(snapshot);
      [this.spareSnapshot, this.loadedThread] = [undefined, queries];
      const [, result] = await Promise.all([queries.load(transfer(copy, buffersOf(copy))), ask(queries)]);
      return result;
    });
  }

  async stop(): Promise<void> {
    this.current?.cells.retire();
    await this.queries.stop();
  }
}
