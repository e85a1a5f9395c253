import type { ReactElement } from 'react';
import { InstalledModels } from '../components/models/InstalledModels';
import { useModelImport } from '../components/models/useModelImport';
import { IconButton, LargeHeader, Screen } from '../design';

export function ModelLibraryScreen(): ReactElement {
  const importModel = useModelImport();
  const header = (
    <LargeHeader title="Models">
      <IconButton
        icon="tray-arrow-down"
        variant="secondary"
        label="Import a model file"
        onPress={importModel}
      />
    </LargeHeader>
  );
  return (
    <Screen hasTabBar header={header}>
      <InstalledModels onImport={importModel} />
    </Screen>
  );
}
