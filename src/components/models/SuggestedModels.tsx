import type { ReactElement } from 'react';
import { Button, ListGroup, MessageCard, ScrollContent, Section } from '../../design';
import { listTaskFormats, MODEL_TASK_NAMES, MODEL_TASKS, type ModelTask } from '../../models';
import { useRuntime } from '../../state';
import { OfflineNotice } from '../app/OfflineNotice';
import { CatalogRow } from './CatalogRow';
import { getTaskIcon } from './describeModel';
import { useSuggestions } from './useSuggestions';

interface SuggestedModelsProps {
  /** Without it, every task is shown. */
  task?: ModelTask;
  onImport(): void;
  onShowHub(): void;
}

export function SuggestedModels({ task, onImport, onShowHub }: SuggestedModelsProps): ReactElement {
  const { formats } = useRuntime().modelLibrary;
  const entries = useSuggestions(task ? [task] : MODEL_TASK_NAMES);

  if (task && entries.length === 0) {
    const hints = listTaskFormats(formats, task).map(format => format.filesHint);
    return (
      <ScrollContent>
        <MessageCard
          icon={getTaskIcon(task)}
          title="Bring your own model"
          message={['Import one from your files, or find one on the hub.', ...hints].join('\n\n')}
        >
          <Button label="Import files" icon="tray-arrow-down" onPress={onImport} />
          <Button label="Search the hub" icon="magnify" variant="secondary" onPress={onShowHub} />
        </MessageCard>
      </ScrollContent>
    );
  }

  const groups = MODEL_TASK_NAMES.map(name => ({
    name,
    taskEntries: entries.filter(entry => entry.task === name),
  }));
  return (
    <ScrollContent>
      <OfflineNotice />
      {groups
        .filter(({ taskEntries }) => taskEntries.length > 0)
        .map(({ name, taskEntries }) => (
          <Section key={name} title={task ? 'Picked for this phone' : MODEL_TASKS[name].label}>
            <ListGroup>
              {taskEntries.map((entry, index) => (
                <CatalogRow
                  key={entry.repoId}
                  entry={entry}
                  isBestFit={index === 0 && taskEntries.length > 1}
                />
              ))}
            </ListGroup>
          </Section>
        ))}
    </ScrollContent>
  );
}
