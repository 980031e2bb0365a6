import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/kit';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function ReportsRow(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <MenuRow
      icon="file-text"
      iconColor="amber"
      title={t('reports.title')}
      detail={t('reports.detail')}
      onPress={() => navigate('Reports')}
    />
  );
}
