import { desc, eq } from 'drizzle-orm';
import { z } from 'zod';
import { AppError, type ErrorTexts } from '../common';
import type { Queryable } from '../database';
import { scamChecks } from '../database/schema/scam';
import { findTaskModel, type LanguageModels } from '../models';
import { detectLanguage } from '../translation';
import type { Assessment } from './assessMessage';
import { addModelJudgment } from './judgeMessage';
import { SIGNALS, type Finding, type SignalName } from './signals';

const MAX_MESSAGE_LENGTH = 10_000;
const SUSPICIOUS_SCORE = 30;
const SCAM_SCORE = 70;

export const SCAM_ERROR_TEXTS: ErrorTexts<'message_too_long'> = {
  message_too_long: 'This is longer than 10,000 characters. Check one message at a time.',
};

export type ScamCheck = typeof scamChecks.$inferSelect;

const findingSchema = z.object({
  signal: z.custom<SignalName>(name => typeof name === 'string' && name in SIGNALS),
  startIndex: z.number(),
  endIndex: z.number(),
  officialDomain: z.string().optional(),
});

export function getVerdict(score: number): ScamCheck['verdict'] {
  if (score >= SCAM_SCORE) return 'scam';
  return score >= SUSPICIOUS_SCORE ? 'suspicious' : 'safe';
}

export function listFindings({ reasons }: ScamCheck): Finding[] {
  return z.array(findingSchema).catch([]).parse(reasons);
}

async function assessText(text: string): Promise<Assessment> {
  // The public suffix list is large, so it loads on first use.
  return (await import('./assessMessage')).assessMessage(text);
}

function describeAssessment({
  score,
  findings,
}: Assessment): Pick<ScamCheck, 'score' | 'verdict' | 'reasons'> {
  return { score, verdict: getVerdict(score), reasons: findings };
}

/** Stores the result of the signals alone, which takes no model and no noticeable time. */
export async function checkMessage(database: Queryable, text: string): Promise<ScamCheck> {
  if (text.length > MAX_MESSAGE_LENGTH) {
    throw new AppError(
      'message_too_long',
      `text.length is ${text.length}, expected at most ${MAX_MESSAGE_LENGTH}`
    );
  }
  // Invisible and full-width characters and extra spaces are common ways to slip words past a filter.
  const inputText = text
    .normalize('NFKC')
    .replace(/[\0\u00AD\u200B\u2060\uFEFF]/g, '')
    .replace(/[ \t]+/g, ' ')
    .trim();
  const isWordingChecked = (await detectLanguage(inputText)) === 'en';
  return database
    .insert(scamChecks)
    .values({ inputText, isWordingChecked, ...describeAssessment(await assessText(inputText)) })
    .returning()
    .get();
}

/** Updates `check` with the judgment of the chat model, if one is ready. */
export async function addSecondOpinion(
  { database, languageModels }: { database: Queryable; languageModels: LanguageModels },
  { id, inputText }: ScamCheck,
  signal: AbortSignal
): Promise<void> {
  const model = await findTaskModel(database, 'chat');
  if (!model) return;
  const assessment = await assessText(inputText);
  const judged = await languageModels.runWithModel(model, { signal }, (session, sessionSignal) =>
    addModelJudgment(session, inputText, assessment, sessionSignal)
  );
  if (judged)
    await database
      .update(scamChecks)
      .set({ ...describeAssessment(judged), isWordingChecked: true })
      .where(eq(scamChecks.id, id));
}

export function listScamChecks(database: Queryable, limit: number): Promise<ScamCheck[]> {
  return database.select().from(scamChecks).orderBy(desc(scamChecks.createdAt)).limit(limit);
}

export async function findScamCheck(
  database: Queryable,
  checkId: string
): Promise<ScamCheck | null> {
  return (await database.select().from(scamChecks).where(eq(scamChecks.id, checkId)).get()) ?? null;
}

export async function deleteScamCheck(database: Queryable, checkId: string): Promise<void> {
  await database.delete(scamChecks).where(eq(scamChecks.id, checkId));
}
