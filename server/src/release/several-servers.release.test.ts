import { toMs } from '@shift-staff/core/shared/time';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readArchive } from '../platform/backup/archive';
import { Client, outcome } from '../testing/client';
import { emptyPostgresDatabase } from '../testing/databases';
import { clock, newCafe, vilnius } from '../testing/fixtures';
import { freePort, startPostgres } from '../testing/postgres-server';
import { startS3 } from '../testing/s3-server';
import { scratchFolder, scratchServer } from '../testing/scratch';
import { runCommand } from '../testing/server-process';
import {
  addChecklist,
  listed,
  picture,
  upload,
  uploadPhoto,
} from '../testing/task-fixtures';
import { expectStored, writeLoad } from '../testing/write-load';

let postgres: Awaited<ReturnType<typeof startPostgres>>;
let s3: Awaited<ReturnType<typeof startS3>>;

beforeAll(async () => {
  postgres = await startPostgres();
  s3 = await startS3();
});
afterAll(async () => {
  postgres?.stop();
  await s3?.stop();
});

/** A new database that belongs to an ordinary role, prepared as the manual says. */
async function sharedStorage() {
  const url = new URL(await emptyPostgresDatabase(postgres.url));
  const name = url.pathname.slice(1);
  const admin = new pg.Client(url.href);
  await admin.connect();
  await admin.query(
    `create role ${name} login; alter database ${name} owner to ${name}; create extension vector`,
  );
  await admin.end();
  url.username = name;
  return { ...s3.env, DATABASE_URL: url.href, DATA_DIR: scratchFolder() };
}

const twoServers = (env: Record<string, string>) =>
  Promise.all([scratchServer(env), scratchServer(env)]);
const at = ({ url }: { url: string }, { token }: Client) =>
  new Client(url, token);
const patiently = { timeout: 60_000, interval: 200 };

test('two servers share events and photos, and killing one loses nothing', async () => {
  const env = await sharedStorage();
  const [one, other] = await twoServers(env);
  const { staff, manager, location } = await newCafe(one);

  const socket = await at(other, manager).listen(location.id);
  const { body } = await clock(staff, 'in', location);
  expect(await socket.next('shift.opened')).toMatchObject({
    id: body.shift.id,
  });

  const key = await uploadPhoto(staff, location);
  const photo = await at(other, staff).get(`/media/${key}`);
  expect(photo.subarray(0, 2)).toEqual(Buffer.from([0xff, 0xd8]));
  expect(photo).toEqual(await staff.get(`/media/${key}`));

  const load = await writeLoad([one.url, other.url]);
  await load.progress(12);
  await one.kill();
  await load.progress(12);
  await load.stop();
  expect((await other.stop()).code).toBe(0);
  expect(load.failures).toEqual([]);
  expect(fs.readdirSync(env.DATA_DIR)).toEqual([]);
  await expectStored(env, load.acknowledged);
});

test('a crash of PostgreSQL gives errors, and the servers recover with their live events', async () => {
  const env = await sharedStorage();
  const [one, other] = await twoServers(env);
  const { staff, manager, location } = await newCafe(one);
  const socket = await at(other, manager).listen(location.id);
  const load = await writeLoad([one.url, other.url]);

  for (let crash = 0; crash < 3; crash += 1) {
    await load.progress();
    postgres.halt();
    expect(outcome(await staff.send('GET', '/health'))).toBe('503 unavailable');
    expect(outcome(await clock(staff, 'in', location))).toBe('503 unavailable');
    postgres.start();
  }
  await socket.closed;
  await load.progress();
  await load.stop();

  let reopened = socket;
  await expect
    .poll(async () => {
      reopened = await at(other, manager).listen(location.id);
      return reopened.socket.readyState === reopened.socket.OPEN;
    }, patiently)
    .toBe(true);
  expect(outcome(await clock(staff, 'in', location))).toBe('200');
  await reopened.next('shift.opened');
  expect(new Set(load.failures)).toEqual(new Set(['503 unavailable']));
  await expectStored(env, load.acknowledged);
});

