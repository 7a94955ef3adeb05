import type { Attachment } from '@atrium/domain/attachments/attachment';
import type { Command } from '@atrium/domain/engine/command';
import { createId } from '@atrium/domain/engine/ids';
import { storeAttachment } from '@atrium/server/platform/blobs/attachments';
import type { Platform } from '@atrium/server/platform/platform';
import type { Server } from '@atrium/server/server';
import { ApiClient } from '@atrium/sync/api/api-client';
import type { z } from 'zod';

import type { AdjustableClock } from '../clock.ts';
import type { CompanyKey, ContactKey } from './customers.ts';
import { DEMO_DOMAIN, getEmail, type PersonKey } from './people.ts';
import type { SampleFile } from './sample-files.ts';

export interface DemoUser {
  readonly id: string;
  readonly api: ApiClient;
  /** Runs a command that takes a new `id`, and returns that id. */
  readonly createRow: <TSchema extends z.ZodType>(
    command: Command<TSchema>,
    input: Omit<z.input<TSchema>, 'id'>,
  ) => Promise<string>;
  readonly storeFile: (file: SampleFile) => Promise<Attachment>;
}

export type TeamKey = 'sales' | 'support' | 'operations';

export interface DemoContext {
  readonly platform: Platform;
  readonly workspaceId: string;
  /** The server's clock, which dates the rows that a command writes. */
  readonly clock: AdjustableClock;
  readonly users: Readonly<Record<PersonKey, DemoUser>>;
  /** Returns the same id for the same key, so that one module can refer to the rows of another. */
  readonly getId: (key: CompanyKey | ContactKey | TeamKey) => string;
}

export async function signInDemoUser(
  { url, platform }: Server,
  person: PersonKey,
  password: string,
): Promise<DemoUser> {
  let refreshToken: string | undefined;
  const api = new ApiClient(url, {
    readToken: async () => refreshToken,
    writeToken: async (token) => void (refreshToken = token),
  });
  const { id, workspaceId } = await api.signIn({ workspace: DEMO_DOMAIN, email: getEmail(person), password });

  return {
    id,
    api,
    async createRow(command, input) {
      const rowId = createId();
      await api.sendCommand<z.ZodType>(command, { id: rowId, ...input });
      return rowId;
    },
    storeFile: ({ content, ...metadata }) =>
      storeAttachment(platform, { workspaceId, userId: id }, metadata, [content]),
  };
}
