import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { outcome } from '../../testing/client';
import { newCafe, vilnius, type Cafe } from '../../testing/fixtures';
import {
  act,
  addChecklist,
  addGroup,
  addTask,
  forGroup,
  forPerson,
  listed,
  taskFields,
  tick,
} from '../../testing/task-fixtures';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.set(vilnius('2027-02-08 09:00'));
  await server.sql('update task_templates set active = false');
});

const texts = (record: any) => record.steps.map(({ text }: any) => text);
const templateFields = (cafe: Cafe, fields: object = {}) =>
  taskFields(cafe, { rule: 'daily', due_time: '18:00', ...fields });
const addTemplate = (cafe: Cafe, fields: object = {}) =>
  cafe.manager.post('/task-templates', templateFields(cafe, fields));
const deadlines = async (cafe: Cafe) =>
  (await listed(cafe.manager, cafe, 'team')).map(({ due_at }) => due_at);
const runJobsAt = (local: string) => {
  server.clock.set(vilnius(local));
  return server.runJobs();
};

describe('making work', async () => {
  const cafe = await newCafe(server);
  const other = await newCafe(server);
  const { manager, location } = cafe;
  const leaver = await cafe.hire('Rokas Žukas');
  await manager.patch(`/memberships/${leaver.membership.id}`, {
    active: false,
  });

  test('refuses people, groups and checklists that are not here', async () => {
    const deletedGroup = await addGroup(cafe, []);
    const deletedList = await addChecklist(cafe);
    await manager.delete(`/groups/${deletedGroup.id}`);
    await manager.delete(`/checklists/${deletedList.id}`);
    const task = await addTask(cafe);
    const template = await addTemplate(cafe);
    const wrong = {
      assignee_invalid: [
        { assignee_type: 'person' },
        forPerson(other.staff),
        forPerson(leaver),
        forGroup(cafe.staff),
        forGroup(deletedGroup),
        forGroup(await addGroup(other, [])),
      ],
      checklist_invalid: [
        { checklist_id: randomUUID() },
        { checklist_id: deletedList.id },
        { checklist_id: (await addChecklist(other)).id },
      ],
    };
    for (const [code, cases] of Object.entries(wrong))
      for (const fields of cases)
        for (const [method, path] of [
          ['POST', '/tasks'],
          ['POST', '/task-templates'],
          ['PATCH', `/tasks/${task.id}`],
          ['PATCH', `/task-templates/${template.id}`],
        ] as const)
          expect(
            outcome(
              await manager.send(method, path, templateFields(cafe, fields)),
            ),
          ).toBe(`422 ${code}`);

    for (const person of [other.staff, leaver])
      await expect(addGroup(cafe, [person])).rejects.toThrow(
        'group_member_invalid',
      );
  });

  test.each([
    ['/tasks', {}],
    ['/task-templates', {}],
    ['/groups', { name: 'Bar', member_ids: [] }],
    ['/checklists', { name: 'Open', steps: [{ text: 'Go', required: true }] }],
  ])('POST %s under one id makes one record', async (path, fields) => {
    const own = { ...fields, id: randomUUID() };
    const [first, ...rest] = await Promise.all(
      [1, 2, 3].map(() => manager.post(path, templateFields(cafe, own))),
    );
    expect(rest).toEqual([first, first]);
    expect(await manager.patch(`${path}/${own.id}`, {})).toEqual(first);
    expect(
      outcome(
        await other.manager.send('POST', path, templateFields(other, own)),
      ),
    ).toBe('409 id_taken');
  });

  test('an edit changes only what it names', async () => {
    const task = await addTask(cafe, {
      ...forPerson(cafe.staff),
      description: 'Both baskets',
      photo_required: true,
      checklist_id: (await addChecklist(cafe)).id,
    });
    const { body: ticked } = await tick(manager, task, 0);
    const path = `/tasks/${task.id}`;
    const ignored = { state: 'done', location_id: other.location.id };
    expect(await manager.patch(path, { title: ' Fryer ', ...ignored })).toEqual(
      {
        ...ticked,
        title: 'Fryer',
      },
    );

    const noSteps = { checklist_id: null };
    expect(outcome(await manager.send('PATCH', path, noSteps))).toBe(
      '409 steps_started',
    );
    await tick(manager, task, 0, { done: false });
    expect((await manager.patch(path, noSteps)).steps).toEqual([]);
  });

  test('editing a checklist rewrites no task', async () => {
    const checklist = await addChecklist(cafe);
    const before = await addTask(cafe, { checklist_id: checklist.id });
    const [drain, scrub] = checklist.steps;
    const edited = await manager.patch(`/checklists/${checklist.id}`, {
      steps: [
        scrub,
        { ...drain, text: 'Drain' },
        { text: 'Fill', required: true },
      ],
    });
    expect(edited.steps).toMatchObject([
      { id: scrub.id, order: 0 },
      { id: drain.id, order: 1 },
      { text: 'Fill', order: 2 },
    ]);
    const after = await addTask(cafe, { checklist_id: checklist.id });
    expect(texts(after)).toEqual(['Scrub the baskets', 'Drain', 'Fill']);
    expect(await manager.get(`/tasks/${before.id}`)).toEqual(before);

    for (const steps of [[], [drain, drain]])
      expect(
        outcome(
          await manager.send('PATCH', `/checklists/${checklist.id}`, { steps }),
        ),
      ).toBe('400 malformed');
  });

  test('a checklist can be deleted once no recurring task uses it', async () => {
    const checklist = await addChecklist(cafe);
    const template = await addTemplate(cafe, { checklist_id: checklist.id });
    const path = `/checklists/${checklist.id}`;
    expect((await manager.send('DELETE', path)).body).toMatchObject({
      code: 'checklist_in_use',
      title: template.title,
    });
    await manager.delete(`/task-templates/${template.id}`);
    await manager.delete(path);
    await manager.delete(path);
    expect(outcome(await manager.send('PATCH', path, {}))).toBe(
      '404 not_found',
    );
    expect(
      await manager.all(`/checklists?location=${location.id}`),
    ).not.toContainEqual(checklist);
  });

  test('a location holds a hundred groups', async () => {
    const full = await newCafe(server);
    await server.sql(
      `insert into groups select gen_random_uuid(), $1, 'G', '{}' from generate_series(1, 99)`,
      [full.location.id],
    );
    await addGroup(full, []);
    await expect(addGroup(full, [])).rejects.toThrow('list_full');
  });
});

