import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getWorkspacePath, readWorkspaceText, TOOL_ERROR_TEXTS, truncateText } from '../../agent';
import { getErrorText } from '../../common';
import { Button, ButtonRow, Card, Notice, Sheet, Spinner, Text, useDialogs } from '../../design';
import { useActionRunner, useRuntime } from '../../state';

const MAX_PREVIEW_LENGTH = 8000;

export function WorkspaceFileSheet({
  name,
  onClose,
}: {
  name: string;
  onClose(): void;
}): ReactElement {
  const { services, workspace } = useRuntime();
  const { confirmAction } = useDialogs();
  const runAction = useActionRunner(TOOL_ERROR_TEXTS);
  const {
    data: text,
    error,
    isPending,
  } = useQuery({
    queryKey: ['workspaceFile', name],
    queryFn: ({ signal }) => readWorkspaceText(services.fileSystem, name, signal),
    gcTime: 0,
    retry: false,
  });

  async function deleteFile(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this file?',
      message: `“${name}” is removed from the workspace. This can’t be undone.`,
      confirmLabel: 'Delete file',
      isDestructive: true,
    });
    if (isConfirmed) await workspace.deleteFile(name);
  }

  return (
    <Sheet title={name} onClose={onClose}>
      {closeSheet => (
        <>
          <ButtonRow>
            <Button
              label="Share"
              icon="export-variant"

              onPress={() =>
                closeSheet(() =>
                  runAction(() => services.sharing.shareFile(getWorkspacePath(name), name))
                )
              }
            />
            <Button
              label="Delete"
              icon="trash-can-outline"
              variant="secondary"

              onPress={() => closeSheet(() => runAction(deleteFile))}
            />
          </ButtonRow>
          {isPending && <Spinner label="Reading the file" />}
          {error && <Notice tone="textSecondary" text={getErrorText(error, TOOL_ERROR_TEXTS)} />}
          {text !== undefined && (
            <Card>
              <Text selectable variant="code">
                {truncateText(text, MAX_PREVIEW_LENGTH)}
              </Text>
            </Card>
          )}
        </>
      )}
    </Sheet>
  );
}
