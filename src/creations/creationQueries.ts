import { and, asc, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../database';
import { creations } from '../database/schema/creations';
import type { CreationType } from './creationSettings';

export type Creation = typeof creations.$inferSelect;
export type CreationSummary = Pick<
  Creation,
  'id' | 'type' | 'prompt' | 'thumbnailPath' | 'durationSec' | 'createdAt'
>;

/** Orders rows that were created in the same millisecond. */
const INSERTION_ORDER = sql`rowid`;

export async function findCreation(
  database: Queryable,
  creationId: string
): Promise<Creation | null> {
  return (
    (await database.select().from(creations).where(eq(creations.id, creationId)).get()) ?? null
  );
}

/** Lists the newest first. A null `type` selects every type. */
export function listFinishedCreations(
  database: Queryable,
  type: CreationType | null,
  limit: number
): Promise<CreationSummary[]> {
  const { id, prompt, thumbnailPath, durationSec, createdAt } = creations;
  return database
    .select({ id, type: creations.type, prompt, thumbnailPath, durationSec, createdAt })
    .from(creations)
    .where(and(eq(creations.status, 'done'), type ? eq(creations.type, type) : undefined))
    .orderBy(desc(createdAt), desc(INSERTION_ORDER))
    .limit(limit);
}

/** Lists the creations that have no result yet, oldest first. */
export function listJobs(
  database: Queryable,
  statuses: Creation['status'][] = ['running', 'queued', 'canceled', 'failed']
): Promise<Creation[]> {
  return database
    .select()
    .from(creations)
    .where(inArray(creations.status, statuses))
    .orderBy(asc(creations.createdAt), asc(INSERTION_ORDER));
}

/** Applies `changes` only if the status is one of `expectedStatuses`, and returns whether it was. */
export async function updateJob(
  database: Queryable,
  creationId: string,
  expectedStatuses: Creation['status'][],
  changes: Partial<Creation>
): Promise<boolean> {
  const updatedRows = await database
    .update(creations)
    .set(changes)
    .where(and(eq(creations.id, creationId), inArray(creations.status, expectedStatuses)))
    .returning({ id: creations.id });
  return updatedRows.length > 0;
}
