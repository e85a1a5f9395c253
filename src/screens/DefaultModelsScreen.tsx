import { useState, type ReactElement } from 'react';
import { getTaskIcon } from '../components/models/describeModel';
import { ModelPickerSheet } from '../components/models/ModelPickerSheet';
import { useTaskModels } from '../components/models/useDefaultTasks';
import { ListGroup, ListRow, LoadingState, Screen, ScrollContent, StackHeader } from '../design';
import { MODEL_TASKS, setTaskDefault, type ModelTask } from '../models';
import type { RootScreenProps } from '../navigation/routes';
import { useActionRunner, useRuntime } from '../state';

export function DefaultModelsScreen({
  navigation,
}: RootScreenProps<'DefaultModels'>): ReactElement {
  const { database } = useRuntime();
  const runAction = useActionRunner();
  const taskModels = useTaskModels();
  const [openTask, setOpenTask] = useState<ModelTask | null>(null);
  return (
    <Screen header={<StackHeader title="Default models" />}>
      <ScrollContent>
        {taskModels.length === 0 && <LoadingState />}
        <ListGroup>
          {taskModels.map(({ task, model }) => {
            const modelName = model?.name ?? (task === 'upscale' ? 'Built in' : null);
            return (
              <ListRow
                key={task}
                icon={getTaskIcon(task)}
                tone={modelName ? 'accent' : 'textSecondary'}
                title={MODEL_TASKS[task].label}
                subtitle={modelName ?? 'Get model'}
                subtitleColor={modelName ? 'textMuted' : 'accent'}
                onPress={() =>
                  model ? setOpenTask(task) : navigation.navigate('GetModel', { task })
                }
              />
            );
          })}
        </ListGroup>
      </ScrollContent>
      {openTask && (
        <ModelPickerSheet
          task={openTask}
          selectedModelId={taskModels.find(({ task }) => task === openTask)?.model?.id}
          onSelect={modelId => runAction(() => setTaskDefault(database, openTask, modelId))}
          onClose={() => setOpenTask(null)}
        />
      )}
    </Screen>
  );
}
