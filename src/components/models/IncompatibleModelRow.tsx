import type { ReactElement } from 'react';
import { getErrorCodeText } from '../../common';
import { IconButton, ListRow } from '../../design';
import { MODEL_ERROR_TEXTS, type Model } from '../../models';
import { useActionRunner, useRuntime } from '../../state';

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
