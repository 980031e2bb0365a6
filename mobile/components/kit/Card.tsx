import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  CARD_SHADOW,
  RADIUS,
  SPACE,
  themed,
  usePalette,
  type ColorName,
} from '@/theme';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Touch } from './Touch';

interface Props {
  children: ReactNode;
  /** The coloured left edge. */
  stripe?: ColorName;
  /** Makes the card a button with a chevron. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** No padding, for content that runs to the edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  stripe,
  onPress,
  accessibilityLabel,
  flush,
  style,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const look = [
    styles.card,
    flush && styles.flush,
    stripe && { borderLeftWidth: 4, borderLeftColor: colors[stripe] },
  ];
  if (!onPress)
    return (
      <View testID={testID} style={[look, style]}>
        {children}
      </View>
    );
  return (
    <Touch
      testID={testID}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[look, styles.pressable, style]}
    >
      <Stack grow gap={SPACE.xs}>
        {children}
      </Stack>
      <Icon name="chevron-right" />
    </Touch>
  );
}

const useStyles = themed((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    padding: SPACE.lg,
    gap: SPACE.sm,
    boxShadow: CARD_SHADOW,
  },
  flush: { padding: 0, gap: 0, overflow: 'hidden' },
  pressable: { flexDirection: 'row', alignItems: 'center' },
}));
