import { act, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

export const IS_ANDROID = Platform.OS === 'android';

const appStateListeners = new Set();

AppState.addEventListener.mockImplementation((_eventName, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export function resetAppState() {
  AppState.currentState = 'active';
  appStateListeners.clear();
}

export function setAppState(appState) {
  AppState.currentState = appState;
  act(() => appStateListeners.forEach((listener) => listener(appState)));
}

/** Android sends the press to the top modal, if there is one. */
export function pressBackButton() {
  const modal = screen.queryAllByTestId('modal').at(-1);
  act(() => {
    if (modal) modal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
}
