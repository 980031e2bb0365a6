import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { TYPE, usePalette, type ColorName } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  center?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'secondary' || variant === 'caption' ? 'muted' : 'text',
  center,
  style,
  ...rest
}: Props): ReactElement {
  const colors = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        TYPE[variant],
        { color: colors[color], flexShrink: 1 },
        center && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
