import type { Row, RowKind } from '../engine/kind.ts';

export interface Reminder {
  readonly at: string;
  readonly userIds: readonly string[];
  readonly title: string;
  readonly text: string;
  /** A server that was down until this time drops the reminder. */
  readonly expiresAt?: string;
}

/** Reminders are derived from rows and never stored, so they follow every edit. The server and phones both use it. */
export interface ReminderSource<TRow extends Row = Row> {
  readonly kind: RowKind<TRow>;
  /** Lists reminders later than `after`, in order. It can stop early, but must include the first. */
  listReminders(row: TRow, after: string): Reminder[];
}
