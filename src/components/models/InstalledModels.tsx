import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { models } from '../../database/schema/models';
import { Button, EmptyState, ListGroup, LoadingState, ScrollContent, Section } from '../../design';
import { listModels, sumSizeBytes } from '../../models';
import { useLiveQuery, useRuntime } from '../../state';
import { ImportRow } from './ImportRow';
import { ModelRow } from './ModelRow';
import { StorageCard } from './StorageCard';

export function InstalledModels({ onImport }: { onImport(): void }): ReactElement {
  const activeImports = useStore(useRuntime().modelLibrary.activeImports);
  const { data: allModels } = useLiveQuery(['models'], [models], listModels);
  if (!allModels) return <LoadingState />;
  if (allModels.length === 0 && activeImports.length === 0) {
    return (
      <EmptyState
        icon="cube-outline"
        title="No models yet"
        message="A model is the file that answers you. Import one in GGUF format and it works offline from then on."
      >
        <Button label="Import file" icon="tray-arrow-down" onPress={onImport} />
      </EmptyState>
    );
  }

  const readyModels = allModels.filter(model => model.status === 'ready');
  const groups = [
    {
      title: 'Importing',
      rows: activeImports.map((entry, index) => <ImportRow key={index} {...entry} />),
    },
    { title: 'Ready', rows: readyModels.map(model => <ModelRow key={model.id} model={model} />) },
    {
      title: 'Can’t be used',
      rows: allModels
        .filter(model => model.status === 'incompatible')
        .map(model => <ModelRow key={model.id} model={model} />),
    },
  ];
  return (
    <ScrollContent>
      <StorageCard modelBytes={sumSizeBytes(readyModels)} />
      {groups
        .filter(({ rows }) => rows.length > 0)
        .map(({ title, rows }) => (
          <Section key={title} title={title}>
            <ListGroup>{rows}</ListGroup>
          </Section>
        ))}
    </ScrollContent>
  );
}
