import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Message } from '../../chat';
import { IconButton, spacing, Text } from '../../design';
import { ReplySteps } from '../agent/ReplySteps';
import { Markdown } from '../markdown/Markdown';
import { SpeakButton } from '../speech/SpeakButton';
import { Reasoning } from './Reasoning';
import { ReplyNotice } from './ReplyNotice';
import { ReplySources } from './ReplySources';
import { ReplyWaiting } from './ReplyWaiting';
import { useLiveReply } from './useLiveReply';
import type { MessageCommands } from './useMessageCommands';

interface AssistantMessageProps {
  message: Message;
  isLast: boolean;
  commands: MessageCommands;
  onOpenMenu(): void;
}

export function AssistantMessage({
  message,
  isLast,
  commands,
  onOpenMenu,
}: AssistantMessageProps): ReactElement {
  const liveReply = useLiveReply(message);
  const { text, reasoning, reasoningMs } = liveReply ?? message;
  const isStreaming = message.status === 'streaming';

  return (
    <View style={styles.message}>
      <ReplySteps
        replyId={message.id}
        onDecide={(callId, decision) => commands.decideToolCall(message, callId, decision)}
      />
      {reasoning !== '' && (
        <Reasoning
          text={reasoning}
          durationMs={reasoningMs}
          isActive={isStreaming && text === ''}
        />
      )}
      {isStreaming && text === '' && reasoning === '' && <ReplyWaiting liveReply={liveReply} />}
      {text !== '' && <Markdown text={text} isStreaming={isStreaming} />}
      {!isStreaming && text !== '' && <ReplySources reply={message} />}
      <ReplyNotice message={message} commands={commands} />
      {!isStreaming && text !== '' && (
        <View style={styles.toolbar}>
          <IconButton
            icon="content-copy"
            iconSize={18}
            color="textMuted"
            label="Copy answer"
            onPress={() => commands.copyMessage(message)}
          />
          <SpeakButton text={text} iconSize={20} />
          {isLast && (
            <IconButton
              icon="refresh"
              iconSize={20}
              color="textMuted"
              label="Regenerate answer"
              onPress={() => commands.regenerateReply(message)}
            />
          )}
          <IconButton
            icon="dots-horizontal"
            iconSize={20}
            color="textMuted"
            label="Answer options"
            onPress={onOpenMenu}
          />
          <Text
            variant="caption"
            color="textMuted"
            align="right"
            maxFontSizeMultiplier={1.3}
            style={styles.speed}
          >
            {describeOutcome(message)}
          </Text>
        </View>
      )}
    </View>
  );
}

function describeOutcome({ status, tokensPerSecond }: Message): string {
  const speedText =
    tokensPerSecond && `${tokensPerSecond.toFixed(tokensPerSecond < 10 ? 1 : 0)} tokens/s`;
  return [status === 'stopped' && 'Stopped', speedText].filter(Boolean).join(' · ');
}

const styles = StyleSheet.create({
  message: { gap: spacing.sm, paddingTop: spacing.xs },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginStart: -spacing.md,
    marginTop: -spacing.xs,
  },
  speed: { flex: 1 },
});
