import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Client } from './client';
import { vilnius, type Cafe } from './fixtures';

export const picture = (width = 64, height = 48, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

export function fileForm(bytes: Uint8Array | string, part = 'file') {
  const form = new FormData();
  form.set(part, new Blob([bytes], { type: 'image/jpeg' }), 'proof.jpg');
  return form;
}

/** Gives the reply. The file claims to be a JPEG, whatever it holds. */
export function upload(
  person: Client,
  location: { id: string },
  bytes: Uint8Array | string,
  query: Record<string, string> = {},
) {
  const search = { location: location.id, kind: 'photo', ...query };
  return person.send(
    'POST',
    `/media?${new URLSearchParams(search)}`,
    fileForm(bytes),
  );
}

export const uploadPhoto = async (person: Client, location: { id: string }) =>
  (await upload(person, location, await picture())).body.key as string;

export const forPerson = ({ id }: { id: string }) => ({
  assignee_type: 'person',
  assignee_id: id,
});

export const forGroup = ({ id }: { id: string }) => ({
  assignee_type: 'group',
  assignee_id: id,
});

/** For the whole team, due at 18:00 on the test server's first day. */
export const taskFields = ({ location }: Cafe, fields: object = {}) => ({
  location_id: location.id,
  title: 'Clean the fryer',
  priority: 'normal',
  assignee_type: 'team',
  due_at: vilnius('2027-02-08 18:00'),
  photo_required: false,
  ...fields,
});

export const addTask = (cafe: Cafe, fields: object = {}) =>
  cafe.manager.post('/tasks', taskFields(cafe, fields));

export const addGroup = (cafe: Cafe, members: Client[], name = 'Bar') =>
  cafe.manager.post('/groups', {
    location_id: cafe.location.id,
    name,
    member_ids: members.map(({ id }) => id),
  });

/** Two required steps and an optional one. */
export const addChecklist = (cafe: Cafe) =>
  cafe.manager.post('/checklists', {
    location_id: cafe.location.id,
    name: 'Fryer',
    steps: [
      { text: 'Drain the oil', required: true },
      { text: 'Scrub the baskets', required: true },
      { text: 'Polish the lid', required: false },
    ],
  });

export const tick = (
  person: Client,
  task: any,
  index: number,
  fields: object = {},
) =>
  person.send('PUT', `/tasks/${task.id}/steps/${task.steps[index].id}`, {
    id: randomUUID(),
    done: true,
    ...fields,
  });

/** Posts to `complete`, `comments`, `reopen` or `cancel` under a new id, and gives the reply. */
export const act = (
  person: Client,
  task: { id: string },
  action: string,
  fields: object = {},
) =>
  person.send('POST', `/tasks/${task.id}/${action}`, {
    id: randomUUID(),
    ...fields,
  });

export const listed = (
  person: Client,
  { location }: { location: { id: string } },
  filter: string,
) => person.all(`/tasks?location=${location.id}&filter=${filter}`);

export const titles = (tasks: any[]) => tasks.map(({ title }) => title);
