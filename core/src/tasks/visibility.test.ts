import { expect, it } from 'vitest';
import { isAssignedTo, maySee } from './visibility';

const tom = { user_id: 'tom', role: 'staff', group_ids: ['bar'] } as const;

it.each([
  ['person', 'tom', true],
  ['person', 'ieva', false],
  ['group', 'bar', true],
  ['group', 'kitchen', false],
  ['team', null, true],
  // Clients choose group ids, so one may equal a person's.
  ['group', 'tom', false],
  ['person', 'bar', false],
] as const)(
  'a task for %s %s is for Tom of the bar: %s',
  (assignee_type, assignee_id, his) => {
    const task = { assignee_type, assignee_id };
    expect(maySee(tom, task)).toBe(his);
    for (const role of ['manager', 'owner'] as const) {
      expect(maySee({ ...tom, role }, task)).toBe(true);
      expect(isAssignedTo({ ...tom, role }, task)).toBe(his);
    }
  },
);
