import type { AssigneeType, Priority } from '@shift-staff/core/tasks/choices';
import type { IconName } from '@/components/kit';
import type { ColorName } from '@/theme';

export const STRIPES: Record<Priority, ColorName> = {
  high: 'red',
  normal: 'primary',
  low: 'grey',
};

export const ASSIGNEE_ICONS: Record<AssigneeType, IconName> = {
  person: 'user',
  group: 'users',
  team: 'users',
};
