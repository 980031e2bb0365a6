import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE } from '@/theme';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const GROW: ViewStyle = { flex: 1, minWidth: 0 };

export function Stack({
  gap = SPACE.md,
  grow,
  style,
  ...rest
}: Props): ReactElement {
  return <View style={[{ gap }, grow && GROW, style]} {...rest} />;
}

interface RowProps extends Props {
  wrap?: boolean;
  spread?: boolean;
  align?: ViewStyle['alignItems'];
}

export function Row({
  wrap,
  spread,
  align = 'center',
  style,
  ...rest
}: RowProps): ReactElement {
  const row: ViewStyle = {
    flexDirection: 'row',
    alignItems: align,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
  };
  return <Stack style={[row, style]} {...rest} />;
}
