import { setTimeout as pause } from 'node:timers/promises';
import sharp from 'sharp';
import { expect } from 'vitest';
import { readSettings } from '../platform/settings';
import { openStorage } from '../platform/storage';
import { Client, outcome, type Reply } from './client';
import { clock, newCafe } from './fixtures';
import {
  act,
  addChecklist,
  picture,
  taskFields,
  tick,
  upload,
} from './task-fixtures';

/** What a server has said that it stored. */
export interface Acknowledged {
  events: string[];
  /** "task id/step id" */
  ticks: string[];
  photos: string[];
  /** "task id/photo key" */
  completions: string[];
}

/**
 * Four people who clock in, tick steps, upload a photo, complete the task and clock out, over and
 * over. They carry on through outages. `urls` may change, and people are spread over them.
 */
export async function writeLoad(urls: string[]) {
  const cafe = await newCafe({ url: urls[0]! });
  const { location } = cafe;
  const people = [cafe.staff, cafe.owner];
  people.push(await cafe.hire('Ieva'), await cafe.hire('Rokas'));
  const checklist = await addChecklist(cafe);
  const photo = await picture(640, 480);
  const acknowledged: Acknowledged = {
    events: [],
    ticks: [],
    photos: [],
    completions: [],
  };
  /** Every reply that was not a success, such as "503 unavailable". */
  const failures: string[] = [];

  function success(reply: Reply) {
    if (reply.status < 300) return reply.body;
    failures.push(outcome(reply));
    throw new Error(outcome(reply));
  }

  async function punch(person: Client, type: 'in' | 'out') {
    const reply = await clock(person, type, location);
    // The round before was cut short.
    if (reply.body.code !== 'shift_already_open')
      acknowledged.events.push(success(reply).event.id);
  }

  async function round(token: string, url: string) {
    const person = new Client(url, token);
    await punch(person, 'in');
    const task = success(
      await new Client(url, cafe.manager.token).send(
        'POST',
        '/tasks',
        taskFields(cafe, { photo_required: true, checklist_id: checklist.id }),
      ),
    );
    for (const index of [0, 1]) {
      success(await tick(person, task, index));
      acknowledged.ticks.push(`${task.id}/${task.steps[index].id}`);
    }
    const { key } = success(await upload(person, location, photo));
    acknowledged.photos.push(key);
    success(await act(person, task, 'complete', { photo_key: key }));
    acknowledged.completions.push(`${task.id}/${key}`);
    await punch(person, 'out');
  }

  let isRunning = true;
  const workers = people.map(async ({ token }, index) => {
    while (isRunning)
      await round(token, urls[index % urls.length]!).catch(() => pause(50));
  });

  return {
    cafe,
    acknowledged,
    failures,
    /** Resolves once this many more tasks are done. */
    async progress(tasks = 4) {
      const goal = acknowledged.completions.length + tasks;
      await expect
        .poll(() => acknowledged.completions.length, { timeout: 60_000 })
        .toBeGreaterThanOrEqual(goal);
    },
    async stop() {
      isRunning = false;
      await Promise.all(workers);
    },
  };
}

/** Looks in the storage that `env` names, which no embedded server may be holding. */
export async function expectStored(
  env: Record<string, string>,
  { events, ticks, photos, completions }: Acknowledged,
) {
  const { connection, files } = await openStorage(readSettings(env));
  const values = async (text: string): Promise<string[]> =>
    (await connection.db.$client.query({ text, rowMode: 'array' })).rows.flat();
  async function expectAll(wanted: string[], query: string) {
    const stored = new Set(await values(query));
    expect(wanted).not.toEqual([]);
    expect(wanted.filter((each) => !stored.has(each))).toEqual([]);
  }

  try {
    await expectAll(
      events,
      `select id from clock_events where id in
         (select in_event_id from shifts union select out_event_id from shifts)`,
    );
    await expectAll(
      ticks,
      `select id || '/' || (step ->> 'id') from tasks, jsonb_array_elements(steps) step
       where step ->> 'done_by' is not null`,
    );
    await expectAll(photos, `select key from media where state <> 'writing'`);
    await expectAll(
      completions,
      `select id || '/' || photo_key from tasks where state = 'done'`,
    );
    expect(
      await values(`
        select tasks.id from tasks left join media on key = photo_key
        where tasks.state = 'done' and photo_required and media.state is distinct from 'attached'`),
    ).toEqual([]);
    // Decoding fails on a missing or cut-off file.
    for (const key of await values(
      `select key from media where kind = 'photo' and state <> 'writing'`,
    ))
      await sharp((await files.get(key))!)
        .resize(8)
        .raw()
        .toBuffer();
  } finally {
    await connection.close();
  }
}
