import { CreateBucketCommand } from '@aws-sdk/client-s3';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { vi } from 'vitest';
import { condaPrograms } from '../../../scripts/programs';
import { openS3Store, s3Client } from '../platform/files/s3-store';
import { readSettings } from '../platform/settings';
import { freePort } from './postgres-server';
import { temporaryFolder } from './test-server';

const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((part) => [
  `${part}.port`,
  `${part}.port.grpc`,
]);

const PHOTO_SIZED = Buffer.alloc(150_000);

/** A throwaway SeaweedFS on loopback ports; `env` points a server at its bucket. */
export async function startS3() {
  const weed = path.join(condaPrograms('seaweedfs', ['seaweedfs']), 'weed');
  const folder = temporaryFolder();
  const ports = new Set<number>();
  while (ports.size < PORT_FLAGS.length) ports.add(await freePort());
  const port = (flag: string) => [...ports][PORT_FLAGS.indexOf(flag)];

  const env = {
    S3_ENDPOINT: `http://127.0.0.1:${port('s3.port')}`,
    S3_BUCKET: 'cafe',
    S3_ACCESS_KEY: 'test-access',
    S3_SECRET_KEY: 'test-secret',
  };
  const identity = {
    name: 'server',
    credentials: [
      { accessKey: env.S3_ACCESS_KEY, secretKey: env.S3_SECRET_KEY },
    ],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  fs.writeFileSync(
    path.join(folder, 's3.json'),
    JSON.stringify({ identities: [identity] }),
  );
  const flags = [
    ...PORT_FLAGS.map((flag) => `${flag}=${port(flag)}`),
    'ip=127.0.0.1',
    'ip.bind=127.0.0.1',
    'master.telemetry=false',
    'master.volumeSizeLimitMB=64',
    'volume.max=32',
    'volume.minFreeSpace=100MiB',
    'dir=.',
    's3',
    's3.config=s3.json',
    's3.port.iceberg=0',
  ];
  const child = spawn(weed, ['server', ...flags.map((flag) => `-${flag}`)], {
    cwd: folder,
    env: {},
    stdio: 'ignore',
  });
  const exited = once(child, 'exit');
  async function stop() {
    child.kill('SIGKILL');
    await exited;
    fs.rmSync(folder, { recursive: true, force: true });
  }

  const settings = readSettings(env);
  const patiently = { timeout: 90_000, interval: 500 };
  try {
    const client = s3Client(settings);
    await vi.waitFor(
      () => client.send(new CreateBucketCommand({ Bucket: env.S3_BUCKET })),
      patiently,
    );
    const probe = await openS3Store(settings, 'probe/');
    // A new SeaweedFS may take one write at once, then stall the next for up to 20 s.
    for (const key of ['first', 'second'])
      await vi.waitFor(() => probe.put(key, PHOTO_SIZED), patiently);
  } catch (error) {
    await stop();
    throw error;
  }
  return { env, stop };
}
