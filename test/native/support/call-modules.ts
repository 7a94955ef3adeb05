/** The native halves of the Expo modules for calls and meetings. */
import { EventEmitter } from 'node:events';

import { callKitModule } from './callkit.ts';

const emitter = new EventEmitter();

/** apps/client/modules/call-support. A test sends its events with `emit`. */
export const callSupportModule = {
  emit: (name, event) => emitter.emit(name, event),
  addListener(name, listener) {
    emitter.on(name, listener);
    return { remove: () => emitter.off(name, listener) };
  },
  showBroadcastPicker: jest.fn(async () => {}),
  startCallTask: jest.fn(),
  supportsPictureInPicture: () => true,
};

export const pictureInPictureModule = { setPictureInPictureParams: jest.fn() };

Object.assign(globalThis.expo.modules, {
  CallSupport: callSupportModule,
  ExpoCallKitTelecom: callKitModule,
  ExpoPip: pictureInPictureModule,
});
