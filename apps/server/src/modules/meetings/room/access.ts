import { assertLevel, canRead, hasLevel } from '@atrium/domain/engine/access';
import { deriveId } from '@atrium/domain/engine/ids';
import type { RowRecord } from '@atrium/domain/engine/kind';
import { createFieldError, ProblemError } from '@atrium/domain/engine/problem';
import { parseCode } from '@atrium/domain/meetings/codes';
import type { JoinRequest, RoomAddress } from '@atrium/domain/meetings/protocol';
import { type Meeting, meetingKind, MEETINGS } from '@atrium/domain/meetings/rows';

import { type CallerLookup, readAsCaller } from '#platform/auth/callers';
import { type Identity, verifyAccessToken } from '#platform/auth/tokens';
import { type Connection, queryBuilder } from '#platform/db/connection';
import type { Platform } from '#platform/platform';
import { createSharedRateLimit } from '#platform/rate-limits';
import { selectRecordsByField } from '#platform/rows/select';

/** Only wrong codes count. The quota covers a full room that joins at once from one address. */
export const CODE_QUOTA = { points: 60, durationSeconds: 600 };

/** Who is joining, and by what right. */
export interface Principal {
  readonly workspaceId: string;
  readonly meetingId: string;
  readonly participantId: string;
  readonly name: string;
  /** Guests have none. */
  readonly identity?: Identity;
  /** Whoever may read the meeting's row skips the lobby. */
  readonly isInvited: boolean;
}

export interface RoomAccess {
  readonly findMeeting: (address: RoomAddress, rateLimitKey: string) => Promise<RowRecord<Meeting>>;
  readonly authenticateJoin: (request: JoinRequest, clientAddress: string) => Promise<Principal>;
}

/** Finds nothing while the module is disabled. */
export async function selectMeeting(
  connection: Connection,
  field: 'id' | 'code',
  value: string,
): Promise<RowRecord<Meeting> | undefined> {
  const [[workspace], [record]] = await Promise.all([
    connection.query(queryBuilder.selectFrom('workspaces').select('enabledModules')),
    selectRecordsByField(connection, meetingKind, field, [value]),
  ]);
  return workspace?.enabledModules.includes(MEETINGS) ? record : undefined;
}

/** Whether the session, role and invitation with which `principal` joined still hold. */
export function isStillAuthorized(
  principal: Principal,
  meeting: RowRecord<Meeting>,
  getCaller: CallerLookup,
): boolean {
  if (!principal.identity) return true;

  const viewer = getCaller(principal.identity);
  if (viewer instanceof ProblemError) return false;
  return principal.isInvited ? canRead(viewer, MEETINGS, meeting) : hasLevel(viewer, MEETINGS, 'read');
}

export function createRoomAccess(platform: Platform): RoomAccess {
  const codeRateLimit = createSharedRateLimit(platform.database, 'meetingCode', CODE_QUOTA);

  async function findMeeting(
    { workspaceId, code }: RoomAddress,
    rateLimitKey: string,
  ): Promise<RowRecord<Meeting>> {
    await codeRateLimit.consume(rateLimitKey);
    const meeting = await platform.database.readSnapshot(workspaceId, (connection) =>
      selectMeeting(connection, 'code', parseCode(code) ?? ''),
    );
    if (!meeting) {
      throw createFieldError('not_found', 'code', 'No meeting has this code. Check it with the host.');
    }

    await codeRateLimit.refund(rateLimitKey);
    return meeting;
  }

  async function authenticateMember(accessToken: string, code: string): Promise<Principal> {
    const identity = await verifyAccessToken(platform.tokens, accessToken);
    const { workspaceId, userId } = identity;
    const meeting = await findMeeting({ workspaceId, code }, userId);

    return readAsCaller(platform, identity, async (connection, viewer) => {
      assertLevel(viewer, MEETINGS, 'read');
      const [user] = await connection.query(
        queryBuilder.selectFrom('users').select('name').where('id', '=', userId),
      );
      if (!user) throw new Error(`User ${userId} does not exist`);

      const isInvited = canRead(viewer, MEETINGS, meeting);
      return {
        workspaceId,
        meetingId: meeting.row.id,
        participantId: userId,
        name: user.name,
        identity,
        isInvited,
      };
    });
  }

  async function authenticateJoin(request: JoinRequest, clientAddress: string): Promise<Principal> {
    const { workspaceId, code, credentials } = request;
    if ('accessToken' in credentials) return authenticateMember(credentials.accessToken, code);

    const meetingId = (await findMeeting(request, clientAddress)).row.id;
    const participantId = deriveId('guest', meetingId, credentials.guestKey);
    return { workspaceId, meetingId, participantId, name: credentials.name, isInvited: false };
  }

  return { findMeeting, authenticateJoin };
}
