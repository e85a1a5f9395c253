import { and, eq, lt } from 'drizzle-orm';
import type { Queryable } from '../database';
import { messages } from '../database/schema/chat';
import { memoryChunks } from '../database/schema/memory';
import { listChunks, type Chunk } from './chunkQueries';
import {
  findKeywordChunks,
  findSimilarChunks,
  mergeRankings,
  type ChunkQuery,
  type ScoredChunk,
} from './searchChunks';

const SIMILAR_CHUNK_COUNT = 4;
/** Two exchanges of two messages. */
const KEYWORD_CHUNK_COUNT = 4;
const KEYWORD_CANDIDATE_COUNT = 40;
const PARTNER_SCORE_WEIGHT = 0.5;
const FINAL_QUESTION_PATTERN = /[?？؟]\s*$/;

export interface RecallRequest extends Omit<ChunkQuery, 'scope'> {
  conversationId: string;
  /** The sequence of the oldest message that is still in the prompt. */
  endSequence: number;
}

interface Exchange {
  match: ScoredChunk;
  partnerSequence: number;
  /** Set when the partner message has keywords too. */
  partner: ScoredChunk | undefined;
  score: number;
}

/** Pairs a match with the message that answers it, or else with the one that it answers. */
function createExchange(match: ScoredChunk, matches: ScoredChunk[]): Exchange {
  const isAnsweredNext = match.role === 'user' || FINAL_QUESTION_PATTERN.test(match.text);
  const partnerSequence = (match.sequence ?? 0) + (isAnsweredNext ? 1 : -1);
  const partner = matches.find(chunk => chunk.sequence === partnerSequence);
  const partnerScore = Math.min(match.score, partner?.score ?? 0);
  return {
    match,
    partnerSequence,
    partner,
    score: match.score + PARTNER_SCORE_WEIGHT * partnerScore,
  };
}

/** Names and numbers embed badly, so keywords add what `similarChunks` lacks. */
async function findMissedExchanges(
  database: Queryable,
  query: ChunkQuery,
  similarChunks: Chunk[]
): Promise<Chunk[]> {
  const matches = await findKeywordChunks(database, query, KEYWORD_CANDIDATE_COUNT);
  const exchanges = matches
    .map(match => createExchange(match, matches))
    .sort((left, right) => right.score - left.score);

  const missedChunks: Chunk[] = [];
  for (const { match, partner, partnerSequence } of exchanges) {
    if (missedChunks.length >= KEYWORD_CHUNK_COUNT) break;
    const partnerChunks = partner
      ? [partner]
      : await listChunks(database, and(query.scope, eq(messages.sequence, partnerSequence)), 1);
    const knownIds = [...similarChunks, ...missedChunks].map(chunk => chunk.id);
    missedChunks.push(...[match, ...partnerChunks].filter(chunk => !knownIds.includes(chunk.id)));
  }
  return missedChunks.slice(0, KEYWORD_CHUNK_COUNT);
}

/** Returns at most eight chunks of the messages that have left the prompt, best first. */
export async function recallMessages(
  database: Queryable,
  { conversationId, endSequence, text, embedding }: RecallRequest
): Promise<Chunk[]> {
  const scope = and(
    eq(messages.conversationId, conversationId),
    lt(messages.sequence, endSequence),
    eq(memoryChunks.isForgotten, false)
  );
  const query = { text, embedding, scope };
  const similarChunks = await findSimilarChunks(database, query, SIMILAR_CHUNK_COUNT);
  return mergeRankings(await findMissedExchanges(database, query, similarChunks), similarChunks);
}
