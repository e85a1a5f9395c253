import { useState, type ReactElement } from 'react';
import {
  findConversation,
  listRecentMessages,
  NEW_AGENT_DRAFT_KEY,
  NEW_CHAT_DRAFT_KEY,
  updateConversation,
  type Conversation,
  type Message,
  type SharedContent,
} from '../../chat';
import { conversations, messages as messagesTable } from '../../database/schema/chat';
import { LoadingState, Screen, ScrollContent, StackHeader } from '../../design';
import { useActionRunner, useLiveQuery, useRuntime, useTaskModel } from '../../state';
import { ToolCallsProvider } from '../agent/ReplySteps';
import { ToolsChip } from '../agent/ToolsChip';
import { ModelRequiredCard } from '../models/ModelRequiredCard';
import { useDraftAttachments } from './attachments/useDraftAttachments';
import { ChatHeader } from './ChatHeader';
import { ChatWelcome } from './ChatWelcome';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ModelMissingNotice } from './ModelMissingNotice';
import { useMessageCommands } from './useMessageCommands';
import { WebSearchChip } from './WebSearchChip';

const PAGE_SIZE = 40;

interface ConversationViewProps {
  conversationId: string;
  /** Applies until the conversation is stored. */
  initialMode?: Conversation['mode'];
  /** Is attached to the next message. */
  sharedContent?: SharedContent;
}

export function ConversationView({
  conversationId,
  initialMode = 'chat',
  sharedContent,
}: ConversationViewProps): ReactElement {
  const { database } = useRuntime();
  const runAction = useActionRunner();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [pickedModelId, setPickedModelId] = useState<string | null>(null);
  const [pickedWebSearch, setPickedWebSearch] = useState<boolean | null>(null);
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
  const mode = conversation?.mode ?? initialMode;
  const isAgent = mode === 'agent';
  const newDraftKey = isAgent ? NEW_AGENT_DRAFT_KEY : NEW_CHAT_DRAFT_KEY;
  // Shared content gets a draft of its own, so that it does not join an unsent new chat.
  const draftKey = conversation === null && !sharedContent ? newDraftKey : conversationId;
  const draft = useDraftAttachments(draftKey, sharedContent);
  const usesWebSearch = pickedWebSearch ?? conversation?.webSearch ?? false;
  const commands = useMessageCommands(
    { conversationId, draftKey, mode, modelId: model?.id ?? null, usesWebSearch },
    setEditedMessage
  );

  function toggleWebSearch(webSearch: boolean): void {
    setPickedWebSearch(webSearch);
    runAction(() => updateConversation(database, conversationId, { webSearch }));
  }

  function selectModel(modelId: string): void {
    setPickedModelId(modelId);
    runAction(() => updateConversation(database, conversationId, { modelId }));
  }

  if (conversation === undefined || messages === undefined || model === undefined) {
    return (
      <Screen header={<StackHeader title={isAgent ? 'Agent' : 'Chat'} />}>
        <LoadingState />
      </Screen>
    );
  }

  const isEmpty = messages.length === 0;
  const lastReply = messages.findLast(message => message.role === 'assistant');
  const composer = model && (
    <Composer
      conversationId={conversationId}
      draftKey={draftKey}
      draft={draft}
      model={model}
      onSelectModel={selectModel}
      editedMessage={editedMessage}
      isAwaitingApproval={lastReply?.status === 'awaiting_approval'}
      onEndEditing={() => setEditedMessage(null)}
      onSend={commands.sendText}
    >
      {isAgent ? (
        <ToolsChip />
      ) : (
        <WebSearchChip
          isOn={usesWebSearch}
          hasFailed={lastReply?.hasWebSearchFailed ?? false}
          onChange={toggleWebSearch}
        />
      )}
    </Composer>
  );
  return (
    <Screen
      header={
        <ChatHeader
          conversation={conversation}
          isAgent={isAgent}
          model={model}
          lastReplyId={lastReply?.id}
          onSelectModel={selectModel}
        />
      }
      footer={composer ?? (!isEmpty && <ModelMissingNotice />)}
    >
      {!isEmpty && (
        <ToolCallsProvider conversationId={conversationId} startSequence={messages[0].sequence}>
          <MessageList
            messages={messages}
            commands={commands}
            onLoadEarlier={() => messages.length === limit && setLimit(limit + PAGE_SIZE)}
          />
        </ToolCallsProvider>
      )}
      {isEmpty && model && (
        <ChatWelcome
          isAgent={isAgent}
          isBusy={draft.isReading}
          attachmentKind={draft.attachments.at(-1)?.kind}
          usesWebSearch={usesWebSearch}
          onSelectExample={commands.sendExample}
        />
      )}
      {isEmpty && !model && (
        <ScrollContent>
          <ModelRequiredCard
            task="chat"
            title={isAgent ? 'The agent needs a model' : 'Chat needs a model'}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
