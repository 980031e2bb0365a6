import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, themed } from '@/theme';

/** Drawn by hand, since the web's switch is an input and the row is already the control. */
export function SwitchFace({ on }: { on: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colors.muted,
  },
  on: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.round,
    backgroundColor: colors.onFill,
  },
}));
