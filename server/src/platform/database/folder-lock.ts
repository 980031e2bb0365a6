import { tryLock } from 'fs-native-extensions';
import { closeSync, openSync } from 'node:fs';
import path from 'node:path';
import { OperatorError } from '../operator-error';

export class FolderInUse extends OperatorError {}

/** The system holds this lock for the process and frees it on any exit, so it cannot stick. */
export function lockFolder(folder: string): () => void {
  const descriptor = openSync(path.join(folder, 'lock'), 'a+');
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new FolderInUse(
    `Another server is already using the data folder ${folder}. Two would lose records: stop it, or set DATA_DIR to another folder.`,
  );
}
