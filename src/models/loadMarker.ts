// Running out of memory while loading kills the process, so the attempt is recorded first.

import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../database';
import { models } from '../database/schema/models';
import { ModelError } from './modelErrors';

export async function loadWithCrashMarker<Session>(
  database: Queryable,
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
  try {
    return await loadSession();
  } finally {
    await database.update(models).set({ loadState: 'idle' }).where(isThisModel);
  }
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
