import type { Credentials } from '@atrium/sync/api/api-client';
import type { SocketFactory } from '@atrium/sync/leader/connection';
import type { FileStore } from '@atrium/sync/store/file-store';
import type { DeviceStorage } from '@atrium/sync/store/storage';
import type { TabGroup } from '@atrium/sync/tabs';

import type { Audio } from './audio.ts';
import type { Media } from './media.ts';
import type { Meetings } from './meetings.ts';
import type { NativeCalls } from './native-calls.ts';
import type { Notifications } from './notifications.ts';
import type { Permissions } from './permissions.ts';
import type { Phone } from './phone.ts';
import type { Updates } from './updates.ts';
import type { UserFiles } from './user-files.ts';

/** Small values that belong to the device and not to an account. Reads are synchronous, for the first frame. */
export interface Preferences {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export type ThemePreference = 'system' | 'light' | 'dark';

/** The app's interfaces to the device. An entry point supplies the adapters. */
export interface Ports {
  /** The page's origin in a browser. On a phone, the server named in the build, if any. */
  readonly defaultServerUrl: string | undefined;
  /** A browser talks only to the server that it came from. */
  readonly canChooseServer: boolean;
  readonly credentials: Credentials;
  /** For the list of signed-in devices. The server names a browser by its User-Agent header. */
  readonly deviceName?: string;
  readonly preferences: Preferences;
  /** Colours what the platform draws itself, such as keyboards, pickers and scroll bars. */
  readonly applyTheme: (preference: ThemePreference) => void;
  readonly notifications: Notifications;
  readonly openStorage: (name: string) => Promise<DeviceStorage>;
  readonly openFileStore: (name: string) => FileStore;
  readonly userFiles: UserFiles;
  readonly audio: Audio;
  readonly media: Media;
  readonly meetings: Meetings;
  /** Only on phones. */
  readonly nativeCalls?: NativeCalls;
  readonly permissions: Permissions;
  readonly phone: Phone;
  readonly openTabGroup: (name: string) => TabGroup;
  readonly openSocket: SocketFactory;
  /** Reports moments at which an open socket may be dead, or a new one may succeed. */
  readonly onNetworkChange: (listener: () => void) => void;
  /** Phones have none, since their app store updates them. */
  readonly updates?: Updates;
  /** A browser asks before it closes the page while `hasUnstoredWork` is true. Phones have no such moment. */
  readonly guardExit?: (hasUnstoredWork: () => boolean) => void;
}
