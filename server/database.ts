import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, Migrator, PostgresDialect, SqliteDialect, type Dialect } from 'kysely';
import Sqlite from 'libsql';
import { Pool } from 'pg';
import { MIGRATIONS, type Tables } from './migrations';
import type { Settings } from './settings';

export type Database = Kysely<Tables>;

function sqliteIn(folder: string): Dialect {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const database = new Sqlite(join(folder, 'server.db'));
  // A write is on the disk before it is acknowledged, and a deleted account's bytes are overwritten.
  database.exec(
    'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
  );
  return new SqliteDialect({ database });
}

function postgresAt(connectionString: string): Dialect {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // Without a listener, an idle connection that PostgreSQL drops would end the process.
  pool.on('error', (error) => console.error(`PostgreSQL: ${error.message}`));
  return new PostgresDialect({ pool });
}

export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: DATABASE_URL ? postgresAt(DATABASE_URL) : sqliteIn(DATA_DIR) });
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw error;
}
