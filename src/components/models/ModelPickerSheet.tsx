import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { models } from '../../database/schema/models';
import { Button, ListGroup, ListRow, Sheet } from '../../design';
import { listTaskModels, type ModelTask } from '../../models';
import { useLiveQuery } from '../../state';
import { describeModel, MODEL_KIND_ICONS } from './describeModel';

interface ModelPickerSheetProps {
  task: ModelTask;
  selectedModelId: string | undefined;
  onSelect(modelId: string): void;
  onClose(): void;
}

export function ModelPickerSheet({
  task,
  selectedModelId,
  onSelect,
  onClose,
}: ModelPickerSheetProps): ReactElement | null {
  const navigation = useNavigation();
  const { data: taskModels } = useLiveQuery(['taskModels', task], [models], database =>
    listTaskModels(database, task)
  );
  if (!taskModels) return null;
  return (
    <Sheet title="Choose a model" onClose={onClose}>
      {closeSheet => (
        <>
          {taskModels.length > 0 && (
            <ListGroup role="radiogroup" aria-label="Models">
              {taskModels.map(model => (
                <ListRow
                  key={model.id}
                  icon={MODEL_KIND_ICONS[model.kind]}
                  title={model.name}
                  subtitle={describeModel(model)}
                  isSelected={model.id === selectedModelId}
                  onPress={() => closeSheet(() => onSelect(model.id))}
                />
              ))}
            </ListGroup>
          )}
          <Button
            label="Get more models"
            variant="secondary"
            icon="plus"
            onPress={() => closeSheet(() => navigation.navigate('GetModel', { task }))}
          />
        </>
      )}
    </Sheet>
  );
}
