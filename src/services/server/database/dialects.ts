import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '../../../utils/instant.ts';

/** Takes the write lock at the start, so that a transaction never fails halfway for it. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** SQLite can roll a schema change back; saying so makes Kysely migrate in a transaction. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(file: string): Dialect {
  const database = new Sqlite(file);
  for (const pragma of [
    'journal_mode=WAL',
    'synchronous=FULL',
    'foreign_keys=ON',
    'secure_delete=ON',
  ]) {
    database.pragma(pragma);
  }
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new ImmediateDriver({ database }),
    createAdapter: () => new TransactionalAdapter(),
  });
}

export function postgresDialect(connectionString: string, log: Logger): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 5 * SECOND,
    query_timeout: 10 * SECOND,
  });
  const report = (err: Error): void => log.warn({ err }, 'lost a database connection');
  pool.on('error', report).on('connect', (client) => client.on('error', report));
  return new PostgresDialect({ pool });
}
