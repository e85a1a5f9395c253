import { max, min, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database';
import { messages } from '../database/schema/chat';
import { memoryChunks } from '../database/schema/memory';
import { SOURCE_MESSAGE_JOIN } from './chunkQueries';

/**
 * Returns a condition on `memory_search` that selects the chunks that match `matchQuery`, among
 * those in `scope`. `scope` is a condition on `memoryChunks` and the source row of `messages`.
 */
export async function createMatchCondition(
  database: Queryable,
  matchQuery: string,
  scope?: SQL
): Promise<SQL> {
  const isMatch = sql`memory_search match ${matchQuery}`;
  if (!scope) return isMatch;

  const scopedIds = database
    .select({ id: memoryChunks.id })
    .from(memoryChunks)
    .leftJoin(messages, SOURCE_MESSAGE_JOIN)
    .where(scope);
  const scoped = scopedIds.as('scoped');
  const [{ firstId, lastId }] = await database
    .select({ firstId: min(scoped.id), lastId: max(scoped.id) })
    .from(scoped);
  // The index holds every chat. FTS5 skips to the range of ids, and the list drops the other
  // matches within it before any join. The plus keeps SQLite from searching once for each id.
  return sql`${isMatch} and memory_search.rowid between ${firstId ?? 0} and ${lastId ?? 0}
    and +memory_search.rowid in ${scopedIds}`;
}

/** Reads no more than `matchCount` matches. */
export async function hasAtLeastMatches(
  database: Queryable,
  matchQuery: string,
  matchCount: number
): Promise<boolean> {
  const rows = await database.values(
    sql`select 1 from memory_search where memory_search match ${matchQuery}
      limit 1 offset ${matchCount - 1}`
  );
  return rows.length > 0;
}
