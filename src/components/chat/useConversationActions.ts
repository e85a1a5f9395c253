import { updateConversation, type Conversation } from '../../chat';
import { useDialogs, type MenuAction } from '../../design';
import { useActionRunner, useRuntime } from '../../state';

export function useConversationActions(
  { id, title }: Conversation,
  onDeleted?: () => void
): MenuAction[] {
  const { chat, database } = useRuntime();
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
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => runAction(deleteConversation),
    },
  ];
}
