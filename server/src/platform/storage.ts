import path from 'node:path';
import type { Connection } from './database/database';
import { openEmbedded } from './database/embedded-folder';
import { openPostgres } from './database/postgres';
import type { FileStore } from './files/file-store';
import { folderStore } from './files/folder-store';
import { isDemo, type Settings } from './settings';

export interface Storage {
  connection: Connection;
  files: FileStore;
}

/** The demo has a folder of its own, so configuring sign-in starts with clean records. */
export function recordsFolder(
  settings: Settings,
  demo = isDemo(settings),
): string {
  return path.resolve(settings.DATA_DIR, demo ? 'demo' : 'records');
}

export async function openFiles(settings: Settings): Promise<FileStore> {
  const folder = recordsFolder(settings);
  if (!settings.S3_ENDPOINT) return folderStore(path.join(folder, 'files'));
  const { openS3Store } = await import('./files/s3-store');
  return openS3Store(settings, `${path.basename(folder)}/`);
}

export function openDatabase(settings: Settings): Promise<Connection> {
  return settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL)
    : openEmbedded(recordsFolder(settings));
}

export async function openStorage(settings: Settings): Promise<Storage> {
  const files = await openFiles(settings);
  return { files, connection: await openDatabase(settings) };
}
