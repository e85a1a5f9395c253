import { formatConversation, updateConversation, type Conversation } from '../../chat';
import { useDialogs, type MenuAction } from '../../design';
import { createFileName } from '../../native';
import { useActionRunner, useRuntime } from '../../state';

export function useConversationActions(
  conversation: Conversation,
  onDeleted?: () => void
): MenuAction[] {
  const { id, title } = conversation;
  const { chat, database, services } = useRuntime();
  const { confirmAction, promptForText } = useDialogs();
  const runAction = useActionRunner();

  async function renameConversation(): Promise<void> {
    const newTitle = await promptForText({
      title: 'Rename chat',
      label: 'Name',
      initialText: title,
    });
    if (newTitle) await updateConversation(database, id, { title: newTitle });
  }

  async function exportConversation(): Promise<void> {
    const markdown = await formatConversation(database, conversation);
    await services.sharing.shareTextFile(markdown, createFileName(title, 'md'));
  }

  async function deleteConversation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this chat?',
      message: `“${title}” is removed from this phone. This can’t be undone.`,
      confirmLabel: 'Delete chat',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await chat.deleteConversation(id);
    onDeleted?.();
  }

  return [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => runAction(renameConversation) },
    { label: 'Export', icon: 'export-variant', onPress: () => runAction(exportConversation) },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => runAction(deleteConversation),
    },
  ];
}
