import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { TOOL_ERROR_TEXTS } from '../agent';
import { formatBytes } from '../common';
import { WorkspaceFileSheet } from '../components/agent/WorkspaceFileSheet';
import {
  Button,
  EmptyState,
  Hint,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  StackHeader,
} from '../design';
import { useActionRunner, useRuntime } from '../state';

export function WorkspaceScreen(): ReactElement {
  const { services, workspace } = useRuntime();
  const { files } = useStore(workspace.store);
  const runAction = useActionRunner(TOOL_ERROR_TEXTS);
  const [openFileName, setOpenFileName] = useState<string | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  async function addFiles(): Promise<void> {
    const pickedFiles = await services.filePicker.pickFiles({
      contentType: 'document',
      allowsMultiple: true,
    });
    setIsAdding(true);
    await Promise.all(pickedFiles.map(workspace.addFile)).finally(() => setIsAdding(false));
  }

  return (
    <Screen
      header={<StackHeader title="Workspace" />}
      footer={
        <Button
          label="Add files"
          icon="plus"
          isLoading={isAdding}
          onPress={() => runAction(addFiles)}
        />
      }
    >
      {files.length === 0 ? (
        <EmptyState
          icon="folder-outline"
          title="No files yet"
          message="Add notes or PDFs for the agent to read. Files that it writes appear here too."
        />
      ) : (
        <ScrollContent>
          <Hint>The agent can use only these files, and only when you approve.</Hint>
          <ListGroup>
            {files.map(({ name, sizeBytes }) => (
              <ListRow
                key={name}
                icon="file-document-outline"
                title={name}
                subtitle={formatBytes(sizeBytes)}
                onPress={() => setOpenFileName(name)}
              />
            ))}
          </ListGroup>
        </ScrollContent>
      )}
      {openFileName !== null && (
        <WorkspaceFileSheet name={openFileName} onClose={() => setOpenFileName(null)} />
      )}
    </Screen>
  );
}
