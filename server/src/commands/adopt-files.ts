import { OperatorError } from '../platform/operator-error';
import type { Settings } from '../platform/settings';
import { databasePlace, openFiles } from '../platform/storage';
import { adoptFiles } from '../platform/store-id';
import { openRecords } from './records';

export async function adopt(settings: Settings): Promise<void> {
  const files = await openFiles(settings);
  const connection = await openRecords(settings);
  if (!connection) throw new OperatorError('Stop the server first.');
  await adoptFiles(connection.db, files).finally(connection.close);
  console.log(
    `The files in ${files.place} now belong to ${databasePlace(settings)}.`,
  );
}
