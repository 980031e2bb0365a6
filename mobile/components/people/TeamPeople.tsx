import type { ReactElement } from 'react';
import { GroupsSection } from '@/components/tasks/GroupsSection';

export function TeamPeople(): ReactElement {
  return <GroupsSection />;
}
