const timestampFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'medium' });

/** Follows the browser's locale and time zone. */
export function formatTimestamp(timestamp: string): string {
  return timestampFormat.format(new Date(timestamp));
}
