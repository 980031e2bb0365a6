import fs from 'node:fs';
import { expect, onTestFinished } from 'vitest';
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

/** Matches how a command ended. */
export const said = (code: number, text: string) => ({
  code,
  output: expect.stringContaining(text),
});
