import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { findOnPath } from '../../../scripts/programs';
import { Client, outcome } from '../testing/client';
import { clock, newCafe } from '../testing/fixtures';
import { scratchFolder, scratchServer } from '../testing/scratch';
import { runCommand, type ServerProcess } from '../testing/server-process';
import { picture, upload } from '../testing/task-fixtures';
import { expectStored, writeLoad } from '../testing/write-load';

/** Clocks in and out until the database itself stops, and gives the events that it took. */
async function clockUntilDown(
  server: ServerProcess,
  person: Client,
  location: object,
) {
  const events: string[] = [];
  await expect
    .poll(
      async () => {
        const type = events.length % 2 ? 'out' : 'in';
        const reply = await clock(person, type, location);
        if (reply.status === 200) events.push(reply.body.event.id);
        else expect(outcome(reply)).toBe('503 unavailable');
        return server.output().includes('The embedded database stopped');
      },
      // At the latest, the next minute's checkpoint stops it.
      { timeout: 150_000, interval: 100 },
    )
    .toBe(true);
  return events;
}

const health = async ({ url }: ServerProcess) =>
  outcome(await new Client(url).send('GET', '/health'));

test('a full disk stops photos, then records, and the server recovers once there is room', async ({
  skip,
}) => {
  const DATA_DIR = scratchFolder();
  const mount = ['-t', 'tmpfs', '-o', 'size=200m', 'tmpfs', DATA_DIR];
  if (spawnSync('mount', mount).status !== 0) skip('Mounting is not allowed');
  onTestFinished(() => void execFileSync('umount', [DATA_DIR]));
  const server = await scratchServer({ DATA_DIR });
  const { staff, manager, location } = await newCafe(server);
  const load = await writeLoad([server.url]);
  await load.progress();

  const { bavail, bsize } = fs.statfsSync(DATA_DIR);
  const filler = path.join(DATA_DIR, 'filler');
  fs.writeFileSync(filler, Buffer.alloc(bavail * bsize - 30e6));
  expect(outcome(await upload(staff, location, await picture()))).toBe(
    '503 unavailable',
  );
  expect(outcome(await clock(manager, 'in', location))).toBe('200');
  const backups = scratchFolder();
  expect(
    await runCommand(['backup', path.join(backups, 'x.tar')], { DATA_DIR }),
  ).toEqual({
    code: 1,
    output: expect.stringContaining('nearly full'),
  });
  expect(fs.readdirSync(backups)).toEqual([]);

  const socket = await manager.listen(location.id);
  expect(() => fs.appendFileSync(filler, Buffer.alloc(60e6))).toThrow('ENOSPC');
  load.acknowledged.events.push(
    ...(await clockUntilDown(server, staff, location)),
  );
  await socket.closed;
  expect(await health(server)).toBe('503 unavailable');

  fs.rmSync(filler);
  await load.progress();
  expect(await health(server)).toBe('200');
  const reopened = await manager.listen(location.id);
  await clock(manager, 'out', location);
  await reopened.next('shift.closed');

  await load.stop();
  await server.kill();
  expect(new Set(load.failures)).toEqual(new Set(['503 unavailable']));
  await expectStored({ DATA_DIR }, load.acknowledged);
});

test.runIf(findOnPath('prlimit'))(
  'a disk that refuses writes in the middle of a commit gives errors, then recovers',
  async () => {
    const env = { DATA_DIR: scratchFolder() };
    const server = await scratchServer(env);
    const limitFiles = (bytes: string) =>
      execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
    const load = await writeLoad([server.url]);

    for (let outage = 0; outage < 2; outage += 1) {
      await load.progress();
      limitFiles('1000');
      await expect
        .poll(() => health(server), { timeout: 30_000 })
        .toBe('503 unavailable');
      limitFiles('unlimited');
    }
    await load.progress();
    await load.stop();
    await server.kill();
    // PostgreSQL counts "file too large", unlike a full disk, as an internal error.
    expect(load.failures.filter((each) => !/^50[03] /.test(each))).toEqual([]);
    await expectStored(env, load.acknowledged);
  },
);
