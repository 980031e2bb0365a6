import fs from 'node:fs';
import { mkdir, open } from 'node:fs/promises';
import path from 'node:path';

// Windows cannot open a folder to sync it, and its file system journals names itself.
const CAN_SYNC_FOLDERS = process.platform !== 'win32';

/** A new or renamed file survives a power cut only once its folder is synced. */
export async function syncFolder(folder: string): Promise<void> {
  if (!CAN_SYNC_FOLDERS) return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

export function syncPathNow(target: string): void {
  const isFolder = fs.statSync(target).isDirectory();
  if (isFolder && !CAN_SYNC_FOLDERS) return;
  const descriptor = fs.openSync(target, isFolder ? 'r' : 'r+');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Makes a folder that only this user can read, and that survives a power cut. */
export async function makeFolder(folder: string): Promise<void> {
  const topmost = await mkdir(folder, { recursive: true, mode: 0o700 });
  if (topmost === undefined) return;
  for (
    let made = folder;
    made.length >= topmost.length;
    made = path.dirname(made)
  )
    await syncFolder(path.dirname(made));
}
