export interface SipMessage {
  /** Of a request, or of the request that a response answers. */
  readonly method: string;
  /** Undefined for a request. */
  readonly statusCode: number | undefined;
  readonly body: string;
  /** Empty if the header is absent. */
  readonly getHeader: (name: string) => string;
}

export type SipHeaders = Readonly<Record<string, string>>;

export const RELAY_HOST = 'relay.invalid';

export function parseMessage(text: string): SipMessage {
  const [head = '', body = ''] = text.split('\r\n\r\n');
  const getHeader = (name: string): string => new RegExp(`^${name}: *(.*)$`, 'im').exec(head)?.[1] ?? '';
  const statusCode = Number(/^SIP\/2\.0 (\d+)/.exec(head)?.[1]) || undefined;

  return { method: getHeader('CSeq').replace(/^\d+ /, ''), statusCode, body, getHeader };
}

export function serializeMessage(startLine: string, headers: SipHeaders, body = ''): string {
  const allHeaders = {
    Contact: `<sip:relay@${RELAY_HOST};transport=ws>`,
    ...(body && { 'Content-Type': 'application/sdp' }),
    ...headers,
    'Content-Length': String(Buffer.byteLength(body)),
  };
  return [
    startLine,
    ...Object.entries(allHeaders).map(([name, value]) => `${name}: ${value}`),
    '',
    body,
  ].join('\r\n');
}

export function addTag(address: string): string {
  return address.includes(';tag=') ? address : `${address};tag=relay`;
}

export function buildResponse(
  { getHeader }: SipMessage,
  status: string,
  headers: SipHeaders = {},
  body = '',
): string {
  const copiedHeaders = Object.fromEntries(
    ['Via', 'From', 'Call-ID', 'CSeq'].map((name) => [name, getHeader(name)]),
  );
  return serializeMessage(
    `SIP/2.0 ${status}`,
    { ...copiedHeaders, To: addTag(getHeader('To')), ...headers },
    body,
  );
}

export function getUriUser(address: string): string {
  return /sip:([^@]+)@/.exec(address)?.[1] ?? '';
}
