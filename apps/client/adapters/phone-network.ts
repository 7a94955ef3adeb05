import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Reports a switch of network, and a return from the background, where the system may have cut the socket. */
export function watchPhoneNetwork(listener: () => void): void {
  let previousNetwork: string | undefined;
  NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (previousNetwork !== undefined && network !== previousNetwork) listener();
    previousNetwork = network;
  });

  // iOS can pass through `inactive` on the way back.
  let wasInBackground = AppState.currentState === 'background';
  AppState.addEventListener('change', (appState) => {
    if (wasInBackground && appState === 'active') listener();
    if (appState !== 'inactive') wasInBackground = appState === 'background';
  });
}
