import { type ConnectionOptions, rootCertificates } from 'node:tls';

import { listCertificates, type MailServers } from '@atrium/domain/mail/connection';

export const CONNECTION_TIMEOUT_MS = 15_000;

/** A private CA adds to the public ones, since only one of the two servers may use it. */
export function buildTlsOptions({ certificateAuthority }: MailServers): ConnectionOptions {
  const certificates = listCertificates(certificateAuthority);
  return {
    rejectUnauthorized: true,
    ca: certificates.length > 0 ? [...rootCertificates, ...certificates] : undefined,
  };
}

export function isTlsError(error: Error): boolean {
  return /certificate|STARTTLS|SSL routines/i.test(error.message);
}
