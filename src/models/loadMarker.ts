// Running out of memory while loading kills the process, so the attempt is recorded first.

import { and, eq } from 'drizzle-orm';
import type { Database, Queryable } from '../database';
import { models } from '../database/schema/models';
import { ModelError } from './modelErrors';
import { findTaskModel } from './modelQueries';
import type { ModelTask } from './modelTasks';

export async function loadWithCrashMarker<Session extends { release(): Promise<unknown> }>(
  database: Database,
  modelId: string,
  loadSession: () => Promise<Session>
): Promise<Session> {
  const isThisModel = eq(models.id, modelId);
  const row = await database
    .select({ loadState: models.loadState })
    .from(models)
    .where(isThisModel)
    .get();
  if (row?.loadState === 'crashed') {
    throw new ModelError('model_crashed', `Model ${modelId} has loadState "crashed"`);
  }
  await database.update(models).set({ loadState: 'loading' }).where(isThisModel);
  const [outcome] = await Promise.allSettled([loadSession()]);
  try {
    await database.writeFinalStatus(transaction =>
      transaction.update(models).set({ loadState: 'idle' }).where(isThisModel)
    );
  } catch (error) {
    if (outcome.status === 'fulfilled') await outcome.value.release();
    throw error;
  }
  if (outcome.status === 'rejected') throw outcome.reason;
  return outcome.value;
}

export async function markCrashedModels(database: Queryable): Promise<void> {
  await database
    .update(models)
    .set({ loadState: 'crashed' })
    .where(eq(models.loadState, 'loading'));
}

/** Call only after the user has agreed to load the model again. */
export async function clearCrashMarker(database: Queryable, modelId: string): Promise<void> {
  await database
    .update(models)
    .set({ loadState: 'idle' })
    .where(and(eq(models.id, modelId), eq(models.loadState, 'crashed')));
}

/** Call when the user repeats work that ended with `errorCode`. Retrying a crash is their agreement. */
export async function allowLoadOnRetry(
  database: Queryable,
  task: ModelTask,
  errorCode: string | null | undefined
): Promise<void> {
  if (errorCode !== 'model_crashed') return;
  const model = await findTaskModel(database, task);
  if (model) await clearCrashMarker(database, model.id);
}
