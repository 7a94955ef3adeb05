import { MAX_COMMANDS_IN_FLIGHT } from '@atrium/domain/engine/limits';
import type { ClientMessage } from '@atrium/domain/engine/protocol';

import { listSendableEntries } from '../store/entry-uploads.ts';
import type { Replica } from '../store/replica.ts';
import { getPosition, type OutboxEntry } from '../store/state.ts';

const MAX_FAILED_SEND_COUNT = 3;
const RESEND_DELAY_MS = 500;

/** Numbers and sends the outbox over one connection. */
export class CommandSender {
  /** Numbers up to this one are in storage. A number that a restart could give to another command is never sent. */
  private storedNumber = 0;
  private sentNumber = 0;
  private resendTimer: ReturnType<typeof setTimeout> | undefined;
  private isStoring = false;
  private isStopped = false;

  constructor(
    private readonly replica: Replica,
    private readonly sendMessage: (message: ClientMessage) => void,
    private readonly isUploaded: (attachmentId: string) => boolean,
  ) {}

  /** Call it whenever the outbox may have changed. */
  sendPending(): void {
    if (this.isStopped || this.isStoring || this.resendTimer !== undefined) return;

    const entries = this.listNextEntries();
    for (const { number, name, input, failedSendCount = 0 } of entries) {
      if (number === undefined || number > this.storedNumber) return void this.storeNumbers();
      if (number <= this.sentNumber) continue;

      this.sentNumber = number;
      this.sendMessage({
        type: 'command',
        number,
        name,
        input,
        isAbandoned: failedSendCount >= MAX_FAILED_SEND_COUNT,
      });
    }
  }

  /** The server dropped command `number` and all after it. */
  handleCommandError(number: number): void {
    const entry = Object.values(this.replica.state.outbox).find((candidate) => candidate.number === number);
    if (!entry || this.resendTimer !== undefined) return;

    const failedSendCount = (entry.failedSendCount ?? 0) + 1;
    this.sentNumber = 0;
    this.resendTimer = setTimeout(() => {
      this.resendTimer = undefined;
      this.sendPending();
    }, RESEND_DELAY_MS * failedSendCount);
    this.replica.commit({ patch: { outbox: { [entry.id]: { ...entry, failedSendCount } } } });
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.resendTimer);
  }

  private listNextEntries(): OutboxEntry[] {
    return listSendableEntries(this.replica.state.outbox, this.isUploaded).slice(0, MAX_COMMANDS_IN_FLIGHT);
  }

  private async storeNumbers(): Promise<void> {
    const { state } = this.replica;
    const entries = this.listNextEntries();
    const lastNumber = Math.max(
      getPosition(state).acknowledgedNumber,
      ...entries.map((entry) => entry.number ?? 0),
    );
    const numberedEntries = entries
      .filter((entry) => entry.number === undefined)
      .map((entry, index) => [entry.id, { ...entry, number: lastNumber + index + 1 }] as const);

    this.isStoring = true;
    this.replica.commit({ patch: { outbox: Object.fromEntries(numberedEntries) } });
    await this.replica.storage.flush();
    this.isStoring = false;

    this.storedNumber = lastNumber + numberedEntries.length;
    this.sendPending();
  }
}
