import { hash } from 'node:crypto';
import type { DangerGrid } from '@wildfire-map/core/danger/DangerGrid';
import type { SourceStatus } from '@wildfire-map/core/models/status';
import { DAY_MS, HOUR_MS, toIso, toIsoDate, TTL_MS } from '@wildfire-map/core/time';
import type { Context } from '../feature';
import { ProviderError } from '../providers/askProvider';
import { fetchDangerGrid } from '../providers/fireWeather';
import { bytesOf, DangerStore, type DangerCopy } from '../store/DangerStore';

/** Days from UTC's date, most wanted first. Together they hold today and tomorrow of every time zone. */
const HELD_DAYS = [0, 1, -1, 2];

/** Early enough that a copy is replaced before it turns stale. */
const RENEW_AFTER_MS = TTL_MS.danger - HOUR_MS;

/** About 80 km a pixel at the equator. */
const OVERVIEW_SIDE = 512;

export interface IssuedDay extends DangerCopy {
  availability: 'issued';
  /** Changes when the classes do. */
  edition: string;
  overview: DangerGrid;
}

export type HeldDay = IssuedDay | { availability: 'notIssued'; fetchedAt: number };

const issuedDay = (copy: DangerCopy): IssuedDay => ({
  ...copy,
  availability: 'issued',
  edition: hash('sha1', bytesOf(copy.grid), 'hex').slice(0, 12),
  overview: copy.grid.coarsened(OVERVIEW_SIDE),
});

/** What is known of each date, kept up to date from the provider. */
export class DangerDays {
  problem: string | null = null;
  private tried = false;
  private readonly days = new Map<string, HeldDay>();
  private readonly store: DangerStore | undefined;
  private readonly stopping = new AbortController();

  constructor(private readonly context: Context) {
    try {
      const store = new DangerStore(context.config.DATA_DIR);
      for (const copy of store.copies()) this.days.set(copy.date, issuedDay(copy));
      this.store = store;
    } catch (error) {
      context.log(`danger.db cannot be read, so fire danger is kept in memory alone: ${(error as Error).message}`);
    }
  }

  /** Undefined when it is not known. "Not issued" is too old to repeat once its TTL has ended. */
  on(date: string): HeldDay | undefined {
    const day = this.days.get(date);
    return day?.availability === 'notIssued' && this.isStale(day) ? undefined : day;
  }

  isStale({ fetchedAt }: HeldDay): boolean {
    return this.context.clock() - fetchedAt > TTL_MS.danger;
  }

  status(): SourceStatus {
    const today = this.on(toIsoDate(this.context.clock()));
    return {
      id: 'GWIS_FWI',
      layer: 'danger',
      state: !this.tried ? 'pending' : this.problem ? 'failing' : today?.availability === 'issued' ? 'ok' : 'silent',
      lastSuccess: this.days.size ? toIso(Math.max(...[...this.days.values()].map((day) => day.fetchedAt))) : null,
      newestObservation: null,
      skipped: 0,
      problem: this.problem,
    };
  }

  async refresh(): Promise<void> {
    const { clock, log } = this.context;
    const dates = HELD_DAYS.map((offset) => toIsoDate(clock() + offset * DAY_MS));
    let problem: string | null = null;
    for (const date of dates) {
      try {
        await this.refreshDay(date);
      } catch (error) {
        if (this.stopping.signal.aborted) return;
        if (!(error instanceof ProviderError)) log(`Fire danger: ${(error as Error).message}`);
        problem ??= error instanceof ProviderError ? error.message : 'the ingest failed; the log says why';
      }
    }
    if (problem && problem !== this.problem) log(`Fire danger: ${problem}`);
    [this.problem, this.tried] = [problem, true];

    const [oldest] = dates.sort();
    for (const date of this.days.keys()) if (date < oldest) this.days.delete(date);
    this.store?.removeBefore(oldest);
  }

  stop(): void {
    this.stopping.abort();
    this.store?.close();
  }

  private async refreshDay(date: string): Promise<void> {
    const { clock, config } = this.context;
    const held = this.days.get(date);
    const before = held?.availability === 'issued' ? held : undefined;
    if (before && Math.abs(clock() - before.fetchedAt) < RENEW_AFTER_MS) return;

    const grid = await fetchDangerGrid(config, date, this.stopping.signal);
    const fetchedAt = clock();
    if (grid) {
      const copy = { date, grid, fetchedAt, issuedAt: before?.issuedAt ?? fetchedAt };
      this.days.set(date, issuedDay(copy));
      this.store?.save(copy);
    } else if (before) throw new ProviderError('a day that was issued came back blank');
    else this.days.set(date, { availability: 'notIssued', fetchedAt });
  }
}
