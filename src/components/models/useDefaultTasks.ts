import { models, taskDefaults } from '../../database/schema/models';
import { findTaskModel, MODEL_TASK_NAMES, type Model, type ModelTask } from '../../models';
import { useLiveQuery } from '../../state';

interface TaskModel {
  task: ModelTask;
  model: Model | null;
}

/** Every task, with the model that it uses now. */
export function useTaskModels(): TaskModel[] {
  const { data } = useLiveQuery(['allTaskModels'], [models, taskDefaults], database =>
    Promise.all(
      MODEL_TASK_NAMES.map(async task => ({ task, model: await findTaskModel(database, task) }))
    )
  );
  return data ?? [];
}

export function useDefaultTasks(modelId: string): ModelTask[] {
  return useTaskModels()
    .filter(({ model }) => model?.id === modelId)
    .map(({ task }) => task);
}
