import type { Room } from '@atrium/domain/meetings/room';

/** The participants of a crashed process leave the roster after this long. */
const LEASE_DURATION_MS = 20_000;
const RENEWAL_INTERVAL_MS = 5000;

export function renewLease(room: Room, processId: string, now: Date): Room {
  return { ...room, leases: { ...room.leases, [processId]: now.getTime() + LEASE_DURATION_MS } };
}

export function isRenewalDue(room: Room, processId: string, now: Date): boolean {
  const remainingMs = (room.leases[processId] ?? 0) - now.getTime();
  return remainingMs < LEASE_DURATION_MS - RENEWAL_INTERVAL_MS;
}
