const SECONDS_PER_DAY = 86_400;

export function addSeconds(timestamp: string, seconds: number): string {
  return new Date(Date.parse(timestamp) + seconds * 1000).toISOString();
}

export function addDays(timestamp: string, days: number): string {
  return addSeconds(timestamp, days * SECONDS_PER_DAY);
}
