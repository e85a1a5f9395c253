import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, EmptyState, ListGroup, LoadingState, ScrollContent, Section } from '../../design';
import { isUnfinishedDownload, MODEL_TASKS, type ModelTask } from '../../models';
import { useRuntime } from '../../state';
import { DownloadRow } from './DownloadRow';
import { ImportRow } from './ImportRow';
import { IncompatibleModelRow } from './IncompatibleModelRow';
import { ModelRow } from './ModelRow';
import { StorageCard } from './StorageCard';
import { useAllModels } from './useAllModels';

interface InstalledModelsProps {
  task?: ModelTask;
  onImport(): void;
  onShowSuggested(): void;
}

export function InstalledModels({
  task,
  onImport,
  onShowSuggested,
}: InstalledModelsProps): ReactElement {
  const activeImports = useStore(useRuntime().modelLibrary.activeImports);
  const allModels = useAllModels();
  if (!allModels) return <LoadingState />;
  if (allModels.length === 0 && activeImports.length === 0) {
    return (
      <EmptyState
        icon="cube-outline"
        title="No models yet"
        message="A model is the file that answers you. Get one once, and it works offline from then on."
      >
        <Button label="See suggested models" onPress={onShowSuggested} />
        <Button label="Import file" variant="ghost" onPress={onImport} />
      </EmptyState>
    );
  }

  const readyModels = allModels.filter(model => model.status === 'ready');
  const taskModels = readyModels.filter(
    model => !task || MODEL_TASKS[task].kinds.includes(model.kind)
  );
  const groups = [
    {
      title: 'Importing',
      rows: activeImports.map((entry, index) => <ImportRow key={index} {...entry} />),
    },
    {
      title: 'Downloading',
      rows: allModels
        .filter(isUnfinishedDownload)
        .map(model => <DownloadRow key={model.id} model={model} />),
    },
    {
      title: 'Ready',
      rows: taskModels.map(model => <ModelRow key={model.id} model={model} task={task} />),
    },
    {
      title: 'For other tasks',
      rows: readyModels
        .filter(model => !taskModels.includes(model))
        .map(model => <ModelRow key={model.id} model={model} />),
    },
    {
      title: 'Can’t be used',
      rows: allModels
        .filter(model => model.status === 'incompatible')
        .map(model => <IncompatibleModelRow key={model.id} model={model} />),
    },
  ];
  const storedBytes = allModels.reduce(
    (total, model) => total + (model.status === 'ready' ? model.sizeBytes : model.downloadedBytes),
    0
  );
  return (
    <ScrollContent>
      <StorageCard modelBytes={storedBytes} />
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
