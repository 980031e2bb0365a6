import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette, type ColorName } from '@/theme';

export type IconName = ComponentProps<typeof Feather>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the glyph would otherwise leak into its control's accessible name. */
export function Icon({
  name,
  size = 20,
  color = 'muted',
}: Props): ReactElement {
  const colors = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather
        name={name}
        size={size}
        color={colors[color]}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
