import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { packagePath } from '../platform/paths';
import { VERSION } from '../platform/version';
import { outcome } from '../testing/client';
import { clock } from '../testing/fixtures';
import { scratchFolder, scratchServer } from '../testing/scratch';
import { runCommand } from '../testing/server-process';

const FOLDER = packagePath('server/src/testing/backups');
const backups = fs.readdirSync(FOLDER);

test('this release has a backup, from `npx tsx scripts/backup-fixture.ts`', () => {
  expect(backups).toContain(`${VERSION}.tar`);
});

test.each(backups)('%s restores into this release', async (name) => {
  const env = { DATA_DIR: scratchFolder() };
  const restored = await runCommand(['restore', path.join(FOLDER, name)], env);
  expect(restored.code, restored.output).toBe(0);
  const reader = await (await scratchServer(env)).signIn('Inspector');
  const [{ location }] = (await reader.get('/me')).memberships;
  const list = (route: string, query = '') =>
    reader.all(`${route}?location=${location.id}${query}`);

  expect(await list('/shifts', '&from=2026-12-07&to=2026-12-07')).toMatchObject(
    [
      {
        display_name: 'Tom Baker',
        minutes: 480,
        state: 'closed',
        in_distance_m: 40,
        out_accuracy_m: 10,
      },
    ],
  );
  const [{ id }] = await list('/tasks', '&filter=done');
  const task = await reader.get(`/tasks/${id}`);
  expect(task.comments).toMatchObject([{ body: 'Aliejus pakeistas' }]);
  expect(task.steps.map(({ done_by }: any) => !!done_by)).toEqual([
    true,
    true,
    false,
  ]);
  const proof = await reader.get(`/media/${task.photo_key}`);
  expect(await sharp(proof).metadata()).toMatchObject({
    width: 64,
    height: 48,
  });
  expect(await list('/equipment')).toMatchObject([
    { last_reading: { value_c: 5.8, out_of_range: true } },
  ]);
  expect(await list('/procedures')).toMatchObject([{ title: 'Closing up' }]);
  expect(outcome(await clock(reader, 'in', location))).toBe('200');
});
