import { Linking, Platform } from 'react-native';

/** A page cannot open the browser's settings, so the web build explains the steps instead. */
export const CAN_OPEN_SETTINGS = Platform.OS !== 'web';

export function openAppSettings(): void {
  if (CAN_OPEN_SETTINGS) void Linking.openSettings();
}
