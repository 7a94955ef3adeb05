import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's back button calls `onBack` in place of navigating, while it is given and the screen has the focus. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const isEnabled = useIsFocused() && onBack !== undefined && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isEnabled) return undefined;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
