import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

/** The platform's switch, only to be looked at: the whole row takes the press. */
export function SwitchFace({ on }: { on: boolean }): ReactElement {
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch value={on} />
    </View>
  );
}
