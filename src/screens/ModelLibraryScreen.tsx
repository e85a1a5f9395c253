import { useState, type ReactElement } from 'react';
import { LibraryTabs, type LibraryTab } from '../components/models/LibraryTabs';
import { useModelImport } from '../components/models/useModelImport';
import { IconButton, LargeHeader, Screen } from '../design';

export function ModelLibraryScreen(): ReactElement {
  const [tab, setTab] = useState<LibraryTab>('installed');
  const importModel = useModelImport(() => setTab('installed'));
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
      <LibraryTabs tab={tab} onChangeTab={setTab} onImport={importModel} />
    </Screen>
  );
}
