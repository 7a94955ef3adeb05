/** Without 0, 1, i, l and o, which are misread. Twelve of these characters hold 59 bits. */
export const CODE_ALPHABET = '23456789abcdefghjkmnpqrstuvwxyz';
export const CODE_LENGTH = 12;

const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

export function formatCode(characters: string): string {
  return characters.replaceAll(/(.{4})(?=.)/g, '$1-');
}

/** Accepts a code in any letter case and grouping, or a meeting's URL. */
export function parseCode(text: string): string | undefined {
  const [path = ''] = text.trim().split(/[?#]/);
  const lastSegment = path.split('/').filter(Boolean).pop() ?? '';
  const characters = lastSegment.toLowerCase().replaceAll(/[^a-z0-9]/g, '');
  return CODE_PATTERN.test(characters) ? formatCode(characters) : undefined;
}

/** The link for colleagues and guests alike. */
export function getMeetingUrl(serverUrl: string, workspaceId: string, code: string): string {
  return `${serverUrl}/meet/${workspaceId}/${code}`;
}
