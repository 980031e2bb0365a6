import { wasSentLate } from '@shift-staff/core/shared/time';
import type { Task } from '@shift-staff/core/tasks/schemas';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/contexts/AccountContext';
import { useFormat } from './useFormat';

export type Completed = Pick<
  Task,
  'completed_by_name' | 'completed_at' | 'received_at' | 'late' | 'clocked_in'
>;

export interface TaskWords {
  assignee: (task: Task) => string;
  /** When someone acted, and when it arrived if that was much later. */
  moment: (at: string, received_at: string | null) => string;
  /** Done by Tom Baker, 17:41 */
  doneBy: (completion: Completed) => string;
  /** On time · while clocked in */
  circumstances: (completion: Completed) => string;
}

export function useTaskWords(): TaskWords {
  const { t } = useTranslation();
  const { when } = useFormat();
  const { user } = useMe();

  const moment: TaskWords['moment'] = (at, received_at) =>
    received_at !== null && wasSentLate(at, received_at)
      ? `${when(at)} (${t('tasks.sentAt', { time: when(received_at) })})`
      : when(at);

  return {
    moment,
    assignee: ({ assignee_id, assignee_name }) =>
      assignee_id === user.id
        ? t('common.you')
        : (assignee_name ?? t('tasks.everyone')),
    doneBy: ({ completed_by_name: name, completed_at, received_at }) =>
      t('tasks.proof.doneBy', {
        name,
        time: completed_at && moment(completed_at, received_at),
      }),
    circumstances({ late, clocked_in }) {
      const timing = t(late ? 'tasks.proof.late' : 'tasks.proof.onTime');
      if (clocked_in === null) return timing;
      return `${timing} · ${t(clocked_in ? 'tasks.proof.clockedIn' : 'tasks.proof.notClockedIn')}`;
    },
  };
}
