import { useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';

let isViewControllerBusy = false;

/** As in UIKit, a modal never shows on iOS if it is presented while another is shown or being dismissed. */
export default function Modal({ onShow, ...props }) {
  const reportShown = useEffectEvent(onShow);

  useEffect(() => {
    if (Platform.OS === 'ios' && isViewControllerBusy) return undefined;

    isViewControllerBusy = true;
    reportShown();
    return () => void setTimeout(() => (isViewControllerBusy = false));
  }, []);

  return <View {...props} testID="modal" />;
}
