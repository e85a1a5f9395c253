const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];
const DAY_MS = 24 * 60 * 60 * 1000;

/** Uses decimal units, as the storage settings of both platforms do. */
export function formatBytes(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (value >= 999.5 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex++;
  }
  const fractionDigits = unitIndex > 1 && value < 9.95 ? 1 : 0;
  return `${value.toFixed(fractionDigits)} ${BYTE_UNITS[unitIndex]}`;
}

export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`
): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

export function formatTimeLeft(seconds: number): string {
  if (seconds < 60) return `about ${Math.max(1, Math.round(seconds))} s left`;
  if (seconds < 3600) return `about ${Math.round(seconds / 60)} min left`;
  return `about ${(seconds / 3600).toFixed(1)} h left`;
}

/** Formats a position in audio or video as 0:07 or 1:02:03. */
export function formatTimestamp(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(Math.floor(totalSeconds) % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export function countCalendarDays(earlier: Date, later: Date): number {
  return Math.round(
    (new Date(later).setHours(0, 0, 0, 0) - new Date(earlier).setHours(0, 0, 0, 0)) / DAY_MS
  );
}

/** The time for today, the weekday within a week, otherwise the date. */
export function formatRelativeDate(date: Date, now: Date = new Date()): string {
  const dayCount = countCalendarDays(date, now);
  if (dayCount <= 0) return date.toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' });
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return date.toLocaleDateString([], { weekday: 'long' });
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString([], { day: 'numeric', month: 'short', year });
}
