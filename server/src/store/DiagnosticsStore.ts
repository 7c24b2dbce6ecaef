import { hash } from 'node:crypto';
import type { Batch, Report } from '@wildfire-map/core/privacy/report';
import { lastExpiredDay } from '@wildfire-map/core/privacy/reportQueue';
import { scrubMessage } from '@wildfire-map/core/privacy/scrubError';
import { toIsoDate } from '@wildfire-map/core/time';
import type { Database } from 'better-sqlite3';
import { openDatabase } from './openDatabase';

export const DIAGNOSTICS_DATABASE = 'diagnostics';

export const STORAGE_LIMITS = { bytes: 32 * 1024 * 1024, reportsPerId: 5000, erasures: 50_000 };

const MIGRATIONS = [
  `CREATE TABLE reports (
     reporter TEXT NOT NULL, sequence INTEGER NOT NULL, received_day TEXT NOT NULL, report TEXT NOT NULL,
     PRIMARY KEY (reporter, sequence)
   ) WITHOUT ROWID;
   CREATE TABLE erasures (marker TEXT NOT NULL UNIQUE, received_day TEXT NOT NULL);`,
];

export type AddOutcome = 'stored' | 'erased' | 'idFull' | 'full';

// Ids are random, so a plain hash cannot be reversed. The two differ, so that no byte of a report's row outlives it.
const reporterOf = (id: string): string => hash('sha256', `reporter:${id.toLowerCase()}`);
const markerOf = (id: string): string => hash('sha256', `erased:${id.toLowerCase()}`);

/** The schema cannot tell a scrubbed message from other lower-case words, so it is scrubbed again. */
const rescrub = (report: Report): Report =>
  report.kind === 'crash' ? { ...report, message: scrubMessage(report.message) } : report;

export class DiagnosticsStore {
  private readonly database: Database;
  // True at first, since the last run may have been killed between a deletion and its wipe.
  private holdsDeletedBytes = true;

  constructor(
    dataDir: string,
    private readonly limits = STORAGE_LIMITS,
  ) {
    this.database = openDatabase(dataDir, DIAGNOSTICS_DATABASE, MIGRATIONS);
    this.database.pragma('secure_delete = ON');
    // A confirmed erasure must survive a power cut, and VACUUM must leave no copy in a temporary file.
    this.database.pragma('synchronous = FULL');
    this.database.pragma('temp_store = MEMORY');
  }

  add({ id, reports }: Batch, now: number): AddOutcome {
    const reporter = reporterOf(id);
    if (this.count('SELECT count(*) FROM erasures WHERE marker = ?', markerOf(id)) > 0) return 'erased';
    if (this.count('SELECT page_count * page_size FROM pragma_page_count, pragma_page_size') >= this.limits.bytes) {
      return 'full';
    }
    if (this.count('SELECT count(*) FROM reports WHERE reporter = ?', reporter) >= this.limits.reportsPerId) {
      return 'idFull';
    }
    const insert = this.database.prepare('INSERT OR IGNORE INTO reports VALUES (?, ?, ?, ?)');
    this.database.transaction(() => {
      for (const report of reports)
        insert.run(reporter, report.sequence, toIsoDate(now), JSON.stringify(rescrub(report)));
    })();
    return 'stored';
  }

  /** Leaves a marker that turns away any report of that id still on its way. False if the files are not yet wiped. */
  erase(id: string, now: number): boolean {
    this.database.transaction(() => {
      this.database.prepare('INSERT OR IGNORE INTO erasures VALUES (?, ?)').run(markerOf(id), toIsoDate(now));
      this.database
        .prepare('DELETE FROM erasures WHERE rowid <= (SELECT max(rowid) FROM erasures) - ?')
        .run(this.limits.erasures);
      this.remove('DELETE FROM reports WHERE reporter = ?', reporterOf(id));
    })();
    return this.wipe();
  }

  expire(now: number): void {
    this.remove('DELETE FROM reports WHERE received_day <= ?', lastExpiredDay(now));
    this.remove('DELETE FROM erasures WHERE received_day <= ?', lastExpiredDay(now));
    this.wipe();
  }

  close(): void {
    this.database.close();
  }

  private count(sql: string, ...values: string[]): number {
    return this.database
      .prepare(sql)
      .pluck()
      .get(...values) as number;
  }

  private remove(sql: string, value: string): void {
    if (this.database.prepare(sql).run(value).changes > 0) this.holdsDeletedBytes = true;
  }

  /**
   * Rewrites the file and empties its write-ahead log. `secure_delete` alone leaves the log, and can leave copies of
   * rows that once moved between pages. A reader can hold up the log; the next call then tries again.
   */
  private wipe(): boolean {
    if (!this.holdsDeletedBytes) return true;
    this.database.exec('VACUUM');
    this.holdsDeletedBytes = this.database.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) !== 0;
    return !this.holdsDeletedBytes;
  }
}
