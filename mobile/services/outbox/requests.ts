import type {
  NewReading,
  NewSafetyCheck,
} from '@shift-staff/core/food-safety/schemas';
import type {
  Completion,
  NewComment,
  Tick,
} from '@shift-staff/core/tasks/schemas';
import type { Entry } from './entries';

export type Sendable = Exclude<Entry, { kind: 'photo' }>;

export interface EntryRequest {
  method: 'POST' | 'PUT';
  url: string;
  data: Tick | NewComment | Completion | NewReading | NewSafetyCheck;
}

export function requestFor(entry: Sendable): EntryRequest {
  const { id, at } = entry;
  switch (entry.kind) {
    case 'tick': {
      const { done, undoes, attempt } = entry;
      return {
        method: 'PUT',
        url: `/tasks/${entry.task_id}/steps/${entry.step_id}`,
        data: { id, at, done, undoes, attempt },
      };
    }
    case 'comment':
      return {
        method: 'POST',
        url: `/tasks/${entry.task_id}/comments`,
        data: { id, at, body: entry.body },
      };
    case 'completion':
      return {
        method: 'POST',
        url: `/tasks/${entry.task_id}/complete`,
        data: { id, at, photo_key: entry.photo?.key, attempt: entry.attempt },
      };
    case 'reading': {
      const { equipment_id, value_c, corrective_note } = entry;
      return {
        method: 'POST',
        url: '/readings',
        data: { id, at, equipment_id, value_c, corrective_note },
      };
    }
    case 'safety_check': {
      const { location_id, title: name, note } = entry;
      return {
        method: 'POST',
        url: '/safety-checks',
        data: { id, at, location_id, name, note },
      };
    }
  }
}
