import { useState, type ReactElement } from 'react';
import {
  Platform,
  RefreshControl,
  type RefreshControlProps,
} from 'react-native';
import { usePalette } from '@/theme';

/** Spins only for a pull, not for the refetches that live events cause. */
export function usePullToRefresh(
  refresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const colors = usePalette();
  const [pulled, setPulled] = useState(false);
  if (!refresh || Platform.OS === 'web') return undefined;
  return (
    <RefreshControl
      refreshing={pulled}
      tintColor={colors.muted}
      colors={[colors.primary]}
      onRefresh={() => {
        setPulled(true);
        void refresh().finally(() => setPulled(false));
      }}
    />
  );
}
