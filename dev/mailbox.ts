import { getOrCreate } from '@atrium/domain/engine/collections';
import { FOLDER_ROLES } from '@atrium/domain/mail/rows';
import {
  type Mailbox,
  MailboxError,
  type MailboxSession,
  type OpenFolder,
  type RawMessage,
} from '@atrium/server/ports/mailbox';

type StoredMessage = RawMessage & { readonly modseq: number };

interface Folder {
  readonly uidValidity: string;
  readonly messages: Map<number, StoredMessage>;
  /** Also the source of UIDs. */
  modseq: number;
}

/** Folders by path, by lower-case address. */
export type MailStore = Map<string, Map<string, Folder>>;

function createFolder(): Folder {
  return { uidValidity: crypto.randomUUID(), messages: new Map(), modseq: 0 };
}

/** A mail server of raw messages in `store`. Every address has a mailbox, and any password opens it. */
export function createMemoryMailbox(store: MailStore = new Map(), onStoreChange?: () => void): Mailbox {
  const openFoldersByListener = new Map<() => void, Folder>();

  function getFolders(address: string): Map<string, Folder> {
    return getOrCreate(store, address.toLowerCase(), () => new Map([['INBOX', createFolder()]]));
  }

  function getFolder(address: string, path: string): Folder {
    const folder = getFolders(address).get(path);
    if (!folder) throw new MailboxError('refused', `The folder "${path}" does not exist`);
    return folder;
  }

  /** Without `message`, it deletes the one at `uid`. */
  function writeMessage(folder: Folder, uid: number, message?: RawMessage): void {
    folder.modseq += 1;
    if (message) folder.messages.set(uid, { ...message, modseq: folder.modseq });
    else folder.messages.delete(uid);

    onStoreChange?.();
    for (const [listener, watchedFolder] of openFoldersByListener) if (watchedFolder === folder) listener();
  }

  function addMessage(folder: Folder, message: RawMessage): number {
    const uid = folder.modseq + 1;
    writeMessage(folder, uid, message);
    return uid;
  }

  function openFolder(address: string, folder: Folder): OpenFolder {
    const listEntries = (uids: readonly number[]): [number, StoredMessage][] =>
      [...folder.messages].filter(([uid]) => uids.includes(uid));

    return {
      uidValidity: folder.uidValidity,
      modseq: String(folder.modseq),
      listUids: async (internetId) =>
        [...folder.messages]
          .filter(([, { source }]) => !internetId || source.includes(`Message-ID: ${internetId}`))
          .map(([uid]) => uid),
      listFlags: async (changedSinceModseq) =>
        [...folder.messages]
          .filter(([, { modseq }]) => modseq > Number(changedSinceModseq))
          .map(([uid, { isRead, isStarred }]) => ({ uid, isRead, isStarred })),
      async *fetchMessages(uids) {
        for (const [uid, { modseq, ...message }] of listEntries(uids)) yield { ...message, uid };
      },
      async setFlag(uids, flag, isSet) {
        for (const [uid, message] of listEntries(uids)) {
          writeMessage(folder, uid, { ...message, [flag]: isSet });
        }
      },
      async moveMessages(uids, targetPath) {
        const target = getFolder(address, targetPath);
        const newUids = new Map(
          listEntries(uids).map(([uid, message]) => [uid, addMessage(target, message)]),
        );
        await this.deleteMessages(uids);
        return newUids;
      },
      async deleteMessages(uids) {
        for (const [uid] of listEntries(uids)) writeMessage(folder, uid);
      },
      appendMessage: async (message) => addMessage(folder, message),
    };
  }

  function createSession(address: string, listener: () => void): MailboxSession {
    return {
      listFolders: async () =>
        [...getFolders(address)].map(([path, { uidValidity, modseq }]) => ({
          path,
          name: path.replaceAll('/', ' / '),
          role: FOLDER_ROLES.find((role) => role === path.toLowerCase()) ?? null,
          version: `${uidValidity},${modseq}`,
        })),
      async createFolder(path) {
        getOrCreate(getFolders(address), [path].flat().join('/'), createFolder);
        onStoreChange?.();
      },
      async renameFolder(path, newPath) {
        getFolders(address).set(newPath.join('/'), getFolder(address, path));
        await this.deleteFolder(path);
      },
      async deleteFolder(path) {
        getFolders(address).delete(path);
        onStoreChange?.();
      },
      async openFolder(path) {
        const folder = getFolder(address, path);
        openFoldersByListener.set(listener, folder);
        return openFolder(address, folder);
      },
      close: () => void openFoldersByListener.delete(listener),
    };
  }

  return {
    checkServers: async () => {},
    openSession: async ({ username }, onChange) => createSession(username, () => onChange()),
    async sendMessage(_login, { recipients, source }) {
      const message = {
        source,
        isRead: false,
        isStarred: false,
        isDraft: false,
        receivedAt: new Date().toISOString(),
      };
      for (const recipient of recipients) addMessage(getFolder(recipient, 'INBOX'), message);
      return { refusedRecipients: [] };
    },
  };
}
