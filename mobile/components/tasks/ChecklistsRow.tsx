import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/kit';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function ChecklistsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon="list"
      iconColor="violet"
      title={t('planning.checklists')}
      detail={t('planning.checklistsDetail')}
      onPress={() => navigation.navigate('Checklists')}
    />
  );
}
