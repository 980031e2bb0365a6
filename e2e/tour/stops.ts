import type { Page } from '@playwright/test';
import type { en } from '../../mobile/locales/en';
import type { Client } from '../../server/src/testing/client';
import { sampleWorld } from '../../server/src/testing/sample-world';
import type { TestServer } from '../../server/src/testing/test-server';
import { fixAt, moveTo } from '../support/test';
import { startingWith } from '../support/names';

type Action = (page: Page) => Promise<unknown>;

/** A screen's address, and what to do there to reach a pane, a sheet or a dialog. */
export type Stop = [name: string, path: string, ...actions: Action[]];

export interface Tour {
  person: Client;
  stops: Stop[];
}

const pressing =
  (role: 'button' | 'radio' | 'switch') =>
  (name: string): Action =>
  (page) =>
    page
      .getByRole(role, { name: startingWith(name) })
      .first()
      .click();
const [press, choose, flip] = [
  pressing('button'),
  pressing('radio'),
  pressing('switch'),
];

const type =
  (text: string): Action =>
  (page) =>
    page.getByRole('textbox').first().fill(text);

async function sampleRecords(server: TestServer) {
  const { location, staffId } = await sampleWorld(server);
  const first = async (table: string, where = 'true') => {
    const [row] = await server.sql(
      `select id from ${table} where location_id = $1 and ${where} limit 1`,
      [location.id],
    );
    return row.id as string;
  };
  const proofTask = `title = 'Clean the fryer'`;
  return {
    staff: staffId,
    openTask: await first('tasks', `${proofTask} and completed_at is null`),
    doneTask: await first('tasks', `${proofTask} and photo_key is not null`),
    template: await first('task_templates'),
    checklist: await first('checklists'),
    equipment: await first('equipment'),
    procedure: await first('procedures'),
    shift: await first('shifts', `state = 'closed'`),
    request: await first('shift_corrections', `state = 'pending'`),
  };
}

/** Every screen of the app, as the sample café's people meet it. */
export async function tours(
  server: TestServer,
  words: typeof en,
): Promise<Tour[]> {
  const ids = await sampleRecords(server);
  const {
    account,
    ask,
    clock,
    common,
    foodSafety,
    hours,
    people,
    planning,
    settings,
    setup,
    tasks,
    team,
  } = words;
  const peoplePane = choose(team.panes.people);
  const camera = press(tasks.proof.take);

  const stranger: Stop[] = [['sign-in', '']];
  const newcomer: Stop[] = [
    ['welcome', ''],
    ['join', 'join', type('ABC'), press(setup.joinAction)],
    ['new-business', 'business/new'],
    ['new-business-errors', 'business/new', press(setup.createAction)],
  ];
  const staff: Stop[] = [
    ['home', ''],
    ['home-outside', '', (page) => moveTo(page, fixAt(400)), press(clock.in)],
    ['home-on-shift', '', (page) => moveTo(page, fixAt(40)), press(clock.in)],
    ['clocking-out', '', press(clock.out)],
    ['my-tasks', 'tasks'],
    ['task', `tasks/${ids.openTask}`],
    ['camera', `tasks/${ids.openTask}`, camera],
    ['picture', `tasks/${ids.openTask}`, camera, press(tasks.camera.shutter)],
    ['unsent', 'unsent'],
    ['staff-more', 'more'],
    ['my-hours', 'hours'],
    ['missed-shift', 'correction'],
    ['handbook', 'handbook'],
    ['procedure', `handbook/${ids.procedure}`],
    ['ask', 'ask'],
    ['answer', 'ask', type('How do I close up?'), press(ask.send)],
  ];
  const owner: Stop[] = [
    ['locations', '', press(setup.switchLocation)],
    ['notices', 'notices'],
    ['now-working', 'team'],
    ['invite', 'team', press(setup.invite)],
    ['invite-code', 'team', press(setup.invite), press(setup.inviteCreate)],
    ['team-hours', 'team', choose(team.panes.hours)],
    ['people', 'team', peoplePane],
    ['member', 'team', peoplePane, press('Tom Baker')],
    [
      'deactivate',
      'team',
      peoplePane,
      press('Tom Baker'),
      press(people.deactivate),
    ],
    ['group', 'team', peoplePane, press(planning.newGroup)],
    ['person-hours', `people/${ids.staff}/hours?name=Tom%20Baker`],
    ['shift', `shifts/${ids.shift}`],
    ['correct-shift', `correction?shift=${ids.shift}`],
    ['request', `requests/${ids.request}`],
    ['review', 'review'],
    ['decline', 'review', press(hours.decline)],
    ['team-tasks', 'tasks', choose(tasks.filter.team)],
    ['overdue-tasks', 'tasks', choose(tasks.filter.overdue)],
    ['done-tasks', 'tasks', choose(tasks.filter.done)],
    ['proof', `tasks/${ids.doneTask}`],
    ['proof-photo', `tasks/${ids.doneTask}`, press(tasks.proof.open)],
    ['send-back', `tasks/${ids.doneTask}`, press(tasks.review.sendBack)],
    ['new-task', 'task-form'],
    [
      'new-task-errors',
      'task-form',
      choose(planning.repeats.weekly),
      press(common.send),
    ],
    ['assignee', 'task-form', press(planning.assignee.person)],
    ['recurring-task', `task-form?template_id=${ids.template}`],
    ['checklists', 'checklists'],
    ['recurring-tasks', 'checklists?pane=recurring'],
    ['checklist', `checklist-form?id=${ids.checklist}`],
    ['temperatures', 'food-safety'],
    ['new-equipment', 'food-safety', press(foodSafety.addEquipment)],
    ['equipment', `food-safety/equipment/${ids.equipment}`],
    [
      'out-of-range',
      `food-safety/equipment/${ids.equipment}`,
      type('19'),
      press(foodSafety.logReading),
    ],
    ['checks', 'food-safety', choose(foodSafety.logs.checks)],
    [
      'new-check',
      'food-safety',
      choose(foodSafety.logs.checks),
      press(foodSafety.logCheck),
    ],
    ['cleaning', 'food-safety', choose(foodSafety.logs.cleaning)],
    [
      'cleaning-done',
      'food-safety',
      choose(foodSafety.logs.cleaning),
      choose(foodSafety.done),
    ],
    [
      'cleaning-schedules',
      'food-safety',
      choose(foodSafety.logs.cleaning),
      choose(foodSafety.schedules),
    ],
    ['new-procedure', 'procedure-form'],
    ['more', 'more'],
    ['reports', 'reports'],
    ['location-settings', 'location/settings'],
    ['time-zone', 'location/settings', press(setup.timezone)],
    ['module', 'location/settings', flip(foodSafety.title)],
    ['new-location', 'location/new'],
    ['settings', 'settings'],
    ['rename', 'settings', press(account.yourName)],
    ['delete-account', 'settings', press(settings.deleteAccount)],
  ];

  const nameless = await server.signIn('Nameless');
  await server.sql(`update users set display_name = '' where id = $1`, [
    nameless.id,
  ]);
  return [
    { person: server.stranger, stops: stranger },
    { person: nameless, stops: [['your-name', '']] },
    { person: await server.signIn('Newcomer'), stops: newcomer },
    { person: await server.signIn('Tom Baker'), stops: staff },
    { person: await server.signIn('Rūta Petrauskienė'), stops: owner },
  ];
}
