import type { ReactElement } from 'react';
import { IconButton, useDialogs, type MenuAction } from '../../design';
import { createFileName } from '../../native';
import { useActionRunner, useRuntime } from '../../state';
import {
  bundleProject,
  findVersion,
  updateProject,
  VIBECODE_ERROR_TEXTS,
  type VibeProject,
} from '../../vibecode';

export function ProjectMenuButton({
  project,
  onDeleted,
}: {
  project: VibeProject;
  onDeleted?(): void;
}): ReactElement {
  const { database, services, vibecode } = useRuntime();
  const { confirmAction, promptForText, showMenu, showToast } = useDialogs();
  const runAction = useActionRunner(VIBECODE_ERROR_TEXTS);
  const { id, name } = project;

  async function exportProject(): Promise<void> {
    const version = await findVersion(database, id);
    if (version)
      await services.sharing.shareTextFile(
        bundleProject(version.files),
        createFileName(name, 'html')
      );
    else showToast('This app has no code yet.', 'danger');
  }

  async function renameProject(): Promise<void> {
    const newName = await promptForText({ title: 'Rename app', label: 'Name', initialText: name });
    if (newName) await updateProject(database, id, { name: newName });
  }

  async function duplicateProject(): Promise<void> {
    await vibecode.duplicateProject(project);
    showToast('Duplicated');
  }

  async function deleteProject(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this app?',
      message: `“${name}” and all its versions are removed. This can’t be undone.`,
      confirmLabel: 'Delete app',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await vibecode.deleteProject(id);
    onDeleted?.();
  }

  const actions: MenuAction[] = [
    { label: 'Export as HTML', icon: 'export-variant', onPress: () => runAction(exportProject) },
    { label: 'Rename', icon: 'pencil-outline', onPress: () => runAction(renameProject) },
    { label: 'Duplicate', icon: 'content-duplicate', onPress: () => runAction(duplicateProject) },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => runAction(deleteProject),
    },
  ];
  return (
    <IconButton
      icon="dots-horizontal"
      label={`Options for ${name}`}
      onPress={() => showMenu({ title: name, actions })}
    />
  );
}
