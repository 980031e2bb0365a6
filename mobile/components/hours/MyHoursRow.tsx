import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/kit';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function MyHoursRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon="clock"
      iconColor="green"
      title={t('hours.mine')}
      detail={t('hours.mineDetail')}
      onPress={() => navigation.navigate('MyHours')}
    />
  );
}
