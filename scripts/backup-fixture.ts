// Writes this release's backup for the upgrade test. Run it once for each release.
import { HOUR_MS } from '@shift-staff/core/shared/time';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { writeBackup } from '../server/src/platform/backup/write';
import { VERSION } from '../server/src/platform/version';
import { clock, newCafe, vilnius } from '../server/src/testing/fixtures';
import {
  act,
  addChecklist,
  addTask,
  tick,
  uploadPhoto,
} from '../server/src/testing/task-fixtures';
import { startTestServer } from '../server/src/testing/test-server';

const server = await startTestServer({ now: vilnius('2026-12-07 09:00') });
const cafe = await newCafe(server);
const { location, owner, staff } = cafe;
const location_id = location.id;
await cafe.admit(await server.signIn('Inspector'), 'manager');

await clock(staff, 'in', location);
const task = await addTask(cafe, {
  photo_required: true,
  checklist_id: (await addChecklist(cafe)).id,
  due_at: vilnius('2026-12-07 18:00'),
});
for (const step of [0, 1]) await tick(staff, task, step);
await act(staff, task, 'comments', { body: 'Aliejus pakeistas' });
await act(staff, task, 'complete', {
  photo_key: await uploadPhoto(staff, location),
});

await owner.patch(`/locations/${location_id}`, { modules: ['haccp'] });
const fridge = await owner.post('/equipment', {
  location_id,
  name: 'Milk fridge',
  kind: 'fridge',
  min_c: 0,
  max_c: 5,
});
await staff.post('/readings', {
  id: randomUUID(),
  equipment_id: fridge.id,
  value_c: 5.8,
  corrective_note: 'Closed the door',
});
await owner.post('/procedures', {
  location_id,
  title: 'Closing up',
  body_markdown: '1. Lock the back door.',
  source: 'typed',
  state: 'published',
});
server.clock.advance(8 * HOUR_MS);
await clock(staff, 'out', location);

const file = `server/src/testing/backups/${VERSION}.tar`;
const { db, files } = server.services;
fs.rmSync(file, { force: true });
await writeBackup(file, {
  connection: { db, close: async () => undefined },
  files,
  demo: true,
  clock: server.clock,
});
await server.stop();
console.log(`Wrote ${file}`);
