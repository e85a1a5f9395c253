import { useDialogs, type MenuAction } from '../../design';
import { renameTranscript, type Transcript } from '../../speech';
import { useActionRunner, useRuntime } from '../../state';

export function useTranscriptActions(
  { id, title }: Transcript,
  onDeleted?: () => void
): MenuAction[] {
  const { database, speech } = useRuntime();
  const { confirmAction, promptForText } = useDialogs();
  const runAction = useActionRunner();

  async function promptForTitle(): Promise<void> {
    const newTitle = await promptForText({
      title: 'Rename transcript',
      label: 'Name',
      initialText: title,
    });
    if (newTitle) await renameTranscript(database, id, newTitle);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this transcript?',
      message: `“${title}” and its audio are removed from Atoll. This can’t be undone.`,
      confirmLabel: 'Delete transcript',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await speech.transcripts.deleteTranscript(id);
    onDeleted?.();
  }

  return [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => runAction(promptForTitle) },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => runAction(confirmDeletion),
    },
  ];
}
