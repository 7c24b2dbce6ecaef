import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';

/**
 * Opens `<name>.db` in the data folder and brings it up to date. Its format version is the number of migrations that
 * have run, so a released migration is never edited: append another.
 */
export function openDatabase(dataDir: string, name: string, migrations: readonly string[]): Database.Database {
  mkdirSync(dataDir, { recursive: true });
  const database = new Database(join(dataDir, `${name}.db`));
  const version = database.pragma('user_version', { simple: true }) as number;
  if (version > migrations.length) {
    database.close();
    throw new Error(
      `${name}.db has format ${version}, from a newer release. This one reads up to ${migrations.length}.`,
    );
  }
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = NORMAL');
  if (version < migrations.length) {
    database.transaction(() => {
      for (const migration of migrations.slice(version)) database.exec(migration);
      database.pragma(`user_version = ${migrations.length}`);
    })();
  }
  return database;
}
