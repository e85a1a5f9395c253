import { useState, type ReactElement } from 'react';
import { Icon, ListRow, type BadgeProps } from '../../design';
import {
  exceedsDeviceMemory,
  MODEL_TASK_NAMES,
  MODEL_TASKS,
  type Model,
  type ModelTask,
} from '../../models';
import { useRuntime } from '../../state';
import { describeModel, MODEL_KIND_ICONS } from './describeModel';
import { FitWarning } from './FitWarning';
import { ModelDetailSheet } from './ModelDetailSheet';
import { useDefaultTasks } from './useDefaultTasks';

function getBadge(model: Model, isDefault: boolean): BadgeProps | undefined {
  if (model.loadState === 'crashed') return { label: 'Switched off', tone: 'warning' };
  return isDefault ? { label: 'Default' } : undefined;
}

/** The badge refers to `task`, or else to the first task that the model's kind suits best. */
export function ModelRow({ model, task }: { model: Model; task?: ModelTask }): ReactElement {
  const { totalMemoryBytes } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  const badgeTask =
    task ?? MODEL_TASK_NAMES.find(name => MODEL_TASKS[name].kinds[0] === model.kind);
  const isDefault = useDefaultTasks(model.id).some(name => name === badgeTask);

  return (
    <>
      <ListRow
        icon={MODEL_KIND_ICONS[model.kind]}
        title={model.name}
        subtitle={describeModel(model)}
        badge={getBadge(model, isDefault)}
        accessory={<Icon name="dots-horizontal" color="textMuted" />}
        onPress={() => setIsOpen(true)}
      >
        {exceedsDeviceMemory(model.sizeBytes, totalMemoryBytes) && <FitWarning />}
      </ListRow>
      {isOpen && <ModelDetailSheet model={model} onClose={() => setIsOpen(false)} />}
    </>
  );
}
