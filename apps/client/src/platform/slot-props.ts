import type { Attachment } from '@atrium/domain/attachments/attachment';
import type { Link } from '@atrium/domain/engine/kind';

type NoProps = Record<never, never>;

/** How to reach a contact, company or colleague. Each list starts with the preferred entry, and can be empty. */
interface ContactAddresses {
  /** As typed, without fax numbers. */
  phoneNumbers: readonly string[];
  emails: readonly string[];
}

/** A message, mail or call that other features can act on. */
interface Item {
  link: Link;
  title: string;
  text: string;
  /** For a mail or a call. `address` is the other side's. */
  communication?: { channel: 'call' | 'mail'; at: string; address: string | undefined };
}

/** The extension points in a feature's screens or in the shell, with the props that their components get. */
export interface SlotProps {
  /** Before a screen's own actions, in headers on phones. */
  'header.actions': NoProps;
  'topBar.center': NoProps;
  /** `IconButton`s before the person's status. */
  'topBar.actions': NoProps;
  /** Beside the person's own avatar, in the top bar and in More. */
  'account.status': NoProps;
  /** A link of at most two lines about the remote party's company, in the call bar and the call screen. */
  'call.context': { companyId: string };
  /** Under every module, as the call bar is. */
  'shell.footer': NoProps;
  /** Mounted once while signed in, over everything. */
  'shell.overlay': NoProps;
  'settings.section': NoProps;
  /** `IconButton`s in the header of a conversation that takes messages. */
  'conversation.actions': { conversationId: string };
  /** Under a message or a description: a card for a link in `body`, or nothing. */
  'message.cards': { body: string };
  /** Above the body of a mail with a `text/calendar` part. `messageId` is the id in the event's link. */
  'mail.invitation': { messageId: string };
  /** A row of buttons. A fill is one `Button` with `flex: 1`, or nothing. Only a colleague has a `userId`. */
  'contact.actions': ContactAddresses & { userId?: string };
  /** `IconButton`s beside a stored attachment's Download button. */
  'attachment.actions': { attachment: Attachment };
  /** Further ways to attach: `IconButton`s, or with `onCloseMenu`, `MenuRow`s. */
  'attachment.sources': { onAttach: (attachment: Attachment) => void; onCloseMenu?: () => void };
  /** `MenuRow`s in an item's menu. */
  'item.actions': { item: Item; onClose: () => void };
  /** `IconButton`s that write into a composer. `context` is its conversation, or a row of its thread. */
  'composer.tools': { context?: Link; onInsert: (text: string) => void };
  /** `Button`s that open a composer with `text` in it. */
  'draft.targets': { text: string };
  /** `Section`s with the activity that concerns a contact, company or opportunity. */
  timeline: { link: Link };
  /** `Section`s on a contact's page, and on a company's, where `contactId` is null. */
  'contact.summary': ContactAddresses & { contactId: string | null; companyId: string | null };
}

export type SlotName = keyof SlotProps;