test('midnight makes each task once', async () => {
  const { DATABASE_URL, DATA_DIR } = await sharedStorage();
  const startingAt = (instant: number) => ({
    DATABASE_URL,
    DATA_DIR,
    NODE_OPTIONS: `--import ${new URL('../testing/shifted-clock.mjs', import.meta.url)}`,
    CLOCK_SHIFT_MS: `${instant - Date.now()}`,
  });
  const midnight = toMs(vilnius('2027-02-08 00:00'));

  const evening = await scratchServer(startingAt(midnight - 3_600_000));
  const cafe = await newCafe(evening);
  const checklist = await addChecklist(cafe);
  const titles = Array.from(
    { length: 20 },
    (_, index) => `Monday job ${index}`,
  );
  for (const title of titles)
    await cafe.manager.post('/task-templates', {
      location_id: cafe.location.id,
      title,
      priority: 'normal',
      assignee_type: 'team',
      checklist_id: checklist.id,
      photo_required: false,
      rule: 'weekly',
      weekdays: [1],
      due_time: '09:00',
    });
  expect(await listed(cafe.staff, cafe, 'mine')).toEqual([]);
  await evening.stop();

  const servers = await twoServers(startingAt(midnight - 15_000));
  const mine = () => listed(at(servers[0], cafe.staff), cafe, 'mine');
  await expect.poll(mine, patiently).toHaveLength(titles.length);
  // Stopping waits for a job that is under way.
  await servers[1].stop();
  expect((await mine()).map(({ title }) => title).sort()).toEqual(
    titles.sort(),
  );
  for (const server of servers)
    expect(server.output()).not.toContain('"error"');
});

/** Every row of a backup, in an order that does not depend on the database. */
async function rowsOf(file: string) {
  const rows: string[] = [];
  for await (const { name, bytes } of readArchive(file))
    if (name.startsWith('records/'))
      for (const row of JSON.parse(gunzipSync(bytes).toString()))
        rows.push(`${name.split('/')[1]} ${JSON.stringify(row)}`);
  return rows.sort();
}

test('a business moves up to PostgreSQL and S3, and a backup under load brings it back', async () => {
  const file = (name: string) => path.join(embedded.DATA_DIR, name);
  const succeeds = async (args: string[], env: Record<string, string>) => {
    const { code, output } = await runCommand(args, env);
    expect(code, output).toBe(0);
  };
  const embedded = { DATA_DIR: scratchFolder() };
  const small = await scratchServer(embedded);
  const urls = [small.url];
  const load = await writeLoad(urls);
  await load.progress();
  await small.kill();
  await succeeds(['backup', file('up.tar')], embedded);

  const shared = await sharedStorage();
  await succeeds(['restore', file('up.tar')], shared);
  await succeeds(['backup', file('again.tar')], shared);
  expect(await rowsOf(file('again.tar'))).toEqual(await rowsOf(file('up.tar')));

  urls[0] = (await scratchServer(shared)).url;
  await load.progress();
  await succeeds(['plan', load.cafe.business.id, 'paid'], shared);
  const beforeBackup = structuredClone(load.acknowledged);
  await succeeds(['backup', file('down.tar')], shared);
  await load.stop();
  expect(load.failures).toEqual([]);

  const back = { DATA_DIR: scratchFolder() };
  await succeeds(['restore', file('down.tar')], back);
  await expectStored(back, beforeBackup);

  const { DATABASE_URL, DATA_DIR } = shared;
  const good = fs.readFileSync(file('down.tar'));
  expect(
    await runCommand(['backup', file('down.tar')], { DATABASE_URL, DATA_DIR }),
  ).toEqual({
    code: 1,
    output: expect.stringContaining('Check DATA_DIR and the S3 settings'),
  });
  expect(fs.readFileSync(file('down.tar')).equals(good)).toBe(true);
});

test('a bucket, key or address that does not work stops the start and names the settings', async () => {
  for (const wrong of [
    { S3_BUCKET: 'missing' },
    { S3_SECRET_KEY: randomUUID() },
    { S3_ENDPOINT: `http://127.0.0.1:${await freePort()}` },
  ])
    expect(
      await runCommand([], { ...s3.env, ...wrong, DATA_DIR: scratchFolder() }),
    ).toEqual({
      code: 1,
      output: expect.stringContaining('Cannot use S3_BUCKET'),
    });
});

// Last, since the store does not come back.
test('without its file store the server refuses photos and still takes clock-ins', async () => {
  const { staff, location } = await newCafe(
    await scratchServer(await sharedStorage()),
  );
  const key = await uploadPhoto(staff, location);
  await s3.stop();
  expect(outcome(await upload(staff, location, await picture()))).toBe(
    '503 unavailable',
  );
  expect(outcome(await staff.send('GET', `/media/${key}`))).toBe(
    '503 unavailable',
  );
  expect(outcome(await clock(staff, 'in', location))).toBe('200');
});
