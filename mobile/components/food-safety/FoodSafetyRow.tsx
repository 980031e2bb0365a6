import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/kit';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFoodSafetyIsOn } from '@/hooks/useFoodSafety';

export function FoodSafetyRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!useFoodSafetyIsOn()) return null;
  return (
    <MenuRow
      icon="thermometer"
      iconColor="cyan"
      title={t('foodSafety.title')}
      detail={t('foodSafety.detail')}
      onPress={() => navigation.navigate('FoodSafety')}
    />
  );
}