describe('a recurring task', () => {
  test('for Mondays appears at 00:00 for its assignee, with fresh steps', async () => {
    server.clock.set(vilnius('2027-02-06 12:00'));
    const cafe = await newCafe(server);
    const checklist = await addChecklist(cafe);
    const template = await addTemplate(cafe, {
      ...forPerson(cafe.staff),
      rule: 'weekly',
      weekdays: [1],
      checklist_id: checklist.id,
      photo_required: true,
    });
    expect(template.next_due_at).toBe(vilnius('2027-02-08 18:00'));
    await runJobsAt('2027-02-07 23:59');
    expect(await listed(cafe.staff, cafe, 'mine')).toEqual([]);

    const live = await cafe.staff.listen(cafe.location.id);
    await runJobsAt('2027-02-08 00:00');
    const [task] = await listed(cafe.staff, cafe, 'mine');
    expect(task).toMatchObject({
      template_id: template.id,
      due_at: template.next_due_at,
      photo_required: true,
    });
    expect(texts(task)).toEqual(texts(checklist));
    expect((await live.next('task.updated')).id).toBe(task.id);
    expect(await cafe.staff.all('/notices')).toMatchObject([
      { kind: 'task_assigned', subject_id: task.id },
    ]);
    live.close();

    await tick(cafe.staff, task, 0);
    await runJobsAt('2027-02-15 00:00');
    const both = await listed(cafe.staff, cafe, 'mine');
    expect(both.map(({ steps }) => steps[0].done_by)).toEqual([
      cafe.staff.id,
      null,
    ]);
  });

  test('exists once after a restart across midnight and three more starts', async () => {
    server.clock.set(vilnius('2027-02-07 23:58'));
    const cafe = await newCafe(server);
    await addTemplate(cafe, { due_time: '00:05' });
    await Promise.all([1, 2, 3].map(() => runJobsAt('2027-02-08 00:07')));
    await runJobsAt('2027-02-08 00:08');
    expect(await deadlines(cafe)).toEqual([vilnius('2027-02-08 00:05')]);
  });

  test('on day 31 falls on the last day of shorter months', async () => {
    server.clock.set(vilnius('2027-01-20 12:00'));
    const cafe = await newCafe(server);
    await addTemplate(cafe, { rule: 'monthly', day_of_month: 31 });
    for (const month of ['02', '03', '04', '05']) {
      await runJobsAt(`2027-${month}-02 00:00`);
      // Keeps the session from going idle.
      await cafe.manager.get('/me');
    }
    expect(await deadlines(cafe)).toEqual(
      ['01-31', '02-28', '03-31', '04-30'].map((day) =>
        vilnius(`2027-${day} 18:00`),
      ),
    );
  });

  test.each([
    ['09:00', '03-27', '03-28', ['03-27T07:00', '03-28T06:00']],
    ['03:30', '03-27', '03-28', ['03-27T01:30', '03-28T01:30']],
    ['03:30', '10-30', '10-31', ['10-30T00:30', '10-31T00:30']],
  ])(
    'at %s keeps to the clock from %s to %s',
    async (due_time, from, to, utc) => {
      server.clock.set(vilnius(`2027-${from} 00:00`));
      const cafe = await newCafe(server);
      await addTemplate(cafe, { due_time });
      await runJobsAt(`2027-${to} 00:00`);
      await runJobsAt(`2027-${to} 23:59`);
      expect(await deadlines(cafe)).toEqual(
        utc.map((time) => `2027-${time}:00.000Z`),
      );
    },
  );

  test("starts each location's day in its own zone", async () => {
    const london = await newCafe(server, { timezone: 'Europe/London' });
    await addTemplate(london, { due_time: '06:00' });
    await runJobsAt('2027-02-09 01:59');
    expect(await deadlines(london)).toEqual([]);
    await runJobsAt('2027-02-09 02:00');
    expect(await deadlines(london)).toEqual(['2027-02-09T06:00:00.000Z']);
  });

  test('makes up seven days of downtime, and none of a pause', async () => {
    const cafe = await newCafe(server);
    const path = `/task-templates/${(await addTemplate(cafe)).id}`;
    const days = async () =>
      (await deadlines(cafe)).map((at) => at.slice(8, 10));
    await runJobsAt('2027-02-20 10:00');
    const caughtUp = '08 13 14 15 16 17 18 19 20'.split(' ');
    expect(await days()).toEqual(caughtUp);

    const paused = await cafe.manager.patch(path, { active: false });
    expect(paused.next_due_at).toBeNull();
    await runJobsAt('2027-02-23 19:00');
    await cafe.manager.patch(path, { active: true });
    await runJobsAt('2027-02-24 00:00');
    await cafe.manager.delete(path);
    await runJobsAt('2027-02-25 00:00');
    expect(await days()).toEqual([...caughtUp, '24']);
  });

  test("when edited leaves today's task alone and changes tomorrow's", async () => {
    const cafe = await newCafe(server);
    const { id } = await addTemplate(cafe);
    await cafe.manager.patch(`/task-templates/${id}`, {
      title: 'Filter the oil',
      due_time: '20:00',
    });
    await runJobsAt('2027-02-09 00:00');
    expect(await listed(cafe.manager, cafe, 'team')).toMatchObject([
      { title: 'Clean the fryer', due_at: vilnius('2027-02-08 18:00') },
      { title: 'Filter the oil', due_at: vilnius('2027-02-09 20:00') },
    ]);
  });

  test('needs a whole schedule, and keeps only the days that its rule uses', async () => {
    const cafe = await newCafe(server);
    for (const [fields, refusal] of [
      [{ rule: 'weekly' }, 'schedule_incomplete'],
      [{ rule: 'weekly', weekdays: [] }, 'schedule_incomplete'],
      [{ rule: 'monthly' }, 'schedule_incomplete'],
      [{ rule: 'weekly', weekdays: [0] }, 'malformed'],
      [{ due_time: '24:00' }, 'malformed'],
    ] as const)
      await expect(addTemplate(cafe, fields)).rejects.toThrow(refusal);

    const fields = { rule: 'weekly', weekdays: [5, 1, 5], day_of_month: 3 };
    expect(await addTemplate(cafe, fields)).toMatchObject({
      weekdays: [1, 5],
      day_of_month: null,
    });
  });
});

