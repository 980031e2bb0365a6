import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TARGET } from '@/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: thumb-sized, and dimmed while pressed or disabled. */
export function Touch({ style, disabled, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        { minHeight: TARGET, minWidth: TARGET },
        style,
        pressed && { opacity: 0.7 },
        disabled && { opacity: 0.5 },
      ]}
      {...rest}
    />
  );
}
