import { dequal } from 'dequal/lite';

/**
 * Returns `next`, reusing each row of `previous` that is equal. React Query's default treats every
 * Date as changed, which would re-render each row of a list after any write.
 */
export function shareUnchangedData(previous: unknown, next: unknown): unknown {
  if (dequal(previous, next)) return previous;
  if (!Array.isArray(previous) || !Array.isArray(next)) return next;
  const previousRows = new Map(previous.map(row => [row?.id, row]));
  return next.map(row =>
    dequal(previousRows.get(row?.id), row) ? previousRows.get(row?.id) : row
  );
}
