import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePalette, type ColorName } from '@/theme';

interface Props {
  color?: ColorName;
  large?: boolean;
  /** Inside a control that already says what is going on. */
  silent?: boolean;
}

export function Spinner({
  color = 'link',
  large,
  silent,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      aria-hidden={silent}
      color={usePalette()[color]}
      size={large ? 'large' : 'small'}
    />
  );
}
