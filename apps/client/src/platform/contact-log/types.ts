import type { ContactLog } from '@atrium/domain/contacts/log-rows';
import type { Command } from '@atrium/domain/engine/command';
import type { RowKind } from '@atrium/domain/engine/kind';

/** The contact log of one module's records. */
export interface LogType {
  readonly kind: RowKind<ContactLog>;
  /** The field of the row, and of the input of `commands.create`, that holds the record's id. */
  readonly recordField: string;
  readonly commands: { readonly create: Command; readonly delete: Command };
}
