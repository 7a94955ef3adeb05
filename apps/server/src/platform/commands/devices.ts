import { deriveId } from '@atrium/domain/engine/ids';
import type { Acknowledgement, Refusal } from '@atrium/domain/engine/protocol';
import { sql } from 'kysely';

import { type Connection, queryBuilder, type Statement } from '../db/connection.ts';
import type { DeviceAcknowledgement } from '../feed/delta.ts';

declare module '../db/tables.ts' {
  interface Tables {
    devices: WorkspaceColumn & { id: string; lastCommandNumber: number };
    commandRefusals: WorkspaceColumn & Refusal & { deviceId: string };
  }
}

/** Scoped to the user, so that claiming another person's device id reaches nothing of theirs. */
export function getScopedDeviceId(userId: string, claimedDeviceId: string): string {
  return deriveId('device', userId, claimedDeviceId);
}

/** After a restore from backup, a device can be ahead of the stored number, which then moves up to it. */
export async function registerDevice(
  connection: Connection,
  deviceId: string,
  acknowledgedNumber: number,
): Promise<void> {
  await Promise.all([
    // The `where` avoids a write, and so a flush to disk, on every ordinary reconnect.
    connection.query(sql`
      insert into devices (id, last_command_number) select ${deviceId}, ${acknowledgedNumber}
      where not exists (select from devices where id = ${deviceId} and last_command_number >= ${acknowledgedNumber})
      on conflict (id) do update
      set last_command_number = greatest(devices.last_command_number, excluded.last_command_number)`),
    connection.query(
      queryBuilder
        .deleteFrom('commandRefusals')
        .where('deviceId', '=', deviceId)
        .where('number', '<=', acknowledgedNumber),
    ),
  ]);
}

export async function readAcknowledgement(
  connection: Connection,
  deviceId: string,
): Promise<Acknowledgement> {
  const [[device], refusals] = await Promise.all([
    connection.query(
      queryBuilder.selectFrom('devices').select('lastCommandNumber').where('id', '=', deviceId),
    ),
    connection.query(
      queryBuilder
        .selectFrom('commandRefusals')
        .select(['number', 'problem'])
        .where('deviceId', '=', deviceId),
    ),
  ]);
  return { number: device?.lastCommandNumber ?? 0, refusals };
}

/** Returns each device's last command number. The lock keeps a second socket of the device from repeating a command. */
export async function lockDevices(
  connection: Connection,
  deviceIds: readonly string[],
): Promise<Map<string, number>> {
  if (deviceIds.length === 0) return new Map();

  const devices = await connection.query(sql<{ id: string; lastCommandNumber: number }>`
    select id, last_command_number from devices where id = any(${deviceIds}) order by id for no key update`);
  return new Map(devices.map((device) => [device.id, device.lastCommandNumber]));
}

export function buildAcknowledgementStatements(
  acknowledgements: readonly DeviceAcknowledgement[],
): Statement[] {
  const refusals = acknowledgements.flatMap(({ deviceId, refusals: deviceRefusals }) =>
    deviceRefusals.map((refusal) => ({ ...refusal, deviceId })),
  );

  const statements: Statement[] = [];
  if (acknowledgements.length > 0) {
    statements.push(sql`
      insert into devices (id, last_command_number)
      select * from json_to_recordset(${JSON.stringify(acknowledgements)}) as item("deviceId" uuid, number bigint)
      on conflict (id) do update set last_command_number = excluded.last_command_number`);
  }
  if (refusals.length > 0) {
    statements.push(sql`
      insert into command_refusals (device_id, number, problem)
      select * from json_to_recordset(${JSON.stringify(refusals)}) as item("deviceId" uuid, number bigint, problem json)`);
  }
  return statements;
}
