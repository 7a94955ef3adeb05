type NoProps = Record<never, never>;

/** How to reach a contact, company or colleague. Each list starts with the preferred entry, and can be empty. */
interface ContactAddresses {
  /** As typed, without fax numbers. */
  phoneNumbers: readonly string[];
  emails: readonly string[];
}

/** The places in one feature's screens, or the shell's, that other features can fill. */
export interface SlotProps {
  /** Before a screen's own actions, in headers on phones. */
  'header.actions': NoProps;
  'topBar.center': NoProps;
  /** Beside the person's own avatar, in the top bar and in More. */
  'account.status': NoProps;
  /** Under every module, as the call bar is. */
  'shell.footer': NoProps;
  /** Mounted once while signed in, over everything. */
  'shell.overlay': NoProps;
  'settings.section': NoProps;
  /** `IconButton`s in the header of a conversation that takes messages. */
  'conversation.actions': { conversationId: string };
  /** Under a message's text: a card for a link in `body`, or nothing. */
  'message.cards': { body: string };
  /** Above the body of a mail with a `text/calendar` part. `messageId` is the id in the event's link. */
  'mail.invitation': { messageId: string };
  /** A row of buttons. A fill is one `Button` with `flex: 1`, or nothing. Only a colleague has a `userId`. */
  'contact.actions': ContactAddresses & { userId?: string };
  /** `Section`s on a contact's page, and on a company's, where `contactId` is null. */
  'contact.summary': ContactAddresses & { contactId: string | null; companyId: string | null };
}

export type SlotName = keyof SlotProps;
