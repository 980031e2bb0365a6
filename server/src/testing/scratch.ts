import fs from 'node:fs';
import { onTestFinished } from 'vitest';
import { startServerProcess } from './server-process';
import { temporaryFolder } from './test-server';

/** A folder that goes when the test ends. */
export function scratchFolder() {
  const folder = temporaryFolder();
  onTestFinished(() => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A server process that does not outlive the test. */
export async function scratchServer(
  ...args: Parameters<typeof startServerProcess>
) {
  const server = await startServerProcess(...args);
  onTestFinished(async () => void (await server.kill()));
  return server;
}
