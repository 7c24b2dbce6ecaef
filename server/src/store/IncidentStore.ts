import type Database from 'better-sqlite3';
import { openDatabase } from './openDatabase';

const MIGRATIONS = ['CREATE TABLE anchors (id INTEGER PRIMARY KEY CHECK (id = 1), anchors BLOB NOT NULL)'];

/** What lets incidents keep their ids across a restart. nameIncidents.ts says what an anchor is. */
export class IncidentStore {
  private readonly database: Database.Database;

  constructor(dataDir: string) {
    this.database = openDatabase(dataDir, 'incidents', MIGRATIONS);
  }

  anchors(): Int32Array {
    const blob = this.database.prepare<[], Buffer>('SELECT anchors FROM anchors').pluck().get();
    return new Int32Array(new Uint8Array(blob ?? []).buffer);
  }

  save(anchors: Int32Array): void {
    this.database.prepare('INSERT OR REPLACE INTO anchors VALUES (1, ?)').run(Buffer.from(anchors.buffer));
  }

  close(): void {
    this.database.close();
  }
}
