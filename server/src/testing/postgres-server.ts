import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net, { type AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { condaPrograms } from '../../../scripts/programs';

const NOBODY = 65534;

export async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL with pgvector on a loopback port, with syncing on. */
export async function startPostgres() {
  const bin = condaPrograms('postgres', ['postgresql=18', 'pgvector']);
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'shift-staff-pg-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (user.uid) fs.chownSync(folder, NOBODY, NOBODY);
  const run = (program: string, ...args: string[]) =>
    void execFileSync(path.join(bin, program), ['-D', 'data', ...args], {
      ...user,
      cwd: folder,
      stdio: 'pipe',
    });

  const port = await freePort();
  const options = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1`;
  const start = () => run('pg_ctl', '-w', '-l', 'log', '-o', options, 'start');
  const halt = () => run('pg_ctl', '-w', '-m', 'immediate', 'stop');
  run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    halt,
    stop() {
      halt();
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
}