test('a null description is an empty one', async () => {
  const cafe = await newCafe(server);
  expect((await addTask(cafe, { description: null })).description).toBe('');
  const { id } = await addTask(cafe, { description: 'Wear gloves' });
  const edit = async (fields: object) =>
    (await cafe.manager.patch(`/tasks/${id}`, fields)).description;
  expect(await edit({ title: 'Fryer' })).toBe('Wear gloves');
  expect(await edit({ description: null })).toBe('');
});

test('the next deadline of a recurring task is one that a task will have', async () => {
  const cafe = await newCafe(server);
  const { id } = await addTemplate(cafe);
  const moveTo = (due_time: string) =>
    cafe.manager.patch(`/task-templates/${id}`, { due_time });
  expect(await moveTo('20:00')).toMatchObject({
    made_today: true,
    next_due_at: vilnius('2027-02-08 18:00'),
  });
  await act(
    cafe.staff,
    (await listed(cafe.staff, cafe, 'mine'))[0],
    'complete',
  );
  expect((await moveTo('21:00')).next_due_at).toBe(vilnius('2027-02-09 21:00'));
});

test('cleaning schedules rest while food safety is off, and nothing is made up afterwards', async () => {
  const cafe = await newCafe(server);
  const { manager, location } = cafe;
  const switchTo = (modules: string[]) =>
    cafe.owner.patch(`/locations/${location.id}`, { modules });
  const cleaning = { food_safety: true };
  const open = async () =>
    (await listed(manager, cafe, 'team&food_safety=true')).map(
      ({ due_at }) => due_at,
    );
  for (const path of ['/tasks', '/task-templates'])
    expect(
      outcome(await manager.send('POST', path, templateFields(cafe, cleaning))),
    ).toBe('422 module_off');

  await switchTo(['haccp']);
  await addTemplate(cafe, { ...cleaning, due_time: '08:00' });
  const evening = await addTemplate(cafe, cleaning);
  await addTemplate(cafe, { due_time: '12:00' });
  await switchTo([]);
  await runJobsAt('2027-02-09 00:00');
  await runJobsAt('2027-02-10 10:00');
  expect(await open()).toEqual([vilnius('2027-02-08 18:00')]);
  expect(await deadlines(cafe)).toContain(vilnius('2027-02-10 12:00'));
  const path = `/task-templates/${evening.id}`;
  expect((await manager.patch(path, { title: 'Mop' })).next_due_at).toBeNull();

  await switchTo(['haccp']);
  await runJobsAt('2027-02-10 10:01');
  expect(await open()).toEqual(
    ['2027-02-08 18:00', '2027-02-10 18:00'].map(vilnius),
  );
});
