import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

const MAX_MESSAGES_PER_REQUEST = 100;
const MAX_MESSAGES_PER_SECOND = 600;
const MAX_RECEIPTS_PER_REQUEST = 1000;
const MAX_MESSAGE_BYTES = 4096;

const createRequestError = (status, code, details) => ({
  status,
  body: { errors: [{ code, message: code, details }] },
});
const createMessageError = (error) => ({ status: 'error', message: error, details: { error } });

/** Expo's push API, with the limits and errors of its documentation. */
export function createExpoPushMock() {
  const devices = new Map();
  const receipts = new Map();
  let acceptedTimes = [];

  function issueTicket(message) {
    const device = devices.get(message.to);
    if (!device.isRegistered) return createMessageError('DeviceNotRegistered');

    const isTooBig = Buffer.byteLength(JSON.stringify(message)) > MAX_MESSAGE_BYTES;
    const error = isTooBig ? 'MessageTooBig' : device.receiptError;
    if (!error) device.payloads.push(message.data);
    device.lastMessage = message;

    const id = randomUUID();
    receipts.set(id, error ? createMessageError(error) : { status: 'ok' });
    return { status: 'ok', id };
  }

  function sendMessages(messages) {
    if (messages.length > MAX_MESSAGES_PER_REQUEST) {
      return createRequestError(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    }

    const tokensByProject = {};
    for (const { to } of messages) (tokensByProject[devices.get(to).project] ??= []).push(to);
    if (Object.keys(tokensByProject).length > 1) {
      return createRequestError(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', tokensByProject);
    }

    acceptedTimes = acceptedTimes.filter((time) => time > Date.now() - 1000);
    if (acceptedTimes.length + messages.length > MAX_MESSAGES_PER_SECOND) {
      return createRequestError(429, 'TOO_MANY_REQUESTS');
    }

    acceptedTimes.push(...messages.map(() => Date.now()));
    return { status: 200, body: { data: messages.map(issueTicket) } };
  }

  function getReceipts({ ids }) {
    if (ids.length > MAX_RECEIPTS_PER_REQUEST) return createRequestError(400, 'PUSH_TOO_MANY_RECEIPTS');
    return { status: 200, body: { data: Object.fromEntries(ids.map((id) => [id, receipts.get(id)])) } };
  }

  return {
    /** The next requests are answered with these statuses. */
    failureStatuses: [],

    addDevice({ project = '@atrium/atrium', platform, receiptError } = {}) {
      const token = { service: 'expo', address: `ExponentPushToken[${randomUUID()}]`, platform };
      const device = { token, project, receiptError, isRegistered: true, payloads: [] };
      devices.set(token.address, device);
      return device;
    },

    handleRequest({ url, headers, body }) {
      const input = JSON.parse(headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body);
      if (url.pathname === '/--/api/v2/push/send') return sendMessages(input);
      return url.pathname === '/--/api/v2/push/getReceipts' ? getReceipts(input) : { status: 404 };
    },
  };
}
