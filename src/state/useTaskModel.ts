import { models, taskDefaults } from '../database/schema/models';
import { findTaskModel, type Model, type ModelTask } from '../models';
import { useLiveQuery } from './useLiveQuery';

/** Returns undefined while loading, and null when no model is ready for `task`. */
export function useTaskModel(
  task: ModelTask,
  preferredModelId: string | null = null
): Model | null | undefined {
  return useLiveQuery(['taskModel', task, preferredModelId], [models, taskDefaults], database =>
    findTaskModel(database, task, preferredModelId)
  ).data;
}
