import type { ReactNode, Ref } from 'react';
import { ScrollView as NativeScrollView, type ScrollViewProps } from 'react-native';

export type ScrollView = NativeScrollView;

/** React Native's default consumes a tap to dismiss the keyboard, also in a dialog that the content renders. */
export function ScrollView(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return <NativeScrollView keyboardShouldPersistTaps="handled" {...props} />;
}
