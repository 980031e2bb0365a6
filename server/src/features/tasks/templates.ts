import { addDays, localDateOf, toIso } from '@shift-staff/core/shared/time';
import { TEMPLATES_MAX } from '@shift-staff/core/tasks/limits';
import type {
  newTaskTemplate,
  TaskTemplate,
  TaskTemplateChange,
} from '@shift-staff/core/tasks/planning-schemas';
import {
  isCompleteSchedule,
  nextDueAt,
  type Schedule,
} from '@shift-staff/core/tasks/recurrence';
import { eq, inArray } from 'drizzle-orm';
import type { z } from 'zod';
import { requireRole, type Actor } from '../../platform/access';
import type { Db } from '../../platform/database/database';
import { insertOnce } from '../../platform/database/query';
import {
  checklists,
  taskTemplates,
  type TemplateRow,
} from '../../platform/database/tables/tasks';
import type { Services } from '../../platform/feature';
import { found, Refusal } from '../../platform/refusal';
import { announcePlanning } from './audience';
import { lookUp } from './directory';
import { listRecords, lockRecord, requireRoom } from './planning-records';
import { catchUp } from './recurring';
import { assignmentIn, checklistOf, requireValidWork } from './work';

const zoneAt = (actor: Actor, locationId: string): string =>
  requireRole(actor, locationId, 'manager').location.timezone;

/** Drops the days that the rule does not use, and counts from now. */
function startSchedule(
  schedule: Schedule,
  zone: string,
  now: number,
): Pick<
  TemplateRow,
  'weekdays' | 'day_of_month' | 'changed_at' | 'made_through'
> {
  if (!isCompleteSchedule(schedule)) throw new Refusal('schedule_incomplete');
  return {
    weekdays: schedule.rule === 'weekly' ? schedule.weekdays : null,
    day_of_month: schedule.rule === 'monthly' ? schedule.day_of_month : null,
    changed_at: toIso(now),
    made_through: addDays(localDateOf(now, zone), -1),
  };
}

async function describeTemplates(
  db: Db,
  templates: TemplateRow[],
  zone: string,
  now: number,
): Promise<TaskTemplate[]> {
  const directory = await lookUp(
    db,
    templates.map((each) => each.assignee_id),
  );
  const ids = templates.flatMap((each) => each.checklist_id ?? []);
  const used = await db
    .select({ id: checklists.id, name: checklists.name })
    .from(checklists)
    .where(inArray(checklists.id, ids));
  return templates.map((template) => ({
    ...template,
    ...directory.describeAssignee(template),
    checklist_name:
      used.find(({ id }) => id === template.checklist_id)?.name ?? null,
    next_due_at: template.active ? nextDueAt(template, zone, now) : null,
  }));
}

export async function listTemplates(
  { db, clock }: Services,
  actor: Actor,
  locationId: string,
): Promise<TaskTemplate[]> {
  const zone = zoneAt(actor, locationId);
  const templates = await listRecords(
    db,
    actor,
    taskTemplates,
    locationId,
    ({ due_time, title }) => due_time + title,
  );
  return describeTemplates(db, templates, zone, clock.now());
}

export function createTemplate(
  { db, clock }: Services,
  actor: Actor,
  fields: z.infer<typeof newTaskTemplate>,
): Promise<TaskTemplate> {
  const zone = zoneAt(actor, fields.location_id);
  const now = clock.now();
  const template = {
    ...fields,
    ...assignmentIn(fields),
    ...startSchedule(fields, zone, now),
    created_by: actor.user.id,
    created_at: toIso(now),
  };
  return db.transaction(async (tx) => {
    await checklistOf(tx, template);
    const { record, isNew } = await insertOnce(tx, taskTemplates, template, [
      'location_id',
      'created_by',
    ]);
    if (isNew) {
      await requireValidWork(tx, record);
      await requireRoom(tx, taskTemplates, record.location_id, TEMPLATES_MAX);
      await catchUp(tx, record, zone, now);
      await announcePlanning(tx, record);
    }
    return found(await describeTemplates(tx, [record], zone, now));
  });
}

/** Tasks that exist are never rewritten; the change applies to those still to be made. */
export function changeTemplate(
  { db, clock }: Services,
  actor: Actor,
  id: string,
  change: TaskTemplateChange,
): Promise<TaskTemplate> {
  return db.transaction(async (tx) => {
    const before = await lockRecord(tx, actor, taskTemplates, id, 'edit');
    const zone = zoneAt(actor, before.location_id);
    const now = clock.now();
    const wanted = { ...before, ...change };
    const template = {
      ...wanted,
      ...assignmentIn(wanted),
      ...startSchedule(wanted, zone, now),
    };
    await requireValidWork(tx, template, before);

    // What was owed before this moment must not depend on whether the job ran first.
    await catchUp(tx, before, zone, now);
    await tx
      .update(taskTemplates)
      .set(template)
      .where(eq(taskTemplates.id, id));
    await catchUp(tx, template, zone, now);
    await announcePlanning(tx, template);
    return found(await describeTemplates(tx, [template], zone, now));
  });
}

export function deleteTemplate(
  { db, clock }: Services,
  actor: Actor,
  id: string,
): Promise<void> {
  return db.transaction(async (tx) => {
    const template = await lockRecord(tx, actor, taskTemplates, id, 'delete');
    const now = clock.now();
    await catchUp(tx, template, zoneAt(actor, template.location_id), now);
    await tx
      .update(taskTemplates)
      .set({ active: false, deleted_at: toIso(now) })
      .where(eq(taskTemplates.id, id));
    await announcePlanning(tx, template);
  });
}
