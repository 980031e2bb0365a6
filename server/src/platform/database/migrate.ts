import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { OperatorError } from '../operator-error';
import { packagePath } from '../paths';
import type { Database } from './database';

const MIGRATIONS = { migrationsFolder: packagePath('server/migrations') };
const MIGRATION_LOCK = 7_270_001;

/** The number of migrations that this release has. */
export const DATABASE_FORMAT = readMigrationFiles(MIGRATIONS).length;

export async function migrateDatabase(db: Database): Promise<void> {
  const client = await db.$client.connect();
  try {
    // Several processes may start at once on one database.
    await client.query(`select pg_advisory_lock(${MIGRATION_LOCK})`);
    await migrate(drizzle(client), MIGRATIONS);
    const { rowCount: stored } = await client.query(
      'select from drizzle.__drizzle_migrations',
    );
    if (stored !== null && stored > DATABASE_FORMAT)
      throw new OperatorError(
        `The database has format ${stored}, from a newer release. This release reads up to format ${DATABASE_FORMAT}: upgrade it.`,
      );
  } finally {
    await client
      .query(`select pg_advisory_unlock(${MIGRATION_LOCK})`)
      .finally(() => client.release());
  }
}
