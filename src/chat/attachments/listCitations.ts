import { asc, eq } from 'drizzle-orm';
import type { Queryable } from '../../database';
import { attachments } from '../../database/schema/chat';
import { memoryChunks, replyChunks } from '../../database/schema/memory';

export interface Citation {
  attachmentId: string;
  documentName: string;
  pageNumber: number | null;
  passages: string[];
}

/** Lists the passages that were in the prompt of a reply, by page. */
export async function listCitations(database: Queryable, replyId: string): Promise<Citation[]> {
  const rows = await database
    .select({
      attachmentId: attachments.id,
      documentName: attachments.name,
      pageNumber: memoryChunks.pageNumber,
      text: memoryChunks.text,
    })
    .from(replyChunks)
    .innerJoin(memoryChunks, eq(memoryChunks.id, replyChunks.chunkId))
    .innerJoin(attachments, eq(attachments.id, memoryChunks.attachmentId))
    .where(eq(replyChunks.replyId, replyId))
    .orderBy(asc(memoryChunks.id));

  const citations: Citation[] = [];
  for (const { text, ...page } of rows) {
    const previous = citations.at(-1);
    if (previous?.attachmentId === page.attachmentId && previous.pageNumber === page.pageNumber)
      previous.passages.push(text);
    else citations.push({ ...page, passages: [text] });
  }
  return citations;
}
