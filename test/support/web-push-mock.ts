import { createECDH, randomBytes, randomUUID, subtle } from 'node:crypto';

import { decrypt } from 'http_ece';
import { jwtVerify } from 'jose';

const MAX_BODY_BYTES = 4096;

async function isAuthorized(authorization, audience, vapidPublicKey) {
  const [, token, publicKey] = /^vapid t=(\S+), k=(\S+)$/.exec(authorization) ?? [];
  if (publicKey !== vapidPublicKey) return false;

  const algorithm = { name: 'ECDSA', namedCurve: 'P-256' };
  const key = await subtle.importKey('raw', Buffer.from(publicKey, 'base64url'), algorithm, false, [
    'verify',
  ]);
  return jwtVerify(token, key, { audience, requiredClaims: ['exp', 'sub'] }).catch(() => false);
}

/** A push service after RFC 8030 and 8292, with browsers that decrypt after RFC 8291. */
export function createWebPushMock(vapidPublicKey) {
  const devices = new Map();

  return {
    /** The next requests are answered with these statuses. */
    failureStatuses: [],

    addDevice() {
      const privateKey = createECDH('prime256v1');
      const keys = {
        p256dh: privateKey.generateKeys('base64url'),
        auth: randomBytes(16).toString('base64url'),
      };
      const token = { service: 'web', address: `https://fcm.googleapis.com/fcm/send/${randomUUID()}`, keys };
      const device = { token, privateKey, isRegistered: true, payloads: [] };
      devices.set(token.address, device);
      return device;
    },

    async handleRequest({ url, headers, body }) {
      const device = devices.get(url.href);
      if (!device?.isRegistered) return { status: device ? 410 : 404 };
      if (!(await isAuthorized(headers.authorization, url.origin, vapidPublicKey))) return { status: 403 };
      if (!headers.ttl || headers['content-encoding'] !== 'aes128gcm') return { status: 400 };
      if (body.length > MAX_BODY_BYTES) return { status: 413 };

      const { privateKey, token } = device;
      device.payloads.push(
        JSON.parse(decrypt(body, { version: 'aes128gcm', privateKey, authSecret: token.keys.auth })),
      );
      return { status: 201 };
    },
  };
}
