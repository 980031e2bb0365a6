import { existsSync, statSync } from 'node:fs';
import type { Connection } from '../platform/database/database';
import { databaseFolder } from '../platform/database/embedded-folder';
import { InUse } from '../platform/database/folder-lock';
import { storedFormat } from '../platform/database/migrate';
import {
  NO_RECORDS,
  requireSameKind,
  SET_A_PROVIDER,
} from '../platform/installation';
import { OperatorError } from '../platform/operator-error';
import { isDemo, type Settings } from '../platform/settings';
import { openDatabase, recordsFolder } from '../platform/storage';

function requireEmbeddedRecords(settings: Settings): void {
  // A scheduled backup that lacks the server's settings must not quietly save the demo.
  const real = databaseFolder(recordsFolder(settings, false));
  if (isDemo(settings) && existsSync(real))
    throw new OperatorError(
      `DATA_DIR holds real records, so this command needs the server's sign-in provider. ${SET_A_PROVIDER}`,
    );
  const folder = databaseFolder(recordsFolder(settings));
  if (!existsSync(folder))
    throw new OperatorError(`${NO_RECORDS} It looked in ${folder}.`);
  if (process.getuid?.() === 0 && statSync(folder).uid !== 0)
    throw new OperatorError(
      `Run this command as the owner of ${folder}. As root it would leave files that the server cannot open.`,
    );
}

/** Opens records that exist already. Null if a running server holds the embedded database. */
export async function openRecords(
  settings: Settings,
): Promise<Connection | null> {
  if (!settings.DATABASE_URL) requireEmbeddedRecords(settings);
  let connection: Connection | undefined;
  try {
    connection = await openDatabase(settings);
    if ((await storedFormat(connection.db.$client)) === 0)
      throw new OperatorError(NO_RECORDS);
    await requireSameKind(connection.db, isDemo(settings));
    return connection;
  } catch (error) {
    if (error instanceof InUse) return null;
    await connection?.close();
    throw error;
  }
}
