import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls back when the app returns to the foreground or the network comes back. */
export function onWake(listener: () => void): () => void {
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  const network = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) listener();
  });
  return () => {
    foreground.remove();
    network.remove();
  };
}
