import type { ReactElement } from 'react';
import { getErrorCodeText } from '../../common';
import { Badge, IconButton, ListRow, Text, useDialogs, type MenuAction } from '../../design';
import {
  exceedsDeviceMemory,
  MODEL_ERROR_TEXTS,
  MODEL_TASKS,
  setTaskDefault,
  type Model,
} from '../../models';
import { useActionRunner, useRuntime, useTaskModel } from '../../state';
import { describeModel, MODEL_KIND_ICONS } from './describeModel';

export function ModelRow({ model }: { model: Model }): ReactElement {
  const { database, modelLibrary, totalMemoryBytes } = useRuntime();
  const { confirmAction, showMenu } = useDialogs();
  const runAction = useActionRunner();
  const isDefault = useTaskModel('chat')?.id === model.id;

  if (model.status === 'incompatible') {
    const removeButton = (
      <IconButton
        icon="trash-can-outline"
        label={`Remove ${model.name}`}
        onPress={() => runAction(() => modelLibrary.deleteModel(model.id))}
      />
    );
    return (
      <ListRow
        icon="alert-circle-outline"
        tone="danger"
        title={model.name}
        subtitle={getErrorCodeText(model.errorCode, MODEL_ERROR_TEXTS)}
        subtitleColor="danger"
        control={removeButton}
      />
    );
  }

  async function deleteAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${model.name}?`,
      message: 'The model is removed from this phone. Your chats stay.',
      confirmLabel: 'Delete model',
      isDestructive: true,
    });
    if (isConfirmed) await modelLibrary.deleteModel(model.id);
  }

  const actions: MenuAction[] = [
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => runAction(deleteAfterConfirmation),
    },
  ];
  if (!isDefault && MODEL_TASKS.chat.kinds.includes(model.kind)) {
    actions.unshift({
      label: 'Set as default',
      icon: 'star-outline',
      onPress: () => runAction(() => setTaskDefault(database, 'chat', model.id)),
    });
  }

  return (
    <ListRow
      icon={MODEL_KIND_ICONS[model.kind]}
      title={model.name}
      subtitle={describeModel(model)}
      accessory={isDefault && <Badge label="Default" />}
      control={
        <IconButton
          icon="dots-horizontal"
          label={`Options for ${model.name}`}
          onPress={() => showMenu({ title: model.name, actions })}
        />
      }
    >
      {exceedsDeviceMemory(model.sizeBytes, totalMemoryBytes) && (
        <Text variant="small" color="warning">
          May not run on this device
        </Text>
      )}
    </ListRow>
  );
}
