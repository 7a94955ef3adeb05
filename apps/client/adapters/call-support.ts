import { type NativeModule, requireNativeModule } from 'expo';

type CallSupportEvents = {
  /** iOS: the broadcast extension has started, and is trying to connect to the app. */
  onBroadcastStart(): void;
  /** Android. */
  onPictureInPictureChange(event: { isActive: boolean }): void;
};

interface CallSupport extends InstanceType<typeof NativeModule<CallSupportEvents>> {
  /** iOS. */
  showBroadcastPicker(): Promise<void>;
  /** Android: runs the headless task `CallTask`. */
  startCallTask(): void;
  /** Android: expo-pip throws on a device without the feature. */
  supportsPictureInPicture(): boolean;
}

/** The native module in modules/call-support. */
export const callSupport = requireNativeModule<CallSupport>('CallSupport');
