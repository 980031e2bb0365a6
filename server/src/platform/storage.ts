import path from 'node:path';
import type { Connection } from './database/database';
import { openEmbedded } from './database/embedded';
import { openPostgres } from './database/postgres';
import type { FileStore } from './files/file-store';
import { folderStore } from './files/folder-store';
import { isDemo, type Settings } from './settings';

export interface Storage {
  connection: Connection;
  files: FileStore;
}

/** The demo has a folder of its own, so configuring sign-in starts with clean records. */
export function recordsFolder(settings: Settings): string {
  return path.resolve(settings.DATA_DIR, isDemo(settings) ? 'demo' : 'records');
}

export async function openStorage(settings: Settings): Promise<Storage> {
  const folder = recordsFolder(settings);
  const connection = settings.DATABASE_URL
    ? await openPostgres(settings.DATABASE_URL)
    : await openEmbedded(folder);
  return { connection, files: folderStore(path.join(folder, 'files')) };
}
