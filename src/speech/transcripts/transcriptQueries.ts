import { and, asc, desc, eq, getTableColumns, ne, or, sql } from 'drizzle-orm';
import { foldText } from '../../common';
import type { Queryable } from '../../database';
import { transcripts, transcriptSegments } from '../../database/schema/speech';
import type { Recognition } from '../../inference';

export type Transcript = typeof transcripts.$inferSelect;
export type TranscriptSegment = typeof transcriptSegments.$inferSelect;
type NewTranscript = Omit<typeof transcripts.$inferInsert, 'searchText'>;

export interface TranscriptSummary extends Transcript {
  /** The first segment that matches the search. */
  excerpt: string | null;
}

export async function insertTranscript(
  database: Queryable,
  transcript: NewTranscript
): Promise<void> {
  await database
    .insert(transcripts)
    .values({ ...transcript, searchText: foldText(transcript.title) });
}

export async function updateTranscript(
  database: Queryable,
  id: string,
  changes: Partial<Transcript>
): Promise<void> {
  await database.update(transcripts).set(changes).where(eq(transcripts.id, id));
}

export async function deleteTranscriptRow(database: Queryable, id: string): Promise<void> {
  await database.delete(transcripts).where(eq(transcripts.id, id));
}

export function renameTranscript(database: Queryable, id: string, title: string): Promise<void> {
  return updateTranscript(database, id, { title, searchText: foldText(title) });
}

export async function findTranscript(database: Queryable, id: string): Promise<Transcript | null> {
  return (await database.select().from(transcripts).where(eq(transcripts.id, id)).get()) ?? null;
}

/** Lists the newest `limit` matches. An empty `query` matches all. */
export function searchTranscripts(
  database: Queryable,
  query: string,
  limit: number = Number.MAX_SAFE_INTEGER
): Promise<TranscriptSummary[]> {
  const foldedQuery = foldText(query.trim());
  const firstMatch = database
    .select({ text: transcriptSegments.text })
    .from(transcriptSegments)
    .where(
      and(
        eq(transcriptSegments.transcriptId, transcripts.id),
        sql`instr(${transcriptSegments.searchText}, ${foldedQuery})`
      )
    )
    .orderBy(asc(transcriptSegments.startSec))
    .limit(1);
  return database
    .select({ ...getTableColumns(transcripts), excerpt: sql<string | null>`${firstMatch}` })
    .from(transcripts)
    .where(
      and(
        ne(transcripts.status, 'recording'),
        or(sql`instr(${transcripts.searchText}, ${foldedQuery})`, sql`exists ${firstMatch}`)
      )
    )
    .orderBy(desc(transcripts.createdAt))
    .limit(limit);
}

export function listSegments(
  database: Queryable,
  transcriptId: string
): Promise<TranscriptSegment[]> {
  return database
    .select()
    .from(transcriptSegments)
    .where(eq(transcriptSegments.transcriptId, transcriptId))
    .orderBy(asc(transcriptSegments.startSec), asc(transcriptSegments.id));
}

/** Stores the segments with the position, so that continuing neither repeats nor skips any. */
export function appendSegments(
  database: Queryable,
  transcriptId: string,
  { language, segments }: Recognition,
  transcribedSec: number
): Promise<void> {
  return database.transaction(async transaction => {
    await transaction
      .insert(transcriptSegments)
      .values(
        segments.map(segment => ({ ...segment, transcriptId, searchText: foldText(segment.text) }))
      );
    await updateTranscript(transaction, transcriptId, { language, transcribedSec });
  });
}

export function clearSegments(
  database: Queryable,
  transcriptId: string,
  chosenLanguage: string | null
): Promise<void> {
  return database.transaction(async transaction => {
    await transaction
      .delete(transcriptSegments)
      .where(eq(transcriptSegments.transcriptId, transcriptId));
    await updateTranscript(transaction, transcriptId, {
      chosenLanguage,
      language: null,
      transcribedSec: 0,
      status: 'canceled',
    });
  });
}
