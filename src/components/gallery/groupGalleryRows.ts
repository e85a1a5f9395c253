import { countCalendarDays } from '../../common';
import type { CreationSummary } from '../../creations';

export interface GalleryRow {
  /** Set on the first row of a period. */
  title: string | null;
  isLastOfPeriod: boolean;
  items: CreationSummary[];
}

/** Returns a title for a recent date. An older one gives its month, as a number. */
function getPeriod(date: Date, now: Date): string | number {
  const dayCount = countCalendarDays(date, now);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return dayCount <= 7 ? 'Last 7 days' : date.getFullYear() * 12 + date.getMonth();
}

/** `summaries` are sorted newest first. */
export function groupGalleryRows(
  summaries: CreationSummary[],
  columnCount: number,
  now: Date = new Date()
): GalleryRow[] {
  const rows: GalleryRow[] = [];
  let currentPeriod: string | number | undefined;
  for (const summary of summaries) {
    const period = getPeriod(summary.createdAt, now);
    const lastRow = rows[rows.length - 1];
    if (period !== currentPeriod) {
      // Formatting a date is slow on Hermes, so it happens once for each month.
      const title =
        typeof period === 'string'
          ? period
          : summary.createdAt.toLocaleDateString([], { month: 'long', year: 'numeric' });
      rows.push({ title, isLastOfPeriod: true, items: [summary] });
      currentPeriod = period;
    } else if (lastRow.items.length < columnCount) {
      lastRow.items.push(summary);
    } else {
      lastRow.isLastOfPeriod = false;
      rows.push({ title: null, isLastOfPeriod: true, items: [summary] });
    }
  }
  return rows;
}
