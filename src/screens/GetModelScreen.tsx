import { useState, type ReactElement } from 'react';
import { LibraryTabs, type LibraryTab } from '../components/models/LibraryTabs';
import { useModelImport } from '../components/models/useModelImport';
import { Button, IconButton, Screen, StackHeader } from '../design';
import { MODEL_TASKS } from '../models';
import type { RootScreenProps } from '../navigation/routes';
import { useTaskModel } from '../state';

/** The Model Library as a feature opens it: for one task, with a way back. */
export function GetModelScreen({ navigation, route }: RootScreenProps<'GetModel'>): ReactElement {
  const { task } = route.params;
  const model = useTaskModel(task);
  const [tab, setTab] = useState<LibraryTab>('suggested');
  const importModel = useModelImport(() => setTab('installed'));
  const header = (
    <StackHeader title={`Models for ${MODEL_TASKS[task].label}`}>
      <IconButton
        icon="tray-arrow-down"
        variant="secondary"
        label="Import a model file"
        onPress={importModel}
      />
    </StackHeader>
  );
  return (
    <Screen
      header={header}
      footer={model && <Button label="Continue" onPress={navigation.goBack} />}
    >
      <LibraryTabs tab={tab} task={task} onChangeTab={setTab} onImport={importModel} />
    </Screen>
  );
}
