import { isAtLeast, type Role } from '../team/roles';
import type { AssigneeType } from './choices';

export interface Assignment {
  assignee_type: AssigneeType;
  assignee_id: string | null;
}

/** A person as one location knows them. */
export interface Viewer {
  user_id: string;
  role: Role;
  group_ids: readonly string[];
}

export function isSameAssignment(a: Assignment, b: Assignment): boolean {
  return a.assignee_type === b.assignee_type && a.assignee_id === b.assignee_id;
}

/** Every way in which a task can be this person's. */
export function assignmentsOf(viewer: Viewer): Assignment[] {
  return [
    { assignee_type: 'person', assignee_id: viewer.user_id },
    { assignee_type: 'team', assignee_id: null },
    ...viewer.group_ids.map((id): Assignment => ({
      assignee_type: 'group',
      assignee_id: id,
    })),
  ];
}

export function isAssignedTo(viewer: Viewer, task: Assignment): boolean {
  return assignmentsOf(viewer).some((own) => isSameAssignment(own, task));
}

export function seesEveryTask(viewer: Pick<Viewer, 'role'>): boolean {
  return isAtLeast(viewer.role, 'manager');
}

/** Whoever sees a task may also tick it, comment on it, complete it and fetch its proof. */
export function maySee(viewer: Viewer, task: Assignment): boolean {
  return seesEveryTask(viewer) || isAssignedTo(viewer, task);
}
