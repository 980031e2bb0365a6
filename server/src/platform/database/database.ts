import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import type { Job } from '../feature';

/** The database or a transaction on it. */
export type Db = PgDatabase<NodePgQueryResultHKT>;
export type Database = NodePgDatabase & { $client: pg.Pool };

export interface Listener {
  onMessage(payload: string): void;
  /** Messages sent while `listening` is false are lost. */
  onState(listening: boolean): void;
}

/** What differs between the embedded database and PostgreSQL. */
export interface Connection {
  db: Database;
  upkeep: Job[];
  listen(channel: string, listener: Listener): Promise<void>;
  close(): Promise<void>;
}

export function databaseOn(pool: pg.Pool): Database {
  // A broken connection fails its query; without a listener it would also end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  const db = drizzle(pool);
  // Drizzle's own version keeps the connection for good when BEGIN fails.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client).transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
}
