import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorCodeText } from '../../common';
import { Badge, Icon, IconButton, ListRow, spacing, useIsNarrow } from '../../design';
import {
  exceedsDeviceMemory,
  MODEL_ERROR_TEXTS,
  MODEL_TASK_NAMES,
  MODEL_TASKS,
  type Model,
  type ModelTask,
} from '../../models';
import { useActionRunner, useRuntime } from '../../state';
import { describeModel, MODEL_KIND_ICONS } from './describeModel';
import { FitWarning } from './FitWarning';
import { ModelDetailSheet } from './ModelDetailSheet';
import { useDefaultTasks } from './useDefaultTasks';

export function IncompatibleModelRow({ model }: { model: Model }): ReactElement {
  const { modelLibrary } = useRuntime();
  const runAction = useActionRunner();
  return (
    <ListRow
      icon="alert-circle-outline"
      tone="danger"
      title={model.name}
      subtitle={getErrorCodeText(model.errorCode, MODEL_ERROR_TEXTS)}
      subtitleColor="danger"
      control={
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${model.name}`}
          onPress={() => runAction(() => modelLibrary.deleteModel(model.id))}
        />
      }
    />
  );
}

/** The badge refers to `task`, or else to the first task that the model's kind suits best. */
export function ModelRow({ model, task }: { model: Model; task?: ModelTask }): ReactElement {
  const { totalMemoryBytes } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  const badgeTask =
    task ?? MODEL_TASK_NAMES.find(name => MODEL_TASKS[name].kinds[0] === model.kind);
  const isDefault = useDefaultTasks(model.id).some(name => name === badgeTask);
  const isBadgeInline = !useIsNarrow();
  const badge = isDefault && <Badge label="Default" />;
  const accessory = (
    <>
      {isBadgeInline && badge}
      <Icon name="dots-horizontal" color="textMuted" />
    </>
  );
  return (
    <>
      <ListRow
        icon={MODEL_KIND_ICONS[model.kind]}
        title={model.name}
        subtitle={describeModel(model)}
        accessory={accessory}
        onPress={() => setIsOpen(true)}
      >
        {exceedsDeviceMemory(model.sizeBytes, totalMemoryBytes) && <FitWarning />}
        {model.loadState === 'crashed' && (
          <View style={styles.badge}>
            <Badge label="Switched off" tone="warning" />
          </View>
        )}
        {!isBadgeInline && badge && <View style={styles.badge}>{badge}</View>}
      </ListRow>
      {isOpen && <ModelDetailSheet model={model} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start', marginTop: spacing.xs } });
