import fc from 'fast-check';
import { expect, it } from 'vitest';
import { TASK_STATES } from './choices';
import {
  completionBlocker,
  isMissedRoutine,
  predatesSendBack,
  stateAt,
  tickChangesStep,
} from './progress';

const NOON = '2027-02-08T12:00:00.000Z';
const BEFORE = '2027-02-08T11:59:59.999Z';
const AFTER = '2027-02-08T12:00:00.001Z';

it.each([
  ['open', NOON, 'open'],
  ['open', AFTER, 'overdue'],
  ['overdue', BEFORE, 'open'],
  ['done', AFTER, 'done'],
  ['cancelled', AFTER, 'cancelled'],
] as const)('a task due at noon and %s is, at %s, %s', (state, now, shown) => {
  expect(stateAt({ state, due_at: NOON }, now)).toBe(shown);
});

it('allows completion exactly when nothing required is lacking', () => {
  const tasks = fc.record({
    state: fc.constantFrom(...TASK_STATES),
    photo_required: fc.boolean(),
    steps: fc.array(
      fc.record({
        required: fc.boolean(),
        done_at: fc.constantFrom(NOON, NOON, null),
      }),
      { maxLength: 4 },
    ),
  });
  fc.assert(
    fc.property(tasks, fc.boolean(), (task, hasPhoto) => {
      const ready =
        ['open', 'overdue'].includes(task.state) &&
        task.steps.every((step) => step.done_at || !step.required) &&
        (hasPhoto || !task.photo_required);
      expect(completionBlocker(task, hasPhoto) === null).toBe(ready);
    }),
    { numRuns: 500 },
  );
});

it('names the steps before the photo, and a finished task before either', () => {
  const lacking = {
    photo_required: true,
    steps: [{ required: true, done_at: null }],
  };
  expect(
    TASK_STATES.map((state) => completionBlocker({ ...lacking, state }, false)),
  ).toEqual([
    'steps_missing',
    'steps_missing',
    'already_done',
    'task_cancelled',
  ]);
});

it.each([
  [true, 'ieva', AFTER, false],
  [false, 'ieva', AFTER, true],
  [false, 'ieva', BEFORE, false],
  [false, 'tom', BEFORE, true],
])(
  "on Tom's tick of noon, done=%s by %s at %s changes it: %s",
  (done, by, at, changes) => {
    const step = { done_by: 'tom', done_at: NOON };
    expect(tickChangesStep(step, { done, by, at })).toBe(changes);
  },
);

it.each([
  [{ attempt: 1, at: AFTER }, true],
  [{ attempt: 2, at: BEFORE }, false],
  [{ at: BEFORE }, true],
  [{ at: AFTER }, false],
  [{}, false],
])('%o predates a send-back at noon: %s', (act, predates) => {
  expect(predatesSendBack({ attempt: 2, sent_back_at: NOON }, act)).toBe(
    predates,
  );
});

it.each([
  [{}, true],
  [{ due_at: '2027-02-07T22:00:00Z' }, false],
  [{ template_id: null }, false],
  [{ attempt: 2 }, false],
  [{ state: 'done' }, false],
] as const)("last night's routine with %o was missed: %s", (fields, missed) => {
  const task = {
    state: 'overdue',
    template_id: 'closing',
    attempt: 1,
    due_at: '2027-02-07T21:59:00Z',
    ...fields,
  } as const;
  expect(isMissedRoutine(task, '2027-02-08', 'Europe/Vilnius')).toBe(missed);
});
