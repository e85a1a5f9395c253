import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../database';
import { networkRequests } from '../database/schema/network';

const GROUPING_WINDOW_MS = 60_000;

export type NetworkActivityEntry = typeof networkRequests.$inferSelect;
export type NetworkPurpose = NetworkActivityEntry['purpose'];

/** A download is hundreds of range requests, so requests close in time are counted in one row. */
export function recordRequest(
  database: Queryable,
  host: string,
  purpose: NetworkPurpose
): Promise<void> {
  return database.transaction(async transaction => {
    const updatedRows = await transaction
      .update(networkRequests)
      .set({ requestCount: sql`${networkRequests.requestCount} + 1` })
      .where(
        and(
          eq(networkRequests.host, host),
          eq(networkRequests.purpose, purpose),
          gt(networkRequests.startedAt, new Date(Date.now() - GROUPING_WINDOW_MS))
        )
      )
      .returning();
    if (updatedRows.length === 0)
      await transaction.insert(networkRequests).values({ host, purpose });
  });
}

export function listNetworkActivity(database: Queryable): Promise<NetworkActivityEntry[]> {
  return database.select().from(networkRequests).orderBy(desc(networkRequests.id));
}

export async function countRequests(database: Queryable): Promise<number> {
  const [{ total }] = await database
    .select({ total: sql<number>`coalesce(sum(${networkRequests.requestCount}), 0)` })
    .from(networkRequests);
  return total;
}

export async function clearNetworkActivity(database: Queryable): Promise<void> {
  await database.delete(networkRequests);
}
