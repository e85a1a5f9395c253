import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Conversation } from '../../chat';
import {
  HeaderTitle,
  Icon,
  IconButton,
  MIN_TOUCH_SIZE,
  StackHeader,
  Text,
  Touchable,
  useDialogs,
} from '../../design';
import type { Model } from '../../models';
import { ModelPickerSheet } from '../models/ModelPickerSheet';
import { MemoryIndicator } from './MemoryIndicator';
import { useConversationActions } from './useConversationActions';

interface ChatHeaderProps {
  conversation: Conversation | null;
  isAgent: boolean;
  model: Model | null;
  lastReplyId: string | undefined;
  onSelectModel(modelId: string): void;
}

export function ChatHeader({
  conversation,
  isAgent,
  model,
  lastReplyId,
  onSelectModel,
}: ChatHeaderProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = conversation?.title ?? (isAgent ? 'Agent' : 'New chat');
  const titleButton = model && (
    <Touchable
      aria-label={`${title}. Change model, now ${model.name}`}
      onPress={() => setIsPickerOpen(true)}
      style={styles.titleButton}
    >
      <HeaderTitle title={title} />
      <View style={styles.model}>
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.modelName}
        >
          {model.name}
        </Text>
        <Icon name="chevron-down" size={16} color="textMuted" />
      </View>
    </Touchable>
  );
  return (
    <>
      <StackHeader title={titleButton ?? title}>
        {lastReplyId && <MemoryIndicator replyId={lastReplyId} />}
        {conversation && <ConversationMenuButton conversation={conversation} />}
      </StackHeader>
      {isPickerOpen && (
        <ModelPickerSheet
          task="chat"
          selectedModelId={model?.id}
          onSelect={onSelectModel}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function ConversationMenuButton({ conversation }: { conversation: Conversation }): ReactElement {
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const actions = useConversationActions(conversation, navigation.goBack);
  return (
    <IconButton
      icon="dots-horizontal"
      label="Chat options"
      onPress={() => showMenu({ title: conversation.title, actions })}
    />
  );
}

const styles = StyleSheet.create({
  titleButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  model: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  modelName: { flexShrink: 1 },
});
