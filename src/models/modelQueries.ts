import { and, asc, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../database';
import { modelFiles, models, taskDefaults } from '../database/schema/models';
import type { FileSystem } from '../native';
import { ModelError } from './modelErrors';
import { MODEL_TASKS, type ModelTask } from './modelTasks';

export type Model = typeof models.$inferSelect;
export type ModelKind = Model['kind'];

export function listModels(database: Queryable): Promise<Model[]> {
  return database.select().from(models).orderBy(asc(models.addedAt));
}

export async function findModel(database: Queryable, modelId: string): Promise<Model | null> {
  return (await database.select().from(models).where(eq(models.id, modelId)).get()) ?? null;
}

export async function updateModel(
  database: Queryable,
  modelId: string,
  changes: Partial<Model>
): Promise<void> {
  await database.update(models).set(changes).where(eq(models.id, modelId));
}

/** Lists the ready models that can do `task`, most suitable kind first. */
export async function listTaskModels(database: Queryable, task: ModelTask): Promise<Model[]> {
  const { kinds } = MODEL_TASKS[task];
  const readyModels = await database
    .select()
    .from(models)
    .where(and(eq(models.status, 'ready'), inArray(models.kind, kinds)))
    .orderBy(asc(models.addedAt));
  return kinds.flatMap(kind => readyModels.filter(model => model.kind === kind));
}

/** Returns `preferredModelId` if it is ready, else the task's default, else any model that fits. */
export async function findTaskModel(
  database: Queryable,
  task: ModelTask,
  preferredModelId: string | null = null
): Promise<Model | null> {
  const candidates = await listTaskModels(database, task);
  const taskDefault = await database
    .select()
    .from(taskDefaults)
    .where(eq(taskDefaults.task, task))
    .get();
  return (
    candidates.find(model => model.id === preferredModelId) ??
    candidates.find(model => model.id === taskDefault?.modelId) ??
    candidates[0] ??
    null
  );
}

export async function requireTaskModel(
  database: Queryable,
  task: ModelTask,
  preferredModelId: string | null = null
): Promise<Model> {
  const model = await findTaskModel(database, task, preferredModelId);
  if (!model) throw new ModelError('model_missing', `No model is ready for task "${task}"`);
  return model;
}

export async function setTaskDefault(
  database: Queryable,
  task: ModelTask,
  modelId: string
): Promise<void> {
  await database
    .insert(taskDefaults)
    .values({ task, modelId })
    .onConflictDoUpdate({ target: taskDefaults.task, set: { modelId } });
}

export async function insertModelFiles(
  database: Queryable,
  modelId: string,
  filesByRole: Record<string, { localPath: string; sizeBytes: number }>
): Promise<void> {
  await database.insert(modelFiles).values(
    Object.entries(filesByRole).map(([role, { localPath, sizeBytes }]) => ({
      modelId,
      role,
      localPath,
      sizeBytes,
    }))
  );
}

/** Returns the local path of each of a model's files by role, and throws if one is not on disk. */
export async function getModelFilePaths(
  database: Queryable,
  fileSystem: FileSystem,
  modelId: string
): Promise<Record<string, string>> {
  const files = await database.select().from(modelFiles).where(eq(modelFiles.modelId, modelId));
  if (files.length === 0) throw new ModelError('model_missing', `Model ${modelId} has no files`);
  for (const { localPath } of files) {
    if ((await fileSystem.getFileSize(localPath)) === null) {
      throw new ModelError('model_file_missing', `No file at ${localPath}`);
    }
  }
  return Object.fromEntries(files.map(file => [file.role, file.localPath]));
}

/** Returns the first of `tasks` that has no ready model. */
export async function findMissingTask(
  database: Queryable,
  tasks: ModelTask[]
): Promise<ModelTask | null> {
  for (const task of tasks) {
    if ((await listTaskModels(database, task)).length === 0) return task;
  }
  return null;
}
