import { useState, type ReactElement } from 'react';
import {
  findConversation,
  listRecentMessages,
  NEW_CHAT_DRAFT_KEY,
  updateConversation,
  type Message,
} from '../../chat';
import { conversations, messages as messagesTable } from '../../database/schema/chat';
import { LoadingState, Screen, ScrollContent } from '../../design';
import { useActionRunner, useLiveQuery, useRuntime, useTaskModel } from '../../state';
import { ModelRequiredCard } from '../models/ModelRequiredCard';
import { ChatHeader } from './ChatHeader';
import { ChatWelcome } from './ChatWelcome';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ModelMissingNotice } from './ModelMissingNotice';
import { useMessageCommands } from './useMessageCommands';

const PAGE_SIZE = 40;

export function ConversationView({ conversationId }: { conversationId: string }): ReactElement {
  const { database } = useRuntime();
  const runAction = useActionRunner();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [pickedModelId, setPickedModelId] = useState<string | null>(null);
  const [editedMessage, setEditedMessage] = useState<Message | null>(null);

  const { data: conversation } = useLiveQuery(
    ['conversation', conversationId],
    [conversations],
    () => findConversation(database, conversationId)
  );
  const { data: messages } = useLiveQuery(
    ['messages', conversationId, limit],
    [messagesTable],
    () => listRecentMessages(database, conversationId, limit)
  );
  const model = useTaskModel('chat', pickedModelId ?? conversation?.modelId ?? null);
  const commands = useMessageCommands(conversationId, model?.id ?? null, setEditedMessage);

  function selectModel(modelId: string): void {
    setPickedModelId(modelId);
    runAction(() => updateConversation(database, conversationId, { modelId }));
  }

  if (conversation === undefined || messages === undefined || model === undefined) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }

  const isEmpty = messages.length === 0;
  const composer = (
    <Composer
      conversationId={conversationId}
      draftKey={conversation ? conversationId : NEW_CHAT_DRAFT_KEY}
      editedMessage={editedMessage}
      onEndEditing={() => setEditedMessage(null)}
      onSend={commands.sendText}
    />
  );
  return (
    <Screen
      header={<ChatHeader conversation={conversation} model={model} onSelectModel={selectModel} />}
      footer={model ? composer : !isEmpty && <ModelMissingNotice />}
    >
      {!isEmpty && (
        <MessageList
          messages={messages}
          commands={commands}
          onLoadEarlier={() => messages.length === limit && setLimit(limit + PAGE_SIZE)}
        />
      )}
      {isEmpty && model && <ChatWelcome onSelectExample={commands.sendExample} />}
      {isEmpty && !model && (
        <ScrollContent>
          <ModelRequiredCard task="chat" title="Chat needs a model" />
        </ScrollContent>
      )}
    </Screen>
  );
}
