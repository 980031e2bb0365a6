import pg from 'pg';
import { OperatorError } from '../operator-error';
import {
  databaseOn,
  SESSION_SETTINGS,
  type Connection,
  type Listener,
} from './database';

const RELISTEN_MS = 1000;

export async function openPostgres(url: string): Promise<Connection> {
  const config = {
    connectionString: url,
    connectionTimeoutMillis: 8000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A process that hangs or loses its network must not keep the others waiting on its locks.
    idle_in_transaction_session_timeout: 60_000,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  };
  const pool = new pg.Pool({ ...config, max: 10, idleTimeoutMillis: 300_000 });
  const db = databaseOn(pool);
  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Cannot use DATABASE_URL: ${error.message || error.code}`,
    );
  });

  let listening: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;

  async function listen(channel: string, listener: Listener): Promise<void> {
    const client = new pg.Client(config);
    listening = client;
    client.on('error', () => void client.end());
    client.on('notification', ({ payload = '' }) =>
      listener.onMessage(payload),
    );
    client.once('end', () => {
      if (listening !== client) return;
      listener.onState(false);
      retry = setTimeout(() => void listen(channel, listener), RELISTEN_MS);
    });
    try {
      await client.connect();
      await client.query(`listen ${channel}`);
      listener.onState(true);
    } catch {
      await client.end();
    }
  }

  async function close(): Promise<void> {
    const client = listening;
    listening = undefined;
    clearTimeout(retry);
    await Promise.all([client?.end(), pool.end()]);
  }

  return { db, upkeep: [], listen, close };
}
