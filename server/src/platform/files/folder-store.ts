import { randomUUID } from 'node:crypto';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { makeFolder, syncFolder } from './disk';
import type { FileStore } from './file-store';

export function folderStore(folder: string): FileStore {
  function fileOf(key: string): string {
    if (!/^[\w-][\w.-]*$/.test(key)) throw new Error('Not a file key');
    return path.join(folder, key);
  }

  return {
    async put(key, bytes) {
      await makeFolder(folder);
      // Renamed into place, so that a crash never leaves half a file under the key.
      const partial = path.join(folder, `.${randomUUID()}`);
      try {
        await writeFile(partial, bytes, { flush: true });
        await rename(partial, fileOf(key));
      } finally {
        await rm(partial, { force: true });
      }
      await syncFolder(folder);
    },
    get: (key) =>
      readFile(fileOf(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    remove: (key) => rm(fileOf(key), { force: true }),
  };
}
