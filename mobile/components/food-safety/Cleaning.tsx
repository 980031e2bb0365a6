import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, GroupLabel, List, Loaded } from '@/components/kit';
import { RecurringCard } from '@/components/planning/RecurringCard';
import { TaskCard } from '@/components/tasks/TaskCard';
import { useWorkplace } from '@/contexts/WorkplaceContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTaskTemplates } from '@/hooks/usePlanning';
import { useTaskList } from '@/hooks/useTasks';

function Schedules(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <GroupLabel label={t('foodSafety.schedules')} />
      <Loaded query={useTaskTemplates()}>
        {(templates) =>
          templates
            .filter(({ food_safety }) => food_safety)
            .map((template) => (
              <RecurringCard key={template.id} template={template} />
            ))
        }
      </Loaded>
      <Button
        variant="secondary"
        icon="plus"
        label={t('foodSafety.addSchedule')}
        onPress={() => navigation.navigate('TaskForm', { food_safety: true })}
      />
    </>
  );
}

export function Cleaning(): ReactElement {
  const { t } = useTranslation();
  const { isManager } = useWorkplace();
  const query = useTaskList(isManager ? 'team' : 'mine', 'true');
  return (
    <List
      query={query}
      items={query.items}
      groupOf={() => t('foodSafety.toDo')}
      renderItem={(task) => <TaskCard task={task} />}
      header={isManager && <Schedules />}
      empty={{
        icon: 'droplet',
        title: t('foodSafety.noCleaning'),
        message: t('foodSafety.noCleaningDetail'),
      }}
    />
  );
}
