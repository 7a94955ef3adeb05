import type { SignInInput } from '@atrium/domain/auth/protocol';
import Bowser from 'bowser';
import type { FastifyRequest } from 'fastify';

/** Bounds the parser's regular expressions. Browsers send about 150 characters. */
const MAX_USER_AGENT_LENGTH = 256;

/** Where a sign-in came from, for the list of devices and the audit log. */
export interface SessionOrigin {
  readonly deviceName: string | null;
  readonly clientAddress: string;
}

function describeUserAgent(userAgent: string | undefined): string | null {
  if (!userAgent) return null;

  const { browser, os } = Bowser.parse(userAgent.slice(0, MAX_USER_AGENT_LENGTH));
  return [browser.name, os.name].filter(Boolean).join(', ') || null;
}

export function getSessionOrigin({
  ip,
  headers,
  body,
}: Pick<FastifyRequest, 'ip' | 'headers'> & { body: SignInInput }): SessionOrigin {
  return { clientAddress: ip, deviceName: body.deviceName || describeUserAgent(headers['user-agent']) };
}
